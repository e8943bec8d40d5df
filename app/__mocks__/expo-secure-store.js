/** The keychain. Reading a key in `unreadable` rejects, as a corrupt or locked entry does. */
export const fakeKeychain = {
  entries: new Map(),
  unreadable: new Set(),
  reset() {
    this.entries.clear();
    this.unreadable.clear();
  },
};

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export async function getItemAsync(key) {
  if (fakeKeychain.unreadable.has(key)) throw new Error("Could not decrypt the value");
  return fakeKeychain.entries.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key) || typeof value !== "string") throw new Error("Invalid key or value");
  if (value.length > 2048) throw new Error("Some iOS versions refuse a value this long");
  fakeKeychain.unreadable.delete(key);
  fakeKeychain.entries.set(key, value);
}

export async function deleteItemAsync(key) {
  fakeKeychain.entries.delete(key);
}
