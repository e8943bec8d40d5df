import assert from "node:assert/strict";
import { test } from "node:test";
import { answerRows, updateSurvey } from "../server/features/surveys/index.js";
import { button, field, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { server, api, newShopper } = await setStage();

const questions = [
  {
    id: "often",
    type: "single",
    label: "How often?",
    options: ["Daily", "Weekly"],
    required: true,
  },
  { id: "buys", type: "multiple", label: "What do you buy?", options: ["Fish", "Rice", "Tea"] },
  { id: "more", type: "text", label: "Anything else?" },
];
const choose = (page, role, name) => page.getByRole(role, { name, exact: true }).click();

async function openSurvey(title) {
  const survey = await api.make("surveys", { title, questions, point_award: 10 });
  const { page, member } = await newShopper();
  await button(page, "Surveys").click();
  await button(page, title).click();
  return { survey, page, member };
}

async function responsesTo({ id }) {
  const responses = [];
  for await (const { cells } of answerRows(server.ctx, id)) responses.push(cells.join("|"));
  return responses;
}

test("a survey asks for what is required, takes each kind of answer and awards", async () => {
  const { survey, page } = await openSurvey("Your shopping");
  for (const name of ["Tea", "Rice", "Fish", "Rice"]) await choose(page, "checkbox", name);
  await field(page, "Anything else?").fill("もっと魚を 🐟");
  await button(page, "Submit").click();
  await text(page, "Please answer this question.").waitFor();

  await choose(page, "radio", "Daily");
  await choose(page, "radio", "Weekly");
  await button(page, "Submit").click();
  await text(page, "You earned 10 app points.").waitFor();
  await button(page, "Done").click();
  await text(page, "Answered").waitFor();
  assert.deepEqual(await responsesTo(survey), ["Weekly|Fish\nTea|もっと魚を 🐟"]);
});

test("going back with answers typed asks first, by the app's button or the browser's", async () => {
  const { survey, page } = await openSurvey("Second thoughts");
  await field(page, "Anything else?").fill("A long story");
  await page.goBack();
  await button(page, "Cancel").click();
  assert.equal(await field(page, "Anything else?").inputValue(), "A long story");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await button(page, survey.title).waitFor();
  assert.deepEqual(await responsesTo(survey), []);
});

test("a failed submission keeps the answers, and a lost reply awards once", async () => {
  const { survey, page, member } = await openSurvey("Bad signal");
  const path = `/v1/surveys/${survey.id}/answers`;
  await choose(page, "radio", "Daily");
  await field(page, "Anything else?").fill("Kept");
  await api.put("/demo/faults", { fail: "error", path });
  await button(page, "Submit").click();
  await text(page, /busy or unavailable/).waitFor();

  await api.put("/demo/faults", { fail: "drop", path });
  await button(page, "Submit").click();
  await text(page, "Thank you").waitFor();
  assert.deepEqual(await responsesTo(survey), ["Daily||Kept"]);
  assert.equal((await member.api.get("/v1/points")).body.balance, 10);
});

test("a question edited meanwhile is asked again, and the other answers stay", async () => {
  const { survey, page } = await openSurvey("Edited");
  await choose(page, "radio", "Daily");
  await field(page, "Anything else?").fill("Kept");
  const edited = questions.with(0, { ...questions[0], options: ["Often", "Seldom"] });
  await updateSurvey(server.ctx, survey.id, { ...survey, questions: edited });
  await button(page, "Submit").click();
  await choose(page, "radio", "Often");
  await button(page, "Submit").click();
  await text(page, "Thank you").waitFor();
  assert.deepEqual(await responsesTo(survey), ["Often||Kept"]);
});
