import words from "../../strings/common";

export default [
  {
    name: "History",
    path: "history",
    needs: "card",
    title: words.history,
    load: () => require("./HistoryScreen").default,
  },
];
