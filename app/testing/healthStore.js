import { Platform } from "react-native";
import { moveApp } from "./appState";

/**
 * What both fake health libraries read from. `records` are `{kind, at, ...figures}` in kilograms,
 * metres and percent. The user allows `willAllow` when prompted, and `allowed` is null until then.
 */
export const fakeHealth = {
  reset() {
    Object.assign(this, {
      records: [],
      willAllow: ["height", "weight", "fat", "bmi", "pressure"],
      allowed: null,
      failing: [],
      prompts: 0,
      settingsOpened: 0,
      isSupported: true,
      isLinked: true,
    });
  },

  async prompt() {
    this.prompts++;
    await moveApp(Platform.OS === "ios" ? "inactive" : "background", "active");
    this.allowed = this.willAllow;
  },

  /** Oldest first. */
  between(kind, start, end) {
    if (this.failing.includes(kind)) throw new Error("The health store cannot be read");
    return this.records
      .filter((record) => record.kind === kind && record.at >= start && record.at < end)
      .sort((one, other) => one.at - other.at);
  },
};
fakeHealth.reset();
