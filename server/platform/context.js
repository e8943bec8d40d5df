import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { createClock } from "./clock.js";
import { isPostgresUrl, isUnreachable, openDatabase } from "./database.js";
import { OperatorError } from "./errors.js";
import { DEMO_KEY, findSecretKey, keyedHasher } from "./keys.js";
import { createLog } from "./log.js";
import { createMailer } from "./mail.js";

const SET_UP_LOCK = 7_265_746_169;
const DEFAULT_FOLDER = "retail-loyalty-data";

/** Where a command other than `demo` finds its database. */
export const locateDatabase = (config, flag) => flag || config.DATABASE_URL || DEFAULT_FOLDER;

async function readInstallation(db) {
  const { is_ours, tables } = await db.one(`
    select to_regclass('installation') is not null as is_ours,
           (select count(*) from pg_tables
             where schemaname = current_schema() and tablename <> 'migrations') as tables`);
  if (is_ours) return db.one("select kind, key_check from installation");
  if (tables > 0) throw new OperatorError("This database holds tables of another program.");
}

const migrate = (db) =>
  runner({
    dbClient: db.client,
    dir: fileURLToPath(new URL("../migrations", import.meta.url)),
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    noLock: true,
    log: () => {},
  });

async function setUp(ctx, db, { location, kind, seed, fresh }) {
  let installation = await readInstallation(db);
  if (kind && installation && installation.kind !== kind) {
    throw new OperatorError(
      kind === "demo"
        ? "This database is not a demo's, so the demo will not touch it."
        : "This is a demo's database, and its secret key is public. Use another for real data.",
    );
  }
  if (fresh && installation?.kind === "demo") {
    const { schema } = await db.one("select quote_ident(current_schema()) as schema");
    await db.run(`drop schema ${schema} cascade; create schema ${schema}`);
    installation = undefined;
  }
  ctx.isDemo = (installation?.kind ?? kind) === "demo";
  ctx.keyedHash = keyedHasher(
    ctx.isDemo ? DEMO_KEY : findSecretKey(ctx.config, location, { isNew: !installation }),
  );
  const keyCheck = ctx.keyedHash("key check");
  if (installation && !keyCheck.equals(installation.key_check)) {
    throw new OperatorError("The secret key is not the one that this database was made with.");
  }
  await migrate(db);
  if (installation) return;
  await db.transaction(async (db) => {
    await db.run("insert into installation (kind, key_check) values ($1, $2)", [
      ctx.isDemo ? "demo" : "live",
      keyCheck,
    ]);
    await seed?.({ ...ctx, db });
  });
}

/**
 * Opens, checks and migrates the database, and returns what every rule takes as its first
 * argument: `{config, db, clock, log, mailer, keyedHash, isDemo}`.
 *
 * `kind` is "demo" or "live" to insist on one, or absent to accept either. `seed` fills a new
 * database, and `fresh` first empties a demo's. Instances that start together take turns under one lock.
 */
export async function openContext({ config, location = "", mailer, logStream, ...how }) {
  const log = createLog(config.LOG_LEVEL, logStream);
  const db = await openDatabase(location, { poolSize: config.DATABASE_POOL_SIZE, log });
  const ctx = { config, db, log, clock: createClock(), mailer: mailer ?? createMailer(config) };
  try {
    await db.connection(async (db) => {
      await db.run("select pg_advisory_lock($1)", [SET_UP_LOCK]);
      await setUp(ctx, db, { location, ...how });
      await db.run("select pg_advisory_unlock($1)", [SET_UP_LOCK]);
    });
  } catch (error) {
    await db.close();
    if (isPostgresUrl(location) && (isUnreachable(error) || /^(28|3D)/.test(error.code))) {
      throw new OperatorError(`Cannot open the database: ${error.message || error.code}`);
    }
    throw error;
  }
  return ctx;
}
