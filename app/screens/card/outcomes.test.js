import { screen, waitFor } from "@testing-library/react-native";
import { fakeLock } from "expo-local-authentication";
import { expectHomeWithCard, openCardForm, submitCard, valueOf } from "../../testing/cardForm";
import {
  everythingStored,
  launch,
  launchSignedIn,
  press,
  type,
  withDemo,
} from "../../testing/phone";
import { inFours } from "../../utils/numbers";

const demo = withDemo({ SUPPORT_CONTACT: "0120-000-000" });
const fault = (settings) => demo.api.put("/demo/faults", settings);

describe("success", () => {
  test("leads to Home with the figures there, and the member card saved but no PIN", async () => {
    const { card } = await openCardForm(demo);
    await fault({ delay_ms: 300, path: "/v1/card/member" });
    await submitCard(card);
    await expectHomeWithCard();
    for (const shown of ["¥12,480", "1,260", /^Updated \d\d:\d\d$/]) screen.getByText(shown);
    expect(screen.queryByLabelText("PIN", { includeHiddenElements: true })).toBeNull();
    expect(await everythingStored()).not.toMatch(/"pin|"7391/);

    await fault({ fail: "hang" });
    await launch("card/member");
    await screen.findByText(inFours(card.card_number));
  });

  test.each(["card/member", "card/pay"])(
    "also leads to Home from the prompt at %s",
    async (path) => {
      const { card } = await openCardForm(demo);
      await launch(path);
      await screen.findByText("Your member card is needed");
      await press("Register card");
      await submitCard(card);
      await expectHomeWithCard();
      screen.getByText("¥12,480");
      expect(await everythingStored()).toContain(card.card_number);
      expect(fakeLock.prompts).toBe(0);
      await press("Member card");
      await screen.findByLabelText("Member barcode");
    },
  );

  test("a second tap while it is sent costs nothing", async () => {
    const { card } = await openCardForm(demo);
    await fault({ delay_ms: 500 });
    await submitCard({ ...card, pin: "0000" });
    expect(screen.getByRole("button", { name: "Register" })).toBeBusy();
    await press("Register");
    await screen.findByText(/4 tries left/);
  });
});

describe("refusals", () => {
  test("a wrong PIN says how many tries are left, keeps the number and clears the PIN", async () => {
    const { card } = await openCardForm(demo);
    await submitCard({ ...card, pin: "0000" });
    await screen.findByText("The number or PIN is not right. 4 tries left.");
    await waitFor(() => expect(valueOf("PIN")).toBe(""));
    expect(valueOf("Card number")).toBe(inFours(card.card_number));
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
    await type("PIN", card.pin);
    await press("Register");
    await expectHomeWithCard();
  });

  test("a card in use and a frozen card each say what to do", async () => {
    const { card } = await openCardForm(demo);
    await submitCard((await demo.api.member({ card: {} })).card);
    await screen.findByText(/registered to another account. Unlink it there/);
    await demo.api.put(`/demo/cards/${card.card_number}`, { frozen: true });
    await submitCard(card);
    await screen.findByText(/This card is frozen.*customer support/);
  });

  test("a hold names customer support", async () => {
    const { card } = await openCardForm(demo);
    for (let round = 0; round < 4; round++) {
      const guesser = await demo.api.member();
      for (let n = 0; n < 5; n++) await guesser.api.post("/v1/card", { ...card, pin: "0000" });
      await demo.api.advance(1800);
    }
    await submitCard(card);
    await screen.findByText(/on hold.*Customer support: 0120-000-000/s);
  });

  test("a card that another phone registered meanwhile is named, with the way to change it", async () => {
    const { member, card } = await openCardForm(demo);
    const other = await demo.api.make("cards", { card_number: "2900000000004455" });
    await member.api.post("/v1/card", other);
    await submitCard(card);
    await screen.findByText(/The card ending 4455 is on this account/);
    await press("Go to Settings");
    await screen.findByRole("button", { name: "Unlink card" });
  });

  test("a link to the form says so when there is a card already", async () => {
    await launchSignedIn(demo, { card: {} });
    await launch("card/register");
    await screen.findByText("You already have a card");
  });
});

describe("no answer", () => {
  test.each(["error", "hang"])("after %s the number is kept and one tap retries", async (fail) => {
    const { card } = await openCardForm(demo);
    await fault({ fail, path: "/v1/card" });
    await submitCard(card);
    await screen.findByRole("button", { name: "Try again" }, { timeout: 30_000 });
    expect([valueOf("Card number"), valueOf("PIN")]).toEqual([inFours(card.card_number), ""]);
    await fault({});
    await press("Try again");
    await expectHomeWithCard();
  });

  test("a retry succeeds when the first try had", async () => {
    const { member, card } = await openCardForm(demo);
    await fault({ fail: "drop" });
    await submitCard(card);
    await screen.findByText(/could not reach the server/);
    await fault({ fail: "error", path: "/v1/home" });
    expect((await member.api.get("/v1/card/snapshot")).status).toBe(200);
    await press("Try again");
    await expectHomeWithCard();
    await fault({});
    await screen.findByText("¥12,480");
  });

  test("a lost reply needs no retry when Home's refresh finds the card", async () => {
    const { card } = await openCardForm(demo);
    await fault({ fail: "drop", path: "/v1/card" });
    await submitCard(card);
    await expectHomeWithCard();
    screen.getByText("¥12,480");
    await fault({});
    await press("Member card");
    await screen.findByLabelText("Member barcode");
  });
});
