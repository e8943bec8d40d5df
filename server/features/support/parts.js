import { facts, field, formPage, note, say, wrong, yen } from "../../office/index.js";
import { inJapan } from "../../platform/clock.js";
import { text } from "../../platform/schemas.js";
import { tidyCode } from "../../platform/typed-codes.js";
import { findCard } from "../ledger/index.js";

// Addresses hold only ids, so no card number or e-mail reaches a log or a browser's history.
export const cardPath = ({ id }) => `/office/support/cards/${id}`;
export const memberPath = ({ id }) => `/office/support/members/${id}`;

export const CARD = say("Card", "カード");
export const MEMBER = say("Member", "会員");
export const BALANCE = say("Balance", "残高");
export const POINTS = say("Points", "ポイント");
export const REGISTRATION = say("Registration lock", "登録のロック");
export const RELEASE = say("Release a lock or hold", "ロック・保留を解除");
export const UNLINK = say("Unlink the card", "カードの登録を解除");
export const NONE = say("None", "なし");

function stateOf({ replaced_by, frozen }) {
  if (replaced_by) return say("Replaced, and frozen for good", "再発行済み（利用停止）");
  return frozen ? say("Frozen", "利用停止中") : say("Active", "有効");
}

export const cardFacts = (card, ...more) =>
  facts(
    [CARD, card.masked],
    [say("State", "状態"), stateOf(card)],
    [BALANCE, yen(card.balance_yen)],
    [POINTS, card.points],
    [MEMBER, card.email ?? NONE],
    ...more,
  );

/** How an account's or a number's count of failed registrations stands. */
export function standingOf({ held, lock_until, failures }) {
  if (held) return say("On hold until released", "保留中（解除が必要）");
  if (lock_until) {
    const time = inJapan(lock_until).toFormat("HH:mm");
    return say(`Locked until ${time}`, `${time}までロック中`);
  }
  return say(`None. Wrong tries: ${failures}`, `なし（入力の誤り ${failures}回）`);
}

/** The card whose number was typed into the field `name`. */
export async function typedCard(ctx, name, typed) {
  const number = tidyCode(typed);
  if (!/^\d{16}$/.test(number)) {
    throw wrong(name, say("A card number has 16 digits.", "カード番号は16桁の数字です。"));
  }
  const card = await findCard(ctx, number);
  if (!card) throw wrong(name, say("No card has this number.", "この番号のカードはありません。"));
  return card;
}

const reason = field.text(say("Reason", "理由"), {
  schema: text(1, 500),
  hint: say(
    "Kept in the audit log. Never write a PIN here.",
    "操作履歴に記録されます。PINは記入しないでください。",
  ),
});

/**
 * Makes the forms that do one thing to a kind of record, for a reason that is logged.
 * `act(ctx, record)` makes the change, and `effect` tells staff what it will do.
 */
export const actionsOn =
  ({ load, describe, pathOf, targetOf }) =>
  (title, effect, act) =>
    formPage({
      title,
      button: title,
      load,
      cancel: pathOf,
      above: (ctx, record) => [...describe(record), note(effect, "warning")],
      fields: { reason },
      async submit(ctx, values, { record }) {
        await act(ctx, record);
        return { target: targetOf(record), detail: values.reason, redirect: pathOf(record) };
      },
    });
