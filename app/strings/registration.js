import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    whereToLook: "The number and PIN are on the back",
    number: "Card number",
    pin: "PIN",
    register: "Register",
    numberMissing: "Enter the 16 digits on the back of your card.",
    tooFew: (count) => `A card number has 16 digits. This has only ${count}.`,
    tooMany: (count) => `A card number has 16 digits. This has ${count}.`,
    pinLength: "The PIN has 4 digits.",
    support: (contact) => `Customer support: ${contact}`,

    lockedTitle: "Registration is locked",
    lockedReason: {
      account: "The number or PIN was wrong 5 times.",
      number: "A wrong PIN was entered 5 times for this card number.",
    },
    unlocksAt: (time) => `Unlocks at ${time}`,
    minutesLeft: (minutes) => `${minutes} ${minutes === 1 ? "minute" : "minutes"} left`,
    lockedMeanwhile: "The lock lifts by itself. Until then, the plastic card still pays as usual.",
    anotherCard: "Use another card",
    toHome: "Back to Home",

    linkedTitle: "You already have a card",
    linkedMessage: (digits) =>
      `The card ending ${digits} is on this account. To register another, unlink it in Settings first.`,
    toSettings: "Go to Settings",

    scan: "Scan barcode",
    scanTitle: "Scan your card",
    typeInstead: "Type the number instead",
    torch: "Torch",
    aimTitle: "Fit the barcode in the frame",
    aimHelp:
      "It is on the back of your card. Hold it flat, about 15\u00a0cm away, out of any glare.",
    notMemberCard: "That barcode is not a member card.",
    allowCamera: "Allow camera",
    proceed: "Continue",
    camera: {
      undetermined: {
        title: "Scan instead of typing",
        message:
          "The camera reads the barcode on the back of your card. No picture is saved or sent. Your phone will ask for permission next.",
      },
      denied: {
        title: "The camera was not allowed",
        message:
          "Scanning needs the camera. Allow it, in your settings if you are not asked again, or type the number.",
      },
      blocked: {
        title: "The camera is turned off",
        message: "Turn on the camera for this app in your phone's settings, then come back.",
      },
      missing: {
        title: "No camera is available",
        message: "This device has no camera, or another app is using it. You can type the number.",
      },
    },

    unlink: "Unlink card",
    unlinkTitle: "Unlink this card?",
    unlinkMessage:
      "Your money and loyalty points stay on the card, and the plastic keeps working. Any pay code ends, and the card is removed from this phone. You can register it again with its number and PIN.",
    unlinkConfirm: "Unlink",
    unlinked: "The card is unlinked. Its money and points stay on it.",
  },
  ja: {
    whereToLook: "カード番号とPINは裏面にあります",
    number: "カード番号",
    pin: "PIN",
    register: "登録する",
    numberMissing: "カード裏面の16桁の番号を入力してください。",
    tooFew: (count) => `カード番号は16桁です。あと${16 - count}桁入力してください。`,
    tooMany: (count) => `カード番号は16桁です。${count}桁入力されています。`,
    pinLength: "PINは4桁の数字です。",
    support: (contact) => `サポート窓口：${contact}`,

    lockedTitle: "登録がロックされました",
    lockedReason: {
      account: "カード番号またはPINの入力を5回間違えました。",
      number: "このカード番号で、PINが5回誤って入力されました。",
    },
    unlocksAt: (time) => `${time}に解除されます`,
    minutesLeft: (minutes) => `あと${minutes}分`,
    lockedMeanwhile: "ロックは自動で解除されます。その間も、お手持ちのカードでお支払いできます。",
    anotherCard: "別のカードを登録する",
    toHome: "ホームに戻る",

    linkedTitle: "カードは登録済みです",
    linkedMessage: (digits) =>
      `下4桁が${digits}のカードが登録されています。別のカードを登録するには、先に設定で登録を解除してください。`,
    toSettings: "設定へ",

    scan: "バーコードを読み取る",
    scanTitle: "カード読み取り",
    typeInstead: "番号を入力する",
    torch: "ライト",
    aimTitle: "バーコードを枠に合わせる",
    aimHelp: "バーコードはカードの裏面にあります。光の反射を避け、15cmほど離してください。",
    notMemberCard: "会員カードのバーコードではありません。",
    allowCamera: "カメラを許可する",
    proceed: "次へ",
    camera: {
      undetermined: {
        title: "カメラでかんたん入力",
        message:
          "カード裏面のバーコードをカメラで読み取ります。画像は保存も送信もしません。次の画面でカメラの使用を許可してください。",
      },
      denied: {
        title: "カメラの許可が必要です",
        message:
          "カメラの使用が許可されていません。確認が表示されない場合は、設定から許可してください。番号の入力でも登録できます。",
      },
      blocked: {
        title: "カメラがオフです",
        message: "端末の設定でこのアプリのカメラをオンにしてから、この画面に戻ってください。",
      },
      missing: {
        title: "カメラを使用できません",
        message: "カメラがないか、ほかのアプリが使用中です。番号の入力でも登録できます。",
      },
    },

    unlink: "カードの登録を解除",
    unlinkTitle: "登録を解除しますか？",
    unlinkMessage:
      "残高とポイントはカードに残り、お手持ちのカードはそのまま使えます。支払いコードは無効になり、この端末からカード情報を削除します。カード番号とPINで、いつでも再登録できます。",
    unlinkConfirm: "解除する",
    unlinked: "登録を解除しました。残高とポイントはカードに残っています。",
  },
});
