import { getSurveyRecord } from "./publishing.js";

const BATCH = 2000;
const FIRST_KEY = ["-infinity", "00000000-0000-0000-0000-000000000000"];

/** `{total, questions}`: each question with its `answered` count and `counts: [{option, count}]`. */
export async function countAnswers(ctx, id) {
  const { questions } = await getSurveyRecord(ctx, id);
  const textIds = questions.filter(({ type }) => type === "text").map((question) => question.id);
  // One statement, so that the counts agree with the total. Texts are counted without their words.
  const groups = await ctx.db.rows(
    `select q.key, case when q.key <> all ($2) then q.value end as answer, count(*)
       from survey_answers a, jsonb_each(a.answers) q where a.survey_id = $1 group by 1, 2
     union all
     select null, null, count(*) from survey_answers where survey_id = $1`,
    [id, textIds],
  );
  const sum = (rows) => rows.reduce((total, { count }) => total + count, 0);
  return {
    total: sum(groups.filter(({ key }) => key === null)),
    questions: questions.map((question) => {
      const own = groups.filter(({ key }) => key === question.id);
      const counts = (question.options ?? []).map((option) => ({
        option,
        count: sum(own.filter(({ answer }) => [answer].flat().includes(option))),
      }));
      return { ...question, answered: sum(own), counts };
    }),
  };
}

/**
 * Yields `{submitted_at, cells}` for each response, oldest first and a batch at a time. `cells` has
 * one text for each question, with several choices on a line each. No row names its member.
 */
export async function* answerRows(ctx, id) {
  const { questions } = await getSurveyRecord(ctx, id);
  let after = FIRST_KEY;
  while (after) {
    const batch = await ctx.db.rows(
      `select submitted_at, user_id, answers from survey_answers
        where survey_id = $1 and (submitted_at, user_id) > ($2, $3)
        order by submitted_at, user_id limit ${BATCH}`,
      [id, ...after],
    );
    for (const { submitted_at, answers } of batch) {
      const cellOf = ({ id }) =>
        Object.hasOwn(answers, id) ? [answers[id]].flat().join("\n") : "";
      yield { submitted_at, cells: questions.map(cellOf) };
    }
    const last = batch[BATCH - 1];
    after = last && [last.submitted_at, last.user_id];
  }
}
