import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import words from "../strings/flyers";
import { duringPrompt } from "./presence";

/*
 * The PushGateway on a phone. It uses the system's own token, so no vendor's service is involved.
 * Handlers get `{id, kind, title, body, data}`; docs/push.md says how a relay packs that.
 */

/** Pushes arrive by themselves, so the inbox is read only when the app comes into view. */
export const INBOX_POLL_MS = null;

const CHANNEL = "offers";

// An open app shows its own notice. The system's banner would slide over a code at the till.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** "granted", "unasked" while the system would still prompt, or "blocked". */
export async function readAccess() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? "unasked" : "blocked";
  // Android's settings can switch the one channel off and leave the permission on.
  const channel =
    Platform.OS === "android" && (await Notifications.getNotificationChannelAsync(CHANNEL));
  return channel?.importance === Notifications.AndroidImportance.NONE ? "blocked" : "granted";
}

export async function requestPermission() {
  // Android 13 shows no prompt until a channel exists. This importance never pops up over the app.
  if (Platform.OS === "android") await makeChannel();
  await duringPrompt(Notifications.requestPermissionsAsync);
}

const makeChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: words.channel,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

let releasing;

/** This phone's token, or null without permission. It rejects where the build has no push service. */
export async function registerToken() {
  await releasing;
  if (!(await Notifications.getPermissionsAsync()).granted) return null;
  // Older Androids grant the permission unasked.
  if (Platform.OS === "android") await makeChannel();
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return `${type}:${data}`;
}

/** Stops pushes to this phone even if the server never hears of the sign-out. */
export function releaseToken() {
  releasing = Promise.allSettled([
    Notifications.unregisterForNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
}

export function onReceive(handler) {
  const listener = Notifications.addNotificationReceivedListener(({ request }) =>
    handler(request.content.data),
  );
  return () => listener.remove();
}

/** Also reports the tap that started the app, once, though the system may give it twice. */
export function onOpen(handler) {
  let lastTapped;
  function open({ notification: { request } }) {
    Notifications.clearLastNotificationResponse();
    if (request.identifier === lastTapped) return;
    lastTapped = request.identifier;
    handler(request.content.data);
  }
  const listener = Notifications.addNotificationResponseReceivedListener(open);
  const launching = Notifications.getLastNotificationResponse();
  if (launching) open(launching);
  return () => listener.remove();
}
