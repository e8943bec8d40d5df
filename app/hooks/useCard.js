import { homeRead } from "../api/card";
import { entryOf, fillEntry } from "./readCache";
import { useSession } from "./session";
import { useRead } from "./useRead";

/**
 * The shopper's card: `home` is the read behind it, `snapshot` its figures and `memberCard` what
 * the phone keeps. `isLinked` is undefined until the phone or the server can say.
 */
export function useCard() {
  const { account, memberCard } = useSession();
  const home = useRead(account && homeRead);
  const snapshot = home.data?.card;
  const isKnown = !account || memberCard || home.data;
  return {
    home,
    snapshot,
    memberCard,
    isLinked: isKnown ? Boolean(memberCard || snapshot) : undefined,
  };
}

/** Shows a balance that the server has just reported elsewhere, ahead of Home's next refresh. */
export function noteBalance(balance_yen, fetched_at) {
  const entry = entryOf(homeRead);
  const { data } = entry.state.get();
  if (!data?.card || data.card.fetched_at > fetched_at) return;
  fillEntry(entry, { ...data, card: { ...data.card, balance_yen, fetched_at } });
}
