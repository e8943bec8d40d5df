import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    account: "Account",
    signOut: "Sign out",
    signOutTitle: "Sign out of this phone?",
    signOutMessage: "Your member card leaves this phone. Your balance and points stay on the card.",
  },
  ja: {
    account: "アカウント",
    signOut: "ログアウト",
    signOutTitle: "この端末からログアウトしますか？",
    signOutMessage: "会員証はこの端末から削除されます。残高とポイントはカードに残ります。",
  },
});
