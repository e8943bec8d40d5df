import fc from "fast-check";
import { digitsIn, numberInBarcode, regroup } from "./cardNumber";

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 16, numRuns: 300 });

const digit = fc.constantFrom(..."0123456789");
const digits = (minLength, maxLength) => fc.string({ unit: digit, minLength, maxLength });
const gap = fc.string({
  unit: fc.constantFrom(..." \u3000\u00a0\t\n\u200b\u202a-‐‑‒–—―−ーｰ－〜・"),
  maxLength: 2,
});

/** `[digits, text]`, where the text has them in mixed widths among spaces and dashes. */
const typed = fc
  .array(fc.tuple(digit, fc.boolean(), gap), { maxLength: 24 })
  .map((keys) => [
    keys.map(([key]) => key).join(""),
    keys
      .map(([key, isWide, after]) => (isWide ? "０１２３４５６７８９"[key] : key) + after)
      .join(""),
  ]);

test("every digit typed is kept, in order, however many and however written", () => {
  check(gap, typed, (lead, [wanted, text]) => digitsIn(lead + text) === wanted);
});

test("any text becomes groups of four, and stays so", () => {
  check(
    fc.oneof(
      fc.string({ unit: "binary" }),
      typed.map(([, text]) => text),
    ),
    (raw) => {
      const { text, caret } = regroup({ text: raw });
      expect(text).toMatch(/^((\d{4} )*\d{1,4})?$/);
      expect(regroup({ text })).toEqual({ text, caret });
      expect(caret).toBe(text.length);
    },
  );
});

test("the caret keeps the same digits on each side", () => {
  check(typed, typed, fc.boolean(), ([left, before], [right, after], isForward) => {
    const { text, caret } = regroup({ text: before + after, caret: before.length, isForward });
    expect([digitsIn(text.slice(0, caret)), digitsIn(text.slice(caret))]).toEqual([left, right]);
  });
});

test("deleting a space steps over it, either way", () => {
  const edit = { text: "29001234", caret: 4 };
  expect(regroup(edit)).toEqual({ text: "2900 1234", caret: 4 });
  expect(regroup({ ...edit, isForward: true })).toEqual({ text: "2900 1234", caret: 5 });
});

test("a barcode gives a number only when it holds exactly 16 digits", () => {
  const letter = fc.constantFrom(..."ABCDabcd");
  const wrapping = fc.oneof(fc.constantFrom(["", ""], ["]C1", ""]), fc.tuple(letter, letter));
  check(fc.oneof(digits(16, 16), digits(0, 26)), wrapping, (number, [start, stop]) => {
    expect(numberInBarcode(start + number + stop)).toBe(number.length === 16 ? number : null);
  });
  const number = "0029100020003003";
  for (const text of [`E${number}E`, `A${number}`, `${number}\n`, `https://a.example/${number}`]) {
    expect(numberInBarcode(text)).toBeNull();
  }
});
