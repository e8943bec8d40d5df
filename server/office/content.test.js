import assert from "node:assert/strict";
import { after, test } from "node:test";
import { parse } from "csv-parse/sync";
import sharp from "sharp";
import { saveStores } from "../features/stores/index.js";
import { DAY, japanDate } from "../platform/clock.js";
import { signInAs } from "../testing/office.js";
import { startServer } from "../testing/servers.js";

const server = await startServer();
after(() => server.close());
const { api, ctx } = server;
const [staff, admin] = [await signInAs(server, "content"), await signInAs(server, "admin")];

const dayIn = (days) => japanDate(ctx.clock.after(days * DAY));
const png = await sharp({ create: { width: 60, height: 80, channels: 3, background: "red" } })
  .png()
  .toBuffer();
const picture = new File([png], "写真.png");

/** Adds an item through its form, and gives the address of its edit page and its id. */
async function add(section, fields) {
  await staff.save(`/office/${section}/new`, fields);
  const { html } = await staff.get(`/office/${section}?q=${fields.title ?? fields.name}`);
  const [path, id] = /\/office\/\w+\/item\/([^"]+)/.exec(html);
  return { path, id };
}
const logOf = async (words) => (await admin.get(`/office/audit?q=${words}`)).text;

test("a brand and a store are added, edited, withdrawn and listed again", async () => {
  const brand = await add("brands", { id: "ｂｏｏｋｓ", name: "書店", active: "on" });
  assert.equal(brand.id, "books");
  const twice = await staff.submit("/office/brands/new", { id: "books", name: "別" });
  assert.deepEqual(twice.wrongFields, ["id"]);
  const namesake = await staff.submit("/office/brands/new", { id: "books2", name: "書 店" });
  assert.deepEqual(namesake.wrongFields, ["name"]);
  await staff.save(brand.path, { name: "書店", active: "on" });

  const fields = {
    name: "本の森",
    brand_id: "books",
    prefecture_code: 13,
    lat: "３５．６",
    lng: 139.7,
  };
  const swapped = await staff.submit("/office/stores/new", {
    ...fields,
    id: "x",
    lat: 139.7,
    lng: 35,
  });
  assert.deepEqual(swapped.wrongFields, ["lat", "lng"]);
  const { path } = await add("stores", { ...fields, id: "new" });
  const listed = async () =>
    (await api.get("/v1/stores?prefecture_code=13&brand_id=books")).body.items;
  assert.deepEqual(
    (await listed()).map(({ id, lat }) => [id, lat]),
    [["new", 35.6]],
  );

  await staff.save(`${path}/withdraw`);
  assert.deepEqual(await listed(), []);
  await staff.save(path, { ...fields, hours: "9-21" });
  assert.equal((await listed())[0].hours, "9-21");
  assert.match(
    await logOf("本の森"),
    /Edit a store 本の森 Hours: - → 9-21 .*Withdraw a store.*Add a store/,
  );
  await staff.save(brand.path, { name: "書店" });
  assert.deepEqual(await listed(), []);
});

test("one flyer is scheduled for thousands of stores, then brought forward and withdrawn", async () => {
  const store_ids = Array.from({ length: 3000 }, (_, n) => `many-${n}`);
  const place = { brand_id: "pet", prefecture_code: 1, address: "", lat: 43, lng: 141 };
  await saveStores(
    ctx,
    store_ids.map((id) => ({ ...place, id, name: id })),
  );
  const flyersAt = async (id) => (await api.get(`/v1/stores/${id}`)).body.flyers.length;
  const fields = { title: "大感謝祭", store_ids, valid_from: dayIn(2), valid_to: dayIn(5) };

  const late = { ...fields, file: picture, published_on: dayIn(6) };
  const refused = await staff.submit("/office/flyers/new", late);
  assert.deepEqual(refused.wrongFields, ["published_on"]);
  assert.equal(refused.html.match(/name="store_ids" value="many-\d+"/g).length, 3000);

  const { path } = await add("flyers", { ...late, published_on: dayIn(2) });
  assert.match((await staff.get("/office/flyers?q=大感謝祭")).text, /3,000 .* Scheduled/);
  assert.equal(await flyersAt("many-2999"), 0);
  const preview = await staff.get(/<img src="([^"]+)"/.exec((await staff.get(path)).html)[1]);
  assert.equal(preview.headers.get("content-type"), "image/webp");

  await staff.save(path, { ...fields, store_ids: store_ids.slice(1), published_on: dayIn(0) });
  assert.deepEqual([await flyersAt("many-0"), await flyersAt("many-2999")], [0, 1]);
  await staff.save(`${path}/withdraw`);
  assert.equal(await flyersAt("many-2999"), 0);
});

test("a notice keeps its picture through an edit, is pushed, and can be withdrawn", async () => {
  const { user } = await api.member();
  const fields = { title: "新商品", body: "一行目\r\n二行目", point_award: "３", push: "on" };
  const { path, id } = await add("news", { ...fields, picture });
  const read = async () => (await api.get(`/v1/news/${id}`)).body;
  const first = await read();
  assert.deepEqual([first.body, first.point_award], ["一行目\n二行目", 3]);
  assert.equal((await api.get(first.image_url)).status, 200);
  await api.advance(5);
  const { items } = (await api.get(`/demo/pushes?user_id=${user.id}`)).body;
  assert.equal(items.filter(({ title }) => title === "新商品").length, 1);

  const [, published_at] = /name="published_at".* value="(.*)"/.exec((await staff.get(path)).html);
  await staff.save(path, { ...fields, published_at, body: "改訂" });
  assert.deepEqual(await read(), { ...first, body: "改訂" });
  await staff.save(path, { ...fields, published_at, remove_picture: "on" });
  assert.equal((await read()).image_url, null);
  await staff.save(`${path}/withdraw`);
  assert.equal((await read()).error.code, "not_found");
});

test("a coupon reaches members, and one with a price is a reward", async () => {
  const member = await api.member({ card: {} });
  const find = async (list, id) =>
    (await member.api.get(list)).body.items.find((item) => item.id === id);
  const terms = {
    discount_text: "5%",
    valid_from: `${dayIn(-1)}T00:00`,
    valid_to: `${dayIn(3)}T00:00`,
  };
  const coupon = await add("coupons", { ...terms, title: "割引A", brand_ids: ["pet", "outdoor"] });
  const reward = await add("coupons", { ...terms, title: "特典B", point_cost: "300" });
  assert.deepEqual((await find("/v1/coupons", coupon.id)).brand_ids, ["pet", "outdoor"]);
  assert.equal((await find("/v1/points/rewards", reward.id)).point_cost, 300);

  await staff.save(coupon.path, { ...terms, title: "割引C", promotion_code: "P1" });
  assert.equal((await find("/v1/coupons", coupon.id)).title, "割引C");
  await staff.save(`${coupon.path}/withdraw`);
  assert.equal(await find("/v1/coupons", coupon.id), undefined);
});

test("a survey's questions freeze once answered, and its answers are counted and exported", async () => {
  const basics = { title: "満足度", closes_at: `${dayIn(5)}T18:00`, point_award: "10" };
  const survey = {
    ...basics,
    questions: ["a", "unused", "b"],
    ...{
      "type-a": "multiple",
      "label-a": "=好物",
      "options-a": " 肉\r\n\r\n魚 ",
      "required-a": "on",
    },
    ...{ "type-b": "text", "label-b": "ご意見" },
  };
  const repeated = await staff.submit("/office/surveys/new", { ...survey, "options-a": "肉\n肉" });
  assert.match(repeated.text, /Question 1, choices: Two are the same/);
  const { path, id } = await add("surveys", survey);

  const opinions = ['=HYPERLINK("x")', "<b>改行\nあり</b>, です"];
  for (const [a, b] of [
    [["肉", "魚"], opinions[0]],
    [["魚"], opinions[1]],
  ]) {
    const member = await api.member();
    assert.equal(
      (await member.api.post(`/v1/surveys/${id}/answers`, { answers: { a, b } })).status,
      200,
    );
  }
  const changed = await staff.submit(path, { ...survey, "label-b": "別の質問" });
  assert.deepEqual(changed.wrongFields, ["questions"]);
  await staff.save(path, { ...basics, title: "満足度調査" });

  assert.match(
    (await staff.get(`${path}/answers`)).text,
    /満足度調査 Answers 2 .* 肉 1 50% 魚 2 100%/,
  );
  const { html: csv } = await staff.get(`${path}/answers.csv`);
  assert.equal(csv[0], "\uFEFF");
  assert.deepEqual(
    parse(csv, { bom: true }).map((row) => row.slice(1)),
    [
      ["'=好物", "ご意見"],
      ["肉\n魚", `'${opinions[0]}`],
      ["魚", opinions[1]],
    ],
  );
});

test("rank rules and awards change together or not at all", async () => {
  const { html } = await staff.get("/office/ranks");
  const inputs = [...html.matchAll(/type="text".* name="(\w+)".* value="(.*)"/g)];
  const fields = Object.fromEntries(inputs.map(([, name, value]) => [name, value]));
  const wanted = { ...fields, regular_exchange_rate: "０．３５", referral: "1,000" };
  for (const bad of [{ gold_min_points_3m: "200" }, { silver_exchange_rate: "0.12345" }]) {
    const { wrongFields } = await staff.submit("/office/ranks", { ...wanted, ...bad });
    assert.deepEqual(wrongFields, Object.keys(bad));
  }
  await staff.save("/office/ranks", wanted);
  assert.equal((await (await api.member()).api.get("/v1/points")).body.exchange_rate, 0.35);
  assert.match(
    await logOf("Ranks"),
    /Regular: [\w ]+: 0.3 → 0.35; Points for referring a friend: 50 → 1000/,
  );
  assert.match(await logOf("紹介のポイント&language=ja"), /友だち紹介のポイント: 50 → 1000/);
});

test("nothing can be added that has already ended, but a flyer may end today", async () => {
  const wrongIn = async (section, fields) =>
    (await staff.submit(`/office/${section}/new`, fields)).wrongFields;
  const yesterday = `${dayIn(-1)} 23:59`;
  assert.ok((await wrongIn("coupons", { valid_to: yesterday })).includes("valid_to"));
  assert.ok((await wrongIn("surveys", { closes_at: yesterday })).includes("closes_at"));
  assert.ok((await wrongIn("flyers", { valid_to: dayIn(-1) })).includes("valid_to"));
  assert.ok(!(await wrongIn("flyers", { valid_to: dayIn(0) })).includes("valid_to"));
});
