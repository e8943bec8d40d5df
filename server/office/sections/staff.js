import { emailSchema } from "../../features/accounts/index.js";
import { facts, field, formPage, links, note, page, pagedTable, say, secret } from "../index.js";
import {
  ADD_STAFF,
  addStaff,
  findStaff,
  generatePassword,
  ROLES,
  setStaffPassword,
  updateStaff,
} from "../staff.js";

const HOME = "/office/staff";
const EMAIL = say("E-mail", "メールアドレス");
const ROLE = say("Role", "権限");
const DISABLED = say("Disabled", "無効");
const RESET = say("Reset a password", "パスワードを再発行");

const role = field.select(ROLE, {
  options: Object.entries(ROLES),
  hint: say(
    "Content publishes. Support helps card holders. An admin can do everything.",
    "コンテンツは配信、サポートは会員対応、管理者はすべての操作ができます。",
  ),
});

const load = (ctx, request) => findStaff(ctx, request.params.id);

const passwordPage = (email, password) => ({
  blocks: [
    facts([EMAIL, email]),
    secret(say("Password", "パスワード"), password),
    links({ label: say("Back to the list", "一覧へ戻る"), href: HOME }),
  ],
});

const list = page(async ({ db }, request) => ({
  blocks: [
    links({ label: ADD_STAFF, href: `${HOME}/new` }),
    await pagedTable(request, {
      columns: [
        { label: EMAIL, value: (row) => row.email, href: (row) => `${HOME}/${row.id}` },
        { label: ROLE, value: (row) => ROLES[row.role] },
        {
          label: say("State", "状態"),
          value: (row) => (row.disabled ? DISABLED : say("Active", "有効")),
        },
        { label: say("Added", "追加日時"), value: (row) => row.created_at },
      ],
      rows: ({ pattern, limit, offset }) =>
        db.rows(
          `select id, email, role, disabled, created_at from staff
            where email ilike $1 order by disabled, email limit $2 offset $3`,
          [pattern, limit, offset],
        ),
    }),
  ],
}));

const add = formPage({
  title: ADD_STAFF,
  cancel: () => HOME,
  fields: {
    email: field.email(EMAIL, {
      schema: emailSchema,
      refused: say("Enter an e-mail address.", "メールアドレスを入力してください。"),
    }),
    role,
  },
  async submit(ctx, values) {
    const password = generatePassword();
    const { email } = await addStaff(ctx, { ...values, password });
    return { target: email, detail: ROLES[values.role], show: passwordPage(email, password) };
  },
});

const edit = formPage({
  title: say("Change a staff member", "スタッフを編集"),
  cancel: () => HOME,
  load,
  above: (ctx, staff) => [facts([EMAIL, staff.email])],
  fields: {
    role,
    disabled: field.checkbox(DISABLED, {
      hint: say(
        "Signs them out and refuses their sign-in.",
        "ログアウトさせ、ログインを禁止します。",
      ),
    }),
  },
  below: (ctx, { id }) => [links({ label: RESET, href: `${HOME}/${id}/password` })],
  async submit(ctx, values, { record, staff }) {
    await updateStaff(ctx, record.id, values);
    const { en, ja } = ROLES[values.role];
    return {
      target: record.email,
      detail: values.disabled ? say(`${en}, disabled`, `${ja}、無効`) : say(en, ja),
      redirect: record.id === staff.id ? "/office/" : HOME,
    };
  },
});

const reset = formPage({
  title: RESET,
  button: say("Make a new password", "再発行する"),
  load,
  cancel: ({ id }) => `${HOME}/${id}`,
  above: (ctx, staff) => [
    facts([EMAIL, staff.email]),
    note(
      say(
        "The old password stops working, and they are signed out everywhere.",
        "現在のパスワードは使えなくなり、すべての端末からログアウトされます。",
      ),
    ),
  ],
  async submit(ctx, values, { record }) {
    const password = generatePassword();
    await setStaffPassword(ctx, record.id, password);
    return { target: record.email, show: passwordPage(record.email, password) };
  },
});

export default {
  path: "/staff",
  title: say("Staff", "スタッフ"),
  order: 90,
  role: "admin",
  pages: { "/": list, "/new": add, "/:id": edit, "/:id/password": reset },
};
