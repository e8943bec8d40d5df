import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";
import { saveBrand, withdrawStore } from "../stores/index.js";

const { api, ctx, close } = await startServer();
after(close);

const statusOf = async (caller, id) => (await caller.get(`/v1/stores/${id}`)).body.my_store;

test("a guest sees the store with its own flyers and notices", async () => {
  const store = await api.make("stores", { code_pay_accepted: false });
  const neighbour = await api.make("stores");
  const made = {};
  for (const { id: store_id } of [neighbour, store]) {
    for (const kind of ["flyers", "notices"]) made[kind] = await api.make(kind, { store_id });
  }
  const { flyers, notices, my_store, ...fields } = (await api.get(`/v1/stores/${store.id}`)).body;
  assert.deepEqual(fields, store);
  assert.deepEqual(
    [...flyers, ...notices].map(({ id }) => id),
    [made.flyers.id, made.notices.id],
  );
  assert.deepEqual(my_store, { saved: false, blocked_by: "card_required" });
});

test("it says whether the store is saved, or why it cannot be", async () => {
  const [first, ...others] = ["ueno", "kobe", "naha", "kyoto"].map((town) => `supermarket-${town}`);
  const cardless = await api.member();
  assert.deepEqual(await statusOf(cardless.api, first), {
    saved: false,
    blocked_by: "card_required",
  });

  const member = await api.member({ card: {} });
  for (const id of others) {
    assert.deepEqual(await statusOf(member.api, first), { saved: false, blocked_by: null });
    await member.api.put(`/v1/my-stores/${id}`);
  }
  assert.deepEqual(await statusOf(member.api, first), { saved: false, blocked_by: "brand_limit" });
  assert.deepEqual(await statusOf(member.api, others[0]), { saved: true, blocked_by: null });
  assert.deepEqual(await statusOf(member.api, "pet-kobe"), { saved: false, blocked_by: null });
});

test("an unknown store, a withdrawn one and an inactive brand's are not found", async () => {
  await withdrawStore(ctx, "pet-toyosu");
  await saveBrand(ctx, { id: "outdoor", name: "休止中", active: false });
  for (const id of ["unknown", "pet-toyosu", "outdoor-ueno"]) {
    assertRefused(await api.get(`/v1/stores/${id}`), 404, "not_found");
  }
});
