import assert from "node:assert/strict";
import { after, test } from "node:test";
import { signInAs } from "../../testing/office.js";
import { startServer } from "../../testing/servers.js";
import { eventually } from "../../testing/waiting.js";
import { stageImport } from "./checking.js";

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

  assert.match(
    await confirm(location, { skip: "on" }),
    /^ Import stores Imported 1 row\..*Bad rows Row Cause 3 /,
  );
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

/** Stages 6,000 cards on a database whose writes wait at a gate once the upload has been answered. */
async function stageLongFile(prefix) {
  const rows = Array.from({ length: 6000 }, (_, n) => `${prefix}${1e13 + n},4821,CODE-${n},1,1`);
  const bytes = Buffer.from(["card_number,pin,stripe_code,balance_yen,points", ...rows].join("\n"));
  let gate = null;
  const db = { ...ctx.db, run: async (...query) => (await gate, ctx.db.run(...query)) };
  const id = await stageImport({ ...ctx, db }, "cards", { name: "long.csv", bytes });
  const check = { path: `/office/import-cards/${id}` };
  gate = new Promise((resume, fail) => Object.assign(check, { resume, fail }));
  gate.catch(() => {});
  return check;
}

test("a long file shows how far its check is, and cannot be confirmed before the preview", async () => {
  const { path, resume } = await stageLongFile("78");
  const { text, headers } = await admin.get(path);
  assert.match(text, /Checking: 1,000 of 6,000 rows/);
  assert.equal(headers.get("refresh"), "1");
  assert.match(await confirm(path), /Checking/);

  resume();
  await eventually(async () => /New 6,000/.test((await admin.get(path)).text));
  await eventually(async () => /Imported all 6,000 rows/.test(await confirm(path)));
});

test("a check that is cut short says so, and asks for the file again", async () => {
  const { path, fail } = await stageLongFile("79");
  fail(new Error("Connection terminated"));
  await api.advance(61);
  const { text, headers } = await admin.get(path);
  assert.match(text, /cut short, and nothing was imported.*Upload it again/);
  assert.equal(headers.get("refresh"), null);
});

test("in Japanese, columns go by their Japanese headings", async () => {
  const japanese = await signInAs(server, "admin", { "accept-language": "ja" });
  const send = (text, more) =>
    japanese.save("/office/import-stores", { file: new File([text], "list.csv"), ...more });
  const missing = await japanese.submit("/office/import-stores", {
    file: new File(["店舗名,住所,緯度"], "list.csv"),
  });
  assert.match(missing.text, /次の列がありません: 経度、ブランド。ブランドは下の欄でも/);
  const { text } = await send("店舗名,住所,緯度,経度\n本店,高松市番町1,,134", {
    brand: "pet",
    prefecture: "37",
  });
  assert.match(text, /2 緯度: 空欄です/);
});

test("a file with no good row offers another upload, and cannot be confirmed", async () => {
  const { location } = await upload(
    "cards",
    "card_number,pin,stripe_code,balance_yen,points\n1,,,,",
  );
  assert.match(
    await confirm(location, { skip: "on" }),
    /no rows that can be imported.*Upload it again.*2 card_number/,
  );
});
