import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { storeSamplePages } from "../../demo/sample-flyer.js";
import { DAY, japanDate } from "../../platform/clock.js";
import { assertRefused } from "../../testing/client.js";
import { advanceTo } from "../../testing/days.js";
import { startRelay } from "../../testing/relay.js";
import { startServer } from "../../testing/servers.js";
import { withdrawStore } from "../stores/index.js";
import {
  createFlyerEdition,
  currentFlyers,
  getFlyerEdition,
  latestFlyerSql,
  listFlyerEditions,
  presentFlyer,
  updateFlyerEdition,
  withdrawFlyerEdition,
} from "./index.js";

const { api, ctx, close } = await startServer();
after(close);

const newStore = async () => (await api.make("stores")).id;
const dayAfter = (days) => japanDate(ctx.clock.after(days * DAY));
const statusesOf = (paths) => Promise.all(paths.map(async (path) => (await api.get(path)).status));

const editionFields = async (fields) => ({
  title: "週末セール",
  store_ids: [await newStore()],
  file_id: await storeSamplePages(ctx, "supermarket"),
  valid_from: dayAfter(0),
  valid_to: dayAfter(3),
  published_at: ctx.clock.now(),
  ...fields,
});

test("a guest reads a flyer and its pages", async () => {
  const store = await api.make("stores");
  const { edition_id, ...made } = await api.make("flyers", { store_id: store.id, title: "特売" });
  const { pages, store_name, ...flyer } = (await api.get(`/v1/flyers/${made.id}`)).body;
  assert.deepEqual([flyer, store_name, pages.length], [made, store.name, 1]);
  assert.equal((await api.get(pages[0])).headers.get("content-type"), "image/webp");
  assertRefused(await api.get(`/v1/flyers/${randomUUID()}`), 404, "not_found");
});

test("a flyer and its files exist from 00:00 on its published date to the end of its last", async () => {
  await advanceTo(api, "23:50");
  const day = dayAfter(1);
  const flyer = await api.make("flyers", {
    store_id: await newStore(),
    published_at: `${day}T15:00:00+09:00`,
    valid_to: day,
  });
  const paths = [`/v1/flyers/${flyer.id}`, flyer.file_url, flyer.thumbnail_url];
  const isListed = async () => (await currentFlyers(ctx, flyer.store_id)).length === 1;
  for (const [time, status] of [
    ["23:55", 404],
    ["00:00", 200],
    ["23:55", 200],
    ["00:00", 404],
  ]) {
    await advanceTo(api, time);
    assert.deepEqual(await statusesOf(paths), [status, status, status], time);
    assert.equal(await isListed(), status === 200);
  }
});

test("a current flyer does not lend its address to another's files", async () => {
  const scheduled = await createFlyerEdition(
    ctx,
    await editionFields({ published_at: ctx.clock.after(2 * DAY) }),
  );
  const { id } = await api.make("flyers");
  const page = scheduled.page_ids[1];
  const paths = [`/v1/flyers/${id}/files/${page}`, `/v1/pictures/${page}`];
  assert.deepEqual([scheduled.status, await statusesOf(paths)], ["scheduled", [404, 404]]);
});

test("one edition is edited and withdrawn at all its stores, which keep their flyer's id", async () => {
  const [kept, dropped, added] = [await newStore(), await newStore(), await newStore()];
  const fields = await editionFields({ store_ids: [kept, dropped, kept] });
  const { id } = await createFlyerEdition(ctx, fields);
  const [before] = await currentFlyers(ctx, kept);

  const changes = { title: "訂正版", valid_to: dayAfter(9) };
  await updateFlyerEdition(ctx, id, { ...fields, ...changes, store_ids: [kept, added] });
  assert.deepEqual(await currentFlyers(ctx, kept), [{ ...before, ...changes }]);
  assert.deepEqual(await currentFlyers(ctx, dropped), []);
  const listed = (await listFlyerEditions(ctx)).find((edition) => edition.id === id);
  assert.deepEqual([listed.status, listed.store_count], ["published", 2]);

  const { pages } = (await api.get(`/v1/flyers/${before.id}`)).body;
  const paths = [`/v1/flyers/${before.id}`, ...pages, before.thumbnail_url];
  await withdrawFlyerEdition(ctx, id);
  assert.deepEqual(await statusesOf(paths), [404, 404, 404, 404]);
  assert.deepEqual(await currentFlyers(ctx, added), []);
});

test("a withdrawn store's flyer and its files are gone", async () => {
  const store = await api.make("stores");
  const flyer = await api.make("flyers", { store_id: store.id });
  const paths = [`/v1/flyers/${flyer.id}`, flyer.file_url, flyer.thumbnail_url];
  assert.deepEqual(await statusesOf(paths), [200, 200, 200]);
  await withdrawStore(ctx, store.id);
  assert.deepEqual(await statusesOf(paths), [404, 404, 404]);
});

test("a bad edition is refused by field, and changes nothing", async () => {
  const fields = await editionFields();
  const edition = await createFlyerEdition(ctx, fields);
  const faults = [
    ["title", "　"],
    ["valid_from", "0000-01-01"],
    ["valid_to", dayAfter(-1)],
    ["published_at", ctx.clock.after(5 * DAY)],
    ["store_ids", ["nowhere"]],
    ["store_ids", []],
    ["file_id", "0".repeat(64)],
  ];
  for (const [field, value] of faults) {
    const change = updateFlyerEdition(ctx, edition.id, { ...fields, title: "新", [field]: value });
    await assert.rejects(change, (error) => error.details.field === field);
  }
  assert.deepEqual(await getFlyerEdition(ctx, edition.id), edition);
});

test("the SQL for a store's latest flyer agrees with its list", async () => {
  const store_id = await newStore();
  async function latest() {
    const sql = `select ${latestFlyerSql("$1", "$2")} as flyer`;
    return presentFlyer((await ctx.db.one(sql, [store_id, ctx.clock.now()])).flyer);
  }
  assert.equal(await latest(), null);
  await api.make("flyers", { store_id, title: "新しい" });
  await api.make("flyers", { store_id, title: "古い", published_at: ctx.clock.after(-DAY) });
  const flyers = await currentFlyers(ctx, store_id);
  assert.deepEqual([await latest(), flyers[0].title, flyers.length], [flyers[0], "新しい", 2]);
});

test("an address given as the file is never fetched", async (t) => {
  const listener = await startRelay();
  t.after(listener.close);
  const flyer = await api.make("flyers", { file_url: listener.url });
  assert.deepEqual([await statusesOf([flyer.file_url]), listener.connections], [[200], 0]);
});

test("ended editions are purged with their files", async () => {
  await api.advance(130 * 86_400);
  const current = await api.make("flyers");
  await api.advance(2 * 86_400);
  await api.advance(86_400);
  assert.equal((await listFlyerEditions(ctx)).length, 1);
  assert.equal((await ctx.db.rows("select from files where not is_public")).length, 2);
  assert.deepEqual(await statusesOf([current.file_url, current.thumbnail_url]), [200, 200]);
});
