// Adds to app.json what differs from build to build. docs/app.md lists the settings.
const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { API_URL, APP_ID, NODE_ENV, PREVIEW } = process.env;

// Expo sets NODE_ENV whenever it bundles for release, also under Xcode and Gradle.
const isRelease = NODE_ENV === "production" && !PREVIEW;

function apiUrl() {
  if (!isRelease) return API_URL || "http://localhost:3000";
  if (URL.parse(API_URL)?.protocol === "https:") return API_URL;
  throw new Error(
    "A release build needs API_URL to be the server's HTTPS address, such as " +
      `https://members.example.com. It is ${API_URL ? `"${API_URL}"` : "not set"}.`,
  );
}

/** Android's template follows dark mode, and some phones force it, which would invert the codes. */
const withLightTheme = (config) =>
  withAndroidStyles(config, (styles) => {
    const { Styles } = AndroidConfig;
    const parent = Styles.getAppThemeGroup();
    Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent,
      name: "android:forceDarkAllowed",
      value: "false",
      targetApi: "29",
    });
    Styles.getStyleParent(styles.modResults, parent).$.parent = "Theme.AppCompat.Light.NoActionBar";
    return styles;
  });

const id = APP_ID || "com.example.retailloyalty";

module.exports = ({ config }) =>
  withLightTheme({
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: id,
      infoPlist: {
        ...config.locales.en.ios,
        // In development the bundler and the demo are reached over plain HTTP.
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isRelease,
        },
      },
    },
    android: { ...config.android, package: id },
    extra: { apiUrl: apiUrl() },
    experiments: PREVIEW ? { baseUrl: "/app" } : {},
  });
