import { screen, waitFor } from "@testing-library/react-native";
import { withTill } from "../../testing/paying";
import { everythingStored, launch, launchSignedIn, press } from "../../testing/phone";
import { dateAndTime, japanDay, monthTitle } from "../../utils/japanTime";

const demo = withTill();

const amounts = () => screen.queryAllByText(/^[+-]?¥/).map((text) => text.props.children);
const expectAmounts = (expected) => waitFor(() => expect(amounts()).toEqual(expected));

/** Moves the server to just after the next midnight that starts a month in Japan. */
async function startNextMonth() {
  const now = new Date((await demo.api.get("/demo/clock")).body.now);
  const [year, month] = japanDay(now).split("-");
  await demo.api.advance(Math.ceil((Date.UTC(year, month, 1, -9) - now) / 1000));
}

beforeAll(startNextMonth);

async function shopperWithHistory() {
  const { api, card } = await launchSignedIn(demo, { card: { balance_yen: 1000 } });
  const { card_number, stripe_code } = card;
  const { card_token } = await demo.till("lookups", { card_number });
  await demo.till("topups", { card_token, amount_yen: 3000 });
  await demo.till("payments", { card_number, stripe_code, amount_yen: 400 });
  const { code } = (await api.post("/v1/pay-codes")).body;
  await demo.till("payments", { code, amount_yen: 9000 });
  return demo.till("payments", { code, amount_yen: 1280 });
}

const WHOLE_MONTH = ["-¥1,280", "¥9,000", "-¥400", "+¥3,000"];

test("lists the month newest first, marks a decline, and filters", async () => {
  const payment = await shopperWithHistory();
  await press("History");
  await expectAmounts(WHOLE_MONTH);
  expect(screen.getAllByText("Central Market")).toHaveLength(4);
  expect(screen.getByText("Declined")).toBeVisible();
  expect(screen.getByText("Balance ¥2,320")).toBeVisible();
  expect(screen.getAllByText(new RegExp(dateAndTime(payment.occurred_at)))).not.toEqual([]);

  await press("Card", "tab");
  await expectAmounts(["-¥400", "+¥3,000"]);
  await press("Top-up", "tab");
  await expectAmounts(["+¥3,000"]);
  await press("In-app", "tab");
  await screen.findByText("Nothing matches");
});

test("months turn at midnight in Japan, by the server's clock", async () => {
  const payment = await shopperWithHistory();
  await startNextMonth();
  await press("History");
  await screen.findByText("Nothing this month");
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  await press("Previous month");
  await screen.findByText(monthTitle(japanDay(payment.occurred_at).slice(0, 7)));
  await expectAmounts(WHOLE_MONTH);
});

test("offline, the saved month is marked and can still be filtered", async () => {
  const payment = await shopperWithHistory();
  await press("History");
  await waitFor(async () => expect(await everythingStored()).toContain(payment.id));
  await demo.api.put("/demo/faults", { fail: "error" });
  await launch("history");
  await screen.findByText(/What you see is from .* may be out of date/);
  await press("In-app", "tab");
  await expectAmounts(["-¥1,280", "¥9,000"]);
});

test("a filter reaches past the first page", async () => {
  const { card } = await launchSignedIn(demo, { card: {} });
  const { card_number, stripe_code } = card;
  const { card_token } = await demo.till("lookups", { card_number });
  await demo.till("topups", { card_token, amount_yen: 3000 });
  for (let count = 0; count < 100; count++) {
    await demo.till("payments", { card_number, stripe_code, amount_yen: 1 });
  }
  await press("History");
  await press("Top-up", "tab");
  await expectAmounts(["+¥3,000"]);
});
