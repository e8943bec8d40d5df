import {
  facts,
  field,
  formPage,
  links,
  note,
  page,
  pagedTable,
  say,
  secret,
  storePicker,
  wrong,
} from "../../office/index.js";
import { between, text } from "../../platform/schemas.js";
import { findTerminal, issueTerminal, revokeTerminal, searchTerminals } from "./terminals.js";

const HOME = "/office/terminals";
const ISSUE = say("Issue a terminal key", "端末キーを発行");
const GATEWAY = say("The scheme's gateway", "決済ゲートウェイ");
const LABEL = say("Name", "端末名");
const OWNER = say("Belongs to", "設置先");

const ownerOf = (terminal) => terminal.store_name ?? GATEWAY;
const describe = (terminal) => facts([LABEL, terminal.label], [OWNER, ownerOf(terminal)]);
const targetOf = ({ id, store_id }) => `#${id} ${store_id ?? "gateway"}`;

const columns = [
  { label: OWNER, value: ownerOf },
  { label: LABEL, value: (row) => `#${row.id} ${row.label}` },
  { label: say("Store ID", "店舗ID"), value: (row) => row.store_id },
  { label: say("Issued", "発行日時"), value: (row) => row.created_at },
  {
    label: say("Revoked", "失効日時"),
    value: (row) => row.revoked_at ?? say("Revoke", "失効させる"),
    href: (row) => !row.revoked_at && `${HOME}/${row.id}/revoke`,
  },
];

const list = page(async (ctx, request) => ({
  blocks: [
    links({ label: ISSUE, href: `${HOME}/new` }),
    await pagedTable(request, {
      columns,
      rows: (window) => searchTerminals(ctx, window),
      empty: say("No terminal has a key yet.", "端末キーはまだ発行されていません。"),
    }),
  ],
}));

function checkOwner({ store_id, scheme }) {
  if (scheme !== Boolean(store_id)) return;
  throw wrong(
    "store_id",
    say(
      "Choose a store or tick the gateway, but not both.",
      "店舗と決済ゲートウェイの、どちらか一方を選んでください。",
    ),
  );
}

const issue = formPage({
  title: ISSUE,
  button: say("Issue", "発行する"),
  cancel: () => HOME,
  fields: async (ctx) => ({
    label: field.text(LABEL, {
      schema: text(1, 100),
      hint: say("Such as “Lane 3”.", "例：3番レジ"),
    }),
    store_id: await storePicker(ctx, say("Store", "店舗"), {
      optional: true,
      none: say("No store", "店舗なし"),
    }),
    scheme: field.checkbox(GATEWAY, {
      hint: say(
        "Instead of a store: it takes code payments for the scheme's merchants.",
        "店舗ではなく、加盟店でのコード払いを取り次ぐ端末です。",
      ),
    }),
  }),
  async submit(ctx, values) {
    checkOwner(values);
    const { id, key } = await issueTerminal(ctx, values);
    const terminal = await findTerminal(ctx, id);
    const blocks = [
      describe(terminal),
      secret(say("Terminal key", "端末キー"), key),
      links({ label: say("Back to the terminals", "端末一覧へ戻る"), href: HOME }),
    ];
    return { target: targetOf(terminal), detail: terminal.label, show: { blocks } };
  },
});

const revoke = formPage({
  title: say("Revoke a terminal key", "端末キーの失効"),
  button: say("Revoke", "失効させる"),
  cancel: () => HOME,
  load: (ctx, request) => findTerminal(ctx, request.params.id),
  above: (ctx, terminal) => [
    describe(terminal),
    note(
      say(
        "The key stops working at once and for good. The store's other tills can still refund its payments.",
        "このキーは直ちに使えなくなり、元に戻せません。この端末でのお支払いは、同じ店舗の他の端末から返金できます。",
      ),
      "warning",
    ),
  ],
  async submit(ctx, values, { record }) {
    await revokeTerminal(ctx, record.id);
    return { target: targetOf(record), detail: record.label };
  },
});

export default {
  path: "/terminals",
  title: say("Terminals", "端末"),
  order: 80,
  params: { id: between(1, 2 ** 31 - 1) },
  pages: { "/": list, "/new": issue, "/:id/revoke": revoke },
};
