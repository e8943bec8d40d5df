const MOST_KEYS = 64;

/**
 * Makes `(ctx, key) => row` for a hot read, answering the calls of one turn of the event loop with
 * one statement. That statement starts after each of its callers arrived, so none gets older data
 * than a query of its own would have given.
 *
 * `select` finds at most one row for `asked.key`, a bytea, at the instant `asked.at`.
 */
export function batchedRead(select) {
  // The subqueries hide the batch's size from the planner, which would otherwise plan each afresh,
  // and the limit keeps each key a lookup by index. The offset keeps `asked.at` a plain column:
  // a SQL function that is passed a subquery is not inlined, and then reads every store's rows.
  const text = `
    select asked.place, answer.*
      from (select key, place, (select $2::timestamptz) as at
              from unnest((select $1::bytea[])) with ordinality as given (key, place) offset 0) asked,
           lateral (${select} limit 1) answer`;
  const filling = new WeakMap();

  function openBatch({ db, clock }) {
    const keys = [];
    const rows = new Promise(setImmediate).then(async () => {
      if (filling.get(db)?.keys === keys) filling.delete(db);
      const byPlace = [];
      for (const row of await db.rows(text, [keys, clock.now()])) byPlace[row.place] = row;
      return byPlace;
    });
    filling.set(db, { keys, rows });
  }

  return async (ctx, key) => {
    if (!(filling.get(ctx.db)?.keys.length < MOST_KEYS)) openBatch(ctx);
    const { keys, rows } = filling.get(ctx.db);
    const place = keys.push(key);
    return (await rows)[place];
  };
}
