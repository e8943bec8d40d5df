import { Option } from "commander";
import { loadConfig } from "./config.js";
import { locateDatabase, openContext } from "./context.js";

export const databaseOption = () =>
  new Option("--database <location>", "a PostgreSQL URL, or a folder for the embedded engine");

/** Runs a one-off command's work on its database, a demo's or a live one, and closes it. */
export async function withContext({ database }, work) {
  const config = loadConfig();
  const ctx = await openContext({ config, location: locateDatabase(config, database) });
  try {
    return await work(ctx);
  } finally {
    await ctx.db.close();
  }
}
