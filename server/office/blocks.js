import { linkWith } from "./page.js";

const ROWS_PER_PAGE = 50;

/** A block drawn by a template of your own, such as "features/x/views/y". It reads `it.block`. */
export const block = (view, data) => ({ view: `/${view}`, ...data });

const shared = (name, data) => block(`office/views/blocks/${name}`, data);

export const heading = (text) => shared("heading", { text });

/** `tone` is "plain", "warning", "good" or "bad". */
export const note = (text, tone = "plain") => shared("note", { text, tone });

/** Something to copy that is shown only this once. */
export const secret = (label, value) => shared("secret", { label, value });

export const pictures = (urls) => shared("pictures", { urls });

export const progressBar = (label, done, total) => shared("progress", { label, done, total });

/** Each entry is `[label, value]`; a falsy one is left out. */
export const facts = (...entries) => shared("facts", { entries: entries.filter(Boolean) });

/** Links drawn as buttons, each `{label, href}`; a falsy one is left out. */
export const links = (...entries) => shared("links", { entries: entries.filter(Boolean) });

/**
 * A column is `{label, value: (row) => …, href?: (row) => …, numeric?, unbroken?}`. A value is
 * a string, a `say()`, a number, a flag or a Date. `empty` is shown when there are no rows.
 */
export const table = (columns, rows, { empty } = {}) => shared("table", { columns, rows, empty });

const single = (value) => (typeof value === "string" ? value : "");

/**
 * A table with paging and, unless `search` is false, a search box. `rows({pattern, limit, offset})`
 * runs the query. `pattern` is made for `fitsPattern` in platform/paging.js, and matches everything
 * when nothing was typed.
 */
export async function pagedTable(request, { columns, rows, empty, search = true }) {
  const typed = single(request.query.q).slice(0, 100);
  const words = typed
    .normalize("NFKC")
    .replace(/[\\%_]/g, "\\$&")
    .trim()
    .split(/\s+/);
  const number = Number(/^[1-9]\d{0,5}$/.exec(single(request.query.page))?.[0] ?? 1);
  const found = await rows({
    pattern: `%${words.join("%")}%`,
    limit: ROWS_PER_PAGE + 1,
    offset: (number - 1) * ROWS_PER_PAGE,
  });
  return shared("paged", {
    table: table(columns, found.slice(0, ROWS_PER_PAGE), { empty: typed ? undefined : empty }),
    search: search && { typed },
    number,
    previous: number > 1 && linkWith(request, { page: number - 1 }),
    next: found.length > ROWS_PER_PAGE && linkWith(request, { page: number + 1 }),
  });
}
