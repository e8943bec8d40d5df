import { tidyCode } from "../../platform/typed-codes.js";

// A receipt's reference is its entry's number, scrambled so that a typing slip names no neighbour.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const SCRAMBLE = 0x9e3779b97fn;
const UNSCRAMBLE = 0x4c19bc067fn;

/** Eight characters such as `4F7K-2M9Q`, different for each of the first 2⁴⁰ entries. */
export function referenceOf(entryId) {
  const scrambled = BigInt.asUintN(40, BigInt(entryId) * SCRAMBLE).toString(32);
  const letters = scrambled
    .padStart(8, "0")
    .replace(/./g, (digit) => ALPHABET[parseInt(digit, 32)]);
  return `${letters.slice(0, 4)}-${letters.slice(4)}`;
}

/** The entry number in a reference as a person may type it, or null. */
export function entryIdOf(reference) {
  const values = [...tidyCode(reference)].map((letter) => ALPHABET.indexOf(letter));
  if (values.length !== 8 || values.includes(-1)) return null;
  const scrambled = values.reduce((sum, value) => sum * 32 + value, 0);
  return Number(BigInt.asUintN(40, BigInt(scrambled) * UNSCRAMBLE));
}
