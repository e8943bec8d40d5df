import { randomUUID } from "node:crypto";
import { violates } from "../../platform/database.js";
import { found } from "../../platform/errors.js";
import { filledIn, instantIn, invalidField } from "../../platform/fields.js";
import { checkQuestions } from "./questions.js";

const RECORD = "id, title, questions, point_award, closes_at, withdrawn, created_at";

const valuesOf = (input) => [
  filledIn(input, "title"),
  JSON.stringify(checkQuestions(input.questions)),
  input.point_award,
  instantIn(input, "closes_at"),
];

/** A survey as staff see it, closed or withdrawn too. */
export const getSurveyRecord = async ({ db }, id) =>
  found(await db.one(`select ${RECORD} from surveys where id = $1`, [id]));

export const createSurvey = ({ db, clock }, input) =>
  db.one(
    `insert into surveys (title, questions, point_award, closes_at, created_at, id)
     values ($1, $2, $3, $4, $5, $6) returning ${RECORD}`,
    [...valuesOf(input), clock.now(), input.id ?? randomUUID()],
  );

/** Everything but the questions can still change once somebody has answered. */
export async function updateSurvey({ db }, id, input) {
  try {
    return found(
      await db.one(
        `update surveys set title = $1, questions = $2, point_award = $3, closes_at = $4
          where id = $5 returning ${RECORD}`,
        [...valuesOf(input), id],
      ),
    );
  } catch (error) {
    if (!violates(error, "answered_questions_are_frozen")) throw error;
    throw invalidField("questions", "cannot change once somebody has answered them");
  }
}

/** Hides a survey from shoppers. Its answers and the points that they earned stay. */
export const withdrawSurvey = async ({ db }, id) =>
  found(
    await db.one(`update surveys set withdrawn = true where id = $1 returning ${RECORD}`, [id]),
  );
