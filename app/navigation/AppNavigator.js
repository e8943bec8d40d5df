import { memo } from "react";
import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { hideSplash } from "../device/splash";
import { useSession } from "../hooks/session";
import { usePreference } from "../hooks/usePreference";
import words from "../strings/common";
import { colors } from "../theme";
import { createLinking } from "./linking";
import PushListener from "./PushListener";
import { stackRoutes } from "./routes";
import { screensOf } from "./screensOf";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const tabs = { name: "Tabs", load: () => Tabs };

export const navigationRef = createNavigationContainerRef();

function AppNavigator() {
  const { account, ended } = useSession();
  const [isBrowsing] = usePreference("isBrowsing");
  const [linking] = useState(() => createLinking(Boolean(account)));

  let first = account || isBrowsing ? "Tabs" : "Welcome";
  if (ended) first = "SignIn";
  const routes = [tabs, ...stackRoutes]
    .filter(({ needs }) => !(account && needs === "nobody"))
    .sort((one, other) => (other.name === first) - (one.name === first));

  // A change of account drops every open screen, and the stack starts again from its first route.
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={hideSplash}
      documentTitle={{ formatter: () => words.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={account?.id ?? "guest"}>
          {screensOf(Stack.Screen, routes)}
        </Stack.Group>
      </Stack.Navigator>
      <PushListener />
    </NavigationContainer>
  );
}

export default memo(AppNavigator);
