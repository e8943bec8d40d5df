import { useCallback, useEffect, useState } from "react";
import { getCardLock } from "../api/card";
import { savedValue } from "../device/storage";
import { useIsOnScreen } from "./useIsOnScreen";

const ASK_EVERY_MS = 5000;

const saved = savedValue("account", "registration lock");

// Counted from when the server last spoke, so it does not matter what time the phone thinks it is.
const timeLeft = (lock) => lock.unlocks_in_ms - Math.max(0, Date.now() - lock.heardAt);

const withTimeLeft = (lock) =>
  lock && timeLeft(lock) > 0 ? { ...lock, msLeft: timeLeft(lock) } : null;

/**
 * `[lock, noteLock]`. `lock` is the server's `{lock_until, scope}` with `msLeft`, null when there
 * is none, and undefined until the phone's copy is read. It ends when its time runs out or the
 * server says that it has, whichever comes first.
 */
export function useRegistrationLock() {
  const [lock, setLock] = useState();
  const isOnScreen = useIsOnScreen();
  const [isKnown, isLocked] = [lock !== undefined, Boolean(lock)];

  const noteLock = useCallback((told) => {
    const heard = told && { ...told, heardAt: Date.now() };
    if (heard) saved.write(heard);
    else saved.remove();
    setLock(withTimeLeft(heard));
  }, []);

  useEffect(() => {
    saved.read().then((kept) => setLock(withTimeLeft(kept)));
  }, []);

  useEffect(() => {
    if (!isOnScreen || !isKnown) return;
    const calls = new AbortController();
    const ask = () =>
      getCardLock(calls.signal).then(
        // A lock on some number must not come back over a form that may be for another.
        (told) => (isLocked || told?.scope === "account") && noteLock(told),
        () => {},
      );
    ask();
    const timers = isLocked
      ? [setInterval(ask, ASK_EVERY_MS), setInterval(() => setLock(withTimeLeft), 1000)]
      : [];
    return () => {
      calls.abort();
      timers.forEach(clearInterval);
    };
  }, [isOnScreen, isKnown, isLocked, noteLock]);

  return [lock, noteLock];
}
