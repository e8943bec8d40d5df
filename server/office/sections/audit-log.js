import { fitsPattern } from "../../platform/paging.js";
import { page, pagedTable, say } from "../index.js";

const columns = [
  { label: say("When", "日時"), value: (row) => row.occurred_at },
  { label: say("Who", "操作者"), value: (row) => row.email ?? say("Command line", "コマンド") },
  { label: say("Action", "操作"), value: (row) => say(row.action_en, row.action_ja) },
  { label: say("On", "対象"), value: (row) => row.target },
  { label: say("Detail", "詳細"), value: (row) => say(row.detail_en, row.detail_ja) },
];

const entries = ({ db }, { pattern, limit, offset }) =>
  db.rows(
    `select a.*, s.email from audit_log a left join staff s on s.id = a.staff_id
      where ${fitsPattern("s.email, action_en, action_ja, target, detail_en, detail_ja")}
      order by a.id desc limit $2 offset $3`,
    [pattern, limit, offset],
  );

export default {
  path: "/audit",
  title: say("Audit log", "操作履歴"),
  order: 95,
  role: "admin",
  pages: {
    "/": page(async (ctx, request) => ({
      blocks: [await pagedTable(request, { columns, rows: (asked) => entries(ctx, asked) })],
    })),
  },
};
