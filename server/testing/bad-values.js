const UUID = "00000000-0000-4000-8000-000000000000";

const BAD_TEXTS = [
  ...["", " ", "a\0b", "\0@example.com", "\ud800", "a\udfff@example.com", "%", "\\", "'\"; --"],
  ...["__proto__", "constructor", "<script>alert(1)</script>", "１２３", "ﷺ".repeat(60)],
  ...["0000-00", "1000-01", "2999-12", "0000-01-01", "9999-12-31", "2027-02-30"],
  ...["0000-01-01T00:00", "9999-12-31T23:59", "+275760-09-13T00:00:00.000Z"],
  ...["-1", "1e400", "1e-400", "NaN", "2147483648", "9".repeat(30), "x".repeat(5000), UUID],
];

const WRONG_TYPES = [null, true, [], [[]], [null], {}, { a: { b: 1 } }, { toString: 1 }];
const BAD_NUMBERS = [0, -1, 1.5, 5e-324, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308];

const KEYS = [2 ** 53 - 1, -1, "a\0b", "\ud800", UUID, "1000-01-01T00:00:00.000Z"];
/** Well-formed cursors with keys that no list would give. */
export const BAD_CURSORS = [null, {}, [], ...KEYS.flatMap((a) => KEYS.map((b) => [a, b, b]))].map(
  (key) => Buffer.from(JSON.stringify(key)).toString("base64url"),
);

/** Values at and just past a schema's own bounds. */
function edgesOf({ minimum, maximum, maxLength, maxItems, anyOf = [] }, good) {
  const both = (limit, make) => (limit === undefined ? [] : [make(limit), make(limit + 1)]);
  return [
    ...both(minimum, (n) => 2 * minimum - n),
    ...both(maximum, (n) => n),
    ...both(maxLength, (n) => "𠮷".repeat(n)),
    ...both(maxItems, (n) => Array(n).fill(good?.[0] ?? "x")),
    ...anyOf.flatMap((schema) => edgesOf(schema, good)),
  ];
}

/** Variants of `good`, each with one thing wrong at some depth. `more` are further texts to try. */
export function* spoil(schema, good, more) {
  yield* [...WRONG_TYPES, ...BAD_NUMBERS, ...edgesOf(schema, good)];
  yield* ["object", "array", "boolean"].includes(schema.type) ? ["x"] : [...BAD_TEXTS, ...more];
  if (schema.items) for (const bad of spoil(schema.items, good?.[0], more)) yield [bad];
  if (schema.type !== "object") return;
  for (const name of ["a\0b", "\ud800", "constructor"]) yield { ...good, [name]: "x" };
  for (const name of Object.keys(good)) {
    const inner = schema.properties?.[name] ?? schema.additionalProperties;
    for (const bad of spoil(inner, good[name], more)) yield { ...good, [name]: bad };
  }
}

/** Percent-encodes anything, a lone surrogate as the bytes that a careless client would send. */
export const encodeAnything = (value) =>
  String(typeof value === "object" ? JSON.stringify(value) : value).replace(/[^\w-]/gu, (one) =>
    one.isWellFormed() ? encodeURIComponent(one) : "%ED%A0%80",
  );
