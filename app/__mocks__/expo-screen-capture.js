const keys = new Set();
const listeners = new Set();

export const fakeCapture = {
  get isBlocked() {
    return keys.size > 0;
  },
  takeScreenshot: () => [...listeners].forEach((listener) => listener()),
};

export const preventScreenCaptureAsync = async (key) => void keys.add(key);

export const allowScreenCaptureAsync = async (key) => void keys.delete(key);

export function addScreenshotListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
