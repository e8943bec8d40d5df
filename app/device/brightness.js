import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

async function raise() {
  if (Platform.OS === "android") {
    // Android overrides only this window, and writing a level back would leave the override on.
    await Brightness.setBrightnessAsync(1);
    return () => Brightness.restoreSystemBrightnessAsync();
  }
  // iOS changes the whole screen and has no undo of its own.
  const earlier = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  return () => Brightness.setBrightnessAsync(earlier);
}

let isWanted = false;
let undo = null;
let pending = Promise.resolve();

async function settle() {
  if (isWanted) {
    undo ??= await raise();
  } else {
    const restore = undo;
    undo = null;
    await restore?.();
  }
}

/** Calls take turns, so a quick return never mistakes full brightness for the earlier level. */
export function setFullBrightness(wanted) {
  isWanted = wanted;
  // A dim code is better than none, so a failure changes nothing on screen.
  pending = pending.then(settle).catch(() => {});
}
