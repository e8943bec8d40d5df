import assert from "node:assert/strict";
import { after, test } from "node:test";
import { HOUR } from "../../platform/clock.js";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import {
  answerRows,
  countAnswers,
  getSurveyRecord,
  updateSurvey,
  withdrawSurvey,
} from "./index.js";

const server = await startServer();
const { api, ctx } = server;
after(() => server.close());

const questions = [
  { id: "shop", type: "single", label: "Where?", options: ["駅前", "Mall"], required: true },
  { id: "buys", type: "multiple", label: "What?", options: ["Fish", "Rice", "Tea"] },
  // An id that every object also inherits.
  { id: "toString", type: "text", label: "Anything else?" },
];
const OTHER_QUESTIONS = [{ id: "new", type: "text", label: "New", required: true }];

const makeSurvey = (fields) => api.make("surveys", { questions, point_award: 10, ...fields });
const answer = (member, { id }, answers = { shop: "Mall" }) =>
  member.api.post(`/v1/surveys/${id}/answers`, { answers });
const listed = async (member, { id }) =>
  (await member.api.get("/v1/surveys")).body.items.find((survey) => survey.id === id);

async function cellsOf({ id }) {
  const rows = [];
  for await (const { cells } of answerRows(ctx, id)) rows.push(cells);
  return rows;
}

test("the first answers are kept and award once", async () => {
  const [survey, member] = [await makeSurvey(), await api.member()];
  assert.equal((await listed(member, survey)).answered, false);
  assert.deepEqual((await answer(member, survey)).body, { awarded: 10 });
  assert.deepEqual((await answer(member, survey, { shop: "駅前" })).body, { awarded: 0 });
  assert.equal((await listed(member, survey)).answered, true);
  assert.deepEqual(await cellsOf(survey), [["Mall", "", ""]]);
  assertRefused(await api.get("/v1/surveys"), 401, "unauthorized");
});

test("answers that do not fit the questions are refused by name, and nothing is kept", async () => {
  const [survey, member] = [await makeSurvey(), await api.member()];
  for (const [id, answers] of [
    ["shop", { shop: undefined }],
    ["shop", { shop: "" }],
    ["shop", { shop: "Moon" }],
    ["shop", { shop: ["Mall"] }],
    ["shop", { shop: 1 }],
    ["buys", { buys: "Fish" }],
    ["buys", { buys: ["Fish", "Fish"] }],
    ["buys", { buys: ["Fish", "Cars"] }],
    ["toString", { toString: ["words"] }],
    ["toString", { toString: "あ".repeat(1001) }],
    ["extra", { extra: "words" }],
  ]) {
    const reply = await answer(member, survey, { shop: "Mall", ...answers });
    assert.equal(assertRefused(reply, 400, "invalid_request").field, `answers.${id}`);
  }
  const blank = await answer(member, await makeSurvey({ questions: OTHER_QUESTIONS }), {
    new: " 　\n",
  });
  assertRefused(blank, 400, "invalid_request");
  assert.deepEqual((await answer(member, survey)).body, { awarded: 10 });
});

test("a closed or withdrawn survey takes no new answers, but a retry still ends well", async () => {
  const closing = await makeSurvey({ closes_at: ctx.clock.after(HOUR) });
  const withdrawn = await makeSurvey();
  const [early, late] = [await api.member(), await api.member()];
  await answer(early, closing);
  await withdrawSurvey(ctx, withdrawn.id);
  await api.advance(3600);

  for (const survey of [closing, withdrawn]) {
    assertRefused(await answer(late, survey), 422, "survey_closed");
    assert.equal(await listed(late, survey), undefined);
  }
  assert.deepEqual((await answer(early, closing)).body, { awarded: 0 });
  assert.equal((await late.api.get(`/v1/surveys/${closing.id}`)).body.closed, true);
  assertRefused(await late.api.get(`/v1/surveys/${withdrawn.id}`), 404, "not_found");
});

