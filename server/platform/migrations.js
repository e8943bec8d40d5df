import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { OperatorError } from "./errors.js";

const FOLDER = fileURLToPath(new URL("../migrations", import.meta.url));

export async function appliedMigrations(db) {
  const { exists } = await db.one("select to_regclass('migrations') is not null as exists");
  const rows = exists ? await db.rows("select name from migrations order by id") : [];
  return rows.map(({ name }) => name);
}

/** Refuses `what`, a database or a backup, if it has migrations that this release lacks. */
export function requireKnownMigrations(names, what) {
  const files = fs.readdirSync(FOLDER);
  const unknown = names.find((name) => !files.includes(`${name}.sql`));
  if (unknown) {
    throw new OperatorError(`This ${what} is from a newer release (${unknown}). Upgrade first.`);
  }
}

/** Runs the migrations that are missing, or `only` the named ones, in one transaction. */
export async function migrate(db, only) {
  requireKnownMigrations(await appliedMigrations(db), "database");
  await runner({
    dbClient: db.client,
    dir: FOLDER,
    ignorePattern: only && `(?!(${only.join("|")})\\.sql$).*`,
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    noLock: true,
    log: () => {},
  });
}
