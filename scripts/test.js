// `npm test` runs the everyday suites; `npm test -- app release install` runs the named ones.
import fs from "node:fs";
import path from "node:path";
import { findBrowser } from "../e2e/support/find-browser.js";
import { findPostgres, startPostgres } from "../server/testing/postgres.js";
import { ensureDependencies, ensurePreview, root, run, succeeds } from "./set-up.js";

ensureDependencies();

function nodeTests(folder, env) {
  const files = fs
    .readdirSync(path.join(root, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => path.join(folder, file));
  return succeeds(process.execPath, ["--test", "--test-reporter=spec", ...files], { env });
}

let postgresUrl = process.env.TEST_DATABASE_URL;
if (!postgresUrl && findPostgres()) {
  console.log("Starting a throwaway PostgreSQL.");
  const cluster = await startPostgres({ fsync: "off" });
  process.on("exit", cluster.remove);
  process.on("SIGINT", () => process.exit(130));
  postgresUrl = cluster.url;
}
if (!postgresUrl && process.env.REQUIRE_POSTGRES) {
  console.error("REQUIRE_POSTGRES is set, but neither PostgreSQL nor TEST_DATABASE_URL was found.");
  process.exit(1);
}
const onPostgres = { TEST_DATABASE_URL: postgresUrl ?? "" };

function ensureBrowser() {
  if (findBrowser()) return;
  console.log("Found no Chromium or Chrome, so installing Playwright's.");
  run("npx", ["playwright-core", "install", "--no-shell", "chromium"]);
}

const everyday = {
  embedded: () => nodeTests("server", { TEST_DATABASE_URL: "" }),
  postgres() {
    if (postgresUrl) return nodeTests("server", onPostgres);
    console.log("Skipped, and the races with it: install PostgreSQL or set TEST_DATABASE_URL.");
    return true;
  },
  app: () => succeeds("npx", ["jest"], { cwd: "app", env: onPostgres }),
  browser() {
    ensurePreview();
    ensureBrowser();
    return nodeTests("e2e", onPostgres);
  },
};

// The other two take minutes, and `install` needs the registry.
const suites = {
  ...everyday,
  release: () => nodeTests("packaging/release"),
  install() {
    ensureBrowser();
    return nodeTests("packaging/install");
  },
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(everyday);
const unknown = wanted.find((name) => !(name in suites));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(suites).join(", ")}.`);
  process.exit(1);
}
const failed = wanted.filter((name) => {
  console.log(`\n== Tests: ${name}`);
  return !suites[name]();
});
console.log(failed.length ? `\nFailed: ${failed.join(", ")}` : "\nAll suites passed.");
process.exit(failed.length ? 1 : 0);
