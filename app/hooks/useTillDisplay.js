import { useEffect } from "react";
import { setFullBrightness } from "../device/brightness";
import { holdAwake } from "../device/wakeLock";
import { useIsOnScreen } from "./useIsOnScreen";

/** Full brightness for as long as this screen is in view. */
export function useFullBrightness() {
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (!isOnScreen) return;
    setFullBrightness(true);
    return () => setFullBrightness(false);
  }, [isOnScreen]);
}

/** No sleep for as long as this screen is in view and it is wanted. */
export function useStayAwake(isWanted = true) {
  const shouldHold = useIsOnScreen() && isWanted;
  useEffect(() => (shouldHold ? holdAwake() : undefined), [shouldHold]);
}
