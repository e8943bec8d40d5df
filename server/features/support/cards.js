import { heading, links, page, pagedTable, say, wrong, yen } from "../../office/index.js";
import { found } from "../../platform/errors.js";
import { referenceOf } from "../ledger/index.js";
import { freezeCard, readCounts, releaseNumber, unlinkCard } from "../registration/index.js";
import {
  actionsOn,
  BALANCE,
  CARD,
  cardFacts,
  cardPath,
  memberPath,
  POINTS,
  REGISTRATION,
  RELEASE,
  standingOf,
  UNLINK,
} from "./parts.js";
import { readCard, readEntries } from "./records.js";
import { REPLACE } from "./replacement.js";

const FREEZE = say("Freeze the card", "利用を停止");
const UNFREEZE = say("Unfreeze the card", "利用停止を解除");

const KINDS = {
  opening: say("Opening balance", "発行時残高"),
  topup: say("Top-up", "チャージ"),
  payment: say("Payment", "支払い"),
  declined: say("Declined payment", "支払い（残高不足）"),
  refund: say("Refund or cancel", "返金・取消"),
  points: POINTS,
  transfer: say("Card replacement", "再発行による移行"),
};
const CHANNELS = { card: CARD, app: say("App", "アプリ") };

const figure = (label, value) => ({ label, value, numeric: true });

const LEDGER = [
  { label: say("Time", "日時"), value: (entry) => entry.occurred_at },
  { label: say("Receipt", "取引番号"), value: (entry) => referenceOf(entry.id), unbroken: true },
  { label: say("Kind", "種類"), value: (entry) => KINDS[entry.declined ? "declined" : entry.kind] },
  { label: say("Store", "店舗"), value: (entry) => entry.store_name },
  { label: say("By", "方法"), value: (entry) => CHANNELS[entry.channel] },
  figure(say("Amount", "金額"), (entry) => yen(entry.amount_yen)),
  figure(BALANCE, (entry) => yen(entry.balance_after_yen)),
  figure(POINTS, (entry) => entry.points),
  figure(say("Points after", "ポイント残高"), (entry) => entry.points_after),
];

const load = (ctx, request) => readCard(ctx, request.params.id);

const overview = page(async (ctx, request) => {
  const card = found(await load(ctx, request));
  const { number } = await readCounts(ctx, { cardNumber: card.card_number });
  const to = (label, action) => ({ label, href: `${cardPath(card)}/${action}` });
  return {
    title: CARD,
    blocks: [
      cardFacts(card, card.linked_at && [say("Registered", "登録日時"), card.linked_at], [
        REGISTRATION,
        standingOf(number),
      ]),
      links(
        card.user_id && {
          label: say("Open the member", "会員を表示"),
          href: memberPath({ id: card.user_id }),
        },
        card.replaced_by && {
          label: say("Open the new card", "新しいカードを表示"),
          href: cardPath({ id: card.replaced_by }),
        },
        number.failures_since_success > 0 && to(RELEASE, "release"),
        !card.replaced_by && (card.frozen ? to(UNFREEZE, "unfreeze") : to(FREEZE, "freeze")),
        card.user_id && to(UNLINK, "unlink"),
        !card.replaced_by && to(REPLACE, "replace"),
      ),
      heading(say("Ledger", "入出金明細")),
      await pagedTable(request, {
        search: false,
        columns: LEDGER,
        rows: (range) => readEntries(ctx, card.id, range),
      }),
    ],
  };
});

const action = actionsOn({
  load,
  describe: (card) => [cardFacts(card)],
  pathOf: cardPath,
  targetOf: (card) => `${card.masked} ${card.id}`,
});

export const cardPages = {
  "/cards/:id": overview,
  "/cards/:id/freeze": action(
    FREEZE,
    say(
      "The card stops paying, by plastic and by app, and cannot be registered. Its money stays on it.",
      "カードとアプリでの支払い、およびカード登録ができなくなります。残高はそのまま残ります。",
    ),
    (ctx, card) => freezeCard(ctx, card.id, true),
  ),
  "/cards/:id/unfreeze": action(
    UNFREEZE,
    say("Whoever holds the plastic can pay with it again.", "カードで再び支払えるようになります。"),
    (ctx, card) => freezeCard(ctx, card.id, false),
  ),
  "/cards/:id/release": action(
    RELEASE,
    say(
      "This number's PIN can be tried again, so make sure that you are speaking to the card's owner. If their account is locked or on hold too, release it on the member's page.",
      "このカード番号でPINを再び入力できるようになります。必ずご本人確認を行ってください。アカウントもロック・保留中の場合は、会員のページでも解除してください。",
    ),
    (ctx, card) => releaseNumber(ctx, card.card_number),
  ),
  "/cards/:id/unlink": action(
    UNLINK,
    say(
      "The card leaves the member's app, and any pay code ends. Its money and points stay on it.",
      "会員のアプリからカードが外れ、支払いコードは無効になります。残高とポイントはカードに残ります。",
    ),
    async (ctx, card) => {
      // The member may have changed cards a moment ago; the refusal then undoes this.
      if ((await unlinkCard(ctx, card.user_id)) === card.id) return;
      throw wrong(null, say("No member has this card.", "このカードは登録されていません。"));
    },
  ),
};
