import { act, screen, waitFor } from "@testing-library/react-native";
import { fakeHaptics } from "expo-haptics";
import { fakeLock } from "expo-local-authentication";
import { Platform } from "react-native";
// Compiling Reanimated under a live code would outlast the code's deadlines.
import "../screens/pay/GlidingFill";
import { launchSignedIn, moveApp, press, withDemo } from "./phone";

export const DIGITS = /^(\d{4} ){5}\d{4}$/;
export const AWAY = Platform.OS === "ios" ? ["inactive", "background"] : ["background"];

/** `withDemo`, with `till(call, fields)`: a till at "Central Market" that gives the reply's body. */
export function withTill() {
  const demo = withDemo();
  let requests = 0;
  beforeAll(async () => {
    const store = await demo.api.make("stores", { name: "Central Market" });
    const api = demo.api.as((await demo.api.make("terminals", { store_id: store.id })).key);
    demo.till = async (call, fields) => {
      const id = call !== "lookups" && { request_id: `request-${++requests}` };
      return (await api.post(`/till/v1/${call}`, { ...id, ...fields })).body;
    };
  });
  beforeEach(() => {
    fakeLock.reset();
    fakeHaptics.length = 0;
  });
  return demo;
}

export const promptOpens = () => waitFor(() => expect(fakeLock.answer).not.toBeNull());

/** Passes the phone's prompt, or fails it with `error`. The app comes back in front afterwards. */
export async function answerPrompt(error) {
  await promptOpens();
  await act(async () => fakeLock.answer(error));
  await moveApp("active");
}

/** The pay code's digits, once some other than `earlier` are on screen. */
export const shownCode = (earlier) =>
  waitFor(() => {
    const digits = screen.getByText(DIGITS).props.children.replaceAll(" ", "");
    expect(digits).not.toBe(earlier);
    return digits;
  });

/** A new member with ¥12,480, who has tapped Pay. */
export async function openPay(demo) {
  const member = await launchSignedIn(demo, { card: { balance_yen: 12_480 } });
  await press("Pay", "tab");
  return member;
}

/** The same member, past the lock, with the `code` on screen. */
export async function openPayCode(demo) {
  const member = await openPay(demo);
  await answerPrompt();
  return { ...member, code: await shownCode() };
}
