import { useCallback, useEffect, useRef, useState } from "react";
import { locate } from "../../device/location";
import { useIsOnScreen } from "../../hooks/useIsOnScreen";

const DEADLINE_MS = 10_000;
const FRESH_MS = 120_000;

// About 100 m is enough to find a store, so nothing finer leaves the phone.
const roughly = (degrees) => Number(degrees.toFixed(3));

/**
 * Where the phone is: `position` as `{lat, lng}`, or a `problem` of `locate`, or neither while it
 * looks. It looks again when the screen comes back, as from the phone's settings, and prompts for
 * permission only through `ask`.
 */
export function usePosition() {
  const [found, setFound] = useState({});
  const isOnScreen = useIsOnScreen();
  const deadline = useRef(null);
  const freshUntil = useRef(0);

  const look = useCallback(async (mayAsk) => {
    clearTimeout(deadline.current);
    const timer = setTimeout(() => setFound({ problem: "notFound" }), DEADLINE_MS);
    deadline.current = timer;
    const { coords, problem } = await locate({ mayAsk, maxAgeMs: FRESH_MS });
    clearTimeout(timer);
    // An answer after the deadline still counts, unless a newer search has begun.
    if (deadline.current !== timer) return;
    if (problem) return setFound({ problem });
    freshUntil.current = Date.now() + FRESH_MS;
    setFound({ position: { lat: roughly(coords.latitude), lng: roughly(coords.longitude) } });
  }, []);

  useEffect(() => {
    if (isOnScreen && Date.now() > freshUntil.current) look(false);
    return () => clearTimeout(deadline.current);
  }, [isOnScreen, look]);

  function ask() {
    setFound({});
    look(true);
  }

  return { ...found, ask };
}
