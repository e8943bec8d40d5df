import { IS_CANCELLED } from "./broadcasts.js";
import { WANTS_PUSH } from "./queue.js";
import { postToRelay } from "./relay.js";

const BATCH = 500;
// A long backlog is worked off in rounds, so that the server can stop between two of them.
const ROUND_MS = 15_000;

// The lease is also the wait before a retry: 30 seconds, doubling up to 32 minutes. A push whose
// instance died is therefore retried like one that the relay refused.
const LEASE = `
  with due as materialized (
    select id from pushes where next_attempt_at <= $1
     order by next_attempt_at limit ${BATCH} for update skip locked
  )
  update pushes p
     set attempts = attempts + 1,
         next_attempt_at = $1 + interval '30 seconds' * power(2, least(attempts, 6))
   where p.id = any (array(select id from due))
  returning p.id::text, p.kind, p.title, p.body, p.data, p.expires_at,
            (select push_token from users where id = p.user_id) as token,
            p.expires_at > $1 and not ${IS_CANCELLED("p")}
              and (select ${WANTS_PUSH("u", "p.kind")} from users u where id = p.user_id) as is_wanted`;

const leaveOutbox = (db, pushes, sentAt) =>
  pushes.length > 0 &&
  db.run("update pushes set next_attempt_at = null, sent_at = $2 where id = any ($1)", [
    pushes.map(({ id }) => id),
    sentAt,
  ]);

/** Sends one batch, and says whether to go on with another. */
async function deliverBatch({ db, clock, config, log }) {
  const leased = await db.rows(LEASE, [clock.now()]);
  const [unwanted, inboxOnly, outgoing] = [[], [], []];
  for (const { is_wanted, ...push } of leased) {
    if (is_wanted) (push.token ? outgoing : inboxOnly).push(push);
    else unwanted.push(push);
  }
  await leaveOutbox(db, unwanted, null);
  await leaveOutbox(db, inboxOnly, clock.now());
  if (outgoing.length === 0) return leased.length === BATCH;

  let invalid;
  try {
    invalid = new Set(await postToRelay(config, outgoing));
  } catch (error) {
    const cause = error.cause?.message ?? error.message;
    log.warn({ cause, pushes: outgoing.length }, "the push relay did not take a batch");
    return false;
  }
  await leaveOutbox(db, outgoing, clock.now());
  const dead = outgoing.map(({ token }) => token).filter((token) => invalid.has(token));
  if (dead.length > 0) {
    await db.run("update users set push_token = null where push_token = any ($1)", [dead]);
  }
  return leased.length === BATCH;
}

/** Hands what is due in the outbox to the relay. Instances share the work. */
export async function deliverPushes(ctx) {
  if (!ctx.config.PUSH_RELAY_URL) return;
  const deadline = performance.now() + ROUND_MS;
  let hasMore = true;
  while (hasMore && performance.now() < deadline) hasMore = await deliverBatch(ctx);
}
