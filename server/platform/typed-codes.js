/** A code of capitals and digits, from however it was typed: any width or case, spaces, dashes. */
export const tidyCode = (typed) =>
  typed
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\p{Dash}ー]/gu, "");
