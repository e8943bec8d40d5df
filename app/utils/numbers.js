/** 1260 → "1,260" */
export const withCommas = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ",");

/** 12480 → "¥12,480"; -500 → "-¥500" */
export const yen = (amount) => `${amount < 0 ? "-" : ""}¥${withCommas(Math.abs(amount))}`;

/** "29001234" → "2900 1234" */
export const inFours = (digits) => digits.replace(/(.{4})(?=.)/g, "$1 ");

/** "29001234" → "2 9 0 0, 1 2 3 4", which a screen reader says digit by digit, in groups. */
export const spokenInFours = (digits) =>
  inFours(digits)
    .split(" ")
    .map((group) => [...group].join(" "))
    .join(", ");

/** Maps full-width digits and letters to ASCII; Hermes's `normalize` is not dependable. */
export const toHalfWidth = (text) =>
  text.replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0));
