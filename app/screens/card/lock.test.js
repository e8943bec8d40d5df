import { screen } from "@testing-library/react-native";
import { expectHomeWithCard, openCardForm, submitCard, valueOf } from "../../testing/cardForm";
import { everythingStored, launch, press, withDemo } from "../../testing/phone";
import { clockTime } from "../../utils/japanTime";
import { inFours } from "../../utils/numbers";

const demo = withDemo();
const MINUTE = 60_000;
const realNow = Date.now;

afterEach(() => (Date.now = realNow));
const skewPhoneClock = (ms) => (Date.now = () => realNow() + ms);

async function miss(member, card, times) {
  for (let n = 0; n < times; n++) await member.api.post("/v1/card", { ...card, pin: "0000" });
}

async function lockedOut() {
  const { member, card } = await openCardForm(demo);
  await miss(member, card, 4);
  await submitCard({ ...card, pin: "0000" });
  await screen.findByText("Registration is locked");
  const { lock } = (await member.api.get("/v1/card/lock")).body;
  return { card, unlocksAt: `Unlocks at ${clockTime(lock.lock_until)}` };
}

test("the lock shows its time in place of the form, and survives a restart offline", async () => {
  const { card, unlocksAt } = await lockedOut();
  screen.getByText(unlocksAt);
  screen.getByText("30 minutes left");
  expect(screen.queryByRole("button", { name: /^Register$|another card/ })).toBeNull();
  expect(await everythingStored()).not.toContain(card.card_number);

  await demo.api.put("/demo/faults", { fail: "hang" });
  await launch("card/register");
  await screen.findByText(unlocksAt);
  expect(screen.queryByLabelText("PIN")).toBeNull();
});

test.each([
  ["a day slow", -1440 * MINUTE],
  ["a day fast", 1440 * MINUTE],
])("it lasts 30 minutes offline, on a phone whose clock is %s", async (what, skew) => {
  skewPhoneClock(skew);
  const { card } = await lockedOut();
  await demo.api.put("/demo/faults", { fail: "error" });
  await launch("card/register");
  await screen.findByText("30 minutes left");
  skewPhoneClock(skew + 28 * MINUTE);
  await screen.findByText("2 minutes left");
  skewPhoneClock(skew + 30 * MINUTE);
  await screen.findByLabelText("PIN");
  await demo.api.put("/demo/faults", {});
  await demo.api.advance(1800);
  await submitCard(card);
  await expectHomeWithCard();
});

test("it lifts when the server ends it early, and the number is still there", async () => {
  const { card } = await lockedOut();
  await demo.api.advance(1800);
  await screen.findByLabelText("PIN");
  expect([valueOf("Card number"), valueOf("PIN")]).toEqual([inFours(card.card_number), ""]);
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a lock earned on another phone shows before anything is typed", async () => {
  const { member, card } = await openCardForm(demo);
  await miss(member, card, 5);
  await launch("card/register");
  await screen.findByText("The number or PIN was wrong 5 times.");
  await press("Back to Home");
  await screen.findByRole("button", { name: "Settings" });
});

test("a lock on the number alone leaves the way open for another card", async () => {
  const { card } = await openCardForm(demo);
  await miss(await demo.api.member(), card, 5);
  await submitCard(card);
  await screen.findByText("A wrong PIN was entered 5 times for this card number.");
  await press("Use another card");
  await submitCard(await demo.api.make("cards"));
  await expectHomeWithCard();
});
