import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { loadConfig } from "../platform/config.js";
import { connect } from "../platform/context.js";
import { storeFile } from "../platform/files.js";
import { assertRefused } from "../testing/client.js";
import { createDatabase, onlyOnEmbedded, onlyOnPostgres, querySql } from "../testing/databases.js";
import { countRows } from "../testing/every-table.js";
import { runCommand } from "../testing/processes.js";
import { startServer, TEST_SECRET_KEY } from "../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill, tillWith } from "../testing/tills.js";
import { readParts, writeParts } from "./file.js";

const FIXTURES = fileURLToPath(new URL("../testing/backups", import.meta.url));
const fixtures = fs.readdirSync(FIXTURES).map((release) => ({
  release,
  file: path.join(FIXTURES, release, "backup.gz"),
  facts: JSON.parse(fs.readFileSync(path.join(FIXTURES, release, "facts.json"))),
}));
const [fixture] = fixtures;

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "retail-loyalty-backups-"));
const cleanUps = [() => fs.rmSync(scratch, { recursive: true })];
after(() => Promise.all(cleanUps.map((cleanUp) => cleanUp())));

async function emptyPlace() {
  const { location, drop } = await createDatabase();
  cleanUps.push(drop);
  return location;
}

async function run(args, database, { key = TEST_SECRET_KEY, exits = 0 } = {}) {
  const env = { SECRET_KEY: key };
  const { code, output } = await runCommand([...args, "--database", database], { env });
  assert.equal(code, exits, output);
  return output;
}

async function collect(file) {
  const parts = [];
  for await (const part of readParts(file)) parts.push(part);
  return parts;
}

async function contentOf(file) {
  const [, ...parts] = await collect(file);
  return parts.flatMap((part) => part.rows ?? JSON.stringify(part)).sort();
}

async function assertInWorkingOrder(database, { member, tillKey, spareCard, paid, paymentId }) {
  const { api, ctx, close } = await startServer({ live: true, database });
  try {
    const phone = api.as((await api.post("/v1/auth/sign-in", member)).body.token);
    assert.equal((await phone.delete("/v1/card")).status, 204);
    const { card_number, pin, stripe_code } = spareCard;
    const guess = await phone.post("/v1/card", { card_number, pin: "9999" });
    assertRefused(guess, 422, "wrong_card_or_pin");
    assert.equal((await phone.post("/v1/card", { card_number, pin })).status, 201);

    const till = tillWith(api, tillKey);
    assert.equal((await till.pay({ card_number, stripe_code, amount_yen: 700 })).status, 201);
    assert.equal((await phone.get("/v1/card/snapshot")).body.balance_yen, 2300);
    assert.equal((await till.pay(paid)).body.id, paymentId, "an old request is still remembered");
    await assert.rejects(ctx.db.run("delete from ledger_entries"), /append-only/);
    await assert.rejects(ctx.db.run("delete from issued_cards"), /foreign key/);
  } finally {
    await close();
  }
  assert.match(await run(["verify"], database), /cards agree/);
}

for (const { release, file, facts } of fixtures) {
  test(`the backup that release ${release} made restores, and takes a card and a payment`, async () => {
    const database = await emptyPlace();
    await run(["restore", file], database);
    const db = await connect(database, loadConfig());
    const counts = await countRows({ db }).finally(db.close);
    assert.ok(Object.values(facts.rows).every((count) => count > 0));
    assert.deepEqual(counts, { ...counts, ...facts.rows });
    await assertInWorkingOrder(database, facts);
  });
}

test("a backup restores row for row, and holds no key", async () => {
  const [original, copy] = [await emptyPlace(), await emptyPlace()];
  const [first, second] = ["first.gz", "second.gz"].map((name) => path.join(scratch, name));
  await run(["restore", fixture.file], original);
  assert.match(await run(["backup", first], original, { key: "" }), /without the secret key/);
  assert.equal(fs.statSync(first).mode & 0o777, 0o600);
  await run(["restore", first], copy);
  await run(["backup", second], copy);

  const content = await contentOf(first);
  assert.deepEqual(await contentOf(second), content);
  assert.ok(content.some((row) => row.includes('𠮷野家, ""引用"" (1) \\\\N {a} null')));
  assert.ok(!JSON.stringify(await collect(first)).includes(TEST_SECRET_KEY));
  await assertInWorkingOrder(copy, fixture.facts);
  assert.match(await run(["backup", first], copy, { exits: 1 }), /exists already/);
});

