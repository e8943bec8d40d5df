import { useRef, useState } from "react";
import { call } from "../api/client";
import { useIsOnScreen } from "./useIsOnScreen";
import { useRead } from "./useRead";

/** `useRead` for a paged list: adds `items`, `loadMore` and `moreError`. */
export function useList(read) {
  const first = useRead(read);
  const isOnScreen = useIsOnScreen();
  const [later, setLater] = useState({});
  const loading = useRef(null);

  // Later pages hold for as long as the first page ends where it did.
  const anchor = JSON.stringify([read, first.data?.next_cursor]);
  const more = later.anchor === anchor ? later : { items: [], cursor: first.data?.next_cursor };

  async function loadMore() {
    // A hidden list reports that its end is in view.
    if (!more.cursor || !isOnScreen || loading.current === more.cursor) return;
    loading.current = more.cursor;
    try {
      const page = await call({ url: read.url, params: { ...read.params, cursor: more.cursor } });
      setLater({ anchor, items: [...more.items, ...page.items], cursor: page.next_cursor });
    } catch (error) {
      setLater({ ...more, anchor, error });
    } finally {
      loading.current = null;
    }
  }

  const items = first.data && [...first.data.items, ...more.items];
  return { ...first, items, loadMore, moreError: more.error };
}
