import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeHaptics } from "expo-haptics";
import { fakeLock } from "expo-local-authentication";
import { fakeConnection } from "expo-network";
import { fakeCapture } from "expo-screen-capture";
import {
  answerPrompt,
  AWAY,
  DIGITS,
  openPay,
  openPayCode,
  shownCode,
  withTill,
} from "../../testing/paying";
import { everythingStored, launch, moveApp, PASSWORD, press, signIn } from "../../testing/phone";
import { dateAndTime } from "../../utils/japanTime";

const demo = withTill();
const OFFLINE = "Connect to show a pay code";

const charge = (code, amount_yen = 1280) => demo.till("payments", { code, amount_yen });
const setFault = (fault) => demo.api.put("/demo/faults", fault);

async function goOffline() {
  await setFault({ fail: "error" });
  act(() => fakeConnection(false));
}

describe("the receipt", () => {
  test("replaces the code, and Pay again needs no second prompt", async () => {
    const { code } = await openPayCode(demo);
    expect(screen.getByText("¥12,480")).toBeVisible();
    expect(screen.getByText(/do not accept code payment/)).toBeVisible();
    const payment = await charge(code);
    await screen.findByText("Paid");
    const time = dateAndTime(payment.occurred_at);
    for (const words of ["¥1,280", "Central Market", time, "¥11,200", payment.id]) {
      expect(screen.getByText(words)).toBeVisible();
    }
    await waitFor(() => expect([fakeHaptics, fakeCapture.isBlocked]).toEqual([["success"], false]));
    expect(screen.queryByText(DIGITS)).toBeNull();

    await press("Pay again");
    await shownCode(code);
    expect(fakeLock.prompts).toBe(1);
  });

  test("brings Home's balance along even when Home cannot refresh", async () => {
    const { code } = await openPayCode(demo);
    await setFault({ fail: "error", path: "/v1/home" });
    await charge(code);
    await press("Done");
    await screen.findByRole("button", { name: "Settings" });
    expect(screen.getByText("¥11,200")).toBeVisible();
  });

  test("a decline tells the shortfall and keeps the code", async () => {
    const { code } = await openPayCode(demo);
    await charge(code, 13_000);
    await screen.findByText(/¥520 short of ¥13,000\. Top up/);
    await charge(code, 12_500);
    await screen.findByText(/¥20 short/);
    expect(await shownCode()).toBe(code);
    await charge(code, 12_480);
    await screen.findByText("Paid");
    await waitFor(() => expect(fakeHaptics).toEqual(["error", "error", "success"]));
  });

  test("waits for a shopper who was in the background", async () => {
    const { code } = await openPayCode(demo);
    await moveApp(...AWAY);
    const payment = await charge(code);
    await moveApp("active");
    await answerPrompt();
    await screen.findByText(payment.id);
  });

  test.each([
    ["closes the screen", "button", "Close"],
    ["turns to the member card", "tab", "Member card"],
  ])("comes up for a shopper who %s as the till charges", async (action, role, name) => {
    const { code } = await openPayCode(demo);
    await goOffline();
    const payment = await charge(code);
    const exit = screen.getByRole(role, { name });
    await setFault({ delay_ms: 1000, path: "/v1/pay-codes" });
    fireEvent.press(exit);
    await screen.findByText(payment.id);
    expect(fakeLock.prompts).toBe(1);
    await waitFor(async () => expect(await everythingStored()).not.toContain("pay code id"));
  });

  test("survives a restart, with no digits stored, and is shown once", async () => {
    const { code } = await openPayCode(demo);
    await goOffline();
    const payment = await charge(code);
    await launch();
    expect(await everythingStored()).not.toContain(code.slice(8));
    await press("Pay", "tab");
    await answerPrompt();
    await screen.findByText(/Ask the cashier before paying another way/);
    await setFault({});
    await screen.findByText(payment.id);
    expect(screen.getByText(/with your last code/)).toBeVisible();

    await launch("card/pay");
    await answerPrompt();
    await shownCode();
  });

  test("is not shown to the next account on the phone", async () => {
    const { code, api } = await openPayCode(demo);
    await goOffline();
    await charge(code);
    await setFault({ fail: "error", path: "/v1/pay-codes" });
    await api.post("/v1/auth/sign-out", { everywhere: true });
    await launch();
    await signIn(await demo.api.member({ password: PASSWORD, card: {} }));
    expect(await everythingStored()).not.toContain("pay code id");
    await setFault({});
    await press("Pay", "tab");
    await answerPrompt();
    await shownCode();
  });
});

