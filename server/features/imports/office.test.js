import assert from "node:assert/strict";
import { after, test } from "node:test";
import { signInAs } from "../../testing/office.js";
import { startServer } from "../../testing/servers.js";

const server = await startServer();
after(server.close);
const { api, ctx } = server;
const admin = await signInAs(server, "admin");

const upload = (kind, text, more) =>
  admin.submit(`/office/import-${kind}`, { file: new File([text], "list.csv"), ...more });

async function confirm(previewPath, fields) {
  const { location } = await admin.submit(previewPath, fields);
  await api.advance(2);
  return (await admin.get(location)).text;
}

test("stores: the preview changes nothing, lists bad rows as text, and asks before skipping them", async () => {
  const file =
    "brand,name,address,lat,lng\n,Okapi,高松市番町1,34.3,134.0\n<b>x</b>,Bad,高松市番町2,34.3,134.0";
  const { location } = await upload("stores", file, { brand: "pet", prefecture: "37" });
  const preview = await admin.get(location);
  assert.match(preview.text, /3 brand: "<b>x<\/b>" is not a brand.*pet Okapi Kagawa 高松市/);
  assert.deepEqual((await admin.submit(location)).wrongFields, ["skip"]);
  await api.advance(2);
  assert.deepEqual((await api.get("/v1/stores?q=okapi")).body.items, []);

  assert.match(await confirm(location, { skip: "on" }), /Imported all 1 rows/);
  assert.equal((await api.get("/v1/stores?q=okapi")).body.items[0].prefecture_code, 37);
  assert.match(
    (await admin.get("/office/audit")).text,
    /Import stores list.csv 1 new, 0 updated, 1 skipped/,
  );
});

test("cards: several batches are written once, and no PIN or whole number is kept or shown", async () => {
  const numberOf = (n) => `77${String(n).padStart(14, "0")}`;
  const rows = Array.from({ length: 2500 }, (_, n) => `${numberOf(n)},4821,SECRET-${n},100,1`);
  const { location } = await upload(
    "cards",
    ["card_number,pin,stripe_code,balance_yen,points", ...rows].join("\n"),
  );
  assert.doesNotMatch((await admin.get(location)).text, /4821|SECRET|\d{16}/);
  const staged = await ctx.db.rows("select records::text from import_batches");
  assert.equal(staged.length, 3);
  assert.doesNotMatch(JSON.stringify(staged), /"4821|SECRET/);

  while (!/Imported all 2,500 rows/.test(await confirm(location)));
  assert.deepEqual(
    await ctx.db.one(
      "select count(*), sum(balance_yen)::int from issued_cards where card_number like '77%'",
    ),
    { count: 2500, sum: 250_000 },
  );
  const member = await api.member();
  assert.equal(
    (await member.api.post("/v1/card", { card_number: numberOf(2499), pin: "4821" })).status,
    201,
  );
});

test("a file that is no spreadsheet is refused beside its field", async () => {
  const { wrongFields, text } = await upload("cards", "%PDF-1.7\n");
  assert.deepEqual(wrongFields, ["file"]);
  assert.match(text, /not CSV/);
});
