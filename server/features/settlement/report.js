import { FIGURES } from "./totals.js";

// One statement, so that the totals and the entries not yet in them come from the same instant.
const DAY = `
  with newer as materialized (
    select t.* from settlement_progress p,
           total_entries(p.through_id, (select max(id) from ledger_entries)) t
  ), lines as (
    select store_id, merchant_name, ${FIGURES.map((name) => `sum(${name}) as ${name}`).join(", ")}
      from (select * from settlement_totals where day = $1
            union all select * from newer where day = $1) as of_day
     group by store_id, merchant_name
  )
  select (select coalesce(sum(change), 0)::bigint
            from (select change from settlement_days where day < $1
                  union all select change from newer where day < $1) as earlier) as opening,
         (select coalesce(json_agg(named order by store_id = '', store_id, merchant_name), '[]')
            from (select l.*, coalesce(s.name, l.merchant_name) as name
                    from lines l left join stores s on s.id = l.store_id) as named) as lines`;

const sumOf = (lines, figure) => lines.reduce((sum, line) => sum + line[figure], 0);

/**
 * A Japanese day's settlement: `{opening, issued, sellers, total, closing}`. A seller is a store,
 * or a scheme merchant when its `store_id` is empty. `issued` is what new cards came with.
 */
export async function settleDay({ db }, day) {
  const { opening, lines } = await db.one(DAY, [day]);
  const sellers = lines.filter((line) => line.store_id || line.name);
  const total = Object.fromEntries(FIGURES.map((figure) => [figure, sumOf(sellers, figure)]));
  const change = sumOf(lines, "change");
  return { opening, issued: change - total.change, sellers, total, closing: opening + change };
}
