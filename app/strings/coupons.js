import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    active: "Active",
    used: "Used",
    howTo: "Tap Use before you shop. The till applies it when it reads your card or pay code.",
    use: "Use",
    activated: "Activated",
    notActivated: "Not activated",
    usedOn: (date) => `Used on ${date}`,
    expired: "Expired",
    brands: (names) => names.join(", ") || "All group stores",
    noneTitle: "No coupons just now",
    noneMessage: "New coupons appear here. You can also get some with app points.",
    noPastTitle: "Nothing here yet",
    noPastMessage: "Coupons move here once they are used or have expired.",
  },
  ja: {
    active: "利用可能",
    used: "使用済み・期限切れ",
    howTo:
      "お買い物の前に「使う」をタップ。レジで会員証か支払いコードを読み取ると、自動で適用されます。",
    use: "使う",
    activated: "セット済み",
    notActivated: "セットできませんでした",
    usedOn: (date) => `${date}に使用`,
    expired: "期限切れ",
    brands: (names) => names.join("・") || "グループ全店",
    noneTitle: "クーポンはありません",
    noneMessage: "新しいクーポンはここに届きます。アプリポイントとの交換でも手に入ります。",
    noPastTitle: "まだありません",
    noPastMessage: "使用したクーポンと期限が切れたクーポンが、ここに表示されます。",
  },
});
