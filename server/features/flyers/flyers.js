import { found } from "../../platform/errors.js";

const NEWEST_FIRST = "order by f.published_at desc, f.id";

// A file's address names its content, so a phone that has cached a page notices a new upload.
const fileUrl = (flyerId, fileId) => `/v1/flyers/${flyerId}/files/${fileId}`;

/** A Flyer from a row of `visible_flyers` or the value of `latestFlyerSql`; null stays null. */
export const presentFlyer = (row) =>
  row && {
    id: row.id,
    store_id: row.store_id,
    title: row.title,
    file_url: fileUrl(row.id, row.file_id),
    is_pdf: row.is_pdf,
    thumbnail_url: fileUrl(row.id, row.thumbnail_id),
    valid_from: row.valid_from,
    valid_to: row.valid_to,
    published_at: new Date(row.published_at),
  };

/** SQL for a store's newest flyer as JSON, or null. Both arguments are SQL, such as "$2". */
export const latestFlyerSql = (storeId, now) => `(select to_json(f) from visible_flyers(${now}) f
  where f.store_id = ${storeId} ${NEWEST_FIRST} limit 1)`;

export async function currentFlyers({ db, clock }, storeId) {
  const rows = await db.rows(
    `select * from visible_flyers($2) f where f.store_id = $1 ${NEWEST_FIRST} limit 100`,
    [storeId, clock.now()],
  );
  return rows.map(presentFlyer);
}

export const PAGE_IDS = (fileId) =>
  `array(select picture_id from flyer_pages p where p.file_id = ${fileId} order by number)`;

const findVisible = async ({ db, clock }, id) =>
  found(
    await db.one(
      `select f.*, s.name as store_name, ${PAGE_IDS("f.file_id")} as page_ids
         from visible_flyers($2) f join listed_stores s on s.id = f.store_id where f.id = $1`,
      [id, clock.now()],
    ),
  );

export async function getFlyer(ctx, id) {
  const row = await findVisible(ctx, id);
  const pages = row.page_ids.map((pageId) => fileUrl(id, pageId));
  return { ...presentFlyer(row), store_name: row.store_name, pages };
}

/** Refuses unless the flyer can be seen now and the file is one of its own. */
export async function checkFlyerFile(ctx, id, fileId) {
  const { file_id, thumbnail_id, page_ids } = await findVisible(ctx, id);
  found([file_id, thumbnail_id, ...page_ids].includes(fileId));
}
