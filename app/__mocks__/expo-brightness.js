import { Platform } from "react-native";

/** `system` is the user's level and `override` Android's for one window. `shown` logs each change. */
export const fakeScreen = {
  reset() {
    Object.assign(this, { system: 0.4, override: null, shown: [], isBroken: false });
  },
  get level() {
    return this.override ?? this.system;
  },
};
fakeScreen.reset();

async function apply(changes) {
  if (fakeScreen.isBroken) throw new Error("Brightness is unavailable");
  Object.assign(fakeScreen, changes);
  fakeScreen.shown.push(fakeScreen.level);
}

export const getBrightnessAsync = async () => fakeScreen.level;

export const setBrightnessAsync = (level) =>
  apply(Platform.OS === "android" ? { override: level } : { system: level });

export const restoreSystemBrightnessAsync = async () =>
  Platform.OS === "android" && apply({ override: null });
