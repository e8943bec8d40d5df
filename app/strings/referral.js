import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    yourCode: "Your referral code",
    offer: (points) => `You get ${points} when a friend enters it and registers their card.`,
    copy: "Copy",
    copied: "Code copied.",
    notCopied: "The code could not be copied. Press and hold it to select it.",
    share: "Share",
    notShared: "Sharing is not available here. Copy the code instead.",
    invitation: (app, code) =>
      `Join me on ${app}. Before you register your card, enter my code under App points > Refer a friend: ${code}`,
    invited: "Did a friend invite you?",
    friendCode: "Friend's code",
    friendCodeHint: "Enter it before you register your first card.",
    missingCode: "Enter the 8 characters that your friend sent you.",
    apply: "Apply code",
    applied: "Your friend's code has been applied.",
  },
  ja: {
    yourCode: "あなたの紹介コード",
    offer: (points) => `お友だちがコードを入力してカードを登録すると、${points}がもらえます。`,
    copy: "コピー",
    copied: "コードをコピーしました。",
    notCopied: "コピーできませんでした。コードを長押しして選択してください。",
    share: "共有",
    notShared: "この端末では共有できません。コードをコピーしてお使いください。",
    invitation: (app, code) =>
      `${app}を使ってみませんか？カードを登録する前に「アプリポイント」の「友だち紹介」でこのコードを入力してください：${code}`,
    invited: "紹介コードをお持ちの方",
    friendCode: "お友だちの紹介コード",
    friendCodeHint: "初めてカードを登録する前に入力してください。",
    missingCode: "お友だちから届いた8文字のコードを入力してください。",
    apply: "コードを登録",
    applied: "お友だちの紹介コードを登録しました。",
  },
});
