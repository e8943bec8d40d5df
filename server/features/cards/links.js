/** Throws on the constraints `one_card_per_account` and `one_account_per_card`. */
export const insertLink = ({ db, clock }, userId, cardId) =>
  db.run("insert into card_links (user_id, card_id, linked_at) values ($1, $2, $3)", [
    userId,
    cardId,
    clock.now(),
  ]);

/** Returns the id of the card that was linked, if any. */
export const deleteLink = async ({ db }, userId) =>
  (await db.one("delete from card_links where user_id = $1 returning card_id", [userId]))?.card_id;

export const linkedCardOf = async ({ db }, userId) =>
  (await db.one("select card_id from card_links where user_id = $1", [userId]))?.card_id;

export const holderOf = async ({ db }, cardId) =>
  (await db.one("select user_id from card_links where card_id = $1", [cardId]))?.user_id;
