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
