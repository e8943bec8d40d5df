import { useCallback, useEffect, useRef, useState } from "react";
import { healthSource } from "../device/healthSource";
import { DAY } from "../utils/japanTime";
import { useIsOnScreen } from "./useIsOnScreen";

/*
 * A HealthSource is `{read(since), openSettings()}`. `read` asks for permission the first time and
 * gives `{access, readings}`. `access` is "granted", "denied", "unsupported", or "unknown" where
 * the system will not say. `readings` holds each metric's `{metric, value, unit, measured_at}` from
 * `since` on, or else its newest older one. They live in this hook's state and nowhere else.
 */

/** Reads whenever the screen comes into view, so also on the way back from the settings. */
export function useHealth() {
  const [health, setHealth] = useState({});
  const isOnScreen = useIsOnScreen();
  const latest = useRef(null);

  const refresh = useCallback(async () => {
    const span = { from: Date.now() - 30 * DAY, to: Date.now() };
    latest.current = span;
    const found = await healthSource.read(new Date(span.from)).catch(() => ({ access: "failed" }));
    if (latest.current === span) setHealth({ ...found, span });
  }, []);

  useEffect(() => {
    if (isOnScreen) refresh();
  }, [isOnScreen, refresh]);

  return { ...health, refresh, openSettings: healthSource.openSettings };
}
