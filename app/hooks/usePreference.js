import { savedValue } from "../device/storage";
import { createStore } from "../utils/createStore";
import { useStore } from "./useStore";

const saved = savedValue("phone", "preferences");
const preferences = createStore({});

export const restorePreferences = async () => preferences.set({ ...(await saved.read()) });

/** Like `useState`, for a small choice that this phone remembers whoever is signed in. */
export function usePreference(name) {
  function choose(value) {
    preferences.set({ ...preferences.get(), [name]: value });
    saved.write(preferences.get());
  }
  return [useStore(preferences)[name], choose];
}
