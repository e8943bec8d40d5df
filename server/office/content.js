import { isDeepStrictEqual } from "node:util";
import { facts, links, note, pagedTable } from "./blocks.js";
import { formPage } from "./forms.js";
import { page } from "./page.js";
import { say, wordIn } from "./words.js";

export const TITLE = say("Title", "タイトル");
export const STATE = say("State", "状態");

/** Whether shoppers see something now. `from` and `to` may be left out. */
export function stateOf(now, { withdrawn, from, to }) {
  if (withdrawn) return say("Withdrawn", "取り下げ済み");
  if (now < from) return say("Scheduled", "公開予定");
  return now > to ? say("Ended", "終了") : say("Live", "公開中");
}

const isSame = (a, b) =>
  Array.isArray(a) ? isDeepStrictEqual(a.toSorted(), b.toSorted()) : a === b;

const shortened = (typed) => {
  const text = typeof typed === "string" ? typed : JSON.stringify(typed);
  return text.length > 60 ? `${text.slice(0, 60).toWellFormed()}…` : text || "-";
};

/** The audit log's detail for an edit: each field that changed, with its old and new value. */
export function describeChanges({ fields, record, typed }, values) {
  const changes = Object.entries(fields)
    .map(([name, { label, type, write }]) =>
      type === "file"
        ? [label, "", typed[name].map((upload) => upload.name).join()]
        : [label, write(record[name]), write(values[name])],
    )
    .filter(([, before, after]) => !isSame(before, after));
  const listIn = (language) =>
    changes
      .map(
        ([label, before, after]) =>
          `${wordIn(language, label)}: ${shortened(before)} → ${shortened(after)}`,
      )
      .join("; ");
  return say(listIn("en"), listIn("ja"));
}

/** A form shows times to the minute, so a time that was left alone gets its seconds back. */
function keepUntouchedTimes(fields, record, values) {
  const untouched = Object.entries(fields)
    .filter(([name]) => record[name] instanceof Date)
    .filter(([name, { write }]) => write(record[name]) === write(values[name]))
    .map(([name]) => [name, record[name].toISOString()]);
  return { ...values, ...Object.fromEntries(untouched) };
}

/**
 * The list, add, edit and withdraw pages of one kind of content, for the content role.
 *
 * - `noun`: a `say()` for headings, such as "a coupon".
 * - `columns(ctx)`, `rows(ctx, {pattern, limit, offset})`: the list. Its first column links.
 * - `find(ctx, id)`, `create(ctx, values)`, `update(ctx, record, values)`, `withdraw(ctx, id)`.
 *   A record has `id`, `title` or `name`, and `withdrawn`. `withdrawing` says what that does.
 * - `fields(ctx, record)`, `schema`, `prepare` and `above` are `formPage`'s.
 */
export function contentSection({ path, title, order, params, noun, pages, ...kind }) {
  const home = `/office${path}`;
  const hrefOf = ({ id }) => `${home}/item/${encodeURIComponent(id)}`;
  const targetOf = (record) => record.title ?? record.name;
  const load = (ctx, request) => kind.find(ctx, request.params.id);
  const ADD = say(`Add ${noun.en}`, `${noun.ja}を追加`);
  const WITHDRAW = say("Withdraw", "取り下げる");
  const { fields, schema, prepare } = kind;
  const form = { fields, schema, prepare, cancel: () => home };

  const list = page(async (ctx, request) => {
    const [first, ...others] = kind.columns(ctx);
    const table = await pagedTable(request, {
      columns: [{ ...first, href: hrefOf }, ...others],
      rows: (asked) => kind.rows(ctx, asked),
      empty: say("Nothing here yet. Add the first.", "まだありません。追加してください。"),
    });
    return { blocks: [links({ label: ADD, href: `${home}/new` }), table] };
  });

  const add = formPage({
    ...form,
    title: ADD,
    async submit(ctx, values) {
      await kind.create(ctx, values);
      return { target: targetOf(values) };
    },
  });

  const edit = formPage({
    ...form,
    title: say(`Edit ${noun.en}`, `${noun.ja}を編集`),
    load,
    above: async (ctx, record) => [
      record.withdrawn && note(say("This is withdrawn.", "取り下げ済みです。"), "warning"),
      ...((await kind.above?.(ctx, record)) ?? []),
    ],
    below: (ctx, record) => [
      kind.withdraw &&
        !record.withdrawn &&
        links({ label: WITHDRAW, href: `${hrefOf(record)}/withdraw` }),
    ],
    async submit(ctx, values, about) {
      const { record, fields } = about;
      await kind.update(ctx, record, keepUntouchedTimes(fields, record, values));
      return { target: targetOf(values), detail: describeChanges(about, values) };
    },
  });

  const withdraw = formPage({
    title: say(`Withdraw ${noun.en}`, `${noun.ja}の取り下げ`),
    button: WITHDRAW,
    load,
    cancel: hrefOf,
    above: (ctx, record) => [facts([title, targetOf(record)]), note(kind.withdrawing, "warning")],
    async submit(ctx, values, { record }) {
      await kind.withdraw(ctx, record.id);
      return { target: targetOf(record) };
    },
  });

  return {
    path,
    title,
    order,
    params,
    role: "content",
    pages: {
      "/": list,
      "/new": add,
      // Under /item, because a store's id could be "new".
      "/item/:id": edit,
      ...(kind.withdraw && { "/item/:id/withdraw": withdraw }),
      ...pages,
    },
  };
}
