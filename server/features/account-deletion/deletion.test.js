import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill } from "../../testing/tills.js";

const server = await startServer();
const { api, ctx } = server;
after(() => server.close());

const store = await api.make("stores");
const till = await openTill(api, { store_id: store.id });
const SAVINGS = [{ source: "survey", amount: 400 }];

async function done(asking) {
  const { status, body } = await asking;
  assert.ok(status < 300, JSON.stringify(body));
  return body;
}

const register = (member, { card_number, pin }) =>
  member.api.post("/v1/card", { card_number, pin });

async function exchange(member) {
  const { exchange_rate } = (await member.api.get("/v1/points")).body;
  const request = { request_id: randomUUID(), app_points: 100, exchange_rate };
  return member.api.post("/v1/points/exchanges", request);
}

/** The tables in which any column holds `trace`, as text in any case or as bytes. */
async function tablesHolding(trace) {
  const forms = [trace, Buffer.from(trace).toString("hex"), trace.replaceAll("-", "")];
  const tables = await ctx.db.rows(
    "select tablename as name from pg_tables where schemaname = current_schema() order by 1",
  );
  const holding = [];
  for (const { name } of tables) {
    const row = await ctx.db.one(`select 1 from ${name} t where t::text ilike any ($1) limit 1`, [
      forms.map((form) => `%${form}%`),
    ]);
    if (row) holding.push(name);
  }
  return holding;
}

async function memberWhoUsedEverything() {
  const [referrer, friend] = [await api.member(), await api.member()];
  const member = await api.member({ password: "a long password", point_events: SAVINGS });
  const { email, referral_code } = member.user;
  const [pushToken, words] = [`push-${randomUUID()}`, `words-${randomUUID()}`];
  const card = await api.make("cards", { pin: "1234", balance_yen: 5000 });

  await done(member.api.patch("/v1/me", { push_token: pushToken }));
  await done(api.post("/v1/auth/magic-link", { email }));
  await api.post("/v1/auth/sign-in", { email, password: "a wrong password" });
  await done(member.api.post("/v1/referral", { code: referrer.user.referral_code }));
  await register(member, { ...card, pin: "0000" });
  await done(register(member, card));
  await done(friend.api.post("/v1/referral", { code: referral_code }));
  await done(register(friend, await api.make("cards")));

  await done(member.api.put(`/v1/my-stores/${store.id}`));
  const notice = await api.make("notices", { push: true });
  await done(member.api.post(`/v1/news/${notice.id}/read`));
  const survey = await api.make("surveys");
  await done(member.api.post(`/v1/surveys/${survey.id}/answers`, { answers: { comment: words } }));
  const [coupon, reward] = [
    await api.make("coupons"),
    await api.make("coupons", { point_cost: 100 }),
  ];
  await done(member.api.post(`/v1/coupons/${coupon.id}/activate`));
  await done(
    member.api.post("/v1/points/exchanges", { request_id: randomUUID(), reward_id: reward.id }),
  );
  await done(exchange(member));

  const { code } = await done(member.api.post("/v1/pay-codes"));
  const { card_token } = await done(till.lookUp({ code }));
  await till.pay({ code, amount_yen: 9000 });
  const payment = await done(till.pay({ code, amount_yen: 1200 }));
  await done(till.topUp({ card_token, amount_yen: 3000 }));
  await done(
    till.sell({ request_id: "last-sale", card_token, coupon_ids: [coupon.id], points: 12 }),
  );

  const traces = [member.user.id, email, pushToken, referral_code, words];
  return { ...member, card, payment, referrer, friend, traces };
}

test("deletion leaves no row that names the member, no live code, and the card whole", async () => {
  const member = await memberWhoUsedEverything();
  const { card, payment, referrer, friend } = member;
  const { code } = await done(member.api.post("/v1/pay-codes"));
  const { points } = await done(member.api.get("/v1/card/snapshot"));
  const history = await done(member.api.get("/v1/card/transactions"));

  // The search proves something only if the member has a row in every table that can name one.
  const naming = await ctx.db.rows(
    "select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass",
  );
  const holding = await tablesHolding(member.user.id);
  for (const { name } of naming) assert.ok(holding.includes(name), `nothing was put in ${name}`);
  for (const trace of member.traces) assert.notDeepEqual(await tablesHolding(trace), []);

  assert.equal((await member.api.delete("/v1/me")).status, 204);

  for (const trace of member.traces) assert.deepEqual(await tablesHolding(trace), [], trace);
  assertRefused(await member.api.delete("/v1/me"), 401, "unauthorized");
  assertRefused(await till.pay({ code, amount_yen: 1 }), 422, "code_expired");
  assert.equal((await done(referrer.api.get("/v1/points"))).balance, 50);
  assert.equal((await done(friend.api.get("/v1/me"))).referred_by, null);

  const returner = await api.member({ email: member.user.email });
  assert.equal((await done(returner.api.get("/v1/points"))).balance, 0);
  await done(register(returner, card));
  const snapshot = await done(returner.api.get("/v1/card/snapshot"));
  assert.deepEqual([snapshot.balance_yen, snapshot.points], [6800, points]);
  assert.deepEqual(await done(returner.api.get("/v1/card/transactions")), history);
  await done(till.refund({ payment_id: payment.id, amount_yen: 1200 }));
  await done(till.cancel("last-sale"));
  await assertLedgerSound(ctx);
});

test("deletion amid everything else fails nothing and loses no yen", onlyOnPostgres, async () => {
  const [notice, survey] = [await api.make("notices"), await api.make("surveys")];
  const coupon = await api.make("coupons");
  for (let round = 0; round < 30; round++) {
    const holder = await cardHolder(api, till, { balance_yen: 1000 });
    const { code } = await holder.showCode();
    const { api: phone, user } = holder;
    const actions = [
      () => till.pay({ code, amount_yen: 300 }),
      () => phone.post(`/v1/news/${notice.id}/read`),
      () => phone.post(`/v1/surveys/${survey.id}/answers`, { answers: {} }),
      () => phone.put(`/v1/my-stores/${store.id}`),
      () => phone.post(`/v1/coupons/${coupon.id}/activate`),
      () => phone.patch("/v1/me", { push_token: `push-${round}` }),
      () => phone.post("/v1/pay-codes"),
      () => phone.delete(round % 2 ? "/v1/card" : "/v1/me"),
    ];
    // The deletion starts at another place among them in each round.
    const start = (action) => action();
    const earlier = actions.slice(0, round % 9).map(start);
    const deleting = phone.delete("/v1/me");
    const replies = await Promise.all([
      ...earlier,
      ...actions.slice(round % 9).map(start),
      deleting,
    ]);

    const failed = replies.findIndex(({ status }) => status >= 500);
    assert.equal(failed, -1, `request ${failed} of round ${round} failed`);
    assert.equal(await ctx.db.one("select 1 from users where id = $1", [user.id]), undefined);
    const { balance_yen } = await done(till.lookUp({ card_number: holder.card.card_number }));
    assert.equal(balance_yen, replies[0].status === 201 ? 700 : 1000);
  }
  await assertLedgerSound(ctx);
});
