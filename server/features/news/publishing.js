import { randomUUID } from "node:crypto";
import { inTransaction, violates } from "../../platform/database.js";
import { found } from "../../platform/errors.js";
import { filledIn, instantIn, invalidField } from "../../platform/fields.js";
import { cancelBroadcast, queueBroadcast } from "../push/index.js";
import { toNotice } from "./feed.js";

function valuesOf(input) {
  const [title, body] = ["title", "body"].map((field) => filledIn(input, field));
  const { store_id, picture_id, image_url, point_award, push = false } = input;
  const publishedAt = input.published_at && instantIn(input, "published_at");
  return [title, body, store_id, picture_id, image_url, point_award, push, publishedAt];
}

function planPush(ctx, { id, store_id, title, body, published_at, push, withdrawn }) {
  const subject = { kind: "news", ref: id };
  if (!push || withdrawn) return cancelBroadcast(ctx, subject);
  const message = { title, body, data: { notice_id: id } };
  return queueBroadcast(ctx, { ...subject, ...message, sendAt: published_at, storeId: store_id });
}

/** Writes a notice and brings its push into line, together. */
async function write(ctx, sql, values) {
  try {
    return await inTransaction(ctx, async (ctx) => {
      const notice = found(await ctx.db.one(`${sql} returning *`, values));
      await planPush(ctx, notice);
      return toNotice(notice);
    });
  } catch (error) {
    if (violates(error, "notice_has_a_store")) throw invalidField("store_id", "names no store");
    if (violates(error, "notice_has_its_picture"))
      throw invalidField("picture_id", "names no picture");
    throw error;
  }
}

/** A notice as staff see it, scheduled or withdrawn too. */
export const getNoticeRecord = async ({ db }, id) =>
  toNotice(found(await db.one("select * from notices where id = $1", [id])));

/** It appears, and is pushed if `push` is set, at `published_at` or else now. */
export const createNotice = (ctx, input) =>
  write(
    ctx,
    `insert into notices
       (title, body, store_id, picture_id, image_url, point_award, push, published_at, id)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [
      ...valuesOf({ ...input, published_at: input.published_at ?? ctx.clock.now() }),
      input.id ?? randomUUID(),
    ],
  );

/** Replaces every field, the picture too, except a `published_at` that is left out. */
export const updateNotice = (ctx, id, input) =>
  write(
    ctx,
    `update notices
        set title = $1, body = $2, store_id = $3, picture_id = $4, image_url = $5,
            point_award = $6, push = $7, published_at = coalesce($8, published_at)
      where id = $9`,
    [...valuesOf(input), id],
  );

/** Hides a notice and stops its push. The points that it gave stay. */
export const withdrawNotice = (ctx, id) =>
  write(ctx, "update notices set withdrawn = true where id = $1", [id]);
