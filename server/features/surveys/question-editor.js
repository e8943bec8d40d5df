import { asList, asText, breachOf, kindOfField, say, wrong } from "../../office/index.js";
import { surveyInputSchema } from "./schemas.js";

const { properties } = surveyInputSchema.properties.questions.items;

const TYPES = {
  single: say("Choose one", "1つ選ぶ"),
  multiple: say("Choose several", "複数選ぶ"),
  text: say("Free text", "自由記述"),
};

const PARTS = { label: say("question", "質問文"), options: say("choices", "選択肢") };

const isEmpty = ({ label, options }) => !label.trim() && !options.trim();

/** Each question's controls carry its id in their names, and the ids arrive in the page's order. */
const take = (ids, body) =>
  asList(ids).map((id) => {
    const part = (name) => asText(body[`${name}-${asText(id)}`]);
    return {
      id: asText(id),
      type: part("type"),
      label: part("label"),
      options: part("options"),
      required: part("required") !== "",
    };
  });

function readQuestion({ options: lines, ...typed }, number) {
  function refuseIf(problem, name) {
    if (!problem) return;
    const { en, ja } = PARTS[name];
    throw wrong(
      null,
      say(`Question ${number}, ${en}: ${problem.en}`, `質問${number}の${ja}：${problem.ja}`),
    );
  }
  const question = { ...typed, label: typed.label.trim() };
  refuseIf(breachOf(properties.label, question.label), "label");
  if (question.type === "text") return question;

  const options = asList(lines.split("\n").map((line) => line.trim()));
  refuseIf(breachOf({ ...properties.options, minItems: 1 }, options), "options");
  const hasRepeats = new Set(options).size < options.length;
  refuseIf(hasRepeats && say("Two are the same.", "同じものがあります。"), "options");
  return { ...question, options };
}

const write = (questions = []) =>
  questions.map(({ options = [], ...question }) => ({ ...question, options: options.join("\n") }));

const editor = kindOfField("/features/surveys/views/questions", {
  types: TYPES,
  take,
  write,
  isBlank: (typed) => typed.every(isEmpty),
  read: (typed) =>
    typed.flatMap((question, index) =>
      isEmpty(question) ? [] : readQuestion(question, index + 1),
    ),
});

const LABEL = say("Questions", "質問");
const FROZEN = say(
  "The questions cannot change, because somebody has answered them.",
  "すでに回答があるため、質問は変更できません。",
);

/** Frozen questions are drawn disabled, so the browser sends none and they read as they were. */
export const questionEditor = (frozen) =>
  frozen
    ? editor(LABEL, {
        frozen: write(frozen),
        optional: true,
        blank: frozen,
        hint: FROZEN,
        refused: FROZEN,
      })
    : editor(LABEL);
