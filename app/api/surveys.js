import { call } from "./client";

export const surveysRead = { url: "/v1/surveys" };

export const surveyRead = (id) => ({ url: `/v1/surveys/${encodeURIComponent(id)}` });

export const postAnswers = (id, answers) =>
  call({ method: "post", url: `${surveyRead(id).url}/answers`, data: { answers } });
