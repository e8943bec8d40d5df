import { facts, links, page, say } from "../../office/index.js";
import { found } from "../../platform/errors.js";
import { signOut } from "../accounts/index.js";
import { readAccountCounts, releaseAccount } from "../registration/index.js";
import {
  actionsOn,
  CARD,
  cardPath,
  MEMBER,
  memberPath,
  NONE,
  REGISTRATION,
  RELEASE,
  standingOf,
  UNLINK,
} from "./parts.js";
import { readCard, readMember } from "./records.js";

const SIGN_OUT = say("Sign out everywhere", "すべての端末からログアウト");

const load = (ctx, request) => readMember(ctx, request.params.id);

const overview = page(async (ctx, request) => {
  const member = found(await load(ctx, request));
  const card = member.card_id && (await readCard(ctx, member.card_id));
  const { account, number } = await readAccountCounts(ctx, member.id);
  const to = (label, action) => ({ label, href: `${memberPath(member)}/${action}` });
  return {
    title: MEMBER,
    blocks: [
      facts(
        [MEMBER, member.email],
        [say("Joined", "入会日時"), member.created_at],
        [say("Signed-in devices", "ログイン中の端末"), member.sessions],
        [CARD, card?.masked ?? NONE],
        [REGISTRATION, standingOf(account)],
        (number.held || number.lock_until) && [
          say("Number last tried", "最後に入力された番号"),
          standingOf(number),
        ],
      ),
      links(
        card && {
          label: say("Open the card and its ledger", "カードと明細"),
          href: cardPath(card),
        },
        card && { label: UNLINK, href: `${cardPath(card)}/unlink` },
        (account.held || account.failed_at.length > 0 || number.lock_until) &&
          to(RELEASE, "release"),
        to(SIGN_OUT, "sign-out"),
      ),
    ],
  };
});

const action = actionsOn({
  load,
  describe: (member) => [facts([MEMBER, member.email])],
  pathOf: memberPath,
  targetOf: (member) => member.id,
});

export const memberPages = {
  "/members/:id": overview,
  "/members/:id/release": action(
    RELEASE,
    say(
      "The account can try again at once, also on the number that it tried last. A hold on a card's number is released only on that card's page.",
      "このアカウントと、最後に入力された番号のロックをすぐに解除します。カード番号の保留は、カードのページでのみ解除できます。",
    ),
    (ctx, member) => releaseAccount(ctx, member.id),
  ),
  "/members/:id/sign-out": action(
    SIGN_OUT,
    say(
      "Every phone must sign in again, and any pay code ends. The card stays registered.",
      "すべての端末で再ログインが必要になり、支払いコードは無効になります。カードの登録はそのままです。",
    ),
    (ctx, member) => signOut(ctx, member.id),
  ),
};
