import { useCallback, useEffect, useState } from "react";
import { askForPush, readPushAccess } from "../../hooks/push";
import { useIsOnScreen } from "../../hooks/useIsOnScreen";

/**
 * `[access, ask]`, where `access` is as `readPushAccess` gives it. It is read again after the
 * prompt, and on return from the phone's settings.
 */
export function usePushAccess() {
  const [access, setAccess] = useState();
  const isOnScreen = useIsOnScreen();
  const read = useCallback(() => readPushAccess().then(setAccess, () => {}), []);
  useEffect(() => {
    if (isOnScreen) read();
  }, [isOnScreen, read]);
  return [access, () => askForPush().then(read)];
}
