import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import pg from "pg";

const serverUrl = process.env.TEST_DATABASE_URL;

/** Test options for races: the embedded engine has one connection and cannot show one. */
export const onlyOnPostgres = { skip: !serverUrl && "needs PostgreSQL" };

/** Test options for what concerns the embedded engine alone, so that it runs once. */
export const onlyOnEmbedded = { skip: Boolean(serverUrl) && "concerns the embedded engine" };

export async function querySql(connectionString, sql, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database for `--database`: on TEST_DATABASE_URL's server, or else a folder. */
export async function createDatabase() {
  if (!serverUrl) {
    const parent = fs.mkdtempSync(path.join(os.tmpdir(), "retail-loyalty-"));
    return {
      location: path.join(parent, "database"),
      drop: async () => fs.rmSync(parent, { recursive: true, force: true }),
    };
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await querySql(serverUrl, `create database ${name}`);
  return {
    location: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => querySql(serverUrl, `drop database ${name} with (force)`),
  };
}
