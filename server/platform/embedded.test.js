import assert from "node:assert/strict";
import fs from "node:fs";
import { describe, test } from "node:test";
import { createDatabase, onlyOnEmbedded } from "../testing/databases.js";
import { startServer } from "../testing/servers.js";

describe("the embedded engine", onlyOnEmbedded, async () => {
  async function start(t) {
    const { location, drop } = await createDatabase();
    const server = await startServer({ live: true, database: location });
    t.after(() => server.close().then(drop));
    await server.ctx.db.run("create table notes (id integer primary key)");
    return server;
  }

  test("syncs each commit to disk, and vacuums and checkpoints on schedule", async (t) => {
    const { ctx, app } = await start(t);
    const sync = t.mock.method(fs, "fsyncSync");
    for (let id = 0; id < 20; id++) await ctx.db.run("insert into notes values ($1)", [id]);
    assert.ok(sync.mock.callCount() >= 20);

    const upkeep = `select reltuples, (select checkpoint_lsn from pg_control_checkpoint())
      from pg_class where relname = 'notes'`;
    const before = await ctx.db.one(upkeep);
    ctx.clock.advance(10 * 60_000);
    await app.scheduler.runDue();
    const after = await ctx.db.one(upkeep);
    assert.equal(after.reltuples, 20);
    assert.notEqual(after.checkpoint_lsn, before.checkpoint_lsn);
  });

  test("gives each caller its own reply after SQL errors", async (t) => {
    const { ctx } = await start(t);
    const ids = Array.from({ length: 2000 }, (_, n) => Math.floor(n / 2));
    const outcomes = await Promise.all(
      ids.map((id) =>
        ctx.db.one("insert into notes values ($1) returning id", [id]).then(
          (row) => row.id,
          (error) => error.code,
        ),
      ),
    );
    assert.deepEqual(
      outcomes,
      ids.map((id, n) => (n % 2 ? "23505" : id)),
    );
  });
});
