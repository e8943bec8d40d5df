import fs from "node:fs";
import path from "node:path";
import { Option } from "commander";
import { loadConfig } from "./config.js";
import { locateDatabase, openContext } from "./context.js";
import { isPostgresUrl } from "./database.js";

export const databaseOption = () =>
  new Option(
    "--database <location>",
    "a PostgreSQL URL, or a folder for the embedded engine" +
      " (default, but for demo: DATABASE_URL, then retail-loyalty-data)",
  );

/** Runs a one-off command's work on its database, a demo's or a live one, and closes it. */
export async function withContext({ database }, work) {
  const config = loadConfig();
  const location = locateDatabase(config, database);
  const isNew = !isPostgresUrl(location) && !fs.existsSync(location);
  const ctx = await openContext({ config, location });
  // A mistyped folder would otherwise pass for the real one.
  if (isNew)
    console.error(`There was no database in ${path.resolve(location)}, so an empty one was made.`);
  try {
    return await work(ctx);
  } finally {
    await ctx.db.close();
  }
}
