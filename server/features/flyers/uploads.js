import { DAY } from "../../platform/clock.js";
import { inTransaction } from "../../platform/database.js";
import { storeFile } from "../../platform/files.js";
import { checkUpload, PDF_TYPE, PICTURE_TYPES } from "../../platform/uploads.js";
import { render } from "./rendering/render.js";

/** Stores WebP pages, their thumbnail and the PDF they came from, if any. Returns the `file_id`. */
export const storePages = (ctx, { pdf, pages, thumbnail }) =>
  inTransaction(ctx, async (ctx) => {
    const pageIds = [];
    for (const page of pages) pageIds.push(await storeFile(ctx, page, "image/webp"));
    const thumbnailId = await storeFile(ctx, thumbnail, "image/webp");
    // A picture's original is not kept: its metadata may say where it was taken.
    const fileId = pdf ? await storeFile(ctx, pdf, PDF_TYPE) : pageIds[0];
    await ctx.db.run(
      `insert into flyer_uploads (file_id, thumbnail_id, is_pdf, uploaded_at) values ($1, $2, $3, $4)
       on conflict (file_id) do update set thumbnail_id = $2, uploaded_at = $4`,
      [fileId, thumbnailId, Boolean(pdf), ctx.clock.now()],
    );
    await ctx.db.run(
      `insert into flyer_pages (file_id, number, picture_id)
       select $1, number, picture_id from unnest($2::text[]) with ordinality as p (picture_id, number)
           on conflict (file_id, number) do update set picture_id = excluded.picture_id`,
      [fileId, pageIds],
    );
    return fileId;
  });

/**
 * Checks a PDF or picture, draws its pages and returns the `file_id` for an edition; or refuses
 * with one of `refuseUpload`. It takes seconds, so call it outside any transaction.
 */
export async function saveFlyerUpload(ctx, bytes) {
  const isPdf = (await checkUpload(bytes, [PDF_TYPE, ...PICTURE_TYPES])) === PDF_TYPE;
  return storePages(ctx, { pdf: isPdf && bytes, ...(await render({ bytes, isPdf })) });
}

export const purgeUnusedUploads = ({ db, clock }) =>
  db.run(
    `delete from flyer_uploads u where uploaded_at < $1
        and not exists (select from flyer_editions where file_id = u.file_id)`,
    [clock.after(-DAY)],
  );
