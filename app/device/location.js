import * as Location from "expo-location";
import { duringPrompt } from "./presence";

async function problemWithAccess(mayAsk) {
  // Android's permission stays granted while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  const { granted, status, canAskAgain } = await (mayAsk
    ? duringPrompt(Location.requestForegroundPermissionsAsync)
    : Location.getForegroundPermissionsAsync());
  if (granted) return null;
  if (status === "undetermined") return "unasked";
  return canAskAgain ? "denied" : "blocked";
}

/**
 * Gives `{coords}` no older than `maxAgeMs`, or `{problem}`: "off", "unasked", "denied", "blocked"
 * (only the phone's settings can allow it) or "notFound". It prompts only with `mayAsk`. A phone
 * may never answer, so the caller sets the deadline.
 */
export async function locate({ mayAsk, maxAgeMs }) {
  try {
    const problem = await problemWithAccess(mayAsk);
    if (problem) return { problem };
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { coords };
  } catch {
    return { problem: "notFound" };
  }
}
