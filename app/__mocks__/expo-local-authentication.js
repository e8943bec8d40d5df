import { Platform } from "react-native";
import { reportAppState } from "../testing/appState";

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

/** The phone's lock. `prompts` counts those shown, and `answer(error)` settles the open one. */
export const fakeLock = {
  reset() {
    this.answer?.("app_cancel");
    Object.assign(this, { level: SecurityLevel.BIOMETRIC_STRONG, prompts: 0, answer: null });
  },
};
fakeLock.reset();

export const getEnrolledLevelAsync = async () => fakeLock.level;

/** The prompt takes the app out of the front. Bringing it back, before or after, is up to the test. */
export async function authenticateAsync({ disableDeviceFallback }) {
  if (disableDeviceFallback && fakeLock.level === SecurityLevel.SECRET) {
    return { success: false, error: "not_enrolled" };
  }
  if (fakeLock.answer) return { success: false, error: "app_cancel" };
  fakeLock.prompts++;
  reportAppState(Platform.OS === "ios" ? "inactive" : "background");
  return new Promise((resolve) => {
    fakeLock.answer = (error) => {
      fakeLock.answer = null;
      resolve(error ? { success: false, error } : { success: true });
    };
  });
}
