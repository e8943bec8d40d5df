import fs from "node:fs";
import { databaseOption } from "../platform/command.js";
import { loadConfig } from "../platform/config.js";
import { connect, locateDatabase, readInstallation } from "../platform/context.js";
import { isPostgresUrl } from "../platform/database.js";
import { OperatorError } from "../platform/errors.js";
import { hasherFor, keyFileOf } from "../platform/keys.js";
import { createLog } from "../platform/log.js";
import { dump } from "./dump.js";
import { readParts, writeParts } from "./file.js";
import { restore } from "./restore.js";

async function withDatabase(config, location, work) {
  const db = await connect(location, config, createLog(config.LOG_LEVEL));
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

/** Dumps a database without creating or migrating it, and returns its kind. */
function dumpFrom(config, location, consume) {
  const nothing = new OperatorError("There is no retail-loyalty database there. Check --database.");
  if (!isPostgresUrl(location) && !fs.existsSync(location)) throw nothing;
  return withDatabase(config, location, async (db) => {
    const installation = await readInstallation(db);
    if (!installation) throw nothing;
    await dump(db, installation, consume);
    return installation.kind;
  });
}

const whereKeyIs = (config, location) =>
  config.SECRET_KEY || isPostgresUrl(location) ? "SECRET_KEY" : keyFileOf(location);

async function backUp(file, config, location) {
  const kind = await dumpFrom(config, location, (parts) => writeParts(file, parts));
  console.log(`Wrote ${file}. It holds personal data, so store it encrypted.`);
  if (kind === "demo") return;
  console.log(
    `It cannot be restored without the secret key, which it does not hold. ` +
      `Keep a copy of ${whereKeyIs(config, location)} apart from it.`,
  );
}

async function restoreFrom(file, config, location) {
  const { made_at } = await withDatabase(config, location, (db) =>
    restore(db, readParts(file), (installation) => hasherFor(config, location, installation)),
  );
  console.log(`Restored the database as it was at ${made_at}. Check it with \`verify\`.`);
}

async function move(target, config, location) {
  const kind = await dumpFrom(config, location, (parts) =>
    withDatabase(config, target, (db) =>
      restore(db, parts, (installation) => hasherFor(config, location, installation)),
    ),
  );
  console.log("Copied the database. Serve only the new one from now on.");
  if (kind === "demo") return;
  console.log(`It needs the same key, as SECRET_KEY: the one in ${whereKeyIs(config, location)}.`);
}

export function addBackupCommands(program) {
  const add = (usage, description, work) =>
    program
      .command(usage)
      .description(description)
      .addOption(databaseOption())
      .action((argument, { database }) => {
        const config = loadConfig();
        return work(argument, config, locateDatabase(config, database));
      });
  add("backup <file>", "write the whole database to a file", backUp);
  add("restore <file>", "fill an empty database from a backup, on either engine", restoreFrom);
  add("move <target>", "copy the database into an empty one, such as on PostgreSQL", move);
}
