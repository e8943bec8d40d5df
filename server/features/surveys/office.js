import {
  contentSection,
  csvPage,
  facts,
  field,
  heading,
  links,
  note,
  page,
  say,
  STATE,
  stateOf,
  table,
  TITLE,
} from "../../office/index.js";
import { fitsPattern } from "../../platform/paging.js";
import { createSurvey, getSurveyRecord, updateSurvey, withdrawSurvey } from "./publishing.js";
import { questionEditor } from "./question-editor.js";
import { answerRows, countAnswers } from "./results.js";
import { surveyInputSchema } from "./schemas.js";

const ANSWERS = say("Answers", "回答数");
const CLOSES = say("Closes at", "締切日時");
const POINTS = say("Points for answering", "回答ポイント");

const answersOf = ({ id }) => `/office/surveys/item/${id}/answers`;

const isAnswered = ({ db }, { id }) =>
  db.one("select from survey_answers where survey_id = $1 limit 1", [id]);

function describeQuestion({ label, type, answered, counts }) {
  const share = ({ count }) => `${answered && Math.round((100 * count) / answered)}%`;
  const columns = [
    { label: say("Choice", "選択肢"), value: (row) => row.option },
    { label: ANSWERS, value: (row) => row.count, numeric: true },
    { label: say("Share", "割合"), value: share, numeric: true },
  ];
  const written = say(
    `Written answers: ${answered}. Read them in the CSV.`,
    `記述回答 ${answered}件。内容はCSVでご覧ください。`,
  );
  return [heading(label), type === "text" ? note(written) : table(columns, counts)];
}

const answers = page(async (ctx, { params: { id } }) => {
  const survey = await getSurveyRecord(ctx, id);
  const { total, questions } = await countAnswers(ctx, id);
  return {
    title: survey.title,
    blocks: [
      facts([ANSWERS, total], [CLOSES, survey.closes_at]),
      links({ label: say("Download CSV", "CSVをダウンロード"), href: `${answersOf(survey)}.csv` }),
      ...questions.flatMap(describeQuestion),
    ],
  };
});

const download = csvPage(async (ctx, { params: { id } }) => {
  const { questions } = await getSurveyRecord(ctx, id);
  return {
    name: `survey-${id}`,
    columns: [
      { label: say("Submitted at", "回答日時"), value: (row) => row.submitted_at },
      ...questions.map(({ label }, index) => ({ label, value: (row) => row.cells[index] })),
    ],
    rows: answerRows(ctx, id),
  };
});

export default contentSection({
  path: "/surveys",
  title: say("Surveys", "アンケート"),
  noun: say("a survey", "アンケート"),
  order: 16,
  pages: { "/item/:id/answers": answers, "/item/:id/answers.csv": download },
  columns: ({ clock }) => [
    { label: TITLE, value: (row) => row.title },
    { label: CLOSES, value: (row) => row.to },
    { label: ANSWERS, value: (row) => row.answers, href: answersOf, numeric: true },
    { label: STATE, value: (row) => stateOf(clock.now(), row) },
  ],
  rows: ({ db }, { pattern, limit, offset }) =>
    db.rows(
      `select id, title, closes_at as "to", withdrawn,
              (select count(*) from survey_answers where survey_id = s.id) as answers
         from surveys s where ${fitsPattern("title")}
        order by created_at desc, id limit $2 offset $3`,
      [pattern, limit, offset],
    ),
  schema: surveyInputSchema,
  above: (ctx, survey) => [
    links({ label: say("See the answers", "回答を見る"), href: answersOf(survey) }),
  ],
  fields: async (ctx, survey) => ({
    title: field.text(TITLE),
    closes_at: field.instant(CLOSES, { earliest: !survey && ctx.clock.now(), width: "half" }),
    point_award: field.integer(POINTS, { initial: 10, width: "half" }),
    questions: questionEditor(survey && (await isAnswered(ctx, survey)) && survey.questions),
  }),
  find: getSurveyRecord,
  create: createSurvey,
  update: (ctx, { id }, values) => updateSurvey(ctx, id, values),
  withdraw: withdrawSurvey,
  withdrawing: say(
    "It leaves the app. Its answers, and the points that they earned, are kept. This cannot be undone.",
    "アプリに表示されなくなります。回答と付与済みのポイントは残ります。元には戻せません。",
  ),
});
