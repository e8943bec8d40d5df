import { violates } from "../../platform/database.js";
import { defineRefusals, found } from "../../platform/errors.js";
import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";
import { award, withPointsLocked } from "../points/index.js";
import { checkAnswers } from "./questions.js";

export const refuseSurvey = defineRefusals({
  survey_closed: {
    status: 422,
    en: "This survey has closed.",
    ja: "このアンケートは受付を終了しました。",
  },
});

// $1 is the user and $2 the time.
const SURVEYS = `
  select s.*, s.withdrawn or s.closes_at <= $2 as closed,
         exists (select from survey_answers a where a.user_id = $1 and a.survey_id = s.id) as answered
    from surveys s`;

/** The open surveys, soonest to close first. */
export async function listSurveys({ db, clock }, userId, { cursor }) {
  const surveys = await db.rows(
    `${SURVEYS}
      where not s.withdrawn and s.closes_at > $2
        and ($3::timestamptz is null or (s.closes_at, s.id) > ($3, $4::uuid))
      order by s.closes_at, s.id limit ${PAGE_SIZE + 1}`,
    [userId, clock.now(), ...readCursor(cursor, ["instant", "uuid"])],
  );
  return toPage(surveys, (survey) => [survey.closes_at, survey.id]);
}

const findSurvey = async ({ db, clock }, userId, id) =>
  found(await db.one(`${SURVEYS} where s.id = $3`, [userId, clock.now(), id]));

export async function getSurvey(ctx, userId, id) {
  const survey = await findSurvey(ctx, userId, id);
  return found(!survey.withdrawn && survey);
}

const record = (ctx, userId, survey, answers) =>
  withPointsLocked(ctx, userId, async (ctx) => {
    const isFirst = await ctx.db.run(
      `insert into survey_answers (survey_id, user_id, questions_hash, answers, submitted_at)
       values ($1, $2, $3, $4, $5) on conflict do nothing`,
      [survey.id, userId, survey.questions_hash, JSON.stringify(answers), ctx.clock.now()],
    );
    if (!isFirst) return 0;
    return award(ctx, { userId, source: "survey", ref: survey.id, amount: survey.point_award });
  });

/** Keeps a member's first answers and returns the points given. A repeat is 0, even once closed. */
export async function submitAnswers(ctx, userId, id, answers) {
  const survey = await findSurvey(ctx, userId, id);
  if (survey.closed && !survey.answered) throw refuseSurvey.survey_closed();
  try {
    return await record(ctx, userId, survey, checkAnswers(survey.questions, answers));
  } catch (error) {
    if (!violates(error, "answered_questions_are_frozen")) throw error;
    // The questions were edited just now, so the answers are judged against the new ones.
    return submitAnswers(ctx, userId, id, answers);
  }
}
