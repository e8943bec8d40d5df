import { wordIn } from "./words.js";

const CARD_NUMBER = /(?<![0-9０-９])(?:[0-9０-９][\s\-－ー‐−]?){12}([0-9０-９]{4})(?![0-9０-９])/g;
const ADDRESS = /[\w.+\-ａ-ｚＡ-Ｚ０-９．＿＋－]{1,64}[@＠][\w.\-ａ-ｚＡ-Ｚ０-９．－]+/g;

const maskCards = (text) => text.replace(CARD_NUMBER, "**** $1");

/**
 * Records a change. Call it in the change's transaction; `formPage` does so by itself. `staff` is
 * null for a command, `action` is a `say()`, and `target` names what changed: a title, an id or a
 * masked number, never a shopper's address. `detail` is a `say()` or a typed reason, so card
 * numbers and addresses are struck out of it.
 */
export async function audit({ db, clock }, staff, { action, target = "", detail = "" }) {
  const detailIn = (language) => maskCards(wordIn(language, detail)).replace(ADDRESS, "***@***");
  await db.run(
    `insert into audit_log (occurred_at, staff_id, action_en, action_ja, target, detail_en, detail_ja)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [
      clock.now(),
      staff?.id,
      action.en,
      action.ja,
      maskCards(target),
      detailIn("en"),
      detailIn("ja"),
    ],
  );
}
