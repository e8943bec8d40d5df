import {
  arrayOf,
  between,
  boolean,
  instant,
  integer,
  object,
  oneOf,
  string,
  text,
  uuid,
} from "../../platform/schemas.js";

const MOST_QUESTIONS = 50;
const MOST_OPTIONS = 50;

const questionSchema = object(
  {
    id: { type: "string", pattern: "^[A-Za-z0-9][A-Za-z0-9_-]{0,39}$" },
    type: oneOf("single", "multiple", "text"),
    label: text(1, 300),
  },
  { options: arrayOf(text(1, 100), { maxItems: MOST_OPTIONS }), required: boolean },
);

export const surveyInputSchema = object({
  title: text(1, 200),
  questions: arrayOf(questionSchema, { minItems: 1, maxItems: MOST_QUESTIONS }),
  point_award: between(0, 100_000),
  closes_at: instant,
});

export const answersSchema = {
  type: "object",
  maxProperties: MOST_QUESTIONS,
  additionalProperties: {
    anyOf: [text(0, 1000), arrayOf(text(1, 100), { maxItems: MOST_OPTIONS })],
  },
};

export const surveySchema = object({
  id: uuid,
  title: string,
  questions: arrayOf(questionSchema),
  point_award: integer,
  closes_at: instant,
  closed: boolean,
  answered: boolean,
});
