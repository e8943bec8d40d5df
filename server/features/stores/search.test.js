import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";
import { saveBrand, saveStores, withdrawStore } from "./index.js";

const { api, ctx, logs, close } = await startServer();
after(close);

const search = (query) => api.get(`/v1/stores?${new URLSearchParams(query)}`);
const idsOf = async (query) => (await search(query)).body.items.map(({ id }) => id);

const addStores = (stores) =>
  saveStores(
    ctx,
    stores.map((store) => ({
      brand_id: "pet",
      name: store.id,
      prefecture_code: 1,
      address: "",
      lat: 20,
      lng: 136,
      ...store,
    })),
  );

test("a position gives the nearest 20, nearest first, and nothing past 30 km", async () => {
  const north = (km) => ({ id: `north-${km}`, lat: 24 + km / 111.195, lng: 150 });
  await addStores([30.1, 29.9, 5].map(north));
  const { body } = await search({ lat: 24, lng: 150 });
  assert.deepEqual(
    body.items.map((store) => store.distance_km),
    [5, 29.9],
  );

  const close = Array.from({ length: 25 }, (_, index) => north(index / 10));
  await addStores(close.toReversed());
  assert.deepEqual(
    await idsOf({ lat: 24, lng: 150 }),
    close.slice(0, 20).map(({ id }) => id),
  );
  assert.deepEqual(await idsOf({ lat: 51.5, lng: 0 }), []);
  assert.deepEqual(await idsOf({ lat: 0, lng: 0 }), []);
});

test("the search area is a full circle even at Japan's northern edge", async () => {
  await addStores([
    { id: "east", lat: 46, lng: 150.387 },
    { id: "corner", lat: 45.78, lng: 150.3 },
  ]);
  assert.deepEqual(await idsOf({ lat: 46, lng: 150 }), ["east"]);
});

test("a position never reaches the log, even when the search is refused", async () => {
  await search({ lat: 35.123456, lng: 139.654321 });
  assertRefused(await search({ lat: 35.123456 }), 400, "invalid_request");
  assertRefused(await search({ lat: 35.123456, lng: 999.654321 }), 400, "invalid_request");
  assert.match(logs.join(""), /\/v1\/stores/);
  assert.doesNotMatch(logs.join(""), /123456|654321/);
});

test("a prefecture lists its stores, for one brand or all", async () => {
  assert.deepEqual(await idsOf({ prefecture_code: 27, brand_id: "" }), [
    "drugstore-umeda",
    "sports-club-umeda",
    "supermarket-umeda",
  ]);
  assert.deepEqual(await idsOf({ prefecture_code: 27, brand_id: "drugstore" }), [
    "drugstore-umeda",
  ]);
  for (const query of [
    { prefecture_code: 0 },
    { prefecture_code: 48 },
    { q: "あ".repeat(101) },
    { cursor: "x" },
  ]) {
    assertRefused(await search(query), 400, "invalid_request");
  }
});

test("long results come in pages, each store once", async () => {
  const stores = Array.from({ length: 230 }, (_, index) => ({
    id: `Paged-${index}`,
    name: `分冊 ${index} 号館`,
    city: ["", "あ市", "B市"][index % 3],
    prefecture_code: 1 + (index % 2),
  }));
  await addStores(stores);
  for (const q of ["分冊", "号館 分冊"]) {
    const seen = [];
    for (let cursor = ""; cursor !== null;) {
      const { body } = await search({ q, cursor });
      assert.ok(body.items.length <= 100);
      seen.push(...body.items.map(({ id }) => id));
      cursor = body.next_cursor;
    }
    assert.deepEqual(seen.sort(), stores.map(({ id }) => id).sort());
  }
});

test("text ignores width, case, spaces and the kind of kana", async () => {
  await addStores([{ id: "garden", name: "ＡＢＣ ｶﾞｰﾃﾞﾝ ひばり店", city: "ひたちなか市" }]);
  for (const q of [
    "abc",
    "Ａｂ　ｃ",
    "がーでん",
    "か゛ーでん",
    "ガーデンヒバリ",
    "ﾋﾀﾁﾅｶ",
    "ひたちなか　abc",
  ]) {
    assert.deepEqual(await idsOf({ q }), ["garden"], q);
  }
  assert.deepEqual(await idsOf({ q: "店ひたち" }), []);
});

test("a store with no city is found by its address", async () => {
  await addStores([{ id: "cityless", address: "北海道音威子府村1" }]);
  const [store] = (await search({ q: "音威子府" })).body.items;
  assert.deepEqual([store.id, store.city, store.hours], ["cityless", "", ""]);
});

test("%, _ and backslash are plain text", async () => {
  const marks = fc.string({
    unit: fc.constantFrom("%", "_", "\\", "'", '"', "z"),
    minLength: 1,
    maxLength: 3,
  });
  const names = fc.sample(marks, { seed: 6, numRuns: 40 });
  await addStores(names.map((name, index) => ({ id: `mark-${index}`, name, prefecture_code: 46 })));
  for (const q of [...names, "％"]) {
    const holders = names.flatMap((name, index) =>
      name.includes(q.normalize("NFKC")) ? `mark-${index}` : [],
    );
    assert.deepEqual((await idsOf({ q, prefecture_code: 46 })).sort(), holders.sort(), q);
  }
});

test("a new brand is listed at once; an inactive one and a withdrawn store are not", async () => {
  const brandIds = async () => (await api.get("/v1/brands")).body.items.map(({ id }) => id);
  const everySearch = () =>
    Promise.all([{ q: "bakery" }, { brand_id: "bakery" }, { lat: 21, lng: 123 }].map(idsOf));
  const bakery = { id: "bakery", name: "パン屋" };
  await saveBrand(ctx, bakery);
  await addStores([{ id: "bakery-1", brand_id: "bakery", lat: 21, lng: 123 }]);
  assert.equal((await brandIds()).at(-1), "bakery");
  assert.deepEqual(await everySearch(), Array(3).fill(["bakery-1"]));

  await saveBrand(ctx, { ...bakery, active: false });
  assert.ok(!(await brandIds()).includes("bakery"));
  assert.deepEqual(await everySearch(), [[], [], []]);

  await saveBrand(ctx, bakery);
  await withdrawStore(ctx, "bakery-1");
  assert.deepEqual(await everySearch(), [[], [], []]);
});

test("saving stores replaces by id, and a batch with an unknown brand changes nothing", async () => {
  await addStores([{ id: "renamed", name: "旧名称" }]);
  await addStores([
    { id: "renamed", name: "仮名称" },
    { id: "renamed", name: "新名称" },
  ]);
  await assert.rejects(
    addStores([
      { id: "renamed", name: "誤名称" },
      { id: "x", brand_id: "?" },
    ]),
    {
      code: "invalid_request",
    },
  );
  assert.deepEqual(
    (await search({ q: "名称" })).body.items.map(({ name }) => name),
    ["新名称"],
  );
  assertRefused(await api.post("/demo/stores", { lat: 139, lng: 35 }), 400, "invalid_request");
});
