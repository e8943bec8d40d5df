import { MINUTE } from "../../platform/clock.js";
import { checkFile } from "./importer.js";

const SAMPLE_ROWS = 10;
const MOST_PROBLEMS_KEPT = 10_000;
// A file of up to so many rows is checked before the reply.
const QUICK_ROWS = 5000;
const REPORT_EVERY_MS = 500;

/** Records how far a check is, which also shows that its instance is alive. */
function reporterOf({ db, clock }, id) {
  let reportedAt = -Infinity;
  return async (checked, total) => {
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    await db.run("update imports set checked = $2, total = $3, reported_at = $4 where id = $1", [
      id,
      checked,
      total,
      clock.now(),
    ]);
  };
}

async function keepOutcome({ db }, id, { batches, count, known, problems }, onBatch) {
  for (const [number, batch] of batches.entries()) {
    await db.run("insert into import_batches values ($1, $2, $3)", [
      id,
      number,
      JSON.stringify(batch),
    ]);
    await onBatch();
  }
  await db.run(
    `update imports set state = 'checked', count = $2, known = $3, bad = $4, problems = $5, sample = $6
      where id = $1`,
    [
      id,
      count,
      known,
      problems.length,
      JSON.stringify(problems.slice(0, MOST_PROBLEMS_KEPT)),
      JSON.stringify(batches[0]?.slice(0, SAMPLE_ROWS) ?? []),
    ],
  );
}

/**
 * Checks an uploaded `{name, bytes}`, keeps its good rows for `confirmImport`, and gives its id.
 * A file that cannot be read is refused at once. A long one is still being checked on return, and
 * by this instance alone: it may hold PINs, so the file itself is never stored.
 */
export async function stageImport(ctx, kind, { name, bytes }, fillIns) {
  const { id } = await ctx.db.one(
    `insert into imports (kind, file_name, uploaded_at, reported_at) values ($1, $2, $3, $3)
     returning id`,
    [kind, name, ctx.clock.now()],
  );
  const report = reporterOf(ctx, id);
  let carryOn;
  const provedLong = new Promise((resolve) => (carryOn = resolve));

  async function check() {
    let rows;
    async function onProgress(checked, total) {
      rows = total;
      await report(checked, total);
      if (total > QUICK_ROWS) carryOn();
    }
    const outcome = await checkFile(ctx, kind, bytes, { ...fillIns, onProgress });
    await keepOutcome(ctx, id, outcome, () => report(rows, rows));
  }

  const checking = check();
  await Promise.race([checking, provedLong]);
  checking.catch((err) => ctx.log.warn({ err }, "the check of an import was cut short"));
  return id;
}

/** Whether a check has gone silent, because it failed or its instance stopped. */
export const isAbandoned = ({ clock }, { reported_at }) => reported_at < clock.after(-MINUTE);
