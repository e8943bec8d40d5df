import { DAY } from "../../platform/clock.js";

const BATCH = 500;

// A card's next code waits for its row in live_pay_codes, with the card locked against tills. So
// those rows go a few at a time, apart from the long deletion, whose rows nobody waits for.
async function purgePayCodes({ db, clock }) {
  const before = clock.after(-7 * DAY);
  const abandoned = await db.rows(
    `select l.card_id, l.code_id from live_pay_codes l join pay_codes c on c.id = l.code_id
      where c.expires_at < $1`,
    [before],
  );
  for (let start = 0; start < abandoned.length; start += BATCH) {
    const batch = abandoned.slice(start, start + BATCH);
    await db.run("delete from live_pay_codes where card_id = any ($1) and code_id = any ($2)", [
      batch.map(({ card_id }) => card_id),
      batch.map(({ code_id }) => code_id),
    ]);
  }
  await db.run("delete from pay_codes where expires_at < $1", [before]);
}

export default [{ name: "purge-pay-codes", cron: "41 3 * * *", run: purgePayCodes }];
