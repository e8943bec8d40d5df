import assert from "node:assert/strict";
import { after, test } from "node:test";
import { parse } from "csv-parse/sync";
import { DAY, japanDate, japanSpan } from "../../platform/clock.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { signInAs } from "../../testing/office.js";
import { startServer } from "../../testing/servers.js";
import { cardHolder, openTill } from "../../testing/tills.js";
import { findCard, postEntry, replaceCard, verifyLedger } from "../ledger/index.js";
import { settleDay } from "./report.js";
import { updateTotals } from "./totals.js";

const server = await startServer();
const { api, ctx } = server;
after(server.close);
const till = await openTill(api, { store_id: "supermarket-shibuya" });
const cardIdOf = async ({ card }) => (await findCard(ctx, card.card_number)).id;
const outstanding = async () => (await verifyLedger(ctx)).balance_yen;

/** Moves the clock to the start of the next Japanese day, and gives that day. */
async function nextDay() {
  const [, end] = japanSpan(japanDate(ctx.clock.now()), "day");
  await api.advance((end - ctx.clock.now()) / 1000 + 1);
  return japanDate(ctx.clock.now());
}

test("a day's trade is totalled by seller and agrees with the ledger, on screen and as CSV", async () => {
  const day = await nextDay();
  const opening = await outstanding();
  const gateway = await openTill(api, { scheme: true });
  const member = await cardHolder(api, till, { balance_yen: 10_000 });
  const { card_token, plastic } = member;
  const byCode = async (at, fields) => at.pay({ code: (await member.showCode()).code, ...fields });

  const paid = await byCode(till, { amount_yen: 1000 });
  await till.pay({ request_id: "plastic", ...plastic, amount_yen: 200 });
  await till.topUp({ card_token, amount_yen: 3000 });
  // Half of the day is in the running totals, and half is not.
  await updateTotals(ctx);
  await till.refund({ payment_id: paid.body.id, amount_yen: 40 });
  await till.cancel("plastic");
  await till.pay({ ...plastic, amount_yen: 5 });
  await till.pay({ ...plastic, amount_yen: 99_999 });
  await till.topUp({ request_id: "cash", card_token, amount_yen: 7000 });
  await till.cancel("cash");
  await byCode(gateway, { amount_yen: 600, merchant_name: "=Bakery<i>" });
  await replaceCard(ctx, await cardIdOf(member), await cardIdOf(await cardHolder(api, till, {})));

  const closing = await outstanding();
  const before = await settleDay(ctx, day);
  const following = await settleDay(ctx, await nextDay());
  assert.deepEqual(await settleDay(ctx, day), before);
  assert.deepEqual(
    [following.opening, following.closing, following.sellers],
    [closing, closing, []],
  );

  const admin = await signInAs(server, "admin");
  const csv = await admin.get(`/office/settlement/day.csv?day=${day}`);
  assert.deepEqual(
    parse(csv.html, { bom: true, from: 2 }).map((row) => row.join("|")),
    [
      "Store|supermarket-shibuya|すみれマート 渋谷店|1000|40|960|205|200|3000|2035",
      "Merchant||'=Bakery<i>|600|0|600|0|0|0|-600",
      "Total|||1600|40|1560|205|200|3000|1435",
      `Opening balance outstanding|||||||||${opening}`,
      "Issued on new cards|||||||||10000",
      `Closing balance outstanding|||||||||${closing}`,
    ].map((row) => `${day}|${row}`),
  );
  const { text, html } = await admin.get(`/office/settlement?day=${day}`);
  assert.match(text, /Through the scheme ¥1,560 .* =Bakery<i> Merchant ¥600/);
  assert.ok(!html.includes("<i>"));
  assert.match((await admin.get("/office/settlement?day=soon")).text, /Enter it like 2027-04-01/);
  assert.equal((await admin.get("/office/settlement/day.csv?day=soon")).status, 400);
});

const topUpAt = (ctx, cardId, yen) =>
  postEntry(ctx, cardId, { kind: "topup", yen, channel: "card", store_id: "pet-kobe" });

test("a day ends at midnight in Japan, even for an entry that is written late", async () => {
  const cardId = await cardIdOf(await cardHolder(api, till, {}));
  const day = await nextDay();
  const [start, end] = japanSpan(day, "day");
  await nextDay();
  const instants = [start - 1, start, end - 1, end];
  for (const [n, at] of instants.entries()) {
    await topUpAt({ ...ctx, clock: { now: () => new Date(at) } }, cardId, 10 ** n);
  }
  await updateTotals(ctx);
  const report = await settleDay(ctx, day);
  assert.equal(report.total.topups, 110);
  assert.equal(report.closing, (await outstanding()) - 1000);
  assert.equal(report.opening, (await settleDay(ctx, japanDate(new Date(start - DAY)))).closing);
});

test("an entry that commits after a later one is still counted, once", onlyOnPostgres, async () => {
  const [slow, quick] = [await cardHolder(api, till, {}), await cardHolder(api, till, {})];
  const day = await nextDay();
  await ctx.db.transaction(async (db) => {
    await topUpAt({ ...ctx, db }, await cardIdOf(slow), 1);
    await topUpAt(ctx, await cardIdOf(quick), 20);
    await updateTotals(ctx);
  });
  await Promise.all([updateTotals(ctx), updateTotals(ctx)]);
  const { total, closing } = await settleDay(ctx, day);
  assert.deepEqual([total.topups, closing], [21, await outstanding()]);
});
