import { emailSchema } from "../../features/accounts/index.js";
import { text } from "../../platform/schemas.js";
import { cookieOptions, keepSession, SESSION_COOKIE } from "../cookies.js";
import { asText } from "../fields.js";
import { block, brandOptions, field, formPage, note, page, say, wrong } from "../index.js";
import { checkPassword, endSession, startSession } from "../sessions.js";
import { setStaffPassword } from "../staff.js";

const password = (label, autocomplete, minLength, hint) =>
  field.password(label, { autocomplete, hint, schema: text(minLength, 128) });

const signIn = formPage({
  title: say("Sign in", "ログイン"),
  button: say("Sign in", "ログイン"),
  changesNothing: true,
  fields: {
    email: field.email(say("E-mail", "メールアドレス"), {
      autocomplete: "username",
      schema: emailSchema,
      refused: say("Enter an e-mail address.", "メールアドレスを入力してください。"),
    }),
    password: password(say("Password", "パスワード"), "current-password", 1),
  },
  async submit(ctx, values, { request, reply }) {
    const staff = await checkPassword(ctx, { ...values, ip: request.ip });
    if (!staff) {
      throw wrong(
        null,
        say("The address or password is wrong.", "メールアドレスまたはパスワードが違います。"),
      );
    }
    keepSession(reply, await startSession(ctx, staff));
    const next = asText(request.query.next);
    return { redirect: /^\/office\/[!-~]*$/.test(next) ? next : "/office/" };
  },
});

const signOut = {
  async POST(ctx, request, reply) {
    await endSession(ctx, request.cookies[SESSION_COOKIE]);
    reply.clearCookie(SESSION_COOKIE, cookieOptions(request));
    return reply.redirect("/office/sign-in", 303);
  },
};

const changePassword = formPage({
  title: say("Change my password", "自分のパスワードを変更"),
  above: () => [
    note(
      say(
        "Your other browsers will be signed out.",
        "変更すると、ほかのブラウザーからはログアウトされます。",
      ),
    ),
  ],
  fields: {
    current: password(say("Current password", "現在のパスワード"), "current-password", 1),
    password: password(
      say("New password", "新しいパスワード"),
      "new-password",
      12,
      say("At least 12 characters.", "12文字以上"),
    ),
    again: password(say("New password again", "新しいパスワード（確認）"), "new-password", 1),
  },
  // Before the transaction, whose rollback would give a wrong guess back.
  async prepare(ctx, values, { staff, request }) {
    if (values.again !== values.password) {
      throw wrong("again", say("The two passwords differ.", "パスワードが一致しません。"));
    }
    const attempt = { email: staff.email, password: values.current, ip: request.ip };
    if (await checkPassword(ctx, attempt)) return values;
    throw wrong("current", say("This is not your password.", "現在のパスワードが違います。"));
  },
  async submit(ctx, { password }, { staff, reply }) {
    await setStaffPassword(ctx, staff.id, password);
    keepSession(reply, await startSession(ctx, staff));
    return { target: staff.email };
  },
});

const FIRST_STEPS = say(
  "Nothing is set up yet. Add a brand, add or import its stores, import the cards, and issue a key for each terminal.",
  "初期設定がまだです。ブランドの追加、店舗の追加または取り込み、カードの取り込み、端末キーの発行の順に進めてください。",
);

const start = page(async (ctx) => ({
  blocks: [
    (await brandOptions(ctx)).length === 0 && note(FIRST_STEPS, "warning"),
    block("office/views/start"),
  ],
}));

export default [
  { path: "/sign-in", role: "guest", pages: { "/": signIn } },
  {
    path: "",
    role: "staff",
    title: say("Back office", "管理画面"),
    pages: {
      "/": start,
      "/password": changePassword,
      "/sign-out": signOut,
    },
  },
];
