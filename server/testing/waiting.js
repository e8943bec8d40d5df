import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";

/** Resolves with the first truthy result of `check`, and fails after two minutes without one. */
export async function eventually(check) {
  const deadline = performance.now() + 120_000;
  for (;;) {
    const result = await check();
    if (result) return result;
    assert.ok(performance.now() < deadline, `Still not so: ${check}`);
    await sleep(50);
  }
}

/** Locks a table on PostgreSQL, so that requests for it stay in flight until `release()`. */
export async function lockTable(connectionString, table) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(`begin; lock table ${table}`);
  const waiting = `select from pg_locks where relation = '${table}'::regclass and not granted
    and database = (select oid from pg_database where datname = current_database())`;
  return {
    untilSomeoneWaits: () => eventually(async () => (await client.query(waiting)).rowCount),
    release: () => client.end(),
  };
}
