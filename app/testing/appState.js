import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const listeners = new Set();
AppState.currentState = "active";
AppState.addEventListener = (type, listener) => {
  if (type === "change") listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function reportAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

/** Reports each state in turn, as the system would. */
export async function moveApp(...states) {
  for (const state of states) await act(async () => reportAppState(state));
}
