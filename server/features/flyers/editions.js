import { DAY, japanDate } from "../../platform/clock.js";
import { inTransaction, violates } from "../../platform/database.js";
import { found } from "../../platform/errors.js";
import { filledIn, instantIn, invalidField } from "../../platform/fields.js";
import { PAGE_IDS } from "./flyers.js";

const KEPT_AFTER_END = 90 * DAY;

function toColumns(input) {
  const { file_id, valid_from, valid_to } = input;
  const title = filledIn(input, "title");
  const [publishedAt] = ["published_at", "valid_from", "valid_to"].map((field) =>
    instantIn(input, field),
  );
  if (valid_to < valid_from) throw invalidField("valid_to", "must not be before valid_from");
  const publishedOn = japanDate(publishedAt);
  if (publishedOn > valid_to) throw invalidField("published_at", "must not be after valid_to");
  return [title, file_id, valid_from, valid_to, publishedAt, publishedOn];
}

/** A store that stays keeps its flyer's id, which pushes have named. */
async function setStores({ db }, id, { store_ids: storeIds, flyer_id }) {
  if (storeIds.length === 0) throw invalidField("store_ids", "must name at least one store");
  const unknown = await db.one(
    `select id from unnest($1::text[]) as wanted (id)
      where not exists (select from stores where id = wanted.id) limit 1`,
    [storeIds],
  );
  if (unknown) throw invalidField("store_ids", `names ${unknown.id}, which is not a store`);
  await db.run(
    "delete from flyers where edition_id = $1 and store_id not in (select unnest($2::text[]))",
    [id, storeIds],
  );
  await db.run(
    `insert into flyers (id, edition_id, store_id, valid_to)
     select coalesce($3, gen_random_uuid()), e.id, store_id, e.valid_to
       from flyer_editions e, unnest($2::text[]) as store_id where e.id = $1
         on conflict (edition_id, store_id) do nothing`,
    [id, storeIds, flyer_id],
  );
}

const save = (ctx, input, sql, ...more) =>
  inTransaction(ctx, async (ctx) => {
    const { id } = found(await ctx.db.one(sql, [...toColumns(input), ...more]));
    await setStores(ctx, id, input);
    return getFlyerEdition(ctx, id);
  }).catch((error) => {
    if (!violates(error, "edition_has_an_upload")) throw error;
    throw invalidField("file_id", "is not a recent upload; upload the file again");
  });

/**
 * Publishes one upload at many stores, or schedules it if `published_at` is on a later day.
 * `input` follows `editionInputSchema`, and its `file_id` comes from `saveFlyerUpload`. For one
 * store, `flyer_id` may choose the flyer's id.
 */
export const createFlyerEdition = (ctx, input) =>
  save(
    ctx,
    input,
    `insert into flyer_editions (title, file_id, valid_from, valid_to, published_at, published_on)
     values ($1, $2, $3, $4, $5, $6) returning id`,
  );

/** Replaces every field. A withdrawn edition stays withdrawn. */
export const updateFlyerEdition = (ctx, id, input) =>
  save(
    ctx,
    input,
    `update flyer_editions set title = $1, file_id = $2, valid_from = $3, valid_to = $4,
            published_at = $5, published_on = $6 where id = $7 returning id`,
    id,
  );

/** Hides an edition and its files at every store. */
export async function withdrawFlyerEdition({ db }, id) {
  found(await db.run("update flyer_editions set withdrawn = true where id = $1", [id]));
}

const EDITION = `e.id, e.title, e.file_id, u.thumbnail_id, u.is_pdf, e.valid_from, e.valid_to,
  e.published_at, e.published_on, e.withdrawn,
  case when e.withdrawn then 'withdrawn' when e.published_on > $1 then 'scheduled'
       when e.valid_to < $1 then 'ended' else 'published' end as status`;

/** An edition for staff. Its files can be shown with `sendFile`, published or not. */
export const getFlyerEdition = async ({ db, clock }, id) =>
  found(
    await db.one(
      `select ${EDITION}, ${PAGE_IDS("e.file_id")} as page_ids,
              array(select store_id from flyers where edition_id = e.id order by store_id) as store_ids,
              array(select id from flyers where edition_id = e.id order by store_id) as flyer_ids
         from flyer_editions e join flyer_uploads u using (file_id) where e.id = $2`,
      [japanDate(clock.now()), id],
    ),
  );

export const hasPage = ({ db }, id, pictureId) =>
  db.one(
    `select from flyer_editions e join flyer_pages p using (file_id)
      where e.id = $1 and p.picture_id = $2`,
    [id, pictureId],
  );

/** Editions for staff whose title fits a LIKE pattern, newest first. */
export const listFlyerEditions = ({ db, clock }, { pattern = "%", limit, offset } = {}) =>
  db.rows(
    `select ${EDITION}, (select count(*) from flyers where edition_id = e.id) as store_count
       from flyer_editions e join flyer_uploads u using (file_id)
      where normalize(e.title, nfkc) ilike $2
      order by e.published_at desc, e.id desc limit $3 offset $4`,
    [japanDate(clock.now()), pattern, limit, offset],
  );

export const purgeEditions = ({ db, clock }) =>
  db.run("delete from flyer_editions where valid_to < $1", [
    japanDate(clock.after(-KEPT_AFTER_END)),
  ]);
