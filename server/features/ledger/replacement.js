import { inTransaction } from "../../platform/database.js";
import { defineRefusals, refuse } from "../../platform/errors.js";
import { postEntry } from "./entries.js";

const refuseReplacement = defineRefusals({
  already_replaced: {
    status: 409,
    en: "This card has already been replaced.",
    ja: "このカードはすでに再発行されています。",
  },
  unfit_replacement: {
    status: 422,
    en: "The new card must be a different card, and not frozen.",
    ja: "新しいカードには、利用停止中でない別のカードを指定してください。",
  },
});

/**
 * Moves a lost card's balance and points to another and freezes it for good. The move may pass the
 * balance cap, as a refund may. Returns what was moved: `{balance_yen, points}`.
 */
export const replaceCard = (ctx, lostCardId, newCardId) =>
  inTransaction(ctx, async (ctx) => {
    const cards = await ctx.db.rows(
      `select id, balance_yen, points, frozen, replaced_by from issued_cards
        where id in ($1, $2) order by id for no key update`,
      [lostCardId, newCardId],
    );
    const [lost, next] = [lostCardId, newCardId].map((id) => cards.find((card) => card.id === id));
    if (!lost || !next) throw refuse.not_found();
    if (lost.replaced_by) throw refuseReplacement.already_replaced();
    if (next === lost || next.frozen) throw refuseReplacement.unfit_replacement();

    const { balance_yen, points } = lost;
    await postEntry(ctx, lost.id, { kind: "transfer", yen: -balance_yen, points: -points });
    await postEntry(ctx, next.id, { kind: "transfer", yen: balance_yen, points });
    await ctx.db.run("update issued_cards set frozen = true, replaced_by = $2 where id = $1", [
      lost.id,
      next.id,
    ]);
    return { balance_yen, points };
  });
