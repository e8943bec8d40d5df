import {
  field,
  formPage,
  heading,
  note,
  pagedTable,
  say,
  show,
  table,
  wrong,
} from "../../office/index.js";
import { found, Refusal } from "../../platform/errors.js";
import { stageImport } from "./checking.js";
import { describeProblem, headingOf } from "./problems.js";
import { progressOf, stoppedNote, summaryOf } from "./progress.js";
import { confirmImport, findImport } from "./staging.js";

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

const PROBLEM_COLUMNS = [
  { label: say("Row", "行"), value: ({ row }) => String(row), numeric: true },
  {
    label: say("Cause", "原因"),
    value: (problem) => say(describeProblem(problem, "en"), describeProblem(problem, "ja")),
  },
];

const CHOOSE_BRAND = say(
  " If the file has no brands, choose one below.",
  "。ブランドは下の欄でも指定できます。",
);

/** Shows a file's refusal beside its field, with the columns named in the reader's language. */
function blameTheFile(error) {
  if (!(error instanceof Refusal)) throw error;
  const { columns } = error.details;
  const inWords = (language) => {
    if (!columns) return error.messageIn(language);
    const named = error.wording[language]({
      columns: columns.map((name) => headingOf(name, language)),
    });
    return error.code === "missing_columns" && columns.includes("brand")
      ? named + CHOOSE_BRAND[language]
      : named;
  };
  throw wrong("file", say(inWords("en"), inWords("ja")));
}

const badRows = async (request, { bad, problems }) =>
  bad === 0
    ? []
    : [
        heading(say("Bad rows", "エラーの行")),
        await pagedTable(request, {
          columns: PROBLEM_COLUMNS,
          rows: ({ offset, limit }) => problems.slice(offset, offset + limit),
          search: false,
        }),
      ];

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
        redirect: `${href}/${await stageImport(ctx, kind, file, given).catch(blameTheFile)}`,
      };
    },
  });

  const preview = formPage({
    title: section.title,
    load: async (ctx, request) => ({ ...(await load(ctx, request)), request }),
    above: (ctx, staged) => [staged.state === "failed" && stoppedNote(staged), summaryOf(staged)],
    fields: (ctx, { bad }) => (bad > 0 ? { skip: SKIP } : {}),
    below: async (ctx, staged) => [
      ...(await badRows(staged.request, staged)),
      heading(say("The first good rows", "取り込む内容（先頭の行）")),
      table(sampleColumns, staged.sample),
    ],
    confirmation: null,
    button: say("Import", "取り込む"),
    cancel: () => href,
    async submit(ctx, { skip }, { record: { id, file_name, count, known, bad } }) {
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
      const detail = say(
        `${count - known} new, ${known} updated, ${bad} skipped`,
        `新規${count - known}件、更新${known}件、除外${bad}件`,
      );
      return { target: file_name, detail, redirect: `${href}/${id}` };
    },
  });

  /** One address shows an import at every stage, and only a preview can be confirmed. */
  const ifConfirmable = (handle) => async (ctx, request, reply) => {
    const staged = await load(ctx, request);
    const progress = progressOf(ctx, staged, href);
    if (!progress) return handle(ctx, request, reply);
    if (request.method === "POST") return reply.redirect(`${href}/${staged.id}`, 303);
    const blocks = [...progress.blocks, ...(await badRows(request, staged))];
    return show(reply, { ...progress, blocks });
  };
  const stages = { GET: ifConfirmable(preview.GET), POST: ifConfirmable(preview.POST) };

  return { ...section, path, pages: { "/": upload, "/:id": stages } };
}
