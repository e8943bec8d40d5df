import words from "../../strings/common";

export default [
  {
    name: "Code",
    path: "card/:mode(member|pay)",
    needs: "card",
    title: words.cardAndPay,
    options: { animation: "none" },
    load: () => require("./CodeScreen").default,
  },
];
