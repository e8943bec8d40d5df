import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    notifications: "Notifications",
    toggles: {
      notify_flyers: { title: "Flyers", caption: "When one of your stores has a new flyer" },
      notify_news: { title: "News", caption: "Campaigns, events and your stores' notices" },
      notify_coupons: { title: "Coupons", caption: "When a new coupon starts" },
    },
    access: {
      unasked: "This phone has not allowed notifications yet.",
      blocked: "Notifications from this app are turned off in your phone's settings.",
    },
    allowPushes: "Allow notifications",
    account: "Account",
    everywhere: {
      action: "Sign out everywhere",
      title: "Sign out of every phone?",
      message: "That includes this one. A pay code showing on any of them stops working.",
    },
    deletion: {
      action: "Delete account",
      title: "Delete your account for good?",
      message:
        "Your app points, rank, coupons, saved stores and survey answers are erased. Your card is unlinked. Its balance and loyalty points stay on it, and the plastic card still works.",
    },
    signOut: "Sign out",
    signOutTitle: "Sign out of this phone?",
    signOutMessage: "Your member card leaves this phone. Your balance and points stay on the card.",
  },
  ja: {
    notifications: "通知",
    toggles: {
      notify_flyers: { title: "チラシ", caption: "マイ店舗に新しいチラシが届いたとき" },
      notify_news: { title: "お知らせ", caption: "キャンペーンやマイ店舗の情報" },
      notify_coupons: { title: "クーポン", caption: "新着クーポンのご案内" },
    },
    access: {
      unasked: "この端末では、まだ通知が許可されていません。",
      blocked: "端末の設定で、このアプリの通知がオフになっています。",
    },
    allowPushes: "通知を許可する",
    account: "アカウント",
    everywhere: {
      action: "全端末からログアウト",
      title: "すべての端末から\nログアウトしますか？",
      message: "この端末も含みます。表示中の支払いコードは使えなくなります。",
    },
    deletion: {
      action: "アカウントを削除",
      title: "アカウントを\n削除しますか？",
      message:
        "アプリポイント、ランク、クーポン、マイ店舗、アンケートの回答は消去され、元に戻せません。カードの登録は解除されますが、残高とポイントはカードに残り、引き続き店頭でお使いいただけます。",
    },
    signOut: "ログアウト",
    signOutTitle: "ログアウトしますか？",
    signOutMessage: "会員証はこの端末から削除されます。残高とポイントはカードに残ります。",
  },
});
