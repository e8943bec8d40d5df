import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { signInAs } from "../../testing/office.js";
import { startServer } from "../../testing/servers.js";
import { tillWith } from "../../testing/tills.js";

const server = await startServer();
after(server.close);
const admin = await signInAs(server, "admin");

test("a key is shown once, works until it is revoked, and both steps are audited", async () => {
  const fields = { label: "Lane <3>", store_id: "pet-kobe" };
  const { secret: key } = await admin.save("/office/terminals/new", fields);
  const till = tillWith(server.api, key);
  const lookUp = () => till.lookUp({ card_number: "2900100020003001" });
  assert.equal((await lookUp()).status, 200);

  const list = await admin.get("/office/terminals?q=神戸");
  assert.match(list.text, /すみれペット 神戸店 #\d+ Lane <3> pet-kobe/);
  const after = await admin.save(/href="([^"]*revoke)"/.exec(list.html)[1]);
  assert.doesNotMatch(after.text, /pet-kobe [\d :-]+ Revoke\b/);
  assertRefused(await lookUp(), 401, "unauthorized");

  const log = await admin.get("/office/audit");
  assert.match(log.text, /Revoke a terminal key.*Issue a terminal key/);
  assert.ok(![list, log].some(({ html }) => html.includes(key)));
});

test("a terminal belongs to one real store, or is the gateway", async () => {
  for (const owner of [{}, { store_id: "nowhere" }, { store_id: "pet-kobe", scheme: "on" }]) {
    const refused = await admin.submit("/office/terminals/new", { label: "Lane 1", ...owner });
    assert.deepEqual([refused.status, refused.wrongFields], [400, ["store_id"]]);
  }
  const { secret } = await admin.save("/office/terminals/new", { label: "Scheme", scheme: "on" });
  assertRefused(await tillWith(server.api, secret).lookUp({ code: "1" }), 403, "not_allowed");
});
