import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, HOUR } from "../../platform/clock.js";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import { withdrawStore } from "../stores/index.js";
import {
  createNotice,
  latestNewsSql,
  latestNoticeSql,
  storeNotices,
  toNotice,
  updateNotice,
  withdrawNotice,
} from "./index.js";

const server = await startServer();
const { api, ctx } = server;
after(() => server.close());

const feedOf = async (client) => (await client.get("/v1/news")).body.items;
const isInFeed = async (client, { id }) => (await feedOf(client)).some((item) => item.id === id);
const markRead = (member, { id }) => member.api.post(`/v1/news/${id}/read`);
const eventsOf = async ({ user }) =>
  ctx.db.rows("select source, amount from point_events where user_id = $1", [user.id]);

async function pushesAbout({ id }, { user }) {
  const { items } = (await api.get(`/demo/pushes?user_id=${user.id}`)).body;
  return items.filter(({ data }) => data.notice_id === id);
}

async function storeAndSaver() {
  const [store, saver] = [await api.make("stores"), await api.member({ card: {} })];
  await saver.api.put(`/v1/my-stores/${store.id}`);
  return { store, saver };
}

test("a guest reads the news and its picture, and earns nothing", async () => {
  const notice = (await feedOf(api)).find(({ image_url }) => image_url);
  assert.deepEqual((await api.get(`/v1/news/${notice.id}`)).body, { ...notice, read: false });
  assert.equal((await api.get(notice.image_url)).headers.get("content-type"), "image/webp");
  assertRefused(await api.post(`/v1/news/${notice.id}/read`), 401, "unauthorized");
});

test("reading awards once and marks the notice for that member alone", async () => {
  const notice = await api.make("notices", { point_award: 7 });
  const [reader, other] = [await api.member(), await api.member()];
  assert.deepEqual((await markRead(reader, notice)).body, { awarded: 7 });
  assert.deepEqual((await markRead(reader, notice)).body, { awarded: 0 });
  assert.deepEqual(await eventsOf(reader), [{ source: "news_read", amount: 7 }]);
  assert.equal((await feedOf(reader.api))[0].read, true);
  assert.equal((await feedOf(other.api))[0].read, false);
});

test("a notice without points is marked as read, and a later raise pays nothing", async () => {
  const [notice, reader] = [await api.make("notices", { point_award: 0 }), await api.member()];
  await markRead(reader, notice);
  await updateNotice(ctx, notice.id, { title: "a", body: "b", point_award: 5 });
  assert.deepEqual((await markRead(reader, notice)).body, { awarded: 0 });
  assert.deepEqual(await eventsOf(reader), []);
});

test("twenty readings at once award once", onlyOnPostgres, async () => {
  const [notice, reader] = [await api.make("notices", { point_award: 3 }), await api.member()];
  const replies = await Promise.all(Array.from({ length: 20 }, () => markRead(reader, notice)));
  assert.deepEqual(replies.map(({ body }) => body.awarded).sort(), [...Array(19).fill(0), 3]);
  assert.equal((await eventsOf(reader)).length, 1);
});

test("a scheduled notice appears and is pushed at its time, once", async () => {
  const [member, muted] = [await api.member(), await api.member()];
  await muted.api.patch("/v1/me", { notify_news: false });
  const notice = await api.make("notices", { published_at: ctx.clock.after(HOUR), push: true });
  assert.equal(await isInFeed(api, notice), false);
  assertRefused(await api.get(`/v1/news/${notice.id}`), 404, "not_found");
  assertRefused(await markRead(member, notice), 404, "not_found");
  assert.deepEqual(await pushesAbout(notice, member), []);

  await api.advance(3600);
  assert.equal(await isInFeed(api, notice), true);
  await updateNotice(ctx, notice.id, { ...notice, title: "Corrected" });
  await api.advance(60);
  const [push, ...more] = await pushesAbout(notice, member);
  assert.deepEqual([push.kind, push.title, more], ["news", notice.title, []]);
  assert.deepEqual(await pushesAbout(notice, muted), []);
});

