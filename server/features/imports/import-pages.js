import {
  blame,
  facts,
  field,
  formPage,
  heading,
  links,
  note,
  page,
  pagedTable,
  say,
  table,
  wrong,
} from "../../office/index.js";
import { found } from "../../platform/errors.js";
import { describeProblem } from "./problems.js";
import { confirmImport, findImport, stageImport } from "./staging.js";

const FILE = field.file(say("File", "ファイル"), {
  megabytes: 50,
  accept: ".csv,.tsv,.txt,.xlsx",
  hint: say(
    "CSV (UTF-8 or Shift_JIS), tab-separated text or xlsx. Nothing changes until you confirm the preview.",
    "CSV（UTF-8 または Shift_JIS）、タブ区切りテキスト、xlsx。プレビューを確定するまで何も変更されません。",
  ),
});

const SKIP = field.checkbox(
  say("Skip the bad rows and import the rest", "エラーの行を除いて取り込む"),
);

const summaryOf = ({ file_name, count, known, bad }) =>
  facts(
    [say("File", "ファイル"), file_name],
    [say("New", "新規"), count - known],
    [say("Already known, to be updated", "登録済み（更新）"), known],
    [say("Bad rows", "エラーの行"), bad],
  );

const PROBLEM_COLUMNS = [
  { label: say("Row", "行"), value: ({ row }) => String(row), numeric: true },
  {
    label: say("Cause", "原因"),
    value: (problem) => say(describeProblem(problem, "en"), describeProblem(problem, "ja")),
  },
];

function progressOf({ state, written, count }) {
  const [done, all] = [written, count].map((number) => number.toLocaleString("en"));
  if (written === count)
    return note(say(`Imported all ${all} rows.`, `${all}行すべてを取り込みました。`), "good");
  if (state === "confirmed")
    return note(say(`Importing: ${done} of ${all} rows.`, `取り込み中: ${done} / ${all}行`));
  return note(
    say(
      `Stopped after ${done} of ${all} rows. Confirm the preview to carry on.`,
      `${done} / ${all}行で止まっています。プレビューを確定すると再開します。`,
    ),
    "bad",
  );
}

/** An office section that takes a file through upload, preview and progress. */
export function importSection({ kind, about, fillIns, sampleColumns, ...section }) {
  const path = `/import-${kind}`;
  const href = `/office${path}`;
  const load = async (ctx, request) => found(await findImport(ctx, kind, request.params.id));

  const upload = formPage({
    title: section.title,
    above: () => [note(about)],
    fields: async (ctx) => ({ file: FILE, ...(await fillIns?.(ctx)) }),
    button: say("Preview", "プレビュー"),
    changesNothing: true,
    async submit(ctx, { file, ...given }) {
      return {
        redirect: `${href}/${await stageImport(ctx, kind, file, given).catch(blame("file"))}`,
      };
    },
  });

  const preview = formPage({
    title: section.title,
    load: async (ctx, request) => ({ ...(await load(ctx, request)), request }),
    above: (ctx, staged) => [summaryOf(staged)],
    fields: (ctx, { bad }) => (bad > 0 ? { skip: SKIP } : {}),
    below: async (ctx, { bad, problems, sample, request }) => [
      bad > 0 && heading(say("Bad rows", "エラーの行")),
      bad > 0 &&
        (await pagedTable(request, {
          columns: PROBLEM_COLUMNS,
          rows: ({ offset, limit }) => problems.slice(offset, offset + limit),
          search: false,
        })),
      heading(say("The first good rows", "取り込む内容（先頭の行）")),
      table(sampleColumns, sample),
    ],
    button: say("Import", "取り込む"),
    cancel: () => href,
    async submit(ctx, { skip }, { record: { id, file_name, count, known, bad } }) {
      if (count === 0)
        throw wrong(null, say("The file has no good rows.", "取り込める行がありません。"));
      if (bad > 0 && !skip) {
        throw wrong(
          "skip",
          say(
            "Tick this, or mend the file and upload it again.",
            "チェックを入れるか、ファイルを修正してアップロードし直してください。",
          ),
        );
      }
      await confirmImport(ctx, id);
      const detail = `${count - known} new, ${known} updated, ${bad} skipped`;
      return { target: file_name, detail, redirect: `${href}/${id}/progress` };
    },
  });

  const progress = page(async (ctx, request) => {
    const staged = await load(ctx, request);
    const isRunning = staged.state === "confirmed" && staged.written < staged.count;
    const next =
      staged.state === "confirmed"
        ? { label: say("Import another file", "別のファイルを取り込む"), href }
        : { label: say("Preview", "プレビュー"), href: `${href}/${staged.id}` };
    return {
      blocks: [progressOf(staged), summaryOf(staged), links(next)],
      refreshSeconds: isRunning && 1,
    };
  });

  return { ...section, path, pages: { "/": upload, "/:id": preview, "/:id/progress": progress } };
}
