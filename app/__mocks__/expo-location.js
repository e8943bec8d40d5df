import { Platform } from "react-native";

export const Accuracy = { Balanced: 3 };

/**
 * `answer` is what the shopper says to a prompt. `fix` is the promise of the current position, and
 * `last` the last known one, as `{coords, timestamp}`.
 */
export const fakeLocation = {
  reset() {
    Object.assign(this, {
      isOn: true,
      status: "undetermined",
      answer: "granted",
      prompts: 0,
      last: null,
      fix: Promise.resolve({ coords: { latitude: 35.661234, longitude: 139.704321 } }),
    });
  },
};
fakeLocation.reset();

const isIos = Platform.OS === "ios";

export const hasServicesEnabledAsync = async () => fakeLocation.isOn;

export async function getForegroundPermissionsAsync() {
  // With services off, iOS reports a denial and Android still reports the grant.
  const status = isIos && !fakeLocation.isOn ? "denied" : fakeLocation.status;
  // iOS prompts once, and Android twice.
  const canAskAgain = status !== "denied" || (!isIos && fakeLocation.prompts < 2);
  return { status, granted: status === "granted", canAskAgain };
}

export async function requestForegroundPermissionsAsync() {
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (!granted && canAskAgain) {
    fakeLocation.prompts++;
    fakeLocation.status = fakeLocation.answer;
  }
  return getForegroundPermissionsAsync();
}

export async function getLastKnownPositionAsync({ maxAge = Infinity } = {}) {
  const { last } = fakeLocation;
  return last && Date.now() - last.timestamp <= maxAge ? last : null;
}

export const getCurrentPositionAsync = () => fakeLocation.fix;
