import { useCallback, useEffect } from "react";
import { afterPaint } from "../utils/afterPaint";
import { createStore } from "../utils/createStore";
import { entryOf, fetchEntry, readRound, restoreEntry } from "./readCache";
import { useIsOnScreen } from "./useIsOnScreen";
import { useStore } from "./useStore";

const RETRY_MS = 5000;
const NOTHING = createStore({ isCurrent: false, isFetching: false });

/**
 * Shows a read from `api/`, or nothing for null, as
 * `{data, error, fetchedAt, isCurrent, isFetching, refresh}`. Cached data comes at once. It is
 * fetched whenever the screen comes into view, after each write, and until the server answers.
 */
export function useRead(read) {
  const entry = read ? entryOf(read) : null;
  const state = useStore(entry?.state ?? NOTHING);
  const round = useStore(readRound);
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    if (!entry) return;
    restoreEntry(entry);
    entry.watchers++;
    return () => {
      entry.watchers--;
    };
  }, [entry]);

  useEffect(() => {
    if (!entry || !isOnScreen) return;
    // What the phone already has is drawn first.
    return afterPaint(() => {
      if (!entry.state.get().isFetching || entry.round !== round) fetchEntry(entry);
    });
  }, [entry, isOnScreen, round]);

  const shouldRetry = isOnScreen && !state.isFetching && state.error && !(state.error.status < 500);
  useEffect(() => {
    if (!shouldRetry) return;
    const timer = setTimeout(() => entry.state.get().isFetching || fetchEntry(entry), RETRY_MS);
    return () => clearTimeout(timer);
  }, [entry, shouldRetry]);

  const refresh = useCallback(async () => entry && fetchEntry(entry), [entry]);
  return { ...state, refresh };
}
