import words from "../../strings/common";

export default [
  {
    name: "AppPoints",
    path: "points",
    needs: "account",
    title: words.appPoints,
    load: () => require("./AppPointsScreen").default,
  },
];
