import { setTimeout as sleep } from "node:timers/promises";
import { inTransaction } from "../../platform/database.js";

export const FIGURES = [
  "code_payments",
  "code_refunds",
  "plastic_payments",
  "plastic_refunds",
  "topups",
  "change",
];

const BATCH = 100_000;
// Bounds a run, which a shutdown waits for. A backlog is finished by the runs that follow.
const BATCHES_A_RUN = 20;
const WAITS = 40;

const WRITERS = `
  select coalesce(array_agg(virtualtransaction), '{}') as writers from pg_locks
   where relation = 'ledger_entries'::regclass and mode = 'RowExclusiveLock'
     and database = (select oid from pg_database where datname = current_database())`;

/**
 * An id below which no entry can still appear, or 0 if a long transaction leaves that in doubt.
 * Entries commit out of order, so this outwaits whoever was writing. It holds up no till.
 */
async function lastSettledId({ db }) {
  const { id } = await db.one("select coalesce(max(id), 0) as id from ledger_entries");
  const earlier = new Set((await db.one(WRITERS)).writers);
  for (let waits = 0; waits < WAITS; waits++) {
    if (!(await db.one(WRITERS)).writers.some((writer) => earlier.has(writer))) return id;
    await sleep(50);
  }
  return 0;
}

const ADD_BATCH = `
  with batch as (select * from total_entries($1, $2)),
  totals as (
    insert into settlement_totals as t select * from batch
    on conflict (day, store_id, merchant_name) do update
      set ${FIGURES.map((name) => `${name} = t.${name} + excluded.${name}`).join(", ")}
  ), days as (
    insert into settlement_days as d select day, sum(change) from batch group by day
    on conflict (day) do update set change = d.change + excluded.change
  )
  update settlement_progress set through_id = $2`;

/** Adds the ledger's new entries to the running totals, each exactly once. */
export async function updateTotals(ctx) {
  const goal = await lastSettledId(ctx);
  for (let batches = 0; batches < BATCHES_A_RUN; batches++) {
    const isDone = await inTransaction(ctx, async ({ db }) => {
      const { through_id } = await db.one("select through_id from settlement_progress for update");
      if (through_id >= goal) return true;
      await db.run(ADD_BATCH, [through_id, Math.min(goal, through_id + BATCH)]);
    });
    if (isDone) return;
  }
}
