import { inTransaction } from "../../platform/database.js";
import { defineRefusals, found, refuse } from "../../platform/errors.js";
import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";
import { award, awardAmounts } from "../points/index.js";
import { STORE_COLUMNS } from "./schemas.js";
import { findListedStore } from "./search.js";

/** The table `my_stores` enforces the same number. */
export const MOST_PER_BRAND = 3;

export const refuseStore = defineRefusals({
  my_store_limit: {
    status: 409,
    en: `You can save up to ${MOST_PER_BRAND} stores per brand. Remove one from My stores to save this one.`,
    ja: `マイ店舗は1ブランドにつき${MOST_PER_BRAND}店舗までです。いずれかを解除してから登録してください。`,
  },
});

/**
 * A query for the visible my-stores of the user that the SQL expression `userId` names. Each row
 * has the fields of `storeSchema`; they are shown in the order of `brand_position, position`.
 */
export const myStoresSql = (userId) =>
  `select ${STORE_COLUMNS}, brand_position, position, added_at
     from visible_my_stores where visible_my_stores.user_id = ${userId}`;

export async function listMyStores({ db }, userId, cursor) {
  const rows = await db.rows(
    `${myStoresSql("$1")} and ($2::bigint is null or (brand_position, position) > ($2, $3::bigint))
     order by brand_position, position limit ${PAGE_SIZE + 1}`,
    [userId, ...readCursor(cursor, ["integer", "integer"])],
  );
  return toPage(rows, (store) => [store.brand_position, store.position]);
}

async function savedIds(db, userId, brandId) {
  const rows = await db.rows(
    "select store_id from my_stores where user_id = $1 and brand_id = $2",
    [userId, brandId],
  );
  return rows.map((row) => row.store_id);
}

/** Whether `shopper`, who is null for a guest, has saved a store, and what stops them if not. */
export async function myStoreStatus({ db }, shopper, store) {
  if (!shopper?.cardId) return { saved: false, blocked_by: "card_required" };
  const held = await savedIds(db, shopper.userId, store.brand_id);
  const saved = held.includes(store.id);
  return { saved, blocked_by: !saved && held.length === MOST_PER_BRAND ? "brand_limit" : null };
}

/** Saves a store, and returns the points that this earned. */
export const saveMyStore = (ctx, userId, storeId) =>
  inTransaction(ctx, async (ctx) => {
    // The lock holds off a change of brand or a withdrawal until this store is saved.
    await ctx.db.run("select from stores where id = $1 for share", [storeId]);
    const { brand_id } = found(await findListedStore(ctx, storeId));
    const { saved } = await ctx.db.one("select append_my_store($1, $2, $3, $4) as saved", [
      userId,
      storeId,
      brand_id,
      ctx.clock.now(),
    ]);
    if (!saved) throw refuseStore.my_store_limit();
    const { my_store: amount } = await awardAmounts(ctx);
    return award(ctx, { userId, source: "my_store", ref: storeId, amount });
  });

/** Changes to one user's stores take turns, under the lock that `append_my_store` takes. */
const inTurn = (ctx, userId, change) =>
  inTransaction(ctx, async ({ db }) => {
    await db.run("select from users where id = $1 for no key update", [userId]);
    await change(db);
  });

export const removeMyStore = (ctx, userId, storeId) =>
  inTurn(ctx, userId, (db) =>
    db.run("delete from my_stores where user_id = $1 and store_id = $2", [userId, storeId]),
  );

/** Puts a brand's saved stores in the order of `storeIds`, which names each of them once. */
export const orderMyStores = (ctx, userId, brandId, storeIds) =>
  inTurn(ctx, userId, async (db) => {
    const held = await savedIds(db, userId, brandId);
    if (held.length !== storeIds.length || held.some((id) => !storeIds.includes(id))) {
      throw refuse.invalid_request({
        cause: "store_ids must name each of this brand's saved stores once",
        field: "store_ids",
      });
    }
    await db.run(
      `update my_stores set position = array_position($2, store_id)
        where user_id = $1 and store_id = any($2)`,
      [userId, storeIds],
    );
  });
