import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    unread: "Unread",
    emptyTitle: "No news yet",
    emptyMessage: "Offers, campaigns and events will appear here.",
    goneTitle: "This notice is no longer available",
    goneMessage: "The latest ones are under News.",
    notEarned: (cause) => `Your points for reading this are not confirmed yet. ${cause}`,
    signInToEarn: "Sign in to earn points for reading",
  },
  ja: {
    unread: "未読",
    emptyTitle: "お知らせはありません",
    emptyMessage: "おすすめ商品やキャンペーン、イベントの情報をお届けします。",
    goneTitle: "掲載は終了しました",
    goneMessage: "最新の情報はお知らせ一覧をご覧ください。",
    notEarned: (cause) => `ポイントの獲得をまだ確認できていません。${cause}`,
    signInToEarn: "ログインしてポイントをためる",
  },
});
