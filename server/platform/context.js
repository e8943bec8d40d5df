import { createClock } from "./clock.js";
import { holdingLock, isPostgresUrl, isUnreachable, openDatabase } from "./database.js";
import { OperatorError } from "./errors.js";
import { hasherFor } from "./keys.js";
import { createLog } from "./log.js";
import { createMailer } from "./mail.js";
import { migrate } from "./migrations.js";

const DEFAULT_FOLDER = "retail-loyalty-data";

/** Where a command other than `demo` finds its database. */
export const locateDatabase = (config, flag) => flag || config.DATABASE_URL || DEFAULT_FOLDER;

/** `{kind, key_check}`, or undefined for a database that holds nothing yet. */
export async function readInstallation(db) {
  const { is_ours, tables } = await db.one(`
    select to_regclass('installation') is not null as is_ours,
           (select count(*) from pg_tables
             where schemaname = current_schema() and tablename <> 'migrations') as tables`);
  if (is_ours) return db.one("select kind, key_check from installation");
  if (tables > 0) throw new OperatorError("This database holds tables of another program.");
}

/** Opens a database as it is, neither checked nor migrated. */
export async function connect(location, config, log) {
  // Taken for a folder, a mistyped URL would leave its password in the folder's name.
  if (location.includes("://") && !isPostgresUrl(location)) {
    throw new OperatorError("A database URL must start with postgres:// or postgresql://.");
  }
  const db = await openDatabase(location, config, log);
  try {
    await db.run("select");
  } catch (error) {
    await db.close();
    if (isPostgresUrl(location) && (isUnreachable(error) || /^(28|3D)/.test(error.code))) {
      throw new OperatorError(`Cannot open the database: ${error.message || error.code}`);
    }
    throw error;
  }
  return db;
}

/** Instances that start together, and a restore, take turns at setting a database up. */
export const whileSettingUp = (db, work) => holdingLock(db, "set-up", work);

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
  const { keyedHash, keyCheck } = hasherFor(ctx.config, location, installation ?? { kind });
  ctx.keyedHash = keyedHash;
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
 * database, and `fresh` first empties a demo's.
 */
export async function openContext({ config, location = "", mailer, logStream, ...how }) {
  const log = createLog(config.LOG_LEVEL, logStream);
  const db = await connect(location, config, log);
  const ctx = { config, db, log, clock: createClock(), mailer: mailer ?? createMailer(config) };
  try {
    await whileSettingUp(db, (db) => setUp(ctx, db, { location, ...how }));
  } catch (error) {
    await db.close();
    throw error;
  }
  return ctx;
}
