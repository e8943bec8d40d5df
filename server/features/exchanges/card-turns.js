// A card takes exchanges from one account at a time. Otherwise new accounts could read the same
// news and pay one card again and again.
import { DAY } from "../../platform/clock.js";
import { lockUsableCard } from "../ledger/index.js";
import { refuseExchange } from "./refusals.js";

const TURN = 90 * DAY;

/** Locks the card for an exchange by this user, unless it is frozen or still another account's. */
export async function claimCard(ctx, { userId, cardId }) {
  const { db, clock } = ctx;
  const card = await db.one("select card_token from issued_cards where id = $1", [cardId]);
  await lockUsableCard(ctx, card.card_token);
  const { last } = await db.one(
    `select max(exchanged_at) as last from card_exchanges, card_lineage($1) as lineage (ids)
      where card_id = any (ids) and user_id is distinct from $2 and exchanged_at > $3`,
    [cardId, userId, clock.after(-TURN)],
  );
  if (last) throw refuseExchange.exchange_too_soon({ available_at: new Date(+last + TURN) });
  await db.run(
    `insert into card_exchanges (card_id, user_id, exchanged_at) values ($1, $2, $3)
     on conflict (card_id) do update set user_id = $2, exchanged_at = $3`,
    [cardId, userId, clock.now()],
  );
}

export const purgeEndedTurns = ({ db, clock }) =>
  db.run("delete from card_exchanges where exchanged_at <= $1", [clock.after(-TURN)]);
