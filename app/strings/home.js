import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    myCard: "My card",
    hideAmount: "Hide amounts",
    showAmount: "Show amounts",
    hidden: "Hidden",
    updated: (time) => `Updated ${time}`,
    outOfDate: (time) => `${time} · may be out of date`,
    refresh: (state) => `Refresh. ${state}`,
    notLoaded: "Not loaded yet",
    cardEnding: (digits) => `Card ending ${digits}`,
    noCard: "See your balance and pay with your phone.",
    guest: "Carry your member card in your phone.",
    cardLinked: "Your card is registered and ready to use.",
  },
  ja: {
    myCard: "マイカード",
    hideAmount: "金額を隠す",
    showAmount: "金額を表示",
    hidden: "非表示",
    updated: (time) => `${time} 更新`,
    outOfDate: (time) => `${time}時点・最新でない可能性あり`,
    refresh: (state) => `更新する。${state}`,
    notLoaded: "未取得",
    cardEnding: (digits) => `カード番号の下4桁 ${digits}`,
    noCard: "残高の確認もお支払いも、スマホひとつで。",
    guest: "会員カードをスマホで持ち歩けます。",
    cardLinked: "カードを登録しました。すぐにお使いいただけます。",
  },
});
