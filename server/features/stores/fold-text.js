const HIRAGANA_TO_KATAKANA = "ア".charCodeAt(0) - "あ".charCodeAt(0);

const toKatakana = (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA);

/** Text as search compares it: width, case, spaces and hiragana against katakana do not count. */
export const foldText = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s/g, "")
    .replace(/[ぁ-ゖゝゞ]/g, toKatakana)
    // A voicing mark typed apart from its kana joins it only once the space is gone.
    .normalize("NFC");
