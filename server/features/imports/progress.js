import { facts, grouped, links, note, progressBar, say } from "../../office/index.js";
import { isAbandoned } from "./checking.js";

const FILE = say("File", "ファイル");

export const summaryOf = ({ file_name, count, known, bad }) =>
  facts(
    [FILE, file_name],
    [say("New", "新規"), count - known],
    [say("Already known, to be updated", "登録済み（更新）"), known],
    [say("Bad rows", "エラーの行"), bad],
  );

const barOf = ({ en, ja }, done, total) =>
  progressBar(
    say(
      `${en}: ${grouped(done)} of ${grouped(total)} rows.`,
      `${ja}：${grouped(done)} / ${grouped(total)}行`,
    ),
    done,
    total,
  );

const ABANDONED = say(
  "The check was cut short, and nothing was imported. Upload the file again.",
  "確認が中断されました。何も取り込まれていません。ファイルをアップロードし直してください。",
);

const uploadAgain = (href) => links({ label: say("Upload it again", "アップロードし直す"), href });

function whileChecking(ctx, staged, href) {
  const file = facts([FILE, staged.file_name]);
  if (isAbandoned(ctx, staged)) {
    return { blocks: [note(ABANDONED, "bad"), file, uploadAgain(href)] };
  }
  const bar = barOf(say("Checking", "確認中"), staged.checked, staged.total);
  const next = say(
    "The preview opens by itself. Nothing changes until you confirm it.",
    "確認が終わるとプレビューが開きます。確定するまで何も変更されません。",
  );
  return { blocks: [bar, note(next), file], refreshSeconds: 1 };
}

function whileWriting(staged, href) {
  const { written, count } = staged;
  const isDone = written === count;
  const all = grouped(count);
  const done = say(
    count === 1 ? "Imported 1 row." : `Imported all ${all} rows.`,
    `${all}行を取り込みました。`,
  );
  return {
    blocks: [
      isDone ? note(done, "good") : barOf(say("Importing", "取り込み中"), written, count),
      summaryOf(staged),
      links({ label: say("Import another file", "別のファイルを取り込む"), href }),
    ],
    refreshSeconds: !isDone && 1,
  };
}

const NOTHING_GOOD = say(
  "The file has no rows that can be imported.",
  "このファイルには取り込める行がありません。",
);

/** The page of an import that has no preview to confirm just now; otherwise nothing. */
export function progressOf(ctx, staged, href) {
  if (staged.state === "checking") return whileChecking(ctx, staged, href);
  if (staged.state === "confirmed") return whileWriting(staged, href);
  if (staged.count === 0)
    return { blocks: [note(NOTHING_GOOD, "bad"), summaryOf(staged), uploadAgain(href)] };
}

/** Above the preview of an import whose writing failed. */
export function stoppedNote({ written, count }) {
  const [done, all] = [written, count].map(grouped);
  return note(
    say(
      `Stopped after ${done} of ${all} rows. Choose Import to carry on.`,
      `${done} / ${all}行で止まっています。「取り込む」を押すと再開します。`,
    ),
    "bad",
  );
}
