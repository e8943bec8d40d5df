import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import { deleteLink, insertLink } from "../cards/index.js";
import { saveBrand, saveStores, withdrawStore } from "./index.js";

const { api, ctx, close } = await startServer();
after(close);

const newStores = (count, brand_id = "supermarket") =>
  Promise.all(Array.from({ length: count }, () => api.make("stores", { brand_id })));
const idsOf = (stores) => stores.map(({ id }) => id);

const member = () => api.member({ card: {} });

async function memberWith(stores) {
  const { api, user } = await member();
  const shopper = {
    api,
    user,
    save: ({ id }) => api.put(`/v1/my-stores/${encodeURIComponent(id)}`),
    remove: ({ id }) => api.delete(`/v1/my-stores/${encodeURIComponent(id)}`),
    order: (stores) =>
      api.put("/v1/my-store-order", { brand_id: "supermarket", store_ids: idsOf(stores) }),
    saved: async () => idsOf((await api.get("/v1/my-stores")).body.items),
    awards: async () =>
      (await api.get("/v1/points/events")).body.items.map((event) => event.source_ref),
  };
  for (const store of stores) assert.equal((await shopper.save(store)).status, 200);
  return shopper;
}

test("a fourth store of a brand is refused and earns nothing, until one is removed", async () => {
  const [a, b, c, fourth] = await newStores(4);
  const [drugstore] = await newStores(1, "drugstore");
  const shopper = await memberWith([drugstore, a, b, c]);
  assert.match(assertRefused(await shopper.save(fourth), 409, "my_store_limit").message, /3/);
  assert.equal((await shopper.awards()).length, 4);
  assert.deepEqual((await shopper.save(a)).body, { awarded: 0 });

  assert.equal((await shopper.remove(a)).status, 204);
  assert.deepEqual((await shopper.save(fourth)).body, { awarded: 1 });
  assert.deepEqual(await shopper.saved(), idsOf([b, c, fourth, drugstore]));
});

test("a store earns once ever, whatever its id holds", async () => {
  const store = await api.make("stores", { id: "本店/1 ?#%".padEnd(64, "号") });
  const shopper = await memberWith([store]);
  for (const repeat of [1, 2]) assert.equal((await shopper.remove(store)).status, 204, `${repeat}`);
  assert.deepEqual(await shopper.saved(), []);
  assert.deepEqual((await shopper.save(store)).body, { awarded: 0 });
  assert.deepEqual(await shopper.awards(), [store.id]);
  assertRefused(await shopper.save({ id: "unknown" }), 404, "not_found");
});

test("reordering takes exactly the brand's saved stores, and touches nobody else's", async () => {
  const [a, b, c, other] = await newStores(4);
  const [shopper, neighbour] = await Promise.all([memberWith([a, b, c]), memberWith([a, b, c])]);
  assert.equal((await shopper.order([c, a, b])).status, 204);
  for (const wrong of [[], [a, b], [a, a, b], [a, b, other], [a, b, c, other]]) {
    assertRefused(await shopper.order(wrong), 400, "invalid_request");
  }
  assert.deepEqual(await shopper.saved(), idsOf([c, a, b]));
  await shopper.remove(a);
  assert.deepEqual(await neighbour.saved(), idsOf([a, b, c]));
});

test("saved stores are hidden without a card, and return with one", async () => {
  const stores = await newStores(2);
  const shopper = await memberWith(stores);
  const cardId = await deleteLink(ctx, shopper.user.id);
  assertRefused(await shopper.api.get("/v1/my-stores"), 403, "card_required");
  for (const change of [
    shopper.save(stores[0]),
    shopper.remove(stores[0]),
    shopper.order(stores),
  ]) {
    assertRefused(await change, 403, "card_required");
  }
  await insertLink(ctx, shopper.user.id, cardId);
  assert.deepEqual(await shopper.saved(), idsOf(stores));
});

test("a store that changes brand moves with it, or is dropped where that brand is full", async () => {
  const [[moving], pets] = await Promise.all([newStores(1), newStores(3, "pet")]);
  const [roomy, full] = await Promise.all([
    memberWith([moving, pets[0]]),
    memberWith([moving, ...pets]),
  ]);
  await saveStores(ctx, [{ ...moving, brand_id: "pet" }]);
  assert.deepEqual(await roomy.saved(), idsOf([pets[0], moving]));
  assert.deepEqual(await full.saved(), idsOf(pets));
});

test("stores that swap brands in one batch are all kept", async () => {
  const [markets, pets] = await Promise.all([newStores(3), newStores(3, "pet")]);
  const shopper = await memberWith([...markets, ...pets]);
  await saveStores(ctx, [
    ...markets.map((store) => ({ ...store, brand_id: "pet" })),
    ...pets.map((store) => ({ ...store, brand_id: "supermarket" })),
  ]);
  assert.deepEqual(await shopper.saved(), idsOf([...pets, ...markets]));
});

test("an inactive brand's stores are hidden and kept; a withdrawn store frees its place", async () => {
  await saveBrand(ctx, { id: "cafe", name: "カフェ" });
  const [a, b, c, d] = await newStores(4, "cafe");
  const shopper = await memberWith([a, b, c]);
  await saveBrand(ctx, { id: "cafe", name: "カフェ", active: false });
  assert.deepEqual(await shopper.saved(), []);
  assertRefused(await shopper.save(d), 404, "not_found");

  await saveBrand(ctx, { id: "cafe", name: "カフェ" });
  await withdrawStore(ctx, b.id);
  assertRefused(await shopper.save(b), 404, "not_found");
  await shopper.save(d);
  assert.deepEqual(await shopper.saved(), idsOf([a, c, d]));
});

test("parallel saves keep three a brand and award each once", onlyOnPostgres, async () => {
  const stores = await newStores(8);
  for (let round = 0; round < 5; round++) {
    const shopper = await memberWith([]);
    const replies = await Promise.all([...stores, ...stores].map(shopper.save));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [
      ...Array(6).fill(200),
      ...Array(10).fill(409),
    ]);
    assert.equal(
      replies.reduce((sum, { body }) => sum + (body.awarded ?? 0), 0),
      3,
    );
    assert.deepEqual((await shopper.awards()).sort(), (await shopper.saved()).sort());
  }
});

test(
  "saves that race a change of brand neither fail nor pass the limit",
  onlyOnPostgres,
  async () => {
    const pets = await newStores(3, "pet");
    for (let round = 0; round < 5; round++) {
      const [moving] = await newStores(1);
      const shoppers = await Promise.all([1, 2, 3].map(() => memberWith(pets.slice(1))));
      const [replies] = await Promise.all([
        Promise.all(shoppers.flatMap((shopper) => [moving, pets[0]].map(shopper.save))),
        new Promise((resolve) => setTimeout(resolve, round * 4)).then(() =>
          saveStores(ctx, [{ ...moving, brand_id: "pet" }]),
        ),
      ]);
      assert.ok(replies.every(({ status }) => status === 200 || status === 409));
      for (const shopper of shoppers) assert.equal((await shopper.saved()).length, 3);
    }
  },
);