test("no push goes for a notice that is withdrawn, unticked or put off", async () => {
  const member = await api.member();
  const schedule = () => api.make("notices", { published_at: ctx.clock.after(HOUR), push: true });
  const [withdrawn, unticked, putOff] = [await schedule(), await schedule(), await schedule()];
  const plain = await api.make("notices");
  await withdrawNotice(ctx, withdrawn.id);
  await updateNotice(ctx, withdrawn.id, withdrawn);
  await updateNotice(ctx, unticked.id, { ...unticked, push: false });
  await updateNotice(ctx, putOff.id, { ...putOff, published_at: ctx.clock.after(DAY) });
  await api.advance(7200);

  for (const notice of [withdrawn, unticked, putOff, plain]) {
    assert.deepEqual(await pushesAbout(notice, member), []);
  }
  assert.equal(await isInFeed(api, withdrawn), false);
  assertRefused(await markRead(member, withdrawn), 404, "not_found");
});

test("a store's notice reaches the feeds and phones of those who saved the store", async () => {
  const { store, saver } = await storeAndSaver();
  const other = await api.member({ card: {} });
  const notice = await api.make("notices", { store_id: store.id, push: true });
  assert.equal((await feedOf(saver.api))[0].store_name, store.name);
  assert.equal((await pushesAbout(notice, saver)).length, 1);
  assert.equal(await isInFeed(other.api, notice), false);
  assert.deepEqual(await pushesAbout(notice, other), []);
  assert.equal((await storeNotices(ctx, store.id))[0].id, notice.id);
  assert.equal((await api.get(`/v1/news/${notice.id}`)).status, 200);

  await withdrawStore(ctx, store.id);
  assert.equal(await isInFeed(saver.api, notice), false);
  assertRefused(await api.get(`/v1/news/${notice.id}`), 404, "not_found");
});

test("Home's fragments give the newest notices that are out", async () => {
  const { store, saver } = await storeAndSaver();
  const local = await api.make("notices", { store_id: store.id });
  await api.make("notices", { store_id: store.id, published_at: ctx.clock.after(DAY) });
  await markRead(saver, local);
  const { news, notice } = await ctx.db.one(
    `select ${latestNewsSql("$1", "$2")} as news, ${latestNoticeSql("$3", "$1", "$2")} as notice`,
    [saver.user.id, ctx.clock.now(), store.id],
  );
  const idsOf = (notices) => notices.map(({ id }) => id);
  assert.deepEqual(idsOf(news), idsOf(await feedOf(api)).slice(0, 3));
  assert.deepEqual(toNotice(notice), (await storeNotices(ctx, store.id, saver.user.id))[0]);
  assert.deepEqual([notice.id, notice.read], [local.id, true]);
});

test("paging misses and repeats nothing among notices of the same instant", async () => {
  const { store, saver } = await storeAndSaver();
  const published_at = "2020-01-01T00:00:00.123456+09:00";
  for (let index = 0; index < 130; index++) {
    const store_id = index % 2 ? store.id : null;
    await createNotice(ctx, { title: "Old", body: "b", point_award: 0, published_at, store_id });
  }
  const first = (await saver.api.get("/v1/news")).body;
  const second = (await saver.api.get(`/v1/news?cursor=${first.next_cursor}`)).body;
  const old = [...first.items, ...second.items].filter(({ title }) => title === "Old");
  assert.deepEqual([old.length, new Set(old.map(({ id }) => id)).size], [130, 130]);
  assert.equal(second.next_cursor, null);
});

test("bad input is refused by its field", async () => {
  for (const [field, value] of [
    ["title", " 　"],
    ["store_id", "no-such-store"],
    ["picture_id", "0".repeat(64)],
    ["image_url", "javascript:alert(1)"],
    ["point_award", -1],
    ["published_at", "0000-01-01T00:00:00Z"],
  ]) {
    const reply = await api.post("/demo/notices", { [field]: value });
    assert.equal(assertRefused(reply, 400, "invalid_request").field, field);
  }
});
