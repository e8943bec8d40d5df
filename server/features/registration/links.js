import { inTransaction } from "../../platform/database.js";
import { deleteLink, insertLink } from "../cards/index.js";
import { setFrozen } from "../ledger/index.js";
import { noteCardLinked } from "../referrals/index.js";
import { keepAccount } from "./failures.js";
import { refuseCard } from "./refusals.js";

/** Throws on the constraints `one_card_per_account` and `one_account_per_card`. */
export const linkCard = (ctx, userId, cardId) =>
  inTransaction(ctx, async (ctx) => {
    await keepAccount(ctx, userId);
    await insertLink(ctx, userId, cardId);
    await noteCardLinked(ctx, { userId, cardId });
  });

/** Returns the id of the card that was linked, if any. Its live code goes with the link. */
export const unlinkCard = (ctx, userId) => deleteLink(ctx, userId);

/** Freezes a card, which ends its live code, or unfreezes it. A replaced card stays frozen. */
export async function freezeCard(ctx, cardId, frozen) {
  const isChangeable = await setFrozen(ctx, cardId, frozen);
  if (!isChangeable && !frozen) throw refuseCard.card_replaced();
}
