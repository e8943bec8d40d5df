import { HOUR } from "../../platform/clock.js";
import { inTurn, queuePushes } from "./queue.js";

const LIFETIME = 6 * HOUR;
// Phones show a few lines, and their push services refuse more than 4 KB.
const MAX_CHARACTERS = 200;

function shorten(text) {
  const characters = [...text.replace(/\s+/g, " ").trim().toWellFormed()];
  if (characters.length <= MAX_CHARACTERS) return characters.join("");
  return `${characters.slice(0, MAX_CHARACTERS - 1).join("")}…`;
}

const inEachLanguage = (text) => ({ ja: shorten(text.ja ?? text), en: shorten(text.en ?? text) });

/**
 * Schedules a push of `kind` "news" or "coupon" to everyone whose toggle is on, at `sendAt` or
 * else now. `title` and `body` are each a text or `{ja, en}`; `data` is `{notice_id}` or
 * `{coupon_id}`. It goes once per `ref`: calling again only changes one that has not yet gone.
 * With a `storeId` it goes only to those who have saved that store.
 */
export const queueBroadcast = (
  { db, clock },
  { kind, ref, sendAt, title, body, data = {}, storeId },
) =>
  db.run(
    `insert into push_broadcasts (kind, ref, send_at, title, body, data, store_id)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (kind, ref) do update
       set send_at = $3, title = $4, body = $5, data = $6, store_id = $7, is_cancelled = false`,
    [kind, ref, sendAt ?? clock.now(), inEachLanguage(title), inEachLanguage(body), data, storeId],
  );

/** Stops a broadcast. What has not left stays unsent, and it disappears from the inboxes. */
export const cancelBroadcast = ({ db }, { kind, ref }) =>
  db.run("update push_broadcasts set is_cancelled = true where kind = $1 and ref = $2", [
    kind,
    ref,
  ]);

export const IS_CANCELLED = (push) => `exists (select from push_broadcasts b
  where b.kind = ${push}.kind and b.ref = ${push}.ref and b.is_cancelled)`;

const nextDue = ({ db, clock }) =>
  db.one(
    `select kind, ref, title, body, data, store_id from push_broadcasts
      where not is_queued and not is_cancelled and send_at <= $1 order by send_at limit 1`,
    [clock.now()],
  );

const EVERYONE = "select id as user_id, language from users order by id";
const SAVERS = `select m.user_id, u.language from visible_my_stores m join users u on u.id = m.user_id
  where m.store_id = $1`;

async function send(ctx, { kind, ref, title, body, data, store_id }) {
  await queuePushes(ctx, {
    kind,
    ref,
    expiresAt: ctx.clock.after(LIFETIME),
    audience: store_id ? { sql: SAVERS, values: [store_id] } : { sql: EVERYONE },
    compose: ({ language }) => ({ title: title[language], body: body[language], data }),
  });
  await ctx.db.run("update push_broadcasts set is_queued = true where kind = $1 and ref = $2", [
    kind,
    ref,
  ]);
}

export async function sendDueBroadcasts(ctx) {
  if (!(await nextDue(ctx))) return;
  await inTurn(ctx, "broadcasts", async (ctx) => {
    for (let due = await nextDue(ctx); due; due = await nextDue(ctx)) await send(ctx, due);
  });
}
