import { defineRefusals } from "../../platform/errors.js";

export const refuseAccount = defineRefusals({
  invalid_link: {
    status: 422,
    en: "That link or code is wrong, used or expired. Check it, or ask for a new one.",
    ja: "リンクまたはコードが正しくないか、使用済み・期限切れです。確認するか、再送信してください。",
  },
  bad_credentials: {
    status: 422,
    en: "The e-mail address or password is not right.",
    ja: "メールアドレスまたはパスワードが正しくありません。",
  },
  sign_in_again: {
    status: 403,
    en: "For your safety, sign in again before you set a password.",
    ja: "安全のため、もう一度ログインしてからパスワードを設定してください。",
  },
  mail_not_configured: {
    status: 503,
    en: "This server cannot send e-mail: its operator has not set SMTP_URL.",
    ja: "このサーバーはメールを送信できません（SMTP_URL が未設定です）。",
  },
  mail_failed: {
    status: 503,
    en: "We could not send the e-mail. Check the address and try again.",
    ja: "メールを送信できませんでした。アドレスを確認して、もう一度お試しください。",
  },
});
