import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { restoreSession } from "./hooks/session";
import AppNavigator from "./navigation/AppNavigator";
import { fontFiles } from "./theme";

export default function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const [isRestored, setRestored] = useState(false);

  // Only the phone's own storage is awaited here: the first screen never waits for the network.
  useEffect(() => {
    restoreSession().then(() => setRestored(true));
  }, []);

  // A browser swaps fonts in as they arrive; a phone must have them before it lays out text.
  const canDrawText = hasFonts || fontError || Platform.OS === "web";
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isRestored && canDrawText ? <AppNavigator /> : null}
    </SafeAreaProvider>
  );
}
