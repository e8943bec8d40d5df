import assert from "node:assert/strict";
import { after, test } from "node:test";
import { withContext } from "../../platform/command.js";
import { assertRefused } from "../../testing/client.js";
import { createDatabase } from "../../testing/databases.js";
import { runCommand } from "../../testing/processes.js";
import { startServer } from "../../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill } from "../../testing/tills.js";
import { creditPoints, findCard, replaceCard, setFrozen } from "./index.js";

const { api, ctx, close } = await startServer();
after(close);
const till = await openTill(api);

async function shopper(card) {
  const member = await cardHolder(api, till, card);
  return { ...member, cardId: (await findCard(ctx, member.card.card_number)).id };
}

test("a lost card's money moves on, and later refunds and cancels follow it", async () => {
  const lost = await shopper({ balance_yen: 1000, points: 50 });
  const [second, third] = [await shopper({ balance_yen: 5 }), await shopper({})];
  const { card_token, plastic } = lost;
  const paid = (await till.pay({ request_id: "paid", ...plastic, amount_yen: 400 })).body;
  await till.topUp({ request_id: "cash", card_token, amount_yen: 2000 });
  await till.sell({ request_id: "sale", card_token, points: 9 });
  const { code } = await lost.showCode();

  const moved = await replaceCard(ctx, lost.cardId, second.cardId);
  assert.deepEqual(moved, { balance_yen: 2600, points: 59 });
  assertRefused(await till.pay({ code, amount_yen: 1 }), 422, "code_expired");
  assertRefused(await till.pay({ ...plastic, amount_yen: 1 }), 422, "card_frozen");
  const back = (await till.refund({ payment_id: paid.id, amount_yen: 100 })).body;
  assert.deepEqual([back.card_id, back.balance_after_yen], [second.cardId, 2705]);

  await replaceCard(ctx, second.cardId, third.cardId);
  for (const id of ["paid", "cash", "sale"]) assert.equal((await till.cancel(id)).status, 200);
  assert.equal(await creditPoints(ctx, lost.cardId, 1), 51);
  assert.deepEqual([await lost.balance(), await third.balance()], [0, 1005]);
  assert.equal(await setFrozen(ctx, lost.cardId, false), false);
  await assertLedgerSound(ctx);
});

test("a card is replaced once, by another that works", async () => {
  const [lost, frozen, fresh] = await Promise.all([1, 2, 3].map(() => shopper({ balance_yen: 1 })));
  await setFrozen(ctx, frozen.cardId, true);
  for (const unfit of [lost, frozen]) {
    await assert.rejects(replaceCard(ctx, lost.cardId, unfit.cardId), /unfit_replacement/);
  }
  await replaceCard(ctx, lost.cardId, fresh.cardId);
  await assert.rejects(replaceCard(ctx, lost.cardId, fresh.cardId), /already_replaced/);
});

test("the database itself refuses an overdraft and any change to an entry", async () => {
  const { cardId } = await shopper({ balance_yen: 1 });
  const overdraw = ctx.db.run("select post_entry($1, 'payment', -2, 0, now())", [cardId]);
  await assert.rejects(overdraw, /balance_never_negative/);
  for (const sql of ["delete from ledger_entries", "update ledger_entries set amount_yen = 0"]) {
    await assert.rejects(ctx.db.run(sql), /append-only/);
  }
});

test("verify passes a sound ledger, and names each card that differs", async (t) => {
  const { location: database, drop } = await createDatabase();
  t.after(drop);
  await (await startServer({ database })).close();
  const sound = await runCommand(["verify", "--database", database]);
  assert.equal(sound.code, 0, sound.output);
  assert.match(sound.output, /cards agree/);

  await withContext({ database }, ({ db }) =>
    db.run(`update issued_cards set balance_yen = balance_yen + 1 where card_number = '2900100020003001';
            update issued_cards set points = 0 where card_number = '2900100020003002'`),
  );
  const { code, output } = await runCommand(["verify", "--database", database]);
  assert.equal(code, 1);
  assert.match(output, /2900100020003001 holds ¥12,481 .* add up to ¥12,480/);
  assert.match(output, /2900100020003002 holds ¥500 and 0 points/);
  assert.match(output, /differ from their ledger: 2 of/);
});
