import { refuse } from "./errors.js";
import { uuid } from "./schemas.js";

export const PAGE_SIZE = 100;

const isOfKind = {
  integer: Number.isSafeInteger,
  text: (value) => typeof value === "string",
  uuid: (value) => typeof value === "string" && new RegExp(uuid.pattern).test(value),
  instant: (value) => /^[12]/.test(value) && new Date(value).toJSON() === value,
};

/**
 * Makes a list reply from up to PAGE_SIZE + 1 rows; the extra row says that more follow.
 * `keyOf(row)` is the array of values that the list is sorted by.
 */
export function toPage(rows, keyOf, present = (row) => row) {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? JSON.stringify(keyOf(items.at(-1))) : null;
  return {
    items: items.map(present),
    next_cursor: last && Buffer.from(last).toString("base64url"),
  };
}

/** The sort key in a cursor, checked against `kinds`; nulls for the first page. */
export function readCursor(cursor, kinds) {
  if (cursor === undefined) return kinds.map(() => null);
  try {
    const key = JSON.parse(Buffer.from(cursor, "base64url"));
    if (kinds.every((kind, index) => isOfKind[kind](key[index]))) return key.slice(0, kinds.length);
  } catch {
    // Refused below, like a cursor of the wrong shape.
  }
  throw refuse.invalid_request({ cause: "cursor is not one that this list gave", field: "cursor" });
}

/**
 * SQL for whether the text columns, read as one, fit the LIKE pattern in $1. Normalising is slow,
 * so a list that nobody is searching skips it, and can then be read in the order of an index.
 */
export const fitsPattern = (columns) =>
  `($1 = '%%' or normalize(concat_ws(' ', ${columns}), nfkc) ilike $1)`;
