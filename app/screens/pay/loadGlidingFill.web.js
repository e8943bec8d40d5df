/** The preview keeps everything that uses Reanimated in one later download. */
export const loadGlidingFill = async () =>
  (await import("../../navigation/gestureScreens")).GlidingFill;
