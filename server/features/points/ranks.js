// Small enough that an award waits only milliseconds for a member in the current batch.
const BATCH_SIZE = 100;

// An account that is locked is skipped, so this never waits or deadlocks. An award recomputes the
// rank itself; any other holder leaves it to the next award or the next night.
const SETTLE_BATCH = `
  with batch as materialized (
    select user_id, settled_rank from point_accounts
     where user_id > $1 order by user_id limit ${BATCH_SIZE}
  ), moved as materialized (
    select user_id, settled_rank from point_accounts
     where user_id = any (array(select b.user_id from batch b, points_of(b.user_id, $2) p
                                 where p.rank <> b.settled_rank))
       for no key update skip locked
  )
  select (select user_id from batch order by user_id desc limit 1) as last_id,
         count(settle_rank(user_id, settled_rank, $2)) as settled
    from moved`;

/** Recomputes every member's rank, a batch to a transaction. Returns how many ranks moved. */
export async function settleAllRanks({ db, clock }) {
  let moved = 0;
  let afterId = "00000000-0000-0000-0000-000000000000";
  while (afterId) {
    const { last_id, settled } = await db.one(SETTLE_BATCH, [afterId, clock.now()]);
    moved += settled;
    afterId = last_id;
  }
  return moved;
}
