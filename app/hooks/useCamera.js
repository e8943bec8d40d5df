import { useEffect, useState } from "react";
import { askForCamera, readCameraAccess } from "../device/camera";
import { useIsOnScreen } from "./useIsOnScreen";

/**
 * `access` is as `readCameraAccess` gives it, and is read again on return from Settings. `ask`
 * shows the system's prompt, and `noteFailure` records that the camera did not start.
 */
export function useCamera() {
  const [access, setAccess] = useState();
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    if (isOnScreen) readCameraAccess().then(setAccess);
  }, [isOnScreen]);

  return {
    access,
    isRunning: isOnScreen && access === "granted",
    ask: () => askForCamera().then(setAccess),
    noteFailure: () => setAccess("missing"),
  };
}
