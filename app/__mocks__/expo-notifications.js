import { Platform } from "react-native";

const listeners = { received: new Set(), tapped: new Set() };

const asNotification = (push) => ({
  request: { identifier: `system-${push.id}`, content: { data: push } },
});

/** `answer` is what the shopper will say to the prompt. `hasService` is Firebase on Android. */
export const fakeNotifications = {
  reset() {
    const blank = { granted: false, prompts: 0, channels: [], lastTap: null, isRegistered: false };
    Object.assign(this, blank, { answer: true, hasService: true, token: "device-token" });
    Object.assign(this, { canAskAgain: true, isChannelOff: false });
  },
  receive: (push) => listeners.received.forEach((listener) => listener(asNotification(push))),
  /** Taps a push in the system's list. With the app closed, the tap waits for its start. */
  tap(push) {
    const response = (this.lastTap = { notification: asNotification(push) });
    listeners.tapped.forEach((listener) => listener(response));
  },
};
const fake = fakeNotifications;
fake.reset();

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };

export const setNotificationHandler = (handler) => (fake.handler = handler);

export const setNotificationChannelAsync = async (id) => fake.channels.push(id);

export const getNotificationChannelAsync = async (id) =>
  fake.channels.includes(id)
    ? { importance: AndroidImportance[fake.isChannelOff ? "NONE" : "DEFAULT"] }
    : null;

export const getPermissionsAsync = async () => ({
  granted: fake.granted,
  canAskAgain: fake.canAskAgain,
});

export async function requestPermissionsAsync() {
  // Android 13 shows no prompt until a channel exists.
  if (Platform.OS === "ios" || fake.channels.length > 0) {
    fake.prompts++;
    fake.granted = fake.answer;
    fake.canAskAgain = fake.answer || Platform.OS === "android";
  }
  return getPermissionsAsync();
}

export async function getDevicePushTokenAsync() {
  if (!fake.hasService)
    throw Object.assign(new Error("No service"), { code: "E_REGISTRATION_FAILED" });
  fake.isRegistered = true;
  return { type: Platform.OS, data: fake.token };
}

export const unregisterForNotificationsAsync = async () => (fake.isRegistered = false);

export const dismissAllNotificationsAsync = async () => {};

function listen(set, listener) {
  set.add(listener);
  return { remove: () => set.delete(listener) };
}

export const addNotificationReceivedListener = (listener) => listen(listeners.received, listener);

export function addNotificationResponseReceivedListener(listener) {
  // The tap that started the app may reach the listener as well.
  const { lastTap } = fake;
  if (lastTap) Promise.resolve(lastTap).then(listener);
  return listen(listeners.tapped, listener);
}

export const getLastNotificationResponse = () => fake.lastTap;

export const clearLastNotificationResponse = () => (fake.lastTap = null);
