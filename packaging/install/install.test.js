import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, describe, test } from "node:test";
import { pathToFileURL } from "node:url";
import { launchBrowser, PASSWORD, PHONE, signIn, text } from "../../e2e/support/browser.js";
import { spawnServer } from "../../server/testing/processes.js";
import { openTill } from "../../server/testing/tills.js";
import { copyOfCheckout, execute, filesIn, scratchFolder } from "../workbench.js";

const browser = await launchBrowser();
after(() => browser.close());

const clone = await copyOfCheckout();
const git = (...args) =>
  execute("git", ["-c", "user.name=Test", "-c", "user.email=test@example.com", ...args], {
    cwd: clone,
  });
await git("init");
await git("add", ".");
await git("commit", "--no-verify", "--no-gpg-sign", "--message", "Everything");
const gitUrl = `git+${pathToFileURL(clone)}`;

const npm = (cwd, ...args) => execute("npm", [...args, "--prefer-offline"], { cwd });

/** A till takes a payment, the preview shows what is left, and no page misses a file. */
async function assertWorks({ api, url }) {
  const member = await api.member({ password: PASSWORD, card: { balance_yen: 5000 } });
  const { code } = (await member.api.post("/v1/pay-codes")).body;
  const payment = await (await openTill(api)).pay({ code, amount_yen: 1280 });
  assert.equal(payment.status, 201, JSON.stringify(payment.body));

  const page = await browser.newPage({ ...PHONE, baseURL: url });
  page.setDefaultTimeout(60_000);
  const missing = [];
  page.on("response", (reply) => reply.status() >= 404 && missing.push(reply.url()));
  await signIn(page, member.user.email);
  await text(page, "¥3,720").waitFor();
  for (const address of ["/demo", "/demo/till", "/office/"]) await page.goto(address);
  await page.close();
  assert.deepEqual(missing, []);
}

/** Installs into an empty project and runs its demo. Gives the installed package's folder. */
async function assertInstalls(t, source) {
  const project = scratchFolder();
  await npm(project, "init", "--yes");
  await npm(project, "install", source);
  const program = [path.join(project, "node_modules/.bin/retail-loyalty")];
  const demo = await spawnServer(["demo"], { program, cwd: project });
  t.after(() => demo.stop());
  await assertWorks(demo);
  return path.join(project, "node_modules/retail-loyalty");
}

const previewIn = (folder) => filesIn(path.join(folder, "preview")).sort();

describe("a fresh clone", () => {
  test("has a lockfile that names no registry", () => {
    const lockfile = fs.readFileSync(path.join(clone, "package-lock.json"), "utf8");
    assert.equal(/"resolved": "\w+:.*/.exec(lockfile), null);
  });

  test("installs without its development tools, and the command runs", async () => {
    await npm(clone, "install", "--omit=dev");
    const { stdout } = await execute(process.execPath, ["server/cli.js", "--help"], { cwd: clone });
    assert.match(stdout, /Usage: retail-loyalty/);
  });

  test("installs in full on this Node, and builds nothing", async () => {
    await npm(clone, "install", "--engine-strict");
    assert.equal(fs.existsSync(path.join(clone, "preview")), false);
  });

  test("starts with no second install, and stops when npm gets SIGTERM", async (t) => {
    const demo = await spawnServer(["--"], { program: ["npm", "start"], cwd: clone });
    t.after(() => demo.stop());
    assert.doesNotMatch(demo.output(), /Installing dependencies/);
    assert.notEqual(new URL(demo.url).port, "3000");
    await assertWorks(demo);
    await demo.stop();
    await assert.rejects(fetch(demo.url));
  });

  test("packs into a small package with no tests, which installs and works", async (t) => {
    const [{ filename, size, files }] = JSON.parse((await npm(clone, "pack", "--json")).stdout);
    t.diagnostic(`${size} bytes in ${files.length} files`);
    assert.ok(size < 4_000_000, `${size} bytes`);
    assert.deepEqual(
      files.filter((file) => /\.test\.js$|testing\/|fixtures\/|^app\//.test(file.path)),
      [],
    );
    const installed = await assertInstalls(t, path.join(clone, filename));
    assert.deepEqual(previewIn(installed), previewIn(clone));
  });
});

test("a git URL installs and works", (t) => assertInstalls(t, gitUrl));

test("a global install from a git URL, which npm would leave broken, says what to add", () =>
  assert.rejects(
    npm(scratchFolder(), "install", "--global", "--prefix", scratchFolder(), gitUrl),
    /npm needs --install-links/,
  ));
