import { invalidField } from "../../platform/fields.js";

// jsonb refuses half of a surrogate pair, which is what cutting an emoji at a limit leaves.
const tidy = (words) => words.trim().toWellFormed();

const hasRepeats = (values) => new Set(values).size < values.length;

function demand(isMet, field, problem) {
  if (!isMet) throw invalidField(field, problem);
}

/** The questions as they are stored, or a refusal that names what nobody could answer. */
export function checkQuestions(questions) {
  demand(!hasRepeats(questions.map(({ id }) => id)), "questions", "must have different ids");
  return questions.map(({ id, type, label, options = [], required = false }, index) => {
    const field = `questions.${index}`;
    const question = { id, type, label: tidy(label), required };
    demand(question.label, `${field}.label`, "must not be blank");
    if (type === "text") {
      demand(options.length === 0, `${field}.options`, "do not belong to a text question");
      return question;
    }
    const choices = options.map(tidy);
    demand(choices.length > 0 && choices.every(Boolean), `${field}.options`, "must be filled in");
    demand(!hasRepeats(choices), `${field}.options`, "must all differ");
    return { ...question, options: choices };
  });
}

function checkAnswer({ type, options }, given, field) {
  if (type === "multiple") {
    demand(Array.isArray(given), field, "must be a list of options");
    demand(!hasRepeats(given), field, "must not repeat an option");
    const chosen = options.filter((option) => given.includes(option));
    demand(chosen.length === given.length, field, "must hold only the question's options");
    return chosen;
  }
  demand(typeof given === "string", field, "must be one text");
  if (type === "text") return tidy(given);
  demand(given === "" || options.includes(given), field, "must be one of the question's options");
  return given;
}

/** The answers as they are stored: blanks left out, and choices in the questions' order. */
export function checkAnswers(questions, answers) {
  for (const id of Object.keys(answers)) {
    const isAsked = questions.some((question) => question.id === id);
    demand(isAsked, `answers.${id}`, "answers no question of this survey");
  }
  return Object.fromEntries(
    questions.flatMap((question) => {
      const { id, required } = question;
      const field = `answers.${id}`;
      const answer = Object.hasOwn(answers, id) ? checkAnswer(question, answers[id], field) : "";
      demand(answer.length > 0 || !required, field, "is required");
      return answer.length > 0 ? [[id, answer]] : [];
    }),
  );
}
