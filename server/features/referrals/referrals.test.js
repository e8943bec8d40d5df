import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import { deleteUser } from "../accounts/index.js";
import { findCard, replaceCard } from "../ledger/index.js";
import { linkCard, unlinkCard } from "../registration/index.js";
import { noteCardLinked } from "./index.js";

const { api, ctx, close } = await startServer();
after(close);

const newCardId = async () => (await findCard(ctx, (await api.make("cards")).card_number)).id;
const enter = (member, code) => member.api.post("/v1/referral", { code });
const balanceOf = async (member) => (await member.api.get("/v1/points")).body.balance;

async function link({ user }, cardId) {
  await unlinkCard(ctx, user.id);
  await linkCard(ctx, user.id, cardId);
}

async function friendOf(referrer) {
  const friend = await api.member();
  assert.equal((await enter(friend, referrer.user.referral_code)).status, 204);
  return friend;
}

test("the referrer is paid when the friend links a card, once per friend", async () => {
  const referrer = await api.member();
  const friend = await friendOf(referrer);
  assert.equal(await balanceOf(referrer), 0);
  const secondCardId = await newCardId();
  await link(friend, await newCardId());
  await link(friend, secondCardId);
  assert.deepEqual([await balanceOf(referrer), await balanceOf(friend)], [50, 0]);
  const events = (await referrer.api.get("/v1/points/events")).body;
  assert.ok(!JSON.stringify(events).includes(friend.user.id));

  await unlinkCard(ctx, friend.user.id);
  await link(await friendOf(referrer), secondCardId);
  assert.equal(await balanceOf(referrer), 110, "a card that paid nothing still counts");
});

test("a code is taken as people type it, and a repeat is harmless", async () => {
  const [referrer, friend] = [await api.member(), await api.member()];
  const code = referrer.user.referral_code;
  const wide = code
    .toLowerCase()
    .replace(/./g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  assert.equal((await friend.api.get("/v1/referral")).body.can_enter, true);
  for (const typed of [` ${wide.slice(0, 4)}ー${wide.slice(4)}\u3000`, code]) {
    assert.equal((await enter(friend, typed)).status, 204);
  }
  assert.deepEqual((await friend.api.get("/v1/referral")).body, {
    code: friend.user.referral_code,
    point_award: 50,
    referred: true,
    can_enter: false,
  });
});

test("one's own code, an unknown one, a second one and a late one are refused", async () => {
  const [referrer, holder] = [await api.member(), await api.member({ card: {} })];
  const friend = await friendOf(referrer);
  assertRefused(await enter(referrer, referrer.user.referral_code), 422, "self_referral");
  assertRefused(await enter(referrer, "00000000"), 422, "unknown_referral_code");
  assertRefused(await enter(friend, holder.user.referral_code), 422, "referral_too_late");
  await unlinkCard(ctx, holder.user.id);
  assertRefused(await enter(holder, referrer.user.referral_code), 422, "referral_too_late");
});

test("a card pays once ever, also after both accounts are deleted or it is replaced", async () => {
  const [first, second] = [await api.member(), await api.member()];
  const [cardId, successorId] = [await newCardId(), await newCardId()];
  const friend = await friendOf(first);
  await link(friend, cardId);
  for (const { user } of [friend, first]) await deleteUser(ctx, user.id);
  await link(await friendOf(second), cardId);
  await replaceCard(ctx, cardId, successorId);
  await link(await friendOf(second), successorId);
  assert.equal(await balanceOf(second), 0);
});

test("a card that the referrer has held pays nothing", async () => {
  const referrer = await api.member({ card: {} });
  await link(await friendOf(referrer), await unlinkCard(ctx, referrer.user.id));
  assert.equal(await balanceOf(referrer), 0);
});

test("friends who link together each pay once", onlyOnPostgres, async () => {
  const referrer = await api.member();
  const links = [];
  for (let n = 0; n < 5; n++) links.push([await friendOf(referrer), await newCardId()]);
  await Promise.all(
    links.flatMap(([friend, cardId]) => [
      link(friend, cardId),
      noteCardLinked(ctx, { userId: friend.user.id, cardId }),
    ]),
  );
  assert.equal(await balanceOf(referrer), 5 * 50 + 10);
});

test("a code that races the link is either paid or refused", onlyOnPostgres, async () => {
  for (let round = 0; round < 15; round++) {
    const [referrer, friend, cardId] = [await api.member(), await api.member(), await newCardId()];
    const [{ status }] = await Promise.all([
      enter(friend, referrer.user.referral_code),
      ctx.db.run("select pg_sleep($1)", [round / 2000]).then(() => link(friend, cardId)),
    ]);
    assert.deepEqual([status, await balanceOf(referrer)], status === 204 ? [204, 50] : [422, 0]);
  }
});
