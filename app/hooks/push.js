import { patchMe } from "../api/account";
import { presence } from "../device/presence";
import { savedValue } from "../device/storage";
import { createStore } from "../utils/createStore";
import { retryRevocations, revokedCount } from "./revocations";
import { session } from "./session";

const MOST_SEEN = 50;

// Loaded on first use, so that the first screen does not wait for it.
export const pushGateway = () => require("../device/pushGateway");

const savedAsked = savedValue("phone", "asked for push");
const savedSeen = savedValue("account", "seen pushes");

/** `{arrived, seen}`: pushes that came while the app was open, and the ids opened or dismissed. */
export const pushState = createStore(null);

let lastSent;

/** Tells the server this phone's token. After a failure, the next return to the app tries again. */
async function sendToken() {
  const sessionToken = session.get().account?.token;
  if (!sessionToken) return;
  try {
    const push_token = await pushGateway().registerToken();
    // Ending an earlier session clears the token on the server, so it is then sent again.
    const sending = `${sessionToken} ${push_token} ${revokedCount.get()}`;
    if (!push_token || sending === lastSent || session.get().account?.token !== sessionToken)
      return;
    await patchMe({ push_token });
    lastSent = sending;
  } catch {
    // The inbox still shows the day's push.
  }
}

/** Asks for permission, once on each phone, and registers the token. It never rejects. */
export async function askForPush() {
  if (await savedAsked.read()) return;
  savedAsked.write(true);
  await pushGateway()
    .requestPermission()
    .then(sendToken, () => savedAsked.remove());
}

/** "granted", "unasked", or "blocked" when only the phone's settings can allow pushes. */
export async function readPushAccess() {
  const access = await pushGateway().readAccess();
  return access === "unasked" && (await savedAsked.read()) ? "blocked" : access;
}

export function markSeen({ id }) {
  const state = pushState.get();
  if (!state) return;
  const seen = [id, ...state.seen].slice(0, MOST_SEEN);
  pushState.set({ ...state, seen });
  savedSeen.write(seen);
}

/** Shows what a push is about. One that this version does not know just opens the app. */
export function openPush(navigation, push) {
  const { flyer_id, notice_id, is_reward } = push.data ?? {};
  markSeen(push);
  if (flyer_id) navigation.navigate("Flyer", { id: flyer_id });
  else if (notice_id) navigation.navigate("Notice", { id: notice_id });
  else if (is_reward) navigation.navigate("AppPoints");
  else if (push.kind === "coupon")
    navigation.navigate("Tabs", { screen: "Coupons" }, { pop: true });
}

function noteArrival(push) {
  const state = pushState.get();
  if (state && push?.title) pushState.set({ ...state, arrived: [push, ...state.arrived] });
}

/** Follows the gateway, the session and the app's returns. Gives the function that stops. */
export function listenForPushes(navigation) {
  const gateway = pushGateway();
  let account = null;
  let restoring;

  async function restoreSeen() {
    pushState.set(null);
    const owner = account?.id;
    const seen = owner && (await savedSeen.read());
    if (owner && owner === account?.id) pushState.set({ arrived: [], seen: seen ?? [] });
  }

  function followSession({ account: next }) {
    if (next === account) return;
    const isSamePerson = next?.id === account?.id;
    if (account && !next) gateway.releaseToken();
    account = next;
    if (!isSamePerson) restoring = restoreSeen();
    sendToken();
  }

  followSession(session.get());
  const stops = [
    session.subscribe(followSession),
    presence.subscribe((state) => state === "active" && sendToken()),
    retryRevocations(),
    revokedCount.subscribe(sendToken),
    gateway.onReceive(noteArrival),
    gateway.onOpen(async (push) => {
      await restoring;
      if (push) openPush(navigation, push);
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    account = lastSent = null;
    pushState.set(null);
  };
}
