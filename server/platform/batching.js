// Hot calls that arrive in one turn of the event loop share one statement. It starts after each of
// its callers arrived, so none gets older data than a statement of its own would have given.
import { isUnreachable } from "./database.js";

const READS = { most: 64 };
const WRITES = {
  // They run one after another in their statement, so more would wait longer than they save.
  most: 8,
  lingerMs: 2,
  sharedIf: "set_config('lock_timeout', '10ms', true) is not null",
};
const LOCK_TIMED_OUT = "55P03";

/**
 * Makes `(ctx, call) => answer` from `answerAll(ctx, calls)`, which gives the answers in order.
 * A batch leaves when it is full or the turn ends. Only while an earlier one is still out does it
 * linger for more calls, so a quiet server adds no wait.
 */
function inBatches({ most, lingerMs }, answerAll) {
  const filling = new WeakMap();
  let out = 0;

  function openBatch(ctx) {
    const batch = { calls: [] };
    batch.answers = new Promise((resolve) => {
      batch.send = () => {
        if (filling.get(ctx.db) !== batch) return;
        filling.delete(ctx.db);
        out++;
        resolve(answerAll(ctx, batch.calls).finally(() => out--));
      };
    });
    if (out && lingerMs) setTimeout(batch.send, lingerMs);
    else setImmediate(batch.send);
    filling.set(ctx.db, batch);
    return batch;
  }

  return async (ctx, call) => {
    const { calls, answers, send } = filling.get(ctx.db) ?? openBatch(ctx);
    const place = calls.push(call) - 1;
    if (calls.length === most) send();
    return (await answers)[place];
  };
}

/**
 * Makes `(ctx, calls) => rows`, which runs `select` once for each call, if `condition` holds. It
 * sees the instant as `asked.at`, and the call's fields, named and typed by `types`, beside it.
 */
function forEachCall(types, select, condition = "true") {
  const names = Object.keys(types);
  const arrays = names.map((name, n) => `(select $${n + 2}::${types[name]}[])`);
  // The subqueries hide the batch's size from the planner, which would otherwise plan each afresh,
  // and the limit keeps each call a lookup by index. The offset keeps `asked.at` a plain column:
  // a SQL function that is passed a subquery is not inlined, and then reads every store's rows.
  const text = `
    select asked.place, answer.*
      from (select given.*, (select $1::timestamptz) as at
              from unnest(${arrays}) with ordinality as given (${names}, place)
             where (select ${condition}) offset 0) asked,
           lateral (${select} limit 1) answer`;

  return async ({ db, clock }, calls) => {
    const columns = names.map((name) => calls.map((call) => call[name]));
    const rows = [];
    for (const row of await db.rows(text, [clock.now(), ...columns])) rows[row.place - 1] = row;
    return rows;
  };
}

/** No call can fail another: if their shared statement is refused, each runs alone. */
function batched(types, select, { sharedIf, ...sizing }) {
  const [alone, together] = [forEachCall(types, select), forEachCall(types, select, sharedIf)];
  return inBatches(sizing, async (ctx, calls) => {
    if (calls.length === 1) return alone(ctx, calls);
    try {
      return await together(ctx, calls);
    } catch (error) {
      if (isUnreachable(error) && !(sharedIf && error.code === LOCK_TIMED_OUT)) throw error;
      return calls.map(async (call) => (await alone(ctx, [call]))[0]);
    }
  });
}

/** Makes `(ctx, call) => row` for a `select` that finds at most one. */
export const batchedRead = (types, select) => batched(types, select, READS);

/**
 * The same for a `select` that writes. Calls that share a statement commit together. It gives up
 * on a lock after a moment, so that one locked card holds up no other and nothing deadlocks.
 */
export const batchedWrite = (types, select) => batched(types, select, WRITES);
