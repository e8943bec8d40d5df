import assert from "node:assert/strict";
import { after, test } from "node:test";
import pg from "pg";
import { MINUTE } from "../../platform/clock.js";
import { perNetwork, reserveAttempt } from "../../platform/counters.js";
import { inTransaction } from "../../platform/database.js";
import { randomDigits } from "../../platform/keys.js";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";
import { releaseAccount, releaseNumber } from "./index.js";

const { api, app, ctx, close } = await startServer({ settings: { SUPPORT_CONTACT: "0120-000" } });
after(close);

const DAYS = 86_400;
const newCard = () => api.make("cards", { pin: "1111" });
const unknownCard = () => ({ card_number: `77${randomDigits(14)}` });
const prove = (member, card) => member.api.post("/v1/card", card);
const lockOf = async (member) => (await member.api.get("/v1/card/lock")).body.lock;

/** Gives a wrong PIN some times, on new unknown numbers if no card is named. The last error. */
async function miss(member, card, times = 1) {
  let reply;
  for (let n = 0; n < times; n++) {
    reply = await prove(member, { ...(card ?? unknownCard()), pin: "2222" });
  }
  return reply.body.error;
}

/** Nineteen failures on a number, from accounts that stay well short of their own hold. */
async function bringToBrink(card) {
  for (let round = 0; round < 3; round++) {
    await miss(await api.member(), card, 5);
    await api.advance(1800);
  }
  assert.equal((await miss(await api.member(), card, 4)).attempts_left, 1);
}

test("the fifth failure locks for 30 minutes, against the right PIN too, and never longer", async () => {
  const [member, card] = [await api.member(), await newCard()];
  for (const left of [4, 3, 2, 1]) assert.equal((await miss(member, card)).attempts_left, left);
  assert.equal(await lockOf(member), null);
  const start = ctx.clock.now();
  const lock = assertRefused(await prove(member, { ...card, pin: "2222" }), 423, "locked");
  const lockedAt = new Date(lock.lock_until) - 30 * MINUTE;
  assert.ok(lockedAt >= start && lockedAt <= ctx.clock.now());
  assert.deepEqual([lock.unlocks_in_ms, lock.scope], [30 * MINUTE, "account"]);

  await api.advance(28 * 60);
  assert.equal((await miss(member, card, 20)).lock_until, lock.lock_until);
  assert.equal(assertRefused(await prove(member, card), 423, "locked").lock_until, lock.lock_until);
  assert.ok((await lockOf(member)).unlocks_in_ms <= 2 * MINUTE);

  await api.advance(2 * 60);
  assert.equal(await lockOf(member), null);
  assert.equal((await miss(member, card)).attempts_left, 4);
  assert.equal((await prove(member, card)).status, 201);
});

test("a number is locked whoever guessed, and leaves the account free for another", async () => {
  const card = await newCard();
  for (let n = 0; n < 5; n++) await miss(await api.member(), card);
  const member = await api.member();
  assert.equal(assertRefused(await prove(member, card), 423, "locked").scope, "number");
  assert.equal((await lockOf(member)).scope, "number");
  assert.equal((await prove(member, await newCard())).status, 201);
});

test("a lock does not stop the card's owner from paying", async () => {
  const owner = await api.member({ card: { pin: "1111" } });
  assert.equal((await miss(await api.member(), owner.card, 5)).code, "locked");
  assert.equal((await owner.api.post("/v1/pay-codes")).status, 201);
});

test("a right PIN clears the number's count but not the account's", async () => {
  const [member, card] = [await api.member(), await newCard()];
  await miss(member, card, 4);
  assert.equal((await prove(member, card)).status, 201);
  await member.api.delete("/v1/card");
  assert.equal((await miss(await api.member(), card)).attempts_left, 4);
  assert.equal((await miss(member)).code, "locked");
});

test("a day without a failure clears the account's count but not the number's", async () => {
  const [member, card] = [await api.member(), await newCard()];
  await miss(member, card, 2);
  await api.advance(DAYS - 600);
  assert.equal((await miss(member, card)).attempts_left, 2);
  await api.advance(DAYS);
  assert.equal((await miss(member)).attempts_left, 4);
  assert.equal((await miss(member, card)).attempts_left, 1);
});

test("twenty failures with no success hold a number until it is released", async () => {
  const [member, card] = [await api.member(), await newCard()];
  await bringToBrink(card);
  const { code, support_contact } = await miss(member, card);
  assert.deepEqual([code, support_contact], ["held", "0120-000"]);
  await api.advance(400 * DAYS);
  const later = await api.member();
  assertRefused(await prove(later, card), 423, "held");
  await releaseNumber(ctx, card.card_number);
  assert.equal((await prove(later, card)).status, 201);
});

test("twenty failures in 90 days hold an account until it is released", async () => {
  const [member, card] = [await api.member(), await newCard()];
  await miss(member, null, 5);
  for (let round = 0; round < 3; round++) {
    await api.advance(31 * DAYS);
    assert.equal((await miss(member, null, 5)).code, "locked");
  }
  await api.advance(DAYS);
  assert.equal((await miss(member, null, 5)).code, "held");
  await api.advance(100 * DAYS);
  assertRefused(await prove(member, card), 423, "held");
  await releaseAccount(ctx, member.user.id);
  assert.equal((await prove(member, card)).status, 201);
});

test("an unknown number and a wrong PIN get the same replies from the same statements", async (t) => {
  await app.scheduler.stop();
  const query = t.mock.method(pg.Client.prototype, "query");
  async function trace(card) {
    const member = await api.member();
    query.mock.resetCalls();
    const errors = [];
    for (let n = 0; n < 4; n++) errors.push(await miss(member, card));
    for (let n = 0; n < 2; n++) errors.push((await miss(member, card)).code);
    return { errors, statements: query.mock.calls.map(({ arguments: [sql] }) => sql.text ?? sql) };
  }
  const issued = await trace(await newCard());
  assert.ok(issued.statements.some((sql) => sql.includes("pin_hash")));
  assert.deepEqual(await trace(unknownCard()), issued);
});

test("tried numbers are kept only as hashes, and not for ever", async () => {
  const stored = async () =>
    JSON.stringify(await ctx.db.rows("select n::text from number_failures n where not is_issued"));
  const card = unknownCard();
  await bringToBrink(card);
  assert.equal((await miss(await api.member(), card)).code, "held");
  const locked = await api.member();
  await miss(locked, null, 5);
  const before = await stored();
  for (const form of ["utf8", "hex"]) {
    assert.ok(!before.includes(Buffer.from(card.card_number).toString(form)));
  }
  await miss(locked, null, 10);
  assert.equal(await stored(), before);

  await api.advance(367 * DAYS);
  assert.equal(await stored(), "[]");
  assert.deepEqual(await ctx.db.rows("select from account_failures where not held"), []);
});

test("a network address gets 1,000 failures in 15 minutes, and successes are free", async () => {
  const ip = "203.0.113.9";
  await inTransaction(ctx, async (ctx) => {
    for (let n = 0; n < 999; n++) await reserveAttempt(ctx, [perNetwork("card", ip)]);
  });
  const [member, card] = [await api.member(), await newCard()];
  const there = { api: member.api.with({ "x-forwarded-for": ip }) };
  assert.equal((await prove(there, card)).status, 201);
  assert.equal((await miss(there)).code, "wrong_card_or_pin");
  assertRefused(await prove(there, card), 429, "rate_limited");
  assert.equal((await prove(member, card)).status, 200);
  await api.advance(900);
  assert.equal((await prove(there, card)).status, 200);
});
