import { field, formPage, heading, say, wrong } from "../../office/index.js";
import { violates } from "../../platform/database.js";
import { holderOf } from "../cards/index.js";
import { replaceCard } from "../ledger/index.js";
import { linkCard, unlinkCard } from "../registration/index.js";
import { actionsOn, cardFacts, cardPath, typedCard } from "./parts.js";
import { readCard } from "./records.js";

export const REPLACE = say("Move to a new card", "新しいカードへ移行");

/** Moves the money and points, and the member with them, who so needs to register nothing. */
async function moveToNewCard(ctx, { lost, next }) {
  await replaceCard(ctx, lost.id, next.id);
  const userId = await holderOf(ctx, lost.id);
  if (!userId) return;
  await unlinkCard(ctx, userId);
  await linkCard(ctx, userId, next.id).catch((error) => {
    if (!violates(error, "one_account_per_card")) throw error;
    throw wrong(
      null,
      say(
        "The two cards are registered to different members. Check the number, or unlink one first.",
        "2枚のカードは別々の会員に登録されています。番号を確認するか、先に一方の登録を解除してください。",
      ),
    );
  });
}

const choose = formPage({
  title: REPLACE,
  button: say("Next", "次へ"),
  changesNothing: true,
  load: (ctx, request) => readCard(ctx, request.params.id),
  cancel: cardPath,
  above: (ctx, card) => [cardFacts(card)],
  fields: {
    card_number: field.text(say("New card's number", "新しいカードの番号"), {
      inputMode: "numeric",
    }),
  },
  async submit(ctx, values, { record }) {
    const next = await typedCard(ctx, "card_number", values.card_number);
    if (next.id === record.id) {
      throw wrong(
        "card_number",
        say("This is the lost card's number.", "移行元と同じカード番号です。"),
      );
    }
    if (next.frozen) {
      throw wrong("card_number", say("This card is frozen.", "このカードは利用停止中です。"));
    }
    return { redirect: `${cardPath(record)}/replace/${next.id}` };
  },
});

// A second step, because numbers have no check digit and the move cannot be undone.
const confirm = actionsOn({
  async load(ctx, { params }) {
    const [lost, next] = [await readCard(ctx, params.id), await readCard(ctx, params.next_id)];
    return lost && next && { lost, next };
  },
  describe: ({ lost, next }) => [
    heading(say("From the lost card", "移行元（紛失したカード）")),
    cardFacts(lost),
    heading(say("To the new card", "移行先（新しいカード）")),
    cardFacts(next),
  ],
  pathOf: ({ lost }) => cardPath(lost),
  targetOf: ({ lost, next }) => `${lost.masked} ${lost.id} → ${next.masked}`,
})(
  REPLACE,
  say(
    "The balance, the points and the member's registration move to the new card. The lost card is frozen for good. This cannot be undone.",
    "残高・ポイント・会員の登録を新しいカードへ移します。元のカードは二度と使えません。この操作は取り消せません。",
  ),
  moveToNewCard,
);

export const replacementPages = {
  "/cards/:id/replace": choose,
  "/cards/:id/replace/:next_id": confirm,
};
