import AsyncStorage from "@react-native-async-storage/async-storage";
import { keychain } from "./keychain";

/** Raise this only with a migration from each earlier format; see docs/app.md. */
const FORMAT = 1;

// One queue, so that a wipe always lands after the writes that came before it.
let pending = Promise.resolve();

/** Storage is a convenience: what cannot be saved or read is fetched again. */
const enqueue = (work) => (pending = pending.then(work).catch(() => undefined));

const entryIn = (store, key) => ({
  /** The value; null when there is none; undefined when it cannot be read. */
  async read() {
    await pending;
    try {
      const text = await store.getItem(key);
      if (text === null) return null;
      const { format, value } = JSON.parse(text);
      return format === FORMAT ? value : undefined;
    } catch {
      return undefined;
    }
  },
  write: (value) => enqueue(() => store.setItem(key, JSON.stringify({ format: FORMAT, value }))),
  remove: () => enqueue(() => store.removeItem(key)),
});

export const savedSession = entryIn(keychain, "session");
export const savedMemberCard = entryIn(keychain, "member-card");

/**
 * A value in ordinary storage, as `{read, write, remove}`. Its scope says when it is wiped:
 * "card" with the card, "account" with the card's account, "phone" never.
 */
export const savedValue = (scope, name) => entryIn(AsyncStorage, `${scope}:${name}`);

const wipeScope = (scope) =>
  enqueue(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${scope}:`));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });

export function wipeSavedCard() {
  savedMemberCard.remove();
  return wipeScope("card");
}

export function wipeSavedAccount() {
  wipeScope("account");
  savedSession.remove();
  return wipeSavedCard();
}
