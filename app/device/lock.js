import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { AppState, Platform } from "react-native";
import common from "../strings/common";
import words from "../strings/pay";
import { duringPrompt } from "./presence";

const OUTCOMES = {
  not_enrolled: "missing",
  passcode_not_set: "missing",
  lockout: "lockout",
  user_cancel: "cancelled",
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  user_fallback: "cancelled",
  timeout: "cancelled",
};

const nextAppState = () =>
  new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", () => {
      subscription.remove();
      resolve();
    });
  });

/** Asks for the passcode or biometrics: "passed", "cancelled", "lockout", "missing" or "failed". */
export async function askOwner() {
  try {
    // The level counts a passcode too, which isEnrolledAsync does not.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "missing";
    const { success, error } = await duringPrompt(() =>
      authenticateAsync({
        promptMessage: words.prompt,
        cancelLabel: common.cancel,
        requireConfirmation: false,
      }),
    );
    // Android's passcode page covers the app just as leaving does. Only the return tells which it was.
    if (Platform.OS === "android" && AppState.currentState !== "active") await nextAppState();
    return success ? "passed" : (OUTCOMES[error] ?? "failed");
  } catch {
    return "failed";
  }
}

/** On a phone the system draws the prompt. */
export const OwnerPrompt = () => null;
