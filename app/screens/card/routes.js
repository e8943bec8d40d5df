import words from "../../strings/common";

export default [
  {
    name: "RegisterCard",
    path: "card/register",
    needs: "account",
    title: words.registerCard,
    load: () => require("./RegisterCardScreen").default,
  },
  {
    name: "ScanCard",
    path: "card/scan",
    needs: "account",
    title: words.registerCard,
    load: () => require("./ScanCardScreen").default,
  },
];
