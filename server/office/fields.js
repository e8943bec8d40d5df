import { DateTime } from "luxon";
import { inJapan, JAPAN } from "../platform/clock.js";
import { Refusal } from "../platform/errors.js";
import { MEGABYTE, Upload } from "./uploads.js";
import { say } from "./words.js";

/** A refusal that a form shows beside the named field, or at its top when `name` is null. */
export const wrong = (name, text) =>
  new Refusal("wrong", { status: 400, ...text }, { field: name });

/** For `.catch()`: a refusal that names no field, or the field `insteadOf`, is shown beside `name`. */
export const blame =
  (name, { insteadOf } = {}) =>
  (error) => {
    if (error instanceof Refusal && error.details.field === insteadOf) error.details.field = name;
    throw error;
  };

export const asText = (sent) => (typeof sent === "string" ? sent : "");
export const asList = (sent) => [sent ?? []].flat().filter((item) => item !== "");

const halfWidth = (typed) =>
  typed
    .normalize("NFKC")
    .replace(/[−ー‐]/g, "-")
    .trim();

function refuseUnless(isFine, en, ja) {
  if (!isFine) throw wrong(null, say(en, ja));
}

function readNumber(typed) {
  const bare = halfWidth(typed).replace(/^[¥\\]\s*|\s*円$/g, "");
  // Groups must be of three, so that a decimal comma ("0,5") is not taken for 5.
  const isNumber = /^-?(\d+|[1-9]\d{0,2}([, ]\d{3})+)(\.\d+)?$|^\.\d+$/.test(bare);
  refuseUnless(isNumber, "Enter a number.", "数字で入力してください。");
  return Number(bare.replace(/[, ]/g, ""));
}

function readInteger(typed) {
  const number = readNumber(typed);
  refuseUnless(Number.isSafeInteger(number), "Enter a whole number.", "整数で入力してください。");
  return number;
}

function readTime(typed, formats, example) {
  const tidy = halfWidth(typed)
    .replace(/[/.年月]/g, "-")
    .replace(/[日T\s]+/g, " ")
    .trim();
  const time = formats
    .map((format) => DateTime.fromFormat(tidy, format, { zone: JAPAN }))
    .find(({ isValid, year }) => isValid && year >= 2000 && year < 3000);
  refuseUnless(time, `Enter it like ${example}.`, `${example} の形式で入力してください。`);
  return time;
}

/** A slip of the year or month would otherwise publish something that nobody ever sees. */
function notPast(time, { earliest }) {
  refuseUnless(
    !earliest || time >= earliest,
    "This is in the past.",
    "過去の日時は指定できません。",
  );
  return time;
}

function readChoice(typed, { options }) {
  const chosen = options.find(([value]) => String(value) === typed);
  refuseUnless(chosen, "Choose from the list.", "一覧から選んでください。");
  return chosen[0];
}

function readFile([upload], { megabytes }) {
  refuseUnless(
    upload.size <= megabytes * MEGABYTE && upload.bytes,
    `Upload at most ${megabytes} MB.`,
    `${megabytes}MB以下のファイルを選んでください。`,
  );
  refuseUnless(upload.size > 0, "This file is empty.", "ファイルが空です。");
  return upload;
}

/**
 * A kind of field. `take(sent, body)` picks what was typed out of the request, `read(typed, field)`
 * turns that into a value, and `write(value)` turns a stored value back into what is typed.
 */
export const kindOfField = (view, kind) => (label, options) => ({
  view,
  label,
  take: asText,
  read: (typed) => typed.trim(),
  write: (value) => String(value ?? ""),
  isBlank: (typed) => (Array.isArray(typed) ? typed.length === 0 : typed.trim() === ""),
  blank: null,
  ...kind,
  ...options,
});

const drawnAs = (name, kind) => kindOfField(`/office/views/fields/${name}`, kind);

/**
 * `field.text(label, options)` and its like. A field is required unless `optional`, and then reads
 * as `blank` (null by default) when left empty. Other options: `hint`; `initial`; `width`, "half" or
 * "third"; `schema`, the JSON Schema of the value; `refused`, what to say when a rule refuses this
 * field; and `options`, a list of `[value, label]`.
 */
export const field = {
  text: drawnAs("input"),
  email: drawnAs("input", { inputMode: "email" }),
  password: drawnAs("input", { type: "password", read: (typed) => typed }),
  paragraphs: drawnAs("textarea", { read: (typed) => typed.replaceAll("\r\n", "\n").trim() }),
  integer: drawnAs("input", { inputMode: "numeric", read: readInteger }),
  decimal: drawnAs("input", { inputMode: "decimal", read: readNumber }),
  /** Reads as `YYYY-MM-DD`. Takes `earliest`, in the same form. */
  date: drawnAs("input", {
    type: "date",
    read: (typed, self) =>
      notPast(readTime(typed, ["yyyy-M-d", "yyyyMMdd"], "2027-04-01").toISODate(), self),
  }),
  /** Typed in Japan's time; reads as an ISO instant. Takes `earliest`, a Date. */
  instant: drawnAs("input", {
    type: "datetime-local",
    read: (typed, self) =>
      notPast(readTime(typed, ["yyyy-M-d H:mm", "yyyy-M-d H:mm:ss"], "2027-04-01 09:00"), self)
        .toUTC()
        .toISO(),
    write: (value) => (value ? inJapan(new Date(value)).toFormat("yyyy-MM-dd'T'HH:mm") : ""),
  }),
  checkbox: drawnAs("checkbox", {
    optional: true,
    blank: false,
    read: () => true,
    write: (value) => (value ? "on" : ""),
  }),
  select: drawnAs("select", { read: readChoice }),
  checkboxes: drawnAs("checkboxes", {
    take: (sent) => asList(sent).map(asText),
    read: (typed, self) => [...new Set(typed)].map((one) => readChoice(one, self)),
    write: (values) => (values ?? []).map(String),
    blank: [],
  }),
  /** Reads as `{name, bytes}`. Takes `megabytes` (up to 50) and `accept`. */
  file: drawnAs("input", {
    type: "file",
    megabytes: 30,
    take: (sent) => asList(sent).filter((item) => item instanceof Upload),
    read: readFile,
    write: () => [],
  }),
};
