import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";

/** Adds or updates a brand. An inactive brand's stores are hidden from shoppers, and kept. */
export const saveBrand = ({ db }, { id, name, active = true }) =>
  db.one(
    `insert into brands (id, name, active) values ($1, $2, $3)
     on conflict (id) do update set name = excluded.name, active = excluded.active
     returning id, name, active`,
    [id, name, active],
  );

/** Every brand, the inactive ones too, in the order in which they are shown. */
export const allBrands = ({ db }) =>
  db.rows("select id, name, active, position from brands order by position");

export async function listActiveBrands({ db }, cursor) {
  const rows = await db.rows(
    `select id, name, active, position from brands
      where active and position > coalesce($1::bigint, 0) order by position limit ${PAGE_SIZE + 1}`,
    readCursor(cursor, ["integer"]),
  );
  return toPage(rows, (brand) => [brand.position]);
}
