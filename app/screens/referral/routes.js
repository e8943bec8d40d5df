import words from "../../strings/common";

export default [
  {
    name: "Referral",
    path: "referral",
    needs: "account",
    title: words.referFriend,
    load: () => require("./ReferralScreen").default,
  },
];
