import fs from "node:fs/promises";
import { grouped } from "../../office/index.js";
import { databaseOption, withContext } from "../../platform/command.js";
import { OperatorError, Refusal } from "../../platform/errors.js";
import { MAX_SHEET_BYTES, refuseSheet } from "../../platform/spreadsheets/index.js";
import { checkFile, writeBatch } from "./importer.js";
import { describeProblem } from "./problems.js";

const MOST_PROBLEMS_LISTED = 1000;

/** Reports to standard error, at most once a second and not at all for quick work. */
function progressOf(doing) {
  let reportedAt = performance.now();
  return (done, total) => {
    if (performance.now() - reportedAt < 1000) return;
    reportedAt = performance.now();
    console.error(`${doing} ${grouped(done)} of ${grouped(total)} rows`);
  };
}

function listProblems(problems) {
  for (const problem of problems.slice(0, MOST_PROBLEMS_LISTED)) {
    console.error(`Row ${problem.row}: ${describeProblem(problem, "en")}`);
  }
  const unlisted = problems.length - MOST_PROBLEMS_LISTED;
  if (unlisted > 0) console.error(`… and ${grouped(unlisted)} more.`);
}

async function importBytes(ctx, kind, bytes, { brand, prefecture, skipBadRows, dryRun }) {
  const onProgress = progressOf("Checked");
  const { batches, count, known, problems } = await checkFile(ctx, kind, bytes, {
    brand,
    prefecture,
    onProgress,
  });
  listProblems(problems);
  if (problems.length > 0 && !skipBadRows) {
    const otherwise =
      count > 0 ? `, or pass --skip-bad-rows to take the other ${grouped(count)}` : "";
    throw new OperatorError(
      `Nothing was imported. Bad rows: ${grouped(problems.length)}. Mend them${otherwise}.`,
    );
  }
  if (count === 0) throw new OperatorError(`The file has no ${kind} to import.`);

  const onWritten = progressOf("Wrote");
  let written = 0;
  for (const batch of dryRun ? [] : batches) {
    await writeBatch(ctx, kind, batch);
    onWritten((written += batch.length), count);
  }
  const skipped = problems.length > 0 ? `, ${problems.length} skipped` : "";
  const outcome = dryRun ? "Dry run, nothing changed. Would import" : "Imported";
  console.log(`${outcome} ${kind}: ${count} (${count - known} new, ${known} updated${skipped}).`);
}

async function importFile(kind, file, options) {
  try {
    const stats = await fs.stat(file);
    if (stats.isDirectory()) throw new OperatorError(`${file} is a folder. Name a file in it.`);
    if (stats.size > MAX_SHEET_BYTES) throw refuseSheet.sheet_too_large();
    const bytes = await fs.readFile(file);
    await withContext(options, (ctx) => importBytes(ctx, kind, bytes, options));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const lacksBrand = error.code === "missing_columns" && error.details.columns.includes("brand");
    const hint = lacksBrand ? " --brand stands in for that one." : "";
    throw new OperatorError(`${file}: ${error.messageIn("en")}${hint}`);
  }
}

export default function addImportCommands(program) {
  const parent = program.command("import").description("import stores or cards from CSV or xlsx");
  const command = (kind, description) =>
    parent
      .command(`${kind} <file>`)
      .description(description)
      .option("--skip-bad-rows", "import the good rows even if some are bad")
      .option("--dry-run", "only report what would happen")
      .addOption(databaseOption())
      .action((file, options) => importFile(kind, file, options));

  command("stores", "add or update stores")
    .option("--brand <id>", "the brand of rows that name none")
    .option("--prefecture <code or name>", "the prefecture of rows that name none");
  command("cards", "issue cards; a known card keeps its balance, points and frozen state");
}
