import { cursor, integer, listOf, object, uuid } from "../../platform/schemas.js";
import { getSurvey, listSurveys, refuseSurvey, submitAnswers } from "./answering.js";
import { answersSchema, surveySchema } from "./schemas.js";

export default async function surveyRoutes(app) {
  const { ctx } = app;
  const params = object({ id: uuid });

  app.get(
    "/v1/surveys",
    {
      schema: {
        summary: "Open surveys, soonest to close first",
        querystring: object({}, { cursor }),
        response: { 200: listOf(surveySchema) },
      },
    },
    ({ shopper, query }) => listSurveys(ctx, shopper.userId, query),
  );

  app.get(
    "/v1/surveys/:id",
    { schema: { summary: "A survey, open or closed", params, response: { 200: surveySchema } } },
    (request) => getSurvey(ctx, request.shopper.userId, request.params.id),
  );

  app.post(
    "/v1/surveys/:id/answers",
    {
      config: { refusals: [refuseSurvey.survey_closed] },
      schema: {
        summary: "Answer a survey and earn its points, once",
        params,
        body: object({ answers: answersSchema }),
        response: { 200: object({ awarded: integer }) },
      },
    },
    async (request) => ({
      awarded: await submitAnswers(
        ctx,
        request.shopper.userId,
        request.params.id,
        request.body.answers,
      ),
    }),
  );
}
