import Ajv from "ajv";
import addFormats from "ajv-formats";
import { Refusal } from "../platform/errors.js";
import { wrong } from "./fields.js";
import { grouped, say } from "./words.js";

const ajv = addFormats(new Ajv());

const REQUIRED = say("This is required.", "必須項目です。");
const NOT_ACCEPTED = say("This is not a value that we can accept.", "この内容は登録できません。");

const BOUNDS = {
  minLength: (n) =>
    n === "1" ? REQUIRED : say(`Use at least ${n} characters.`, `${n}文字以上で入力してください。`),
  maxLength: (n) => say(`Use at most ${n} characters.`, `${n}文字以内で入力してください。`),
  minimum: (n) => say(`Enter ${n} or more.`, `${n}以上の値を入力してください。`),
  exclusiveMinimum: (n) => say(`Enter more than ${n}.`, `${n}より大きい値を入力してください。`),
  maximum: (n) => say(`Enter ${n} or less.`, `${n}以下の値を入力してください。`),
  minItems: (n) => say(`Give at least ${n}.`, `${n}件以上必要です。`),
  maxItems: (n) => say(`At most ${n} are allowed.`, `${n}件までです。`),
};

/** What is wrong with a value by its JSON Schema, in words for staff; nothing if it fits. */
export function breachOf(schema, value, otherwise = NOT_ACCEPTED) {
  if (ajv.validate(schema, value)) return undefined;
  const [{ keyword, params }] = ajv.errors;
  return BOUNDS[keyword]?.(grouped(params.limit)) ?? otherwise;
}

function readField(field, typed, schema) {
  if (field.isBlank(typed)) {
    if (field.optional) return field.blank;
    throw wrong(null, REQUIRED);
  }
  const value = field.read(typed, field);
  const breach = schema && breachOf(schema, value, field.refused);
  if (breach) throw wrong(null, breach);
  return value;
}

/** Reads every field of a sent form: `{typed, values, problems}`, each keyed by field name. */
export function readForm(fields, body, schema) {
  const form = { typed: {}, values: {}, problems: {} };
  for (const [name, field] of Object.entries(fields)) {
    form.typed[name] = field.take(body[name], body);
    try {
      const rule = field.schema ?? (field.type === "file" ? null : schema?.properties[name]);
      form.values[name] = readField(field, form.typed[name], rule);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      form.problems[name] = error.wording;
    }
  }
  return form;
}

/** Where and how a form shows a rule's refusal. The key "" is the form as a whole. */
export function problemsFrom(refusal, fields) {
  const named = refusal.details.field?.split(".")[0];
  const name = Object.hasOwn(fields, named) ? named : "";
  // The cause in `invalid_request` is English and names the API's fields, so a field may reword it.
  const reworded = refusal.code === "invalid_request" && fields[name]?.refused;
  return { [name]: reworded || say(refusal.messageIn("en"), refusal.messageIn("ja")) };
}
