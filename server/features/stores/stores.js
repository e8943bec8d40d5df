import { inTransaction, violates } from "../../platform/database.js";
import { found } from "../../platform/errors.js";
import { invalidField } from "../../platform/fields.js";
import { foldText } from "./fold-text.js";

const UPSERT = `
  insert into stores select * from jsonb_populate_recordset(null::stores, $1)
  on conflict (id) do update set
    (brand_id, name, prefecture_code, city, address, lat, lng, hours,
     code_pay_accepted, withdrawn, search_text) =
    (excluded.brand_id, excluded.name, excluded.prefecture_code, excluded.city, excluded.address,
     excluded.lat, excluded.lng, excluded.hours,
     excluded.code_pay_accepted, excluded.withdrawn, excluded.search_text)
  where stores is distinct from excluded`;

function toRow({ city = "", hours = "", code_pay_accepted = true, ...store }) {
  // Folded text has no spaces, so nothing can match across this one. An address names its city.
  const search_text = `${foldText(store.name)} ${foldText(city || store.address)}`;
  return { ...store, city, hours, code_pay_accepted, withdrawn: false, search_text };
}

/** A saved store follows its store to a new brand, unless the member already has three there. */
async function moveMyStores({ db }, storeIds) {
  const moved = await db.rows(
    `delete from my_stores m using stores s
      where s.id = any($1) and m.store_id = s.id and m.brand_id <> s.brand_id
     returning m.user_id, m.store_id, s.brand_id, m.position, m.added_at`,
    [storeIds],
  );
  if (moved.length === 0) return;
  await db.run(
    `select append_my_store(user_id, store_id, brand_id, added_at)
       from jsonb_populate_recordset(null::my_stores, $1) order by user_id, position`,
    [JSON.stringify(moved)],
  );
}

/** Adds or replaces stores that fit `storeInputSchema`, by id. A withdrawn one is listed again. */
export async function saveStores(ctx, stores) {
  const rows = new Map(stores.map((store) => [store.id, toRow(store)]));
  try {
    await inTransaction(ctx, async (ctx) => {
      await ctx.db.run(UPSERT, [JSON.stringify([...rows.values()])]);
      await moveMyStores(ctx, [...rows.keys()]);
    });
  } catch (error) {
    if (!violates(error, "store_has_a_brand")) throw error;
    throw invalidField("brand_id", "is not a known brand");
  }
}

/** Hides a closed store, and frees its place in everyone's my-stores. Its records are kept. */
export const withdrawStore = (ctx, id) =>
  inTransaction(ctx, async ({ db }) => {
    found(await db.one("update stores set withdrawn = true where id = $1 returning id", [id]));
    await db.run("delete from my_stores where store_id = $1", [id]);
  });

/** A store as staff see it, listed or not; undefined when there is none. */
export const findStore = ({ db }, id) =>
  db.one(
    `select s.*, b.name as brand_name from stores s join brands b on b.id = s.brand_id
      where s.id = $1`,
    [id],
  );

/** Every store, listed or not. */
export const allStores = ({ db }) => db.rows("select * from stores");
