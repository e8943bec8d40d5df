import words from "../../strings/common";

export default [
  {
    name: "Health",
    path: "health",
    needs: "account",
    title: words.health,
    load: () => require("./HealthScreen").default,
  },
];
