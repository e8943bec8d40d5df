import words from "../../strings/common";

const forMembers = { needs: "account", title: words.surveys };

export default [
  {
    ...forMembers,
    name: "Surveys",
    path: "surveys",
    load: () => require("./SurveysScreen").default,
  },
  {
    ...forMembers,
    name: "Survey",
    path: "surveys/:id",
    load: () => require("./SurveyScreen").default,
  },
];
