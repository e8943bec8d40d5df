import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import globals from "globals";

const deviceLibraries = {
  group: [
    "axios",
    "expo-*",
    "!expo-linear-gradient",
    "!expo-image",
    "!expo-status-bar",
    "@react-native-async-storage/*",
    "@kingstinct/*",
    "react-native-health-connect",
    "react-native-share",
    "react-native-webview",
  ],
  message: "Reach the network through api/ and the phone through device/.",
};

// The server's features, lowest floor first. Each imports only from lower floors.
const FLOORS = [
  ["accounts", "ledger", "push"],
  ["cards"],
  ["pay", "points"],
  ["coupons", "news", "referrals", "stores", "surveys"],
  ["exchanges", "flyers", "imports", "registration", "settlement", "till"],
  ["account-deletion", "home", "store-page", "support"],
];

const forbidImports = (folder, regex, message) => ({
  files: [`${folder}/**/*.js`],
  ignores: ["**/*.test.js"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

const standOn = (feature, below) =>
  forbidImports(
    `server/features/${feature}`,
    `^(\\.\\./)+(?!platform/|(${["office", ...below].join("|")})/index\\.js$)[a-z-]+/`,
    "Import only the index.js of a feature on a lower floor; eslint.config.js lists the floors.",
  );

const OWNERS = { "issued_cards|ledger_entries": "ledger", point_events: "points" };

/** Forbids SQL that writes to a table which another feature than this one owns. */
const keepOffTables = (folder, feature) => ({
  files: [`${folder}/**/*.js`],
  ignores: ["**/*.test.js", "server/testing/**"],
  rules: {
    "no-restricted-syntax": [
      "error",
      ...Object.entries(OWNERS)
        .filter(([, owner]) => owner !== feature)
        .map(([tables, owner]) => {
          const writes = `/(insert into|update|delete from)\\s+(${tables})/`;
          return {
            selector: `Literal[value=${writes}], TemplateElement[value.raw=${writes}]`,
            message: `Only features/${owner} writes to this table.`,
          };
        }),
    ],
  },
});

const serverLayers = [
  forbidImports(
    "server",
    "/features/[a-z-]+/(?!index\\.js$)|^[./]+demo/",
    "Reach a feature through its index.js. Only the demo command loads the demo.",
  ),
  forbidImports(
    "server/platform",
    "^[./]+(features|office|demo)/",
    "The platform knows nothing of what is built on it.",
  ),
  standOn("*", []),
  ...FLOORS.flatMap((features, floor) =>
    features.map((feature) => standOn(feature, FLOORS.slice(0, floor).flat())),
  ),
  { files: ["server/testing/**"], rules: { "no-restricted-imports": "off" } },
  keepOffTables("server"),
  ...Object.values(OWNERS).map((owner) => keepOffTables(`server/features/${owner}`, owner)),
];

export default [
  { ignores: ["preview", ".data", "app/dist", "app/android", "app/ios", "app/.expo"] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  ...serverLayers,
  {
    files: ["e2e/**", "bench/**", "server/**/public/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["app/**/*.js"],
    plugins: { react, "react-hooks": reactHooks, "react-native": reactNative },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, __DEV__: "readonly" },
    },
    settings: { react: { version: "19.2" } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      "react/prop-types": "off",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-native/no-color-literals": "error",
      "react-native/no-unused-styles": "error",
    },
  },
  {
    files: ["app/screens/**", "app/components/**"],
    ignores: ["**/*.test.js"],
    rules: { "no-restricted-imports": ["error", { patterns: [deviceLibraries] }] },
  },
  {
    files: ["app/**/*.test.js", "app/testing/**"],
    languageOptions: { globals: globals.jest },
  },
];
