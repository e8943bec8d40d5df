import { Cron } from "croner";
import { JAPAN, MINUTE } from "./clock.js";

const LEASE = 10 * MINUTE;
const RETRY = MINUTE;

/** Runs a job unless its slot is finished or leased. Returns whether the slot is finished. */
async function runOnce(ctx, job, slot) {
  const { db, clock } = ctx;
  const row = [job.name, slot];
  const claimed = await db.run(
    `insert into job_runs as r (name, slot, leased_until) values ($1, $2, $4)
     on conflict (name, slot) do update set leased_until = $4
       where not r.finished and r.leased_until <= $3`,
    [...row, clock.now(), clock.after(LEASE)],
  );
  if (!claimed) {
    const run = await db.one("select finished from job_runs where name = $1 and slot = $2", row);
    return run?.finished;
  }
  try {
    await job.run(ctx, slot);
  } catch (error) {
    await db.run("update job_runs set leased_until = $3 where name = $1 and slot = $2", [
      ...row,
      clock.after(RETRY),
    ]);
    throw error;
  }
  await db.run("update job_runs set finished = true where name = $1 and slot = $2", row);
  return true;
}

function createRunner(ctx, job) {
  const cron = new Cron(job.cron, { timezone: JAPAN });
  let nextDue = 0;
  let current = null;
  let failures = 0;

  async function runIfDue() {
    const now = ctx.clock.now();
    if (now < nextDue) return;
    // previousRuns() looks strictly before a whole second, and a slot is due from its first instant.
    const [slot] = cron.previousRuns(1, new Date(now.getTime() + 1000));
    let isFinished = true;
    try {
      if (job.everyInstance) await job.run(ctx, slot);
      else isFinished = await runOnce(ctx, job, slot);
    } catch (err) {
      isFinished = false;
      failures++;
      ctx.log.error({ err, job: job.name }, "a job failed");
    }
    nextDue = isFinished ? cron.nextRun(slot) : now.getTime() + 5000;
  }

  return {
    tick: () => (current ??= runIfDue().finally(() => (current = null))),
    idle: () => current,
    failures: () => [job.name, failures],
  };
}

/**
 * A job is `{name, cron, run(ctx, slot), everyInstance?}`, with `cron` in Japan's time. Its latest
 * slot runs once across all instances, after downtime too, and again if its runner fails or dies,
 * so `run` must be safe to repeat. An `everyInstance` job shares out its own work.
 */
export function createScheduler(ctx, jobs) {
  const runners = jobs.map((job) => createRunner(ctx, job));
  const allIdle = () => Promise.all(runners.map((runner) => runner.idle()));
  let timer;
  return {
    start() {
      timer = setInterval(() => runners.forEach((runner) => runner.tick()), 1000);
    },
    /** Resolves once everything due has run; `everyInstance` jobs go last, to deliver what was queued. */
    async runDue() {
      for (const isLast of [false, true]) {
        await allIdle();
        const turn = runners.filter((_, index) => Boolean(jobs[index].everyInstance) === isLast);
        for (const runner of turn) await runner.tick();
      }
    },
    /** `[name, count]` for each job. */
    failures: () => runners.map((runner) => runner.failures()),
    async stop() {
      clearInterval(timer);
      await allIdle();
    },
  };
}
