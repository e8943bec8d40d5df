import { postRevocation } from "../api/account";
import { watchConnection } from "../device/network";
import { presence } from "../device/presence";
import { savedValue } from "../device/storage";
import { createStore } from "../utils/createStore";

/*
 * Sessions that this phone has left and the server has yet to end. Only their revocation keys are
 * kept, which cannot sign anyone in.
 */

const RETRY_MS = 30_000;

const saved = savedValue("phone", "sessions to end");
const savedKeys = async () => [(await saved.read()) ?? []].flat();

/** Goes up each time that the server ends one, which also clears its account's push token. */
export const revokedCount = createStore(0);

// Changes take turns, so that a key added while another is being struck off is not lost.
let changing = Promise.resolve();
const changeKeys = (change) =>
  (changing = changing.then(async () => saved.write(change(await savedKeys()))));

async function send(key) {
  try {
    await postRevocation(key);
  } catch (error) {
    // Only a key that the server cannot read is not worth another try.
    if (error.status !== 400) return;
  }
  await changeKeys((keys) => keys.filter((other) => other !== key));
  revokedCount.set(revokedCount.get() + 1);
}

const sendAll = async () => (await savedKeys()).forEach(send);

export const revoke = (key) => changeKeys((keys) => [...keys, key]).then(sendAll);

/** Sends what is left, now and whenever the network may be back. Gives the function that stops. */
export function retryRevocations() {
  sendAll();
  const timer = setInterval(sendAll, RETRY_MS);
  const stops = [
    () => clearInterval(timer),
    watchConnection((isConnected) => isConnected && sendAll()),
    presence.subscribe((state) => state === "active" && sendAll()),
  ];
  return () => stops.forEach((stop) => stop());
}
