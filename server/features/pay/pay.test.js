import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";
import { cardHolder, openTill } from "../../testing/tills.js";
import { deleteUser, startSession } from "../accounts/index.js";
import { deleteLink, insertLink, linkedCardOf } from "../cards/index.js";
import { setFrozen } from "../ledger/index.js";

const { api, ctx, close } = await startServer();
after(close);
const till = await openTill(api);
const shopper = () => cardHolder(api, till, { balance_yen: 1000 });
const anotherPhone = async ({ user }) => api.as(await startSession(ctx, user.id));
const EXPIRED = { status: "expired", payment: null, declines: [] };

const passesLuhn = (code) =>
  [...code]
    .reverse()
    .flatMap((digit, place) => [...String(digit * (place % 2 ? 2 : 1))])
    .reduce((sum, digit) => sum + Number(digit), 0) %
    10 ===
  0;

test("a code is 24 digits with a prefix and check digit, lives 300 seconds, and is not stored", async () => {
  const member = await shopper();
  for (let n = 0; n < 20; n++) assert.ok(passesLuhn((await member.showCode()).code));
  const issued = await member.showCode();
  assert.match(issued.code, /^90000000\d{16}$/);
  assert.equal(new Date(issued.expires_at) - new Date(issued.issued_at), 300_000);
  assert.ok(issued.expires_in_ms > 0 && issued.expires_in_ms <= 300_000);
  assert.equal(issued.balance_yen, 1000);
  assert.deepEqual([issued.barcode.symbology, issued.barcode.text], ["code128", issued.code]);
  assert.equal(issued.qr.size, 21);
  assert.match(issued.qr.modules, /^[01]{441}$/);
  const stored = await ctx.db.one("select p::text from pay_codes p where id = $1", [issued.id]);
  assert.ok(!stored.p.includes(issued.code.slice(8)));
});

test("a code needs a session and a card that is not frozen", async () => {
  assertRefused(await api.post("/v1/pay-codes"), 401, "unauthorized");
  assertRefused(await api.as("made-up").post("/v1/pay-codes"), 401, "unauthorized");
  assertRefused(await (await api.member()).api.post("/v1/pay-codes"), 403, "card_required");
  const member = await shopper();
  await setFrozen(ctx, await linkedCardOf(ctx, member.user.id), true);
  assertRefused(await member.api.post("/v1/pay-codes"), 422, "card_frozen");
});

test("a waiting phone hears of a decline, keeps its code, then hears of the payment", async () => {
  const member = await shopper();
  const { code, path } = await member.showCode();
  const hearing = member.api.get(`${path}?wait=8`);
  await sleep(50);
  assertRefused(await till.pay({ code, amount_yen: 1500 }), 422, "insufficient_balance");
  const { status, declines } = (await hearing).body;
  assert.equal(status, "issued");
  assert.deepEqual(
    declines.map((row) => [row.status, row.amount_yen, row.balance_after_yen]),
    [["declined", -1500, 1000]],
  );

  const hearingAgain = member.api.get(`${path}?wait=8&seen=1`);
  await sleep(250);
  const paid = await till.pay({ code, amount_yen: 1000 });
  const outcome = { status: "used", payment: paid.body, declines };
  assert.deepEqual((await hearingAgain).body, outcome);
  assert.deepEqual((await member.api.delete(path)).body, outcome);
  assertRefused(await till.pay({ code, amount_yen: 1 }), 422, "code_used");
});

test("more phones wait than there are connections, and each hears only of its own code", async () => {
  const members = await Promise.all(Array.from({ length: 24 }, shopper));
  const codes = await Promise.all(members.map((member) => member.showCode()));
  async function hear({ api }, n) {
    const { body } = await api.get(`${codes[n].path}?wait=8`);
    return body.status === "issued" ? hear({ api }, n) : body.payment.amount_yen;
  }
  const hearing = Promise.all(members.map(hear));
  for (const [n, { code }] of codes.entries()) await till.pay({ code, amount_yen: n + 1 });
  assert.deepEqual(
    await hearing,
    codes.map((_, n) => -n - 1),
  );
});

test("a wait that runs out tells of a decline that was too few to end it", async () => {
  const member = await shopper();
  const { code, path } = await member.showCode();
  const hearing = member.api.get(`${path}?wait=3&seen=1`);
  await sleep(50);
  await till.pay({ code, amount_yen: 1500 });
  assert.equal((await hearing).body.declines.length, 1);
});

test("a wait ends by itself, and is bounded", async () => {
  const member = await shopper();
  const { path } = await member.showCode();
  for (const query of ["wait=1", "wait=&seen=", ""]) {
    assert.equal((await member.api.get(`${path}?${query}`)).body.status, "issued");
  }
  for (const query of ["wait=9", "wait=-1", "wait=soon", "seen=-1"]) {
    assertRefused(await member.api.get(`${path}?${query}`), 400, "invalid_request");
  }
});

const endings = {
  "a new code on another phone": async (member) =>
    (await anotherPhone(member)).post("/v1/pay-codes"),
  "leaving the screen": (member, path) => member.api.delete(path),
  "its five minutes": () => api.advance(300),
  "signing out": (member) => member.api.post("/v1/auth/sign-out"),
  async "unlinking, even if the card is linked again"({ user }) {
    await insertLink(ctx, user.id, await deleteLink(ctx, user.id));
  },
  async "freezing, even if the card is unfrozen"({ user }) {
    for (const frozen of [true, false]) {
      await setFrozen(ctx, await linkedCardOf(ctx, user.id), frozen);
    }
  },
};
for (const [ending, end] of Object.entries(endings)) {
  test(`a code is ended by ${ending}`, async () => {
    const member = await shopper();
    const { code, path } = await member.showCode();
    const hearing = (await anotherPhone(member)).get(`${path}?wait=8`);
    await end(member, path);
    assertRefused(await till.pay({ code, amount_yen: 1 }), 422, "code_expired");
    assertRefused(await till.lookUp({ code }), 422, "code_expired");
    assert.deepEqual((await hearing).body, EXPIRED);
  });
}

test("ending an old code, or signing another phone out, leaves the live one", async () => {
  const member = await shopper();
  const old = await member.showCode();
  const { code } = await member.showCode();
  assert.deepEqual((await member.api.delete(old.path)).body, EXPIRED);
  await (await anotherPhone(member)).post("/v1/auth/sign-out");
  assert.equal((await till.pay({ code, amount_yen: 1 })).status, 201);
});

test("the receipt outlives the session and link, for its owner alone", async () => {
  const [member, stranger] = [await shopper(), await api.member()];
  const { code, path } = await member.showCode();
  assertRefused(await stranger.api.delete(path), 404, "not_found");
  const paid = await till.pay({ code, amount_yen: 300 });
  await member.api.post("/v1/auth/sign-out");
  await insertLink(ctx, stranger.user.id, await deleteLink(ctx, member.user.id));
  await api.advance(3600);
  assert.deepEqual((await (await anotherPhone(member)).get(path)).body.payment, paid.body);
  assertRefused(await stranger.api.get(path), 404, "not_found");
});

test("deleting the account ends its code and leaves nothing that names it", async () => {
  const member = await shopper();
  const { id, code } = await member.showCode();
  await deleteUser(ctx, member.user.id);
  assertRefused(await till.pay({ code, amount_yen: 1 }), 422, "code_expired");
  const left = await ctx.db.one("select p::text from pay_codes p where id = $1", [id]);
  assert.ok(!left.p.replaceAll("-", "").includes(member.user.id.replaceAll("-", "")));
});

test("old codes are purged", async () => {
  const member = await shopper();
  const { path } = await member.showCode();
  await api.advance(9 * 86_400);
  assertRefused(await member.api.get(path), 404, "not_found");
  assert.equal((await ctx.db.one("select count(*) from live_pay_codes")).count, 0);
});

test("shutting down answers the waiting phones and closes their connections", async () => {
  const server = await startServer();
  const member = await cardHolder(server.api, await openTill(server.api), {});
  const { path } = await member.showCode();
  const arrived = new Promise((resolve) => server.app.server.once("request", resolve));
  const hearing = member.api.get(`${path}?wait=8`);
  await arrived;
  await server.close();
  const { body, headers } = await hearing;
  assert.deepEqual([body.status, headers.get("connection")], ["issued", "close"]);
});
