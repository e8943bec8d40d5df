export const messages = {
  en: {
    subject: "Your sign-in link and code",
    body: ({ link, code }) =>
      [
        "Open this link on your phone to sign in:",
        link,
        `Or type this code in the app: ${code}`,
        "They work once, for 15 minutes. Tell nobody the code. If you did not ask for it, ignore this e-mail.",
      ].join("\n\n"),
    title: "Sign in",
    open: "Open the app",
    hint: "If the app does not open, type the 8-digit code from the e-mail in the app.",
  },
  ja: {
    subject: "ログイン用のリンクと確認コード",
    body: ({ link, code }) =>
      [
        "スマートフォンで次のリンクを開くとログインできます。",
        link,
        `または、アプリに確認コードを入力してください: ${code}`,
        "有効期間は15分間で、1回だけ使えます。コードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。",
      ].join("\n\n"),
    title: "ログイン",
    open: "アプリを開く",
    hint: "アプリが開かない場合は、メールに記載の8桁の確認コードをアプリに入力してください。",
  },
};
