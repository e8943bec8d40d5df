import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { assertRefused } from "../testing/client.js";
import { createDatabase, onlyOnEmbedded, onlyOnPostgres, querySql } from "../testing/databases.js";
import { runCommand, spawnServer } from "../testing/processes.js";
import { TEST_SECRET_KEY } from "../testing/servers.js";

const withKey = { env: { SECRET_KEY: TEST_SECRET_KEY } };

async function newDatabase(t) {
  const { location, drop } = await createDatabase();
  t.after(drop);
  return location;
}

async function assertFails(command, database, options, cause) {
  const { code, output } = await runCommand(
    [command, "--port", "0", "--database", database],
    options,
  );
  assert.equal(code, 1);
  assert.match(output, cause);
}

test("serve needs no settings, makes its own key and has no demo", onlyOnEmbedded, async (t) => {
  const cwd = path.dirname(await newDatabase(t));
  const server = await spawnServer(["serve"], { cwd });
  t.after(() => server.stop());
  assert.equal((await server.api.get("/healthz")).status, 200);
  for (const page of ["/demo", "/demo/clock", "/app/"]) {
    assertRefused(await server.api.get(page), 404, "not_found");
  }
  const mail = await server.api.post("/v1/auth/magic-link", { email: "a@example.com" });
  assertRefused(mail, 503, "mail_not_configured");
  assert.match(server.output(), /SMTP_URL is not set/);

  const folder = path.join(cwd, "retail-loyalty-data");
  await assertFails("serve", folder, {}, /in use by another command/);
  assert.equal(await server.stop(), 0);

  assert.equal(fs.statSync(`${folder}.key`).mode & 0o777, 0o600);
  fs.rmSync(`${folder}.key`);
  await assertFails("serve", folder, {}, /secret key .* is missing/);
});

test("a live database refuses a wrong key and the demo", async (t) => {
  const database = await newDatabase(t);
  await (await spawnServer(["serve", "--database", database], withKey)).stop();
  await assertFails("serve", database, { env: { SECRET_KEY: "x".repeat(32) } }, /not the one/);
  await assertFails("serve", database, {}, /was made with|is missing/);
  await assertFails("demo", database, {}, /not a demo's/);
});

test("a demo's data survives kill -9 until --fresh, and serve refuses it", async (t) => {
  const database = await newDatabase(t);
  const first = await spawnServer(["demo", "--database", database]);
  const { token } = await first.api.member();
  await first.stop("SIGKILL");
  for (const [flags, status] of [
    [[], 200],
    [["--fresh"], 401],
  ]) {
    const demo = await spawnServer(["demo", "--database", database, ...flags]);
    const reply = await demo.api.as(token).get("/v1/me");
    await demo.stop();
    assert.equal(reply.status, status);
  }
  await assertFails("serve", database, withKey, /a demo's database/);
});

test(
  "PostgreSQL needs a key, and another program's tables are left alone",
  onlyOnPostgres,
  async (t) => {
    const database = await newDatabase(t);
    await assertFails("serve", database, {}, /SECRET_KEY is required/);
    await querySql(database, "create table invoices ()");
    await assertFails("demo", database, {}, /another program/);
  },
);

test("instances that start together migrate and seed once", onlyOnPostgres, async (t) => {
  const database = await newDatabase(t);
  const demos = await Promise.all(
    [1, 2, 3].map(() => spawnServer(["demo", "--database", database])),
  );
  await Promise.all(demos.map((demo) => demo.stop()));
  assert.deepEqual(await querySql(database, "select count(*)::int from users"), [{ count: 1 }]);
});

test("a bad setting is named, with what it should be", async () => {
  const env = { MEMBER_BARCODE: "ean13", SMTP_URL: "mail.example.com", TOPUP_MAX_YEN: "49,000" };
  const causes =
    /SMTP_URL must be an smtp:.*MEMBER_BARCODE must be one of code128, codabar, itf; TOPUP_MAX_YEN must be a whole number from 1/;
  await assertFails("demo", "", { env }, causes);
});

test("a mistyped database is not passed off as the real one", onlyOnEmbedded, async (t) => {
  const cwd = path.dirname(await newDatabase(t));
  await assertFails("serve", "postgress://me:secret@db/x", { cwd }, /must start with postgres:/);
  assert.ok(!fs.existsSync(path.join(cwd, "postgress:")));
  const verify = () => runCommand(["verify", "--database", "typo"], { cwd });
  assert.match((await verify()).output, /no database in .*typo, so an empty one was made/);
  assert.doesNotMatch((await verify()).output, /empty one/);
});
