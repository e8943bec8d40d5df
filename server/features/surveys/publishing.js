import { violates } from "../../platform/database.js";
import { found, refuse } from "../../platform/errors.js";
import { checkQuestions } from "./questions.js";

const RECORD = "id, title, questions, point_award, closes_at, withdrawn, created_at";

function valuesOf({ title, questions, point_award, closes_at }) {
  if (!title.trim()) {
    throw refuse.invalid_request({ cause: "title must not be blank", field: "title" });
  }
  return [title.trim(), JSON.stringify(checkQuestions(questions)), point_award, closes_at];
}

/** A survey as staff see it, closed or withdrawn too. */
export const getSurveyRecord = async ({ db }, id) =>
  found(await db.one(`select ${RECORD} from surveys where id = $1`, [id]));

export const createSurvey = ({ db, clock }, input) =>
  db.one(
    `insert into surveys (title, questions, point_award, closes_at, created_at)
     values ($1, $2, $3, $4, $5) returning ${RECORD}`,
    [...valuesOf(input), clock.now()],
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
    throw refuse.invalid_request({
      cause: "questions cannot change once somebody has answered them",
      field: "questions",
    });
  }
}

/** Hides a survey from shoppers. Its answers and the points that they earned stay. */
export const withdrawSurvey = async ({ db }, id) =>
  found(
    await db.one(`update surveys set withdrawn = true where id = $1 returning ${RECORD}`, [id]),
  );
