import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "../platform/clock.js";
import { loadConfig } from "../platform/config.js";
import { connect } from "../platform/context.js";
import { createDatabase, onlyOnPostgres } from "../testing/databases.js";

const FIND = "select * from notes where id = $1";

/** A database whose one connection has cached a scan of a table that has since grown. */
async function withStalePlan(t) {
  const { location, drop } = await createDatabase();
  const db = await connect(location, loadConfig());
  t.after(() => db.close().then(drop));
  const scans = () =>
    db.transaction(async (db) => {
      const count = "select seq_scan from pg_stat_xact_user_tables where relname = 'notes'";
      const before = await db.one(count);
      await db.one(FIND, [1]);
      return (await db.one(count)).seq_scan > before.seq_scan;
    });
  await db.run(`create table notes (id integer primary key) with (autovacuum_enabled = off);
    insert into notes values (1); analyze notes`);
  for (let n = 0; n < 10; n++) await db.one(FIND, [1]);
  await db.run("insert into notes select generate_series(2, 20000)");
  assert.ok(await scans());
  return { db, scans };
}

test("a plan made for a tiny table is dropped when the table is next analysed", async (t) => {
  const { db, scans } = await withStalePlan(t);
  await db.run("analyze notes");
  assert.ok(!(await scans()));
});

test("and after five minutes, if autovacuum never comes", onlyOnPostgres, async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const { scans } = await withStalePlan(t);
  t.mock.timers.tick(5 * MINUTE);
  assert.ok(!(await scans()));
});
