import { AppState, Platform } from "react-native";
import { createStore } from "../utils/createStore";
import { steadyNow } from "./steadyTime";

/** How long the app may take to come back in front after a prompt has answered. */
const CLOSING_MS = 2500;

/** "active", "inactive" (iOS) or "background", leaving out what the app's own prompts cause. */
export const presence = createStore(
  AppState.currentState === "background" ? "background" : "active",
);

let openPrompts = 0;
let closing = null;

function stopClosing() {
  clearTimeout(closing?.timer);
  closing = null;
}

/** The app did not come back after the prompt, so the shopper had really left. */
function admitAbsence(state) {
  stopClosing();
  presence.set(state);
}

AppState.addEventListener("change", (state) => {
  if (state === "active") {
    // Android runs no timers in the background, so there the absence shows only on return.
    if (closing && steadyNow() - closing.since > CLOSING_MS) admitAbsence(closing.state);
    stopClosing();
  }
  // A prompt makes iOS inactive, and Android may report it as the background.
  const isPromptsDoing =
    (openPrompts > 0 || closing) && (state === "inactive" || Platform.OS === "android");
  if (state === "active" || !isPromptsDoing) presence.set(state);
});

/** Runs a system prompt, such as the passcode's, without it counting as leaving the app. */
export async function duringPrompt(show) {
  stopClosing();
  openPrompts++;
  try {
    return await show();
  } finally {
    const state = AppState.currentState;
    if (--openPrompts === 0 && state !== "active") {
      const timer = setTimeout(() => admitAbsence(AppState.currentState), CLOSING_MS);
      closing = { state, since: steadyNow(), timer };
    }
  }
}
