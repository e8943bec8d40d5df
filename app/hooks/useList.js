import { useEffect, useEffectEvent, useState } from "react";
import { call } from "../api/client";
import { useIsOnScreen } from "./useIsOnScreen";
import { useRead } from "./useRead";

/** `useRead` for a paged list: adds `items`, `loadMore` and `moreError`. */
export function useList(read) {
  const first = useRead(read);
  const isOnScreen = useIsOnScreen();
  const key = JSON.stringify(read);
  // The pages after the first: those fetched, the first page that they follow, and how many to have.
  const [state, setState] = useState({});
  const later = state.key === key ? state : { key, pages: [], wanted: 0 };
  const pages = first.data && [first.data, ...later.pages];

  // When the first page is refreshed so are the rest, and they change over together.
  const fetchLater = useEffectEvent(async (signal) => {
    const fetched = later.follows === first.data ? [...pages] : [first.data];
    try {
      while (fetched.length <= later.wanted && fetched.at(-1).next_cursor) {
        const params = { ...read.params, cursor: fetched.at(-1).next_cursor };
        fetched.push(await call({ url: read.url, params, signal }));
      }
      if (!signal.aborted)
        setState({ ...later, pages: fetched.slice(1), follows: first.data, error: null });
    } catch (error) {
      if (!signal.aborted) setState({ ...later, error });
    }
  });
  useEffect(() => {
    if (!first.data || later.wanted === 0) return;
    const controller = new AbortController();
    fetchLater(controller.signal);
    return () => controller.abort();
  }, [first.data, later.wanted, later.retries]);

  function loadMore() {
    // A hidden list reports that its end is in view.
    if (!isOnScreen) return;
    if (later.error) setState({ ...later, error: null, retries: (later.retries ?? 0) + 1 });
    else if (pages?.at(-1).next_cursor && later.wanted < pages.length)
      setState({ ...later, wanted: pages.length });
  }

  // Until the later pages catch up, a row that the refresh pushed along can be on two of them.
  const rows = pages?.flatMap((page) => page.items);
  const items = rows && [...new Map(rows.map((row) => [row.id, row])).values()];
  return { ...first, items, loadMore, moreError: later.error };
}
