import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY, HOUR } from "../../platform/clock.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { advanceTo } from "../../testing/days.js";
import { startServer } from "../../testing/servers.js";
import { withdrawStore } from "../stores/index.js";
import {
  announceFlyers,
  getFlyerEdition,
  updateFlyerEdition,
  withdrawFlyerEdition,
} from "./index.js";

const { api, ctx, database, close } = await startServer();
after(close);
beforeEach(() => advanceTo(api, "00:10"));

const newStore = (fields) => api.make("stores", fields);
const publish = (store, fields) => api.make("flyers", { store_id: store.id, ...fields });
const pushesOf = async ({ user }) => (await api.get(`/demo/pushes?user_id=${user.id}`)).body.items;
const countsOf = (...members) => Promise.all(members.map(async (m) => (await pushesOf(m)).length));

async function fanOf(stores, preferences = {}) {
  const member = await api.member({ card: {} });
  for (const { id } of stores)
    assert.equal((await member.api.put(`/v1/my-stores/${id}`)).status, 200);
  await member.api.patch("/v1/me", preferences);
  return member;
}

test("at 07:00 each user gets one push that lists their stores, in their language", async () => {
  const drug = await newStore({ name: "ドラッグ北店", brand_id: "drugstore" });
  const [market, quiet] = [await newStore({ name: "マート南店" }), await newStore()];
  const english = await fanOf([drug, quiet, market]);
  const japanese = await fanOf([drug], { language: "ja" });
  await publish(drug);
  await publish(market);
  const newest = await publish(market);

  await advanceTo(api, "06:55");
  assert.deepEqual(await countsOf(english, japanese), [0, 0]);
  await advanceTo(api, "07:00");
  const [{ kind, title, body, data }] = (await english.api.get("/v1/push/inbox")).body.items;
  assert.deepEqual(
    { kind, title, body, data },
    {
      kind: "flyer",
      title: "New flyers today",
      body: "See what is new at マート南店, ドラッグ北店",
      data: { store_ids: [market.id, drug.id], flyer_id: newest.id },
    },
  );
  assert.equal((await pushesOf(japanese))[0].body, "ドラッグ北店のチラシをチェック");
  await advanceTo(api, "07:00");
  assert.deepEqual(await countsOf(english, japanese), [1, 1]);
});

test("nobody is told with the toggle off, a hidden store, or a withdrawn or older flyer", async () => {
  const [open, closed, withdrawn, older] = await Promise.all([1, 2, 3, 4].map(() => newStore()));
  const [told, toggledOff] = [await fanOf([open]), await fanOf([open], { notify_flyers: false })];
  const [unlinked, others] = [await fanOf([open]), await fanOf([closed, withdrawn, older])];
  await unlinked.api.delete("/v1/card");
  await publish(open);
  await publish(closed);
  await withdrawStore(ctx, closed.id);
  await withdrawFlyerEdition(ctx, (await publish(withdrawn)).edition_id);
  await publish(older, { published_at: ctx.clock.after(-DAY) });

  await advanceTo(api, "07:00");
  assert.deepEqual(await countsOf(told, toggledOff, unlinked, others), [1, 0, 0, 0]);
});

test("a late flyer is pushed at once until 20:00, to those not yet told that day", async () => {
  const [early, late, night] = await Promise.all([1, 2, 3].map(() => newStore()));
  const fans = [await fanOf([early, late]), await fanOf([late]), await fanOf([night])];
  await publish(early);
  await advanceTo(api, "19:55");
  assert.deepEqual(await countsOf(...fans), [1, 0, 0], "a missed 07:00 is caught up");

  const savedAfterwards = await fanOf([early]);
  await publish(late);
  assert.deepEqual(await countsOf(...fans, savedAfterwards), [1, 1, 0, 0]);

  await advanceTo(api, "20:00");
  await publish(night);
  await advanceTo(api, "07:00");
  assert.deepEqual(await countsOf(...fans), [1, 1, 0]);
  await publish(late);
  assert.deepEqual(await countsOf(...fans), [2, 2, 0]);
});

test("a 07:00 missed until the evening is not sent", async () => {
  const store = await newStore();
  const fan = await fanOf([store]);
  await publish(store);
  await advanceTo(api, "20:00");
  assert.deepEqual(await countsOf(fan), [0]);
});

test("a scheduled flyer is pushed on its day, and a store added later is told then", async () => {
  const [first, added] = [await newStore(), await newStore()];
  const fans = [await fanOf([first]), await fanOf([added])];
  const { edition_id } = await publish(first, { published_at: ctx.clock.after(DAY + 15 * HOUR) });
  await advanceTo(api, "07:00");
  assert.deepEqual(await countsOf(...fans), [0, 0]);
  await advanceTo(api, "07:00");
  assert.deepEqual(await countsOf(...fans), [1, 0]);

  const edition = await getFlyerEdition(ctx, edition_id);
  await updateFlyerEdition(ctx, edition_id, { ...edition, store_ids: [first.id, added.id] });
  await api.advance(0);
  assert.deepEqual(await countsOf(...fans), [1, 1]);
});

test("instances that run together, or repeat a run, push once", onlyOnPostgres, async (t) => {
  const other = await startServer({ database });
  t.after(other.close);
  const store = await newStore();
  const fans = await Promise.all(Array.from({ length: 12 }, () => fanOf([store])));
  await publish(store);
  ctx.clock.advance(7 * HOUR);
  const instances = [ctx, { ...other.ctx, clock: ctx.clock }];
  await Promise.all([...instances, ...instances].map(announceFlyers));
  assert.deepEqual(await countsOf(...fans), Array(12).fill(1));

  // As if the instance had died before it could note that it had finished.
  await ctx.db.run("update flyers set announced_on = null");
  await Promise.all(instances.map(announceFlyers));
  assert.deepEqual(await countsOf(...fans), Array(12).fill(1));
});
