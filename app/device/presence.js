import { AppState, Platform } from "react-native";
import { createStore } from "../utils/createStore";

/** "active", "inactive" (iOS) or "background", leaving out what the app's own prompts cause. */
export const presence = createStore(
  AppState.currentState === "background" ? "background" : "active",
);

let prompt = null;

AppState.addEventListener("change", (state) => {
  if (state === "active" && prompt === "closing") prompt = null;
  // A prompt makes iOS inactive, and Android may report it as the background.
  const isPromptsDoing = prompt && (state === "inactive" || Platform.OS === "android");
  if (state === "active" || !isPromptsDoing) presence.set(state);
});

/** Runs a system prompt, such as the passcode's, without it counting as leaving the app. */
export async function duringPrompt(show) {
  prompt = "open";
  try {
    return await show();
  } finally {
    prompt = AppState.currentState === "active" ? null : "closing";
  }
}
