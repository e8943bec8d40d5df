// Writes this release's backup fixture. Once a release is out its fixture never changes, and the
// tests show that every later release can restore it.
import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { dump } from "../server/backup/dump.js";
import { writeParts } from "../server/backup/file.js";
import { createMailbox } from "../server/demo/mailbox.js";
import { loadConfig } from "../server/platform/config.js";
import { openContext, readInstallation } from "../server/platform/context.js";
import { fromEachFile } from "../server/platform/discover.js";
import { listen } from "../server/serve.js";
import { createClient } from "../server/testing/client.js";
import { countRows, fillEveryTable } from "../server/testing/every-table.js";
import { TEST_SECRET_KEY } from "../server/testing/servers.js";

const at = (relative) => new URL(relative, import.meta.url);
const { version } = JSON.parse(fs.readFileSync(at("../package.json")));
const folder = at(`../server/testing/backups/${version}/`);

// A live database, so that the secret key matters, with the demo's controls and none of its samples.
const config = loadConfig({ PORT: 0, SECRET_KEY: TEST_SECRET_KEY, LOG_LEVEL: "error" });
const ctx = await openContext({ config, kind: "live", mailer: createMailbox() });
const server = await listen(ctx, async (app) => {
  for (const controls of await fromEachFile(at("../server/demo/controls/"))) app.register(controls);
});
const api = createClient(server.url);
const { till, member, paid, payment, spareCard } = await fillEveryTable({ ...server, api });
await server.app.scheduler.stop();

fs.rmSync(folder, { recursive: true, force: true });
fs.mkdirSync(folder, { recursive: true });
await dump(ctx.db, await readInstallation(ctx.db), (parts) =>
  writeParts(fileURLToPath(new URL("backup.gz", folder)), parts),
);
const facts = {
  member: { email: member.email, password: member.password },
  tillKey: till.key,
  paid,
  paymentId: payment.id,
  spareCard,
  rows: await countRows(ctx),
};
fs.writeFileSync(new URL("facts.json", folder), `${JSON.stringify(facts, null, 2)}\n`);
await server.close();
console.log(`Wrote ${fileURLToPath(folder)}`);
