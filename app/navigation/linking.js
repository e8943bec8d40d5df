import { Platform } from "react-native";
import { stackRoutes, tabRoutes } from "./routes";

const pathsOf = (routes) =>
  Object.fromEntries(routes.filter(({ path }) => path).map(({ name, path }) => [name, path]));

/** `retailloyalty://<path>` on a phone, `/app/<path>` in the preview. */
export const createLinking = (isSignedIn) => ({
  prefixes: ["retailloyalty://"],
  config: {
    path: Platform.OS === "web" ? "app" : undefined,
    initialRouteName: isSignedIn ? "Tabs" : undefined,
    screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) },
  },
});
