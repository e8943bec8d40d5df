const expoPreset = require("jest-expo/jest-preset");

const UNTRANSFORMED =
  "expo|@expo|react-native|@react-native|@react-navigation|standard-navigation|@shopify";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: "<rootDir>/testing/environment.mjs",
  setupFilesAfterEnv: ["<rootDir>/testing/set-up.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSFORMED})`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  // The app's own XHR build has no network here; the tests talk to a real server.
  moduleNameMapper: { "^axios$": require.resolve("axios/dist/node/axios.cjs") },
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };
