import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { HOUR } from "../../platform/clock.js";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startRelay } from "../../testing/relay.js";
import { startServer } from "../../testing/servers.js";
import { cancelBroadcast, deliverPushes, queueBroadcast, sendDueBroadcasts } from "./index.js";

const relay = await startRelay();
const settings = { PUSH_RELAY_URL: relay.url, PUSH_RELAY_TOKEN: "relay-secret" };
const { api, app, ctx, database, close } = await startServer({ settings });
// Only the clock control runs the jobs, so each attempt can be counted.
await app.scheduler.stop();
after(async () => {
  await close();
  relay.close();
});
beforeEach(async () => {
  await ctx.db.run("delete from users");
  Object.assign(relay, { requests: [], taken: [], answer: () => ({}) });
});

async function member(preferences) {
  const made = await api.member();
  await made.api.patch("/v1/me", preferences);
  return made;
}

async function broadcast(fields) {
  const push = { kind: "news", ref: randomUUID(), title: "Sale", body: "Today only", ...fields };
  await queueBroadcast(ctx, push);
  await api.advance(0);
  return push;
}

const inboxOf = async (shopper) => (await shopper.api.get("/v1/push/inbox")).body.items;
const sentTo = async ({ user }) => (await api.get(`/demo/pushes?user_id=${user.id}`)).body.items;
const relayIsDown = () => (relay.answer = () => ({ status: 503 }));
const relayIsUp = () => (relay.answer = () => ({}));

test("the relay gets each push in the documented format, in its reader's language", async () => {
  const shopper = await member({ push_token: "ios:aa", language: "ja" });
  await broadcast({ title: { ja: "特売", en: "Sale" }, data: { notice_id: "n1" } });

  const [{ id, created_at }] = await inboxOf(shopper);
  const [{ headers, pushes }] = relay.requests;
  const { expires_at, ...push } = pushes[0];
  assert.equal(headers.authorization, "Bearer relay-secret");
  assert.deepEqual(push, {
    id,
    token: "ios:aa",
    kind: "news",
    title: "特売",
    body: "Today only",
    data: { notice_id: "n1" },
  });
  assert.equal(Math.round((new Date(expires_at) - new Date(created_at)) / HOUR), 6);
  assert.equal((await sentTo(shopper)).length, 1);
  assertRefused(await api.get("/v1/push/inbox"), 401, "unauthorized");
});

test("a broadcast follows its own toggle, waits for its time and goes once", async () => {
  const reader = await member({ notify_coupons: false });
  const saver = await member({ notify_news: false });
  await broadcast({ kind: "coupon" });
  const news = await broadcast({ sendAt: ctx.clock.after(HOUR), body: "長".repeat(5000) });
  assert.deepEqual(await inboxOf(reader), []);

  await api.advance(3600);
  const latecomer = await member({});
  await broadcast(news);
  const kindsOf = async (shopper) => (await sentTo(shopper)).map(({ kind }) => kind);
  assert.deepEqual(await kindsOf(reader), ["news"]);
  assert.deepEqual(await kindsOf(saver), ["coupon"]);
  assert.deepEqual(await kindsOf(latecomer), []);
  assert.equal((await inboxOf(reader))[0].body.length, 200);
  assert.deepEqual(relay.requests, [], "with no token, a push is only put in the inbox");
});

test("a cancelled broadcast is not sent, and leaves the outbox and the inbox", async () => {
  const shopper = await member({ push_token: "ios:aa" });
  await cancelBroadcast(ctx, await broadcast({ sendAt: ctx.clock.after(HOUR) }));
  relayIsDown();
  await cancelBroadcast(ctx, await broadcast());
  relayIsUp();
  await api.advance(2 * 3600);
  assert.deepEqual([relay.taken, await inboxOf(shopper), await sentTo(shopper)], [[], [], []]);
});

test("a refused push is retried at growing intervals, and is in the inbox meanwhile", async () => {
  const shopper = await member({ push_token: "ios:aa" });
  relayIsDown();
  await broadcast();
  assert.equal((await inboxOf(shopper)).length, 1);
  assert.deepEqual(await sentTo(shopper), []);

  const attemptsAfter = async (seconds) => (await api.advance(seconds)) && relay.requests.length;
  assert.deepEqual([await attemptsAfter(0), await attemptsAfter(30)], [1, 2]);
  assert.equal(await attemptsAfter(30), 2);
  relayIsUp();
  assert.deepEqual([await attemptsAfter(30), await attemptsAfter(3600)], [3, 3]);
  assert.equal((await sentTo(shopper)).length, 1);
});

test("a push is given up when it expires, and purged after two weeks", async () => {
  const shopper = await member({ push_token: "ios:aa" });
  relayIsDown();
  await broadcast();
  relayIsUp();
  await api.advance(6 * 3600);
  assert.deepEqual([relay.taken, (await inboxOf(shopper)).length], [[], 1]);
  await api.advance(15 * 86_400);
  assert.deepEqual(await inboxOf(shopper), []);
});

test("a waiting push never reaches a phone that signed out, changed hands or opted out", async () => {
  const signsOut = await member({ push_token: "ios:out" });
  await member({ push_token: "ios:sold" });
  const optsOut = await member({ push_token: "ios:quiet" });
  const newPhone = await member({ push_token: "ios:old" });
  relayIsDown();
  await broadcast();

  await signsOut.api.post("/v1/auth/sign-out");
  await member({ push_token: "ios:sold" });
  await optsOut.api.patch("/v1/me", { notify_news: false });
  await newPhone.api.patch("/v1/me", { push_token: "ios:new" });
  relayIsUp();
  await api.advance(60);
  assert.deepEqual(
    relay.taken.map(({ token }) => token),
    ["ios:new"],
  );
});

test("the relay can retire the tokens of its batch, and no others", async () => {
  const gone = await member({ push_token: "ios:gone" });
  const bystander = await member({ push_token: "ios:other", notify_news: false });
  relay.answer = () => ({ status: 200, body: { invalid_tokens: ["ios:gone", "ios:other", 7] } });
  await broadcast();
  assert.equal((await gone.api.get("/v1/me")).body.push_token, null);
  assert.equal((await bystander.api.get("/v1/me")).body.push_token, "ios:other");
});

test("with no relay a push counts as sent at once", async (t) => {
  t.after(() => (ctx.config.PUSH_RELAY_URL = relay.url));
  ctx.config.PUSH_RELAY_URL = "";
  const shopper = await member({ push_token: "ios:aa" });
  await broadcast();
  assert.equal((await sentTo(shopper)).length, 1);
  ctx.config.PUSH_RELAY_URL = relay.url;
  await api.advance(60);
  assert.deepEqual(relay.requests, []);
});

test("two instances send each of 4,500 pushes once", onlyOnPostgres, async () => {
  const other = await startServer({ settings, database });
  await other.app.scheduler.stop();
  other.ctx.clock = ctx.clock;
  await ctx.db.run(`insert into users (email, created_at, referral_code, language, push_token)
    select n, now(), n, 'ja', n from generate_series(1, 4500) n`);
  await queueBroadcast(ctx, { kind: "news", ref: "many", title: "Sale", body: "Today only" });
  await Promise.all(
    [ctx, other.ctx].map((ctx) => sendDueBroadcasts(ctx).then(() => deliverPushes(ctx))),
  );
  await other.close();
  assert.equal(relay.taken.length, 4500);
  assert.equal(new Set(relay.taken.map(({ token }) => token)).size, 4500);
});
