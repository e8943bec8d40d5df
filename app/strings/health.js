import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    metrics: {
      height: "Height",
      weight: "Weight",
      body_fat: "Body fat",
      bmi: "BMI",
      systolic: "Systolic",
      diastolic: "Diastolic",
    },
    noData: "No data",
    calculated: (date) => `${date} · Calculated`,
    weightChart: "Weight, last 30 days",
    pressureChart: "Blood pressure, last 30 days",
    noRecentData: "Nothing was recorded in the last 30 days.",
    trend: (name, first, last) => `${name} went from ${first} to ${last}`,
    privacyTitle: "Nothing leaves your phone",
    privacy:
      "The app reads your height, weight, body fat, BMI and blood pressure, only to show them here. It never changes, saves, sends or shares them.",
    deniedTitle: "Health access is off",
    denied: "Allow this app to read your health data in settings, then come back here.",
    unsupportedTitle: "Not available on this phone",
    unsupported:
      "This phone has no health store that the app can read. Check for a system update. Android also needs Health Connect.",
    unknown:
      "If you have recorded these, allow this app to read them in Settings, under Privacy & Security, then Health.",
    failed: "The phone's health store could not be read.",
  },
  ja: {
    metrics: {
      height: "身長",
      weight: "体重",
      body_fat: "体脂肪率",
      bmi: "BMI",
      systolic: "最高血圧",
      diastolic: "最低血圧",
    },
    noData: "データなし",
    calculated: (date) => `${date}・計算値`,
    weightChart: "体重（過去30日）",
    pressureChart: "血圧（過去30日）",
    noRecentData: "過去30日間の記録はありません。",
    trend: (name, first, last) => `${name}は${first}から${last}になりました`,
    privacyTitle: "端末の外には送信しません",
    privacy:
      "身長・体重・体脂肪率・BMI・血圧を、この画面に表示するためだけに読み取ります。書き換えや保存、送信、第三者への提供は行いません。",
    deniedTitle: "許可が必要です",
    denied: "設定でヘルスケアデータの読み取りを許可してから、この画面に戻ってください。",
    unsupportedTitle: "この端末は非対応です",
    unsupported:
      "読み取れるヘルスケア機能がありません。OSのアップデートをご確認ください。Androidではヘルスコネクトも必要です。",
    unknown:
      "記録があるのに表示されない場合は、「設定」の「プライバシーとセキュリティ」から「ヘルスケア」を開き、読み取りを許可してください。",
    failed: "端末のヘルスケアデータを読み取れませんでした。",
  },
});
