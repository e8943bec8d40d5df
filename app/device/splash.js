import * as SplashScreen from "expo-splash-screen";

/** Keeps the splash up while the saved session and the fonts load, in place of a blank page. */
export function holdSplash() {
  SplashScreen.preventAutoHideAsync();
  // Android otherwise fades it out for 400 ms, over a code that a till is waiting to read.
  SplashScreen.setOptions({ duration: 0 });
}

export const hideSplash = () => SplashScreen.hide();
