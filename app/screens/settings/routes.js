import words from "../../strings/common";

export default [
  {
    name: "Settings",
    path: "settings",
    needs: "account",
    title: words.settings,
    load: () => require("./SettingsScreen").default,
  },
];
