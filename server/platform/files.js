import { hash } from "node:crypto";
import { Readable } from "node:stream";
import { DAY } from "./clock.js";
import { found } from "./errors.js";
import { object } from "./schemas.js";
import { checkUpload, PICTURE_TYPES } from "./uploads.js";

const PICTURE_EDGE = 1600;
// pg sends bytes as hex, so a large file read whole would stall the requests beside it.
const CHUNK_BYTES = 1024 * 1024;

export const fileId = { type: "string", pattern: "^[0-9a-f]{64}$" };

/** Stores content once and returns its id. Keep that in a column that `references files`. */
export async function storeFile({ db, clock }, bytes, contentType, { isPublic = false } = {}) {
  const id = hash("sha256", bytes);
  await db.run(
    `insert into files as f (id, content_type, bytes, is_public, stored_at)
     values ($1, $2, $3, $4, $5)
     on conflict (id) do update set stored_at = $5, is_public = f.is_public or $4`,
    [id, contentType, bytes, isPublic, clock.now()],
  );
  return id;
}

/** The path at which anyone can fetch a saved picture; null for no picture. */
export const pictureUrl = (id) => (id ? `/v1/pictures/${id}` : null);

/**
 * Checks an uploaded JPEG, PNG or WebP, stores it at a size for phones, and returns `{id, url}`.
 * Keep `id` in an indexed column that `references files`, or the picture is purged after a day.
 */
export async function savePicture(ctx, bytes) {
  await checkUpload(bytes, PICTURE_TYPES);
  const { fitPicture } = await import("./pictures.js");
  const picture = await fitPicture(bytes, PICTURE_EDGE);
  const id = await storeFile(ctx, picture, "image/webp", { isPublic: true });
  return { id, url: pictureUrl(id) };
}

async function* chunksOf(db, id, size) {
  for (let start = 1; start <= size; start += CHUNK_BYTES) {
    const { chunk } = await db.one(
      "select substr(bytes, $2, $3) as chunk from files where id = $1",
      [id, start, CHUNK_BYTES],
    );
    yield chunk;
  }
}

/** Replies with a stored file. The caller has decided that this request may have it. */
export async function sendFile(reply, id, cacheControl) {
  const { db } = reply.server.ctx;
  const file = found(
    await db.one("select content_type, length(bytes) as size from files where id = $1", [id]),
  );
  const etag = `"${id}"`;
  reply.headers({ etag, "cache-control": cacheControl, "x-content-type-options": "nosniff" });
  if (reply.request.headers["if-none-match"] === etag) return reply.code(304).send();
  return reply
    .headers({ "content-type": file.content_type, "content-length": file.size })
    .send(Readable.from(chunksOf(db, id, file.size), { objectMode: false }));
}

/** The reply schema of a route that calls `sendFile`. */
export const fileReply = (...types) => ({
  200: {
    description: "The file",
    content: Object.fromEntries(
      types.map((type) => [type, { schema: { type: "string", format: "binary" } }]),
    ),
  },
});

export async function pictureRoutes(app) {
  app.get(
    "/v1/pictures/:id",
    {
      config: { access: "guest" },
      schema: {
        summary: "A picture",
        params: object({ id: fileId }),
        response: fileReply("image/webp"),
      },
    },
    async ({ params: { id } }, reply) => {
      found(await app.ctx.db.one("select 1 from files where id = $1 and is_public", [id]));
      return sendFile(reply, id, "public, max-age=31536000, immutable");
    },
  );
}

/** Deletes the files that no foreign key points at. A day's grace covers a form being filled in. */
export async function purgeOrphanFiles({ db, clock }) {
  const references = await db.rows(`
    select format('and not exists (select from %s r where r.%I = f.id)', conrelid::regclass, attname)
             as clause
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
     where confrelid = 'files'::regclass order by 1`);
  const unused = references.map(({ clause }) => clause).join(" ");
  await db.run(`delete from files f where stored_at < $1 ${unused}`, [clock.after(-DAY)]);
}
