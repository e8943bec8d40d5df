import { useEffect } from "react";
import { inboxRead } from "../api/push";
import { pushGateway, pushState } from "./push";
import { useIsOnScreen } from "./useIsOnScreen";
import { useRead } from "./useRead";
import { useStore } from "./useStore";

/** The newest of today's pushes that has been neither opened nor dismissed, if there is one. */
export function useUnseenPush() {
  const state = useStore(pushState);
  const { data, refresh, isFetching, error } = useRead(state && inboxRead);

  // After a failure, the read's own retry takes over.
  const isWaiting = useIsOnScreen() && Boolean(state) && !isFetching && !error;
  useEffect(() => {
    const wait = isWaiting && pushGateway().INBOX_POLL_MS;
    if (!wait) return;
    const timer = setTimeout(refresh, wait);
    return () => clearTimeout(timer);
  }, [isWaiting, refresh]);

  if (!state) return undefined;
  const inbox = data?.items ?? [];
  const notYetInInbox = state.arrived.filter((push) => !inbox.some(({ id }) => id === push.id));
  const todays = [...notYetInInbox, ...inbox.filter((push) => push.is_today)];
  return todays.find(({ id }) => !state.seen.includes(id));
}
