import { inFours, toHalfWidth } from "./numbers";

export const CARD_DIGITS = 16;
export const PIN_DIGITS = 4;

/** The digits in whatever was typed or pasted: all of them, in order, as ASCII. */
export const digitsIn = (text) => toHalfWidth(text).replace(/\D/g, "");

/**
 * Puts an edited number back in fours, with the caret beside the same digit. A space cannot be
 * deleted, so the caret steps over it, in the direction of the deletion.
 */
export function regroup({ text, caret = text.length, isForward }) {
  const grouped = inFours(digitsIn(text));
  const before = inFours(digitsIn(text.slice(0, caret))).length;
  return { text: grouped, caret: isForward && grouped[before] === " " ? before + 1 : before };
}

// Readers differ on whether they pass on GS1-128's prefix and Codabar's start and stop letters.
const CARD_BARCODE = /^(?:(?:\]C1)?(\d{16})|[A-Da-d](\d{16})[A-Da-d])$/;

/** The card number in a barcode's text, or null for any other barcode. */
export function numberInBarcode(text) {
  const match = CARD_BARCODE.exec(text);
  return match && (match[1] ?? match[2]);
}
