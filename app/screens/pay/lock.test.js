import { act, screen, waitFor } from "@testing-library/react-native";
import { fakeScreen } from "expo-brightness";
import { fakeWakeLocks } from "expo-keep-awake";
import { fakeLock, SecurityLevel } from "expo-local-authentication";
import { fakeCapture } from "expo-screen-capture";
import { Linking, Platform } from "react-native";
import {
  answerPrompt,
  AWAY,
  DIGITS,
  openPay,
  openPayCode,
  promptOpens,
  shownCode,
  withTill,
} from "../../testing/paying";
import { launchSignedIn, moveApp, press } from "../../testing/phone";

const demo = withTill();

afterEach(() => jest.restoreAllMocks());

/** As after sleep: the wall clock has moved on, and neither the uptime nor the timers have. */
function sleepFor(ms) {
  const ahead = Date.now() - new Date().getTime() + ms;
  jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + ahead);
}

describe("the phone's lock", () => {
  test("comes at once, and no code is asked for until it is passed", async () => {
    const member = await openPay(demo);
    await promptOpens();
    // Any code that the app asked for would end this one.
    const { body } = await member.api.post("/v1/pay-codes");
    await answerPrompt("user_cancel");
    await screen.findByText(/stays hidden until you unlock/);
    const outcome = await member.api.get(`/v1/pay-codes/${body.id}?wait=1`);
    expect([outcome.body.status, fakeLock.prompts]).toEqual(["issued", 1]);

    await press("Unlock");
    await answerPrompt();
    await shownCode();
    expect(fakeLock.prompts).toBe(2);
  });

  test("a passcode alone will do, with the app back in front before the answer", async () => {
    fakeLock.level = SecurityLevel.SECRET;
    await openPay(demo);
    await promptOpens();
    await moveApp("active");
    await answerPrompt();
    await shownCode();
    expect(fakeLock.prompts).toBe(1);
  });

  test.each([
    ["lockout", /too many tries/],
    [Platform.OS === "ios" ? "unknown: -1000, text" : "unable_to_process", /could not confirm/],
    [Platform.OS === "ios" ? "passcode_not_set" : "not_enrolled", /no screen lock/],
  ])("%s gets guidance and no code", async (error, guidance) => {
    await openPay(demo);
    await answerPrompt(error);
    await screen.findByText(guidance);
    expect([screen.queryByText(DIGITS), fakeLock.prompts]).toEqual([null, 1]);
  });

  test("a phone with no lock is sent to its settings, and asked again on return", async () => {
    fakeLock.level = SecurityLevel.NONE;
    await openPay(demo);
    Linking.openSettings.mockResolvedValue();
    await press("Open settings");
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(fakeLock.prompts).toBe(0);
    await moveApp(...AWAY);
    fakeLock.level = SecurityLevel.SECRET;
    await moveApp("active");
    await answerPrompt();
    await shownCode();
  });

  test("the background hides the code and locks again", async () => {
    const { code } = await openPayCode(demo);
    await moveApp(...AWAY);
    expect([screen.queryByText(DIGITS), fakeLock.prompts]).toEqual([null, 1]);
    await moveApp("active");
    await promptOpens();
    expect(screen.queryByText(DIGITS)).toBeNull();
    await answerPrompt();
    await shownCode(code);
    expect((await demo.till("lookups", { code })).error.code).toBe("code_expired");
  });

  test("leaving between the prompt's answer and the app's return locks again", async () => {
    await openPay(demo);
    await promptOpens();
    await act(async () => fakeLock.answer());
    // Android has said "background" already, for the prompt, and says no more.
    if (Platform.OS === "ios") await moveApp("background");
    sleepFor(60_000);
    await moveApp("active");
    await promptOpens();
    expect([screen.queryByText(DIGITS), fakeLock.prompts]).toEqual([null, 2]);
  });

  test("leaving while the prompt is open asks afresh on return", async () => {
    await openPay(demo);
    await promptOpens();
    await moveApp("background");
    await act(async () => fakeLock.answer(Platform.OS === "ios" ? "system_cancel" : "user_cancel"));
    sleepFor(60_000);
    await moveApp("active");
    await answerPrompt();
    await shownCode();
    expect(fakeLock.prompts).toBe(2);
  });

  if (Platform.OS === "ios") {
    test("the app switcher sees no code, and a glance at it needs no new prompt", async () => {
      const { code } = await openPayCode(demo);
      await moveApp("inactive");
      expect(screen.queryByText(DIGITS)).toBeNull();
      expect(screen.queryByLabelText("Pay QR code")).toBeNull();
      await moveApp("active");
      expect([await shownCode(), fakeLock.prompts]).toEqual([code, 1]);
    });

    test("staying inactive after the prompt hides the code too", async () => {
      await openPay(demo);
      await promptOpens();
      await act(async () => fakeLock.answer());
      await screen.findByText("Code hidden");
    });
  }
});

describe("the display", () => {
  test("stays bright from member card to pay code and back, then is given back", async () => {
    await launchSignedIn(demo, { card: {} });
    fakeScreen.reset();
    await press("Member card");
    await press("Pay code", "tab");
    await answerPrompt();
    const code = await shownCode();
    await press("Member card", "tab");
    await screen.findByLabelText("Member barcode");
    await waitFor(async () => expect((await demo.till("lookups", { code })).error).toBeDefined());
    expect([fakeScreen.shown, fakeCapture.isBlocked]).toEqual([[1], false]);
    await press("Close");
    await waitFor(() => expect(fakeScreen.shown).toEqual([1, 0.4]));
    expect([fakeScreen.override, fakeWakeLocks.size]).toEqual([null, 0]);
  });

  test("blocks screenshots, and replaces a code that one has caught", async () => {
    const { code } = await openPayCode(demo);
    expect([fakeCapture.isBlocked, fakeWakeLocks.size]).toEqual([true, 1]);
    expect(screen.getByText(/Do not take or share a screenshot/)).toBeVisible();
    act(() => fakeCapture.takeScreenshot());
    expect(screen.queryByText(DIGITS)).toBeNull();
    await shownCode(code);
    expect(screen.getByText(/A screenshot was taken/)).toBeVisible();
    expect((await demo.till("lookups", { code })).error.code).toBe("code_expired");
  });

  test("counts the time that the phone slept, and renews with no second prompt", async () => {
    const { code } = await openPayCode(demo);
    sleepFor(120_000);
    await screen.findByText(/^2:\d\d$/);
    sleepFor(180_000);
    await shownCode(code);
    expect(screen.getByText(/^4:\d\d$/)).toBeVisible();
    expect(fakeLock.prompts).toBe(1);
  });
});