describe("without the server", () => {
  test("the code goes at once, and what it paid meanwhile shows on reconnecting", async () => {
    const { code } = await openPayCode(demo);
    await goOffline();
    expect(screen.getByText(OFFLINE)).toBeVisible();
    expect(screen.queryByText(DIGITS)).toBeNull();
    expect(screen.queryAllByLabelText(/Pay barcode|Pay QR code/)).toHaveLength(0);
    const payment = await charge(code);
    await setFault({});
    act(() => fakeConnection(true));
    await screen.findByText(payment.id);
  });

  test.each(["hang", "drop", "error"])(
    "a fault (%s) takes the code, and the screen recovers by itself",
    async (fail) => {
      const { code } = await openPayCode(demo);
      await setFault({ fail });
      await screen.findByText(OFFLINE, {}, { timeout: 30_000 });
      expect(screen.queryByText(DIGITS)).toBeNull();
      await setFault({});
      expect((await charge(await shownCode(code))).status).toBe("completed");
    },
  );

  test("a lost reply to the request for a code is asked again", async () => {
    await openPay(demo);
    await setFault({ fail: "drop", path: "/v1/pay-codes" });
    await answerPrompt();
    await screen.findByText(OFFLINE);
    await setFault({});
    expect((await charge(await shownCode())).status).toBe("completed");
  });

  test("a slow server is waited for, and its delay comes off the countdown", async () => {
    await openPay(demo);
    await setFault({ delay_ms: 4000, path: "/v1/pay-codes" });
    await answerPrompt();
    await shownCode();
    expect(screen.getByText(/^4:([0-4]\d|5[0-5])$/)).toBeVisible();
  });

  test("the member card is one tap away", async () => {
    await openPayCode(demo);
    await goOffline();
    await press("Show member card");
    await screen.findByLabelText("Member barcode");
  });
});

describe("a code that the server ends", () => {
  test("is renewed when the server's clock says that it has expired", async () => {
    const { code } = await openPayCode(demo);
    await demo.api.advance(300);
    await shownCode(code);
    expect(fakeLock.prompts).toBe(1);
  });

  test("is not renewed when another phone has replaced it, until the shopper asks", async () => {
    const { code, api } = await openPayCode(demo);
    const other = (await api.post("/v1/pay-codes")).body;
    await screen.findByText("That code has been replaced");
    expect((await api.get(`/v1/pay-codes/${other.id}?wait=1`)).body.status).toBe("issued");
    await press("Show a new code");
    await shownCode(code);
  });

  test("stays away while the card is frozen", async () => {
    const { card, code } = await openPayCode(demo);
    const freeze = (frozen) => demo.api.put(`/demo/cards/${card.card_number}`, { frozen });
    await freeze(true);
    await screen.findByText(/This card is frozen/);
    await press("Try again");
    await screen.findByText(/This card is frozen/);
    await freeze(false);
    await press("Try again");
    await shownCode(code);
  });

  test("goes with the card when it is unlinked elsewhere", async () => {
    const { api } = await openPayCode(demo);
    await api.delete("/v1/card");
    await screen.findByRole("button", { name: "Register card" });
    expect(screen.queryByText(DIGITS)).toBeNull();
  });
});
