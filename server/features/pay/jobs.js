import { DAY } from "../../platform/clock.js";

export default [
  {
    name: "purge-pay-codes",
    cron: "41 3 * * *",
    run: ({ db, clock }) =>
      db.run(
        `with gone as (delete from pay_codes where expires_at < $1 returning id, card_id)
         delete from live_pay_codes l using gone
          where l.card_id = gone.card_id and l.code_id = gone.id`,
        [clock.after(-7 * DAY)],
      ),
  },
];
