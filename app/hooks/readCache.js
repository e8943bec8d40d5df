import { call } from "../api/client";
import { presence } from "../device/presence";
import { savedValue } from "../device/storage";
import { createStore } from "../utils/createStore";

/*
 * A read is `{url, params?, keep?}`. Everyone who shows the same read shares one entry, whose state
 * is `{data, error, fetchedAt, isCurrent, isFetching}`. `keep` also saves it on the phone.
 */

const BLANK = { isCurrent: false, isFetching: false };
const MOST_ENTRIES = 200;
const entries = new Map();

/** Goes up when what is on screen should be fetched again. */
export const readRound = createStore(0);

export const refreshReads = () => readRound.set(readRound.get() + 1);

const change = (entry, changes) => entry.state.set({ ...entry.state.get(), ...changes });

export function entryOf({ url, params, keep }) {
  const key = params ? `${url} ${JSON.stringify(params)}` : url;
  if (!entries.has(key)) {
    const saved = keep ? savedValue("card", `read ${key}`) : null;
    entries.set(key, { url, params, saved, state: createStore(BLANK), watchers: 0 });
    const spare =
      entries.size > MOST_ENTRIES && [...entries].find(([, e]) => !e.saved && !e.watchers);
    if (spare) entries.delete(spare[0]);
  }
  return entries.get(key);
}

/** Fills an empty entry from what the phone has saved. */
export function restoreEntry(entry) {
  const restoring = (entry.restoring ??= entry.saved?.read());
  return restoring?.then((saved) => {
    if (saved?.data && entry.restoring === restoring && !entry.state.get().data)
      change(entry, saved);
  });
}

/** Sets an entry's data, overruling any fetch under way. */
export function fillEntry(entry, data) {
  const kept = { data, fetchedAt: Date.now() };
  entry.latest = null;
  entry.saved?.write(kept);
  entry.state.set({ ...kept, isCurrent: true, isFetching: false });
}

/** Fetches an entry; of overlapping fetches only the last one started counts. Never rejects. */
export function fetchEntry(entry) {
  const fetching = call({ url: entry.url, params: entry.params }).then(
    (data) => entry.latest === fetching && fillEntry(entry, data),
    (error) => {
      if (entry.latest !== fetching) return;
      // What the server says is gone must not stay on screen.
      const gone = error.status === 404 && { data: undefined };
      change(entry, { error, isCurrent: false, isFetching: false, ...gone });
    },
  );
  entry.latest = fetching;
  entry.round = readRound.get();
  change(entry, { isFetching: true });
  return fetching;
}

/** Forgets every read in memory. What is on screen is then fetched again. */
export function clearReads() {
  for (const entry of entries.values()) {
    entry.latest = entry.restoring = null;
    entry.state.set(BLANK);
  }
  refreshReads();
}

presence.subscribe((state) => {
  if (state !== "background") return;
  for (const entry of entries.values()) change(entry, { isCurrent: false });
  refreshReads();
});
