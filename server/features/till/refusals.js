import { defineRefusals } from "../../platform/errors.js";

export const refuseTill = defineRefusals({
  unauthorized: {
    status: 401,
    en: "The terminal key is missing, unknown or revoked.",
    ja: "端末キーが指定されていないか、無効です。",
  },
  not_allowed: {
    status: 403,
    en: "The scheme's gateway may only pay by code, refund, ask and cancel.",
    ja: "決済ゲートウェイで行えるのは、コード払い・返金・照会・取消のみです。",
  },
  request_cancelled: {
    status: 409,
    en: "This request has been cancelled.",
    ja: "この取引は取り消されています。",
  },
  not_cancellable: {
    status: 409,
    en: "A completed refund cannot be cancelled.",
    ja: "完了した返金は取り消せません。",
  },
  code_unknown: {
    status: 422,
    en: "This pay code is not recognised. Please scan it again.",
    ja: "支払いコードを確認できません。もう一度読み取ってください。",
  },
  code_expired: {
    status: 422,
    en: "This pay code has expired. Please show a new one.",
    ja: "支払いコードの有効期限が切れています。新しいコードを表示してください。",
  },
  code_used: {
    status: 422,
    en: "This pay code has already been used.",
    ja: "この支払いコードは使用済みです。",
  },
  code_pay_not_accepted: {
    status: 422,
    en: "This store does not take code payment. Please use the plastic card.",
    ja: "この店舗ではコード払いをご利用いただけません。プラスチックカードをご利用ください。",
  },
});
