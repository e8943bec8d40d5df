import { inLanguage } from "./inLanguage";

const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

export default inLanguage({
  en: {
    date: (year, month, day) => `${day} ${MONTHS[month - 1].slice(0, 3)}${year ? ` ${year}` : ""}`,
    dateAndTime: (date, time) => `${date}, ${time}`,
    range: (from, to) => `${from} – ${to}`,
    month: (year, month) => `${MONTHS[month - 1]} ${year}`,
  },
  ja: {
    date: (year, month, day) => `${year ? `${year}年` : ""}${month}月${day}日`,
    dateAndTime: (date, time) => `${date} ${time}`,
    range: (from, to) => `${from}〜${to}`,
    month: (year, month) => `${year}年${month}月`,
  },
});
