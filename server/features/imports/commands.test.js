import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { createDatabase } from "../../testing/databases.js";
import { runCommand } from "../../testing/processes.js";
import { startServer } from "../../testing/servers.js";

const { location, drop } = await createDatabase();
const folder = fs.mkdtempSync(path.join(os.tmpdir(), "retail-loyalty-import-"));
after(() => drop().then(() => fs.rmSync(folder, { recursive: true })));

// The embedded engine admits one command at a time, so the server runs only between imports.
async function withServer(work) {
  const server = await startServer({ database: location });
  try {
    return await work(server.api);
  } finally {
    await server.close();
  }
}
await withServer(() => {});

function importText(kind, text, ...flags) {
  const file = path.join(folder, `${kind}.csv`);
  fs.writeFileSync(file, text);
  return runCommand(["import", kind, file, "--database", location, ...flags]);
}

const search = (q) => withServer(async (api) => (await api.get(`/v1/stores?q=${q}`)).body.items);

test("stores: a bad row or a dry run changes nothing, and a second import updates", async () => {
  const good = "name,address,lat,lng,hours\nＺＥＢＲＡ,高松市番町1,34.34,134.04,9-17\n";
  const withBad = `${good}Zebra Two,高松市番町2,134.04,34.34,\n`;
  const flags = ["--brand", "pet", "--prefecture", "37"];

  const refused = await importText("stores", withBad, ...flags);
  assert.equal(refused.code, 1);
  assert.match(refused.output, /Row 3: latitude and longitude are swapped/);
  assert.match(
    (await importText("stores", good, ...flags, "--dry-run")).output,
    /Would import stores: 1/,
  );
  assert.deepEqual(await search("zebra"), []);

  assert.equal((await importText("stores", withBad, ...flags, "--skip-bad-rows")).code, 0);
  const again = await importText(
    "stores",
    "名称,住所,緯度,経度\nZebra,香川県高松市番町１,34.35,134.04",
    ...flags,
  );
  assert.match(again.output, /1 \(0 new, 1 updated\)/);
  assert.deepEqual(
    (await search("zebra")).map(({ name, lat, hours, city }) => [name, lat, hours, city]),
    [["Zebra", 34.35, "9-17", "高松市"]],
  );
});

test("cards: a second import changes the PIN but never the money or the freeze", async () => {
  const card_number = "0012345678901234";
  const file = (pin, yen) =>
    `card_number,pin,stripe_code,balance_yen,points\n${card_number},${pin},AB-1,${yen},${yen}`;
  assert.equal((await importText("cards", file("1111", 500))).code, 0);
  await withServer((api) => api.put(`/demo/cards/${card_number}`, { frozen: true }));
  assert.equal((await importText("cards", file("2222", 9000))).code, 0);

  await withServer(async (api) => {
    const member = await api.member();
    const register = () => member.api.post("/v1/card", { card_number, pin: "2222" });
    assert.equal((await register()).body.error.code, "card_frozen");
    await api.put(`/demo/cards/${card_number}`, { frozen: false });
    await register();
    const { body } = await member.api.get("/v1/card/snapshot");
    assert.deepEqual([body.balance_yen, body.points], [500, 500]);
  });
  assert.equal((await runCommand(["verify", "--database", location])).code, 0);
});

test("a missing file is named", async () => {
  const { code, output } = await runCommand([
    "import",
    "cards",
    "absent.csv",
    "--database",
    location,
  ]);
  assert.equal(code, 1);
  assert.match(output, /no such file.*absent\.csv/);
});

test("a mistyped brand or prefecture is told once, with what would do", async () => {
  const file = "name,address,lat,lng\nYak,高松市番町1,34.34,134.04\nGnu,高松市番町2,34.34,134.04";
  const brand = await importText("stores", file, "--brand", "pets");
  assert.equal(brand.code, 1);
  assert.match(brand.output, /^--brand pets is not a brand.* outdoor, pet, sports-club\.\n$/);
  const prefecture = await importText("stores", file, "--brand", "pet", "--prefecture", "48");
  assert.match(prefecture.output, /^--prefecture 48 is not a prefecture.*\n$/);
});
