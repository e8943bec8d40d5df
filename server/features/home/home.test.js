import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startServer } from "../../testing/servers.js";
import { readHome } from "./home.js";

const { api, ctx, close } = await startServer();
after(close);

test("Home says what the separate routes say, and hides my stores without a card", async () => {
  const member = await api.member({ card: {}, point_events: [{ source: "survey", amount: 120 }] });
  const get = async (path) => (await member.api.get(path)).body;
  const [busy, quiet] = [
    await api.make("stores", { brand_id: "pet" }),
    await api.make("stores", { brand_id: "pet" }),
  ];
  await api.make("flyers", { store_id: busy.id, title: "New Year sale" });
  await api.make("notices", { store_id: busy.id, title: "Closed on Monday" });
  const news = await api.make("notices", { title: "Double points" });
  const coupon = await api.make("coupons");
  for (const { id } of [busy, quiet]) await member.api.put(`/v1/my-stores/${id}`);
  await member.api.put("/v1/my-store-order", { brand_id: "pet", store_ids: [quiet.id, busy.id] });
  await member.api.post(`/v1/coupons/${coupon.id}/activate`);
  await member.api.post(`/v1/news/${news.id}/read`);

  const home = await get("/v1/home");
  const page = await get(`/v1/stores/${busy.id}`);
  assert.deepEqual(home.points, await get("/v1/points"));
  assert.deepEqual(home.news[0], await get(`/v1/news/${news.id}`));
  assert.deepEqual([home.points.rank, home.news[0].read, home.coupons_ready], ["bronze", true, 1]);
  assert.deepEqual(
    home.my_stores.map(({ store, flyer, notice }) => [store.id, flyer, notice]),
    [
      [quiet.id, null, null],
      [busy.id, page.flyers[0], page.notices[0]],
    ],
  );

  await member.api.delete("/v1/card");
  const { card, my_stores } = await get("/v1/home");
  assert.deepEqual([card, my_stores], [null, []]);
});

test("Home's SQL functions are inlined, so that it reads only the member's own stores", async () => {
  let plan;
  async function rows(text, values) {
    plan = JSON.stringify(await ctx.db.rows(`explain ${text}`, values));
    return [];
  }
  await assert.rejects(readHome({ ...ctx, db: { rows } }, Buffer.alloc(32)));
  assert.deepEqual(plan.match(/(?<=Function Scan on )\w+/g), ["unnest"]);
});
