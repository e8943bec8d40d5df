import { field, formPage, say, wrong } from "../../office/index.js";
import { text, uuid } from "../../platform/schemas.js";
import { findUserByEmail, tidyEmail } from "../accounts/index.js";
import { cardPages } from "./cards.js";
import { memberPages } from "./members.js";
import { cardPath, memberPath, typedCard } from "./parts.js";
import { replacementPages } from "./replacement.js";

const SUPPORT = say("Support", "サポート");

const search = formPage({
  title: SUPPORT,
  button: say("Find", "検索"),
  changesNothing: true,
  // Named as `tidyEmail` names it, so that its refusal appears beside the field.
  fields: {
    email: field.text(say("Card number or e-mail", "カード番号またはメールアドレス"), {
      schema: text(1, 254),
      hint: say(
        "All 16 digits, or the member's whole address.",
        "16桁の番号、または会員のメールアドレスを省略せずに入力してください。",
      ),
      refused: say("That is not an e-mail address.", "メールアドレスの形式が正しくありません。"),
    }),
  },
  async submit(ctx, { email: typed }) {
    if (!/[@＠]/.test(typed)) return { redirect: cardPath(await typedCard(ctx, "email", typed)) };
    const member = await findUserByEmail(ctx, tidyEmail(typed));
    if (member) return { redirect: memberPath(member) };
    throw wrong("email", say("No member has this address.", "このアドレスの会員はいません。"));
  },
});

export default {
  path: "/support",
  title: SUPPORT,
  order: 60,
  role: "support",
  params: { next_id: uuid },
  pages: { "/": search, ...cardPages, ...replacementPages, ...memberPages },
};
