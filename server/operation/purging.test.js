import assert from "node:assert/strict";
import { test } from "node:test";
import { countRows, fillEveryTable } from "../testing/every-table.js";
import { startServer } from "../testing/servers.js";

// A new table must be named in one of these, so that nothing piles up unnoticed.
const PURGED = `account_failures card_exchanges counters files flyer_editions flyer_pages
  flyer_uploads flyers import_batches imports live_pay_codes magic_links number_failures pay_codes
  pushes sessions staff_sessions`.split(/\s+/);
const KEPT = `audit_log award_amounts brands card_links coupons held_cards installation issued_cards
  job_runs ledger_entries member_coupons my_stores notice_reads notices point_accounts point_events
  point_exchanges push_broadcasts rank_rules referred_cards settlement_days settlement_progress
  settlement_totals staff stores survey_answers surveys terminals till_requests users`.split(/\s+/);

test("two years on, every short-lived row is gone and every record is kept", async (t) => {
  const server = await startServer();
  t.after(server.close);
  const { api, ctx } = server;
  await fillEveryTable(server);
  await api.advance(0);
  const before = await countRows(ctx);
  assert.deepEqual(Object.keys(before).sort(), [...PURGED, ...KEPT].sort());
  assert.deepEqual(
    PURGED.filter((table) => before[table] === 0),
    [],
    "nothing is purged early",
  );

  // What one night's purge lets go of, the next night's removes.
  for (const days of [730, 15]) await api.advance(days * 86_400);
  const after = await countRows(ctx);
  const { pictures } = await ctx.db.one(
    "select count(distinct picture_id) as pictures from notices",
  );
  after.files -= pictures;
  assert.deepEqual(
    PURGED.filter((table) => after[table] > 0),
    [],
  );
  assert.deepEqual(
    KEPT.filter((table) => table !== "job_runs" && after[table] < before[table]),
    [],
  );
  const old = "select from job_runs where slot < $1";
  assert.equal(await ctx.db.run(old, [ctx.clock.after(-8 * 86_400_000)]), 0);
});