test("questions that nobody could answer are refused", async () => {
  const [single] = questions;
  for (const [field, bad] of [
    ["questions", []],
    ["questions", [single, single]],
    ["questions.0.label", [{ ...single, label: " " }]],
    ["questions.0.options", [{ ...single, options: undefined }]],
    ["questions.0.options", [{ ...single, options: ["A", " A"] }]],
    ["questions.0.options", [{ ...single, type: "text" }]],
  ]) {
    const reply = await api.post("/demo/surveys", { questions: bad });
    assert.equal(assertRefused(reply, 400, "invalid_request").field, field);
  }
});

test("the questions freeze at the first answer, and the rest can still change", async () => {
  const survey = await makeSurvey({ questions: OTHER_QUESTIONS });
  await updateSurvey(ctx, survey.id, { ...survey, questions });
  await answer(await api.member(), survey);
  await assert.rejects(updateSurvey(ctx, survey.id, survey), (refusal) => {
    return refusal.details.field === "questions";
  });
  const renamed = await updateSurvey(ctx, survey.id, { ...survey, questions, title: "Renamed" });
  assert.equal(renamed.title, "Renamed");
});

test("of an edit and a first answer at once, exactly one wins", onlyOnPostgres, async () => {
  const member = await api.member();
  for (let round = 0; round < 40; round++) {
    const survey = await makeSurvey();
    const answering = answer(member, survey);
    // The edit falls earlier or later in the answer's work from round to round.
    for (let wait = 0; wait < round % 20; wait++) await ctx.db.one("select 1");
    const isEdited = await updateSurvey(ctx, survey.id, { ...survey, questions: OTHER_QUESTIONS })
      .then(() => true)
      .catch((refusal) => assert.equal(refusal.code, "invalid_request"));
    assert.equal((await answering).status, isEdited ? 400 : 200);
    const [first] = (await getSurveyRecord(ctx, survey.id)).questions;
    const { total } = await countAnswers(ctx, survey.id);
    assert.deepEqual([first.id, total], isEdited ? ["new", 0] : ["shop", 1]);
  }
});

test("twenty submissions at once award once", onlyOnPostgres, async () => {
  const [survey, member] = [await makeSurvey(), await api.member()];
  const replies = await Promise.all(Array.from({ length: 20 }, () => answer(member, survey)));
  assert.deepEqual(replies.map(({ body }) => body.awarded).sort(), [...Array(19).fill(0), 10]);
});

test("results count each option and give a row for each response", async () => {
  const survey = await makeSurvey();
  for (const answers of [
    { shop: "Mall", buys: ["Tea", "Fish"], toString: ' 安い, "good" \ud83d' },
    { shop: "Mall", buys: ["Tea"], toString: "" },
    { shop: "駅前", buys: [] },
  ]) {
    assert.equal((await answer(await api.member(), survey, answers)).status, 200);
    await api.advance(1);
  }
  const results = await countAnswers(ctx, survey.id);
  const tally = ({ answered, counts }) => [answered, counts.map(({ count }) => count)];
  assert.equal(results.total, 3);
  assert.deepEqual(results.questions.map(tally), [
    [3, [1, 2]],
    [2, [1, 0, 2]],
    [1, []],
  ]);
  assert.deepEqual(await cellsOf(survey), [
    ["Mall", "Fish\nTea", '安い, "good" \ufffd'],
    ["Mall", "Tea", ""],
    ["駅前", "", ""],
  ]);
});

test("the rows run on past one batch, even when all share an instant", async () => {
  const survey = await makeSurvey({ questions: OTHER_QUESTIONS });
  await ctx.db.run(
    `with crowd as (
       insert into users (email, created_at, referral_code, language)
       select n || '@crowd.example', $2, 'crowd' || n, 'ja' from generate_series(1, 4001) n
       returning id, email)
     insert into survey_answers (survey_id, user_id, questions_hash, answers, submitted_at)
     select s.id, crowd.id, s.questions_hash, jsonb_build_object('new', email), $2
       from crowd, surveys s where s.id = $1`,
    [survey.id, ctx.clock.now()],
  );
  const cells = (await cellsOf(survey)).flat();
  assert.deepEqual([cells.length, new Set(cells).size], [4001, 4001]);
});