test("a restored database has every key and index of a new one", async () => {
  async function keysOf(database) {
    const { ctx, close } = await startServer({ live: true, database });
    return ctx.db
      .rows(
        `select conname, pg_get_constraintdef(oid) from pg_constraint
          where connamespace = 'public'::regnamespace
         union all select indexname, indexdef from pg_indexes where schemaname = 'public'
         order by 1, 2`,
      )
      .finally(close);
  }
  const restored = await emptyPlace();
  await run(["restore", fixture.file], restored);
  assert.deepEqual(await keysOf(restored), await keysOf(await emptyPlace()));
});

test("a bad restore is refused, and a good one can follow", onlyOnPostgres, async () => {
  const database = await emptyPlace();
  const refused = (file, more) => run(["restore", file], database, { exits: 1, ...more });
  assert.match(await refused(fixture.file, { key: "" }), /SECRET_KEY/);
  assert.match(await refused(fixture.file, { key: "x".repeat(32) }), /key is not the one/);

  const [cut, newer] = ["cut.gz", "newer.gz"].map((name) => path.join(scratch, name));
  fs.writeFileSync(cut, fs.readFileSync(fixture.file).subarray(0, -4));
  assert.match(await refused(cut), /damaged, cut short/);
  const [heading, ...rest] = await collect(fixture.file);
  await writeParts(newer, [{ ...heading, migrations: ["999_next"] }, ...rest]);
  assert.match(await refused(newer), /newer release/);
  const nothing = await run(["backup", path.join(scratch, "no.gz")], database, { exits: 1 });
  assert.match(nothing, /no retail-loyalty database/);

  await run(["restore", fixture.file], database);
  assert.match(await refused(fixture.file), /in use already/);
});

test("a folder's key is the file beside it", onlyOnEmbedded, async () => {
  const database = await emptyPlace();
  const keyless = await run(["restore", fixture.file], database, { key: "", exits: 1 });
  assert.match(keyless, /secret key .*database\.key is missing/);
  fs.writeFileSync(`${database}.key`, `${TEST_SECRET_KEY}\n`);
  await run(["restore", fixture.file], database, { key: "" });
  await run(["verify"], database, { key: "" });
});

test("move takes a folder to PostgreSQL, and says where its key is", onlyOnPostgres, async () => {
  const [folder, target] = [path.join(scratch, "folder"), await emptyPlace()];
  fs.writeFileSync(`${folder}.key`, `${TEST_SECRET_KEY}\n`);
  await run(["restore", fixture.file], folder, { key: "" });
  assert.match(await run(["move", target], folder, { key: "" }), /SECRET_KEY: .*folder\.key/);
  await assertInWorkingOrder(target, fixture.facts);

  await querySql(target, "insert into migrations (name, run_on) values ('999_next', now())");
  assert.match(await run(["verify"], target, { exits: 1 }), /newer release/);
});

test(
  "a backup taken while tills are paying is of one instant, files and all",
  onlyOnPostgres,
  async (t) => {
    const { api, ctx, database, close } = await startServer();
    t.after(close);
    const till = await openTill(api);
    const { plastic } = await cardHolder(api, till, { balance_yen: 1_000_000 });
    const large = randomBytes(3_000_000);
    const fileId = await storeFile(ctx, large, "application/pdf");
    const file = path.join(scratch, "busy.gz");
    let isDone = false;
    const backingUp = run(["backup", file], database).finally(() => (isDone = true));
    while (!isDone) await till.pay({ ...plastic, amount_yen: 1 });
    await backingUp;

    const copy = await emptyPlace();
    await run(["restore", file], copy, { key: "" });
    const restored = await startServer({ database: copy });
    await assertLedgerSound(restored.ctx).finally(restored.close);
    const [{ bytes }] = await querySql(copy, "select bytes from files where id = $1", [fileId]);
    assert.ok(bytes.equals(large));
  },
);
