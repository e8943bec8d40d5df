import { patchMe } from "../api/account";
import { getMemberCard, homeRead } from "../api/card";
import { callAs } from "../api/client";
import { language } from "../device/language";
import {
  savedMemberCard,
  savedSession,
  savedValue,
  wipeSavedAccount,
  wipeSavedCard,
} from "../device/storage";
import { createStore } from "../utils/createStore";
import { clearReads, entryOf, fetchEntry, restoreEntry } from "./readCache";
import { revoke } from "./revocations";
import { restorePreferences } from "./usePreference";
import { useStore } from "./useStore";

/*
 * The one owner of who is signed in and which card this phone holds:
 * `{account: {token, revocationKey, id, email} or null, memberCard, memberCardError, ended, news}`.
 * `ended` is how the last session ended: "expired", "left" or "deleted".
 * `news` is something for Home to announce once: "cardLinked" or "noPassword".
 */
export const session = createStore({ account: null });

export const useSession = () => useStore(session);

// iOS keeps the keychain across a reinstall but not this, so a session counts only beside it.
const savedOwner = savedValue("account", "owner");

const home = entryOf(homeRead);
const change = (changes) => session.set({ ...session.get(), ...changes });

function onRefusal({ status, code }) {
  if (status === 401) endSession("expired");
  if (code === "card_required" && holdsCard()) forgetCard();
}

const holdsCard = () => Boolean(session.get().memberCard || home.state.get().data?.card);

/** Starts afresh in memory: replies still on their way are dropped. */
function become(next) {
  callAs(next.account ? { token: next.account.token, onRefusal } : {});
  session.set(next);
  clearReads();
}

const isWholeCard = (card) =>
  /^\d{16}$/.test(card?.card_number) && /^[01]+$/.test(card.barcode?.modules);

export async function restoreSession() {
  become({ account: null });
  const [account, owner, memberCard] = await Promise.all([
    savedSession.read(),
    savedOwner.read(),
    savedMemberCard.read(),
    restorePreferences(),
  ]);
  // A marker that is damaged, not missing, was still written by this install.
  if (!account?.token || (owner !== undefined && account.id !== owner)) {
    // A keychain that is merely unreadable just now may still hold a good session.
    const isLeftOver = account === null ? owner !== null : owner === null;
    if (isLeftOver) wipeSavedAccount();
    return;
  }
  const isOwn = isWholeCard(memberCard) && memberCard.owner === account.id;
  become({ account, memberCard: isOwn ? memberCard : null });
  await restoreEntry(home);
}

export function beginSession({ token, revocation_key, user }) {
  const account = { token, revocationKey: revocation_key, id: user.id, email: user.email };
  const earlier = session.get().account;
  if (earlier) revoke(earlier.revocationKey);
  if (earlier?.id === user.id) {
    become({ ...session.get(), account });
  } else {
    wipeSavedAccount();
    become({ account, news: user.has_password ? null : "noPassword" });
  }
  savedSession.write(account);
  savedOwner.write(user.id);
  // Pushes are written in this language; the next sign-in tries again.
  if (user.language !== language) patchMe({ language }).catch(() => {});
}

/** Wipes the account from the phone, without telling the server. */
export function endSession(ended = "left") {
  wipeSavedAccount();
  become({ account: null, ended });
}

/** The phone is wiped at once, and the server is told as soon as it can be reached. */
export function signOut() {
  revoke(session.get().account.revocationKey);
  endSession();
}

/** Wipes the card from the phone. */
export function forgetCard() {
  wipeSavedCard();
  become({ account: session.get().account });
}

let fetchingCard = null;

function fetchMemberCard() {
  const { account } = session.get();
  fetchingCard = getMemberCard().then(
    (card) => {
      const memberCard = { ...card, owner: account.id };
      savedMemberCard.write(memberCard);
      change({ memberCard, memberCardError: null });
    },
    // The next refresh of Home tries again.
    (error) => error.code === "superseded" || change({ memberCardError: error }),
  );
}

/** After registration: resolves once Home's figures and the member card are here and saved. */
export async function adoptCard() {
  forgetCard();
  await fetchEntry(home);
  await fetchingCard;
  change({ news: "cardLinked" });
}

export function dismissNews(news) {
  if (session.get().news === news) change({ news: null });
}

// Each fresh Home says which card the account has, and the saved member card follows it.
let lastSeen;
home.state.subscribe(({ data, isCurrent }) => {
  const before = lastSeen;
  lastSeen = data;
  if (!isCurrent || data === before) return;
  const { memberCard } = session.get();
  const heldLink = memberCard?.link_id ?? before?.link_id;
  if (heldLink && heldLink !== data.link_id) forgetCard();
  else if (data.card && memberCard?.member_tag !== data.member_tag) fetchMemberCard();
});
