import {
  addScreenshotListener,
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";

let count = 0;

/**
 * Blocks screenshots and recordings where the system allows, and reports any screenshot that it
 * notices, until the returned function is called.
 */
export function guardScreen(onScreenshot) {
  const key = `code-${++count}`;
  const blocked = preventScreenCaptureAsync(key);
  blocked.catch(() => {});
  const subscription = addScreenshotListener(onScreenshot);
  return () => {
    subscription.remove();
    blocked.then(() => allowScreenCaptureAsync(key)).catch(() => {});
  };
}
