import { act, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { everythingStored, launch, launchSignedIn, press, withDemo } from "../../testing/phone";

const demo = withDemo();
const fault = (settings) => demo.api.put("/demo/faults", settings);
const UNLINKED = "The card is unlinked. Its money and points stay on it.";

afterEach(() => axios.Axios.prototype._request.mockRestore?.());

async function askToUnlink() {
  await press("Settings");
  await press("Unlink card");
  screen.getByText(/Your money and loyalty points stay on the card/);
}

async function withSavedCard() {
  const member = await launchSignedIn(demo, { card: { balance_yen: 76_543 } });
  await waitFor(async () => expect(await everythingStored()).toContain(member.card.card_number));
  return member;
}

async function expectNoTraceOf(card) {
  expect(await everythingStored()).not.toMatch(new RegExp(`${card.card_number}|:76543|modules`));
  await fault({ fail: "error" });
  await launch("card/member");
  await screen.findByRole("button", { name: /Try again|Register card/ });
  expect(screen.queryByLabelText("Member barcode")).toBeNull();
}

test("it asks first, then ends the live code and wipes the card from the phone", async () => {
  const member = await withSavedCard();
  const code = (await member.api.post("/v1/pay-codes")).body;
  const codeStatus = async () =>
    (await member.api.get(`/v1/pay-codes/${code.id}?wait=0`)).body.status;
  await askToUnlink();
  await press("Cancel");
  expect(await codeStatus()).toBe("issued");

  await press("Unlink card");
  await press("Unlink");
  await screen.findByText(UNLINKED);
  screen.getByRole("button", { name: "Register card" });
  expect(await codeStatus()).toBe("expired");
  await expectNoTraceOf(member.card);
});

test("a failure keeps the card and says so", async () => {
  const { card } = await withSavedCard();
  await askToUnlink();
  await fault({ fail: "error", path: "/v1/card" });
  await press("Unlink");
  await screen.findByText(/busy or unavailable/);
  expect(await everythingStored()).toContain(card.card_number);
  await fault({});
  await press("Unlink");
  await screen.findByText(UNLINKED);
});

test("a lost reply ends the same as a success", async () => {
  const { card } = await withSavedCard();
  await askToUnlink();
  await fault({ fail: "drop", path: "/v1/card" });
  await press("Unlink");
  await screen.findByText(UNLINKED);
  await expectNoTraceOf(card);
});

/** Keeps back the next reply from `url`, as a slow network would. Gives what delivers it. */
function keepBack(url) {
  const send = axios.Axios.prototype._request;
  let isKept = false;
  return new Promise((onKept) => {
    jest.spyOn(axios.Axios.prototype, "_request").mockImplementation(async function (request) {
      const shouldKeep = !isKept && request.url === url;
      isKept ||= shouldKeep;
      const reply = await send.call(this, request);
      if (shouldKeep) await new Promise(onKept);
      return reply;
    });
  });
}

async function unlinkThen(deliver, card) {
  await askToUnlink();
  await press("Unlink");
  await screen.findByText(UNLINKED);
  await fault({ fail: "error" });
  await act(async () => deliver());
  screen.getByText(UNLINKED);
  await expectNoTraceOf(card);
}

test("a late member card cannot bring the card back", async () => {
  const kept = keepBack("/v1/card/member");
  const { card } = await launchSignedIn(demo, { card: { balance_yen: 76_543 } });
  await unlinkThen(await kept, card);
});

test("a late Home cannot bring the card back", async () => {
  const { card } = await withSavedCard();
  const kept = keepBack("/v1/home");
  await launch();
  await unlinkThen(await kept, card);
});
