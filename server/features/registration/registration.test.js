import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";

const { api, ctx, logs, close } = await startServer({ settings: { LOG_LEVEL: "debug" } });
after(close);

const register = (member, card) => member.api.post("/v1/card", card);
const freeze = (card, frozen) => api.put(`/demo/cards/${card.card_number}`, { frozen });

test("a right number and PIN link the card, and a repeat is a 200", async () => {
  const member = await api.member();
  const card = await api.make("cards", { card_number: "0000111122229012", balance_yen: 700 });
  const first = await register(member, card);
  assert.deepEqual(
    [first.status, first.body],
    [201, { card_number_masked: "************9012", status: "active" }],
  );
  const again = await register(member, card);
  assert.deepEqual([again.status, again.body], [200, first.body]);
  assert.equal((await member.api.get("/v1/card/snapshot")).body.balance_yen, 700);
  assertRefused(await api.post("/v1/card", card), 401, "unauthorized");
});

test("a retry succeeds when the first reply was lost", async () => {
  const [member, card] = [await api.member(), await api.make("cards")];
  await api.put("/demo/faults", { fail: "drop" });
  await assert.rejects(register(member, card));
  await api.put("/demo/faults", {});
  assert.equal((await register(member, card)).status, 200);
});

test("an account has one card", async () => {
  const member = await api.member({ card: {} });
  assertRefused(await register(member, await api.make("cards")), 409, "already_linked");
});

test("in use and frozen are told only after a right PIN", async () => {
  const { card: taken } = await api.member({ card: { pin: "1111" } });
  const frozen = await api.make("cards", { pin: "1111" });
  assert.equal((await freeze(frozen, true)).status, 204);
  const member = await api.member();
  for (const card of [taken, frozen]) {
    assertRefused(await register(member, { ...card, pin: "2222" }), 422, "wrong_card_or_pin");
  }
  assertRefused(await register(member, taken), 409, "card_in_use");
  assertRefused(await register(member, frozen), 422, "card_frozen");
  await freeze(frozen, false);
  assert.equal((await register(member, frozen)).status, 201);
  assertRefused(await freeze({ card_number: "9999000099990000" }, true), 404, "not_found");
});

test("unlinking leaves the money on the card, for whoever proves it next", async () => {
  const member = await api.member({ card: { balance_yen: 1500 } });
  assert.equal((await member.api.delete("/v1/card")).status, 204);
  assert.equal((await member.api.delete("/v1/card")).status, 204);
  assertRefused(await member.api.get("/v1/card/snapshot"), 403, "card_required");
  const next = await api.member();
  assert.equal((await register(next, member.card)).status, 201);
  assert.equal((await next.api.get("/v1/card/snapshot")).body.balance_yen, 1500);
});

test("unlinking and freezing each end the live code for good", async () => {
  const member = await api.member({ card: {} });
  for (const [end, undo] of [
    [() => member.api.delete("/v1/card"), () => register(member, member.card)],
    [() => freeze(member.card, true), () => freeze(member.card, false)],
  ]) {
    const { id } = (await member.api.post("/v1/pay-codes")).body;
    const status = async () => (await member.api.get(`/v1/pay-codes/${id}?wait=0`)).body.status;
    assert.equal(await status(), "issued");
    await end();
    await undo();
    assert.equal(await status(), "expired");
  }
});

test("registering pays the member's referrer", async () => {
  const [referrer, friend] = [await api.member(), await api.member()];
  await friend.api.post("/v1/referral", { code: referrer.user.referral_code });
  await register(friend, await api.make("cards"));
  assert.equal((await referrer.api.get("/v1/points")).body.balance, 50);
});

test("a malformed number or PIN costs no attempt", async () => {
  const [member, card] = [await api.member(), await api.make("cards", { pin: "1111" })];
  for (const malformed of [
    { card_number: card.card_number.slice(1) },
    { card_number: `${card.card_number}0` },
    { card_number: `${card.card_number}\n` },
    { card_number: Number(card.card_number) },
    { card_number: "２".repeat(16) },
    { pin: "111" },
    { pin: 1111 },
    { pin: null },
  ]) {
    assertRefused(await register(member, { ...card, ...malformed }), 400, "invalid_request");
  }
  assert.equal((await register(member, { ...card, pin: "2222" })).body.error.attempts_left, 4);
});

test("logs hold no PIN, card number or token, even when the database fails", async (t) => {
  const member = await api.member();
  const card = await api.make("cards", { pin: "7391" });
  const before = logs.length;
  await register(member, { ...card, pin: "8462" });
  await register(member, { ...card, pin: "84620" });
  await register(member, card);
  await register(await api.member(), card);
  await freeze(card, "yes");
  await member.api.get(`/v1/card/${card.card_number}`);
  await member.api.delete("/v1/card");

  // PostgreSQL's error for a failed check spells out the whole row.
  t.mock.method(process.stderr, "write", () => true);
  await ctx.db.run("alter table issued_cards add constraint broken check (not frozen) not valid");
  assertRefused(await freeze(card, true), 500, "internal_error");
  await ctx.db.run("alter table issued_cards drop constraint broken");

  const lines = logs.slice(before).map((line) => {
    const { pid, ms, hostname, ...rest } = JSON.parse(line);
    return JSON.stringify(rest);
  });
  assert.ok(lines.length >= 6);
  for (const secret of [card.card_number, "7391", "8462", member.token]) {
    assert.ok(!lines.join().includes(secret), `the log holds ${secret}`);
  }
});
