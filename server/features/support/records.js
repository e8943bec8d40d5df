import { maskCardNumber } from "../ledger/index.js";

const CARD = `
  select c.id, c.card_number, c.balance_yen, c.points, c.frozen, c.replaced_by,
         l.user_id, l.linked_at, u.email
    from issued_cards c
    left join card_links l on l.card_id = c.id
    left join users u on u.id = l.user_id
   where c.id = $1`;

/** A card with the member who has it, if any. Pages show `masked`, never `card_number`. */
export async function readCard({ db }, id) {
  const card = await db.one(CARD, [id]);
  return card && { ...card, masked: maskCardNumber(card.card_number) };
}

export const readMember = ({ db, clock }, id) =>
  db.one(
    `select u.id, u.email, u.created_at, l.card_id,
            (select count(*) from sessions where user_id = u.id and expires_at > $2) as sessions
       from users u left join card_links l on l.user_id = u.id where u.id = $1`,
    [id, clock.now()],
  );

export const readEntries = ({ db }, cardId, { limit, offset }) =>
  db.rows("select * from ledger_entries where card_id = $1 order by id desc limit $2 offset $3", [
    cardId,
    limit,
    offset,
  ]);
