import { randomDigits } from "../../platform/keys.js";

function luhnDigit(digits) {
  let sum = 0;
  for (let place = 0; place < digits.length; place++) {
    const value = Number(digits[digits.length - 1 - place]) * (place % 2 ? 1 : 2);
    sum += value > 9 ? value - 9 : value;
  }
  return (10 - (sum % 10)) % 10;
}

/** 24 digits: the operator's prefix, 15 random digits and a Luhn digit. */
export function drawCode(prefix) {
  const body = prefix + randomDigits(15);
  return body + luhnDigit(body);
}

export const hashPayCode = ({ keyedHash }, code) => keyedHash("pay code", code);
