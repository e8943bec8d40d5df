import words from "../../strings/common";

export default [
  {
    name: "Coupons",
    path: "coupons",
    isTab: true,
    needs: "card",
    title: words.coupons,
    load: () => require("./CouponsScreen").default,
  },
];
