import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    prompt: "Unlock to show your pay code",
    lockedTitle: "Unlock to pay",
    lockReason: "Use your passcode, face or fingerprint, so that only you can spend your balance.",
    lockRefusals: {
      cancelled: "The pay code stays hidden until you unlock it. Try again when you are ready.",
      lockout:
        "There were too many tries. Lock your phone, unlock it with its passcode and try again, or pay with your plastic card.",
      missing:
        "This phone has no screen lock. Set a passcode in its settings to pay by code. Until then, pay with your plastic card.",
      failed:
        "Your phone could not confirm that it is you. Try again, or pay with your plastic card.",
    },
    unlock: "Unlock",
    preparing: "Getting your code…",
    covered: "Code hidden",
    barcode: "Pay barcode",
    qr: "Pay QR code",
    digits: (spoken) => `Pay code ${spoken}`,
    newCodeIn: "New code in",
    spokenCountdown: (minutes, seconds) => `New code in ${minutes} min ${seconds} sec`,
    notEverywhere: "Some tills do not accept code payment.",
    noScreenshots: "Do not take or share a screenshot of this code.",
    captured: "A screenshot was taken, so that code has been replaced.",
    declined: ({ asked, short }) =>
      `Declined: ${short} short of ${asked}. Top up at a group store's till, or pay less with this code.`,
    paid: "Paid",
    spokenReceipt: (amount, store) => `Paid ${amount} at ${store}`,
    earlier: "This was the payment with your last code.",
    store: "Store",
    time: "Time",
    balanceAfter: "Balance after",
    reference: "Receipt",
    payAgain: "Pay again",
    showMemberCard: "Show member card",
    outcomeUnknown:
      "If the till has already charged you, the receipt appears here as soon as you are back online. Ask the cashier before paying another way.",
    troubles: {
      unreachable: {
        title: "Connect to show a pay code",
        message:
          "A code appears as soon as you are back online. Your member card works without a connection.",
      },
      replaced: {
        title: "That code has been replaced",
        message: "It paid nothing. A newer code was made for your card, perhaps on another phone.",
        action: "Show a new code",
      },
      frozen: { title: "This card cannot pay", message: "Your balance stays on the card." },
    },
  },
  ja: {
    prompt: "支払いコードを表示するには認証してください",
    lockedTitle: "認証してお支払い",
    lockReason: "残高を守るため、パスコード・顔・指紋のいずれかでご本人であることを確認します。",
    lockRefusals: {
      cancelled: "認証が済むまで支払いコードは表示されません。もう一度お試しください。",
      lockout:
        "認証の失敗が続きました。端末をいったんロックし、パスコードで解除してからお試しください。お手持ちのカードでもお支払いできます。",
      missing:
        "この端末には画面ロックが設定されていません。コード決済を使うには、端末の設定でパスコードを登録してください。それまではお手持ちのカードでお支払いください。",
      failed:
        "認証できませんでした。もう一度お試しいただくか、お手持ちのカードでお支払いください。",
    },
    unlock: "認証する",
    preparing: "コードを取得しています…",
    covered: "コードを隠しています",
    barcode: "支払いバーコード",
    qr: "支払いQRコード",
    digits: (spoken) => `支払いコード ${spoken}`,
    newCodeIn: "コード更新まで",
    spokenCountdown: (minutes, seconds) => `コード更新まで${minutes}分${seconds}秒`,
    notEverywhere: "一部の店舗・レジではご利用いただけません。",
    noScreenshots: "この画面の撮影や共有はしないでください。",
    captured: "スクリーンショットを検知したため、コードを更新しました。",
    declined: ({ asked, short }) =>
      `残高が${short}不足しています（お会計${asked}）。レジでチャージするか、金額を減らしてください。`,
    paid: "支払い完了",
    spokenReceipt: (amount, store) => `${store}で${amount}を支払いました`,
    earlier: "前回のコードでのお支払いです。",
    store: "店舗",
    time: "日時",
    balanceAfter: "支払い後の残高",
    reference: "取引番号",
    payAgain: "続けて支払う",
    showMemberCard: "会員証を表示",
    outcomeUnknown:
      "お支払いが済んでいれば、接続が戻りしだいここに表示します。別の方法で支払う前に、レジでご確認ください。",
    troubles: {
      unreachable: {
        title: "支払いコードの表示には\n通信が必要です",
        message: "接続が戻ると自動で表示します。会員証はオフラインでも使えます。",
      },
      replaced: {
        title: "コードが無効になりました",
        message: "別の端末などで新しいコードが発行されました。前のコードでのお支払いはありません。",
        action: "新しいコードを表示",
      },
      frozen: { title: "お支払いできません", message: "残高はカードに残っています。" },
    },
  },
});
