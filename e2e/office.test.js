import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, japanDate } from "../server/platform/clock.js";
import { createDatabase } from "../server/testing/databases.js";
import { japaneseText, makePdf } from "../server/testing/pdfs.js";
import { runCommand, spawnServer } from "../server/testing/processes.js";
import { TEST_SECRET_KEY } from "../server/testing/servers.js";
import { startSmtp } from "../server/testing/smtp.js";
import { tillWith } from "../server/testing/tills.js";
import { button, field, launchBrowser, PHONE, text } from "./support/browser.js";

const STORES = `id,brand,店舗名,住所,緯度,経度
s1,mart,駅前店,東京都新宿区西新宿1-1,35.69,139.70
s2,mart,公園店,東京都渋谷区神南2-2,35.66,139.69
s3,mart,港店,大阪府大阪市港区築港3-3,34.65,135.43
`;
const CARD = { card_number: "0012345678901234", pin: "0420" };
const CARDS = `card_number,pin,stripe_code,balance_yen,points
${CARD.card_number},${CARD.pin},STRIPE-1,"5,000",10
`;
const NEXT_WEEK = japanDate(new Date(Date.now() + 7 * DAY));

const [database, smtp, browser] = await Promise.all([
  createDatabase(),
  startSmtp(),
  launchBrowser(),
]);
const options = { env: { SECRET_KEY: TEST_SECRET_KEY, SMTP_URL: smtp.url } };
const flags = ["--database", database.location];
const added = await runCommand(
  ["staff", "add", "chief@example.com", "--role", "admin", ...flags],
  options,
);
const server = await spawnServer(["serve", ...flags], options);
after(async () => {
  await Promise.all([browser.close(), server.stop()]);
  smtp.close();
  await database.drop();
});

const { locale, timezoneId } = PHONE;
const page = await browser.newPage({ baseURL: server.url, locale, timezoneId });
page.setDefaultTimeout(60_000);
const problems = [];
page.on("pageerror", (error) => problems.push(error.message));
page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
page.on(
  "request",
  (request) => request.url().startsWith(server.url) || problems.push(request.url()),
);

const link = (scope, name) => scope.getByRole("link", { name, exact: true });
const upload = (name, content) => ({
  name,
  mimeType: "application/octet-stream",
  buffer: Buffer.from(content),
});

async function fill(values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function openForm(section, action, values) {
  await link(page.getByRole("navigation"), section).click();
  await link(page, action).click();
  await fill(values);
}

async function save() {
  await button(page, "Save").click();
  assert.equal(await page.locator(".note[role=status]").innerText(), "Saved.");
}

async function importFile(kind, content) {
  await link(page.getByRole("navigation"), `Import ${kind}`).click();
  await field(page, "File").setInputFiles(upload(`${kind}.csv`, content));
  await button(page, "Preview").click();
  await button(page, "Import").click();
  await text(page, /^Imported (all \d+ rows|1 row)\.$/).waitFor();
}

async function publishFlyer() {
  await openForm("Flyers", "Add a flyer", { "Valid until": NEXT_WEEK });
  const pdf = makePdf([japaneseText("特売"), japaneseText("青果")]);
  await field(page, "File").setInputFiles(upload("チラシ.pdf", pdf));
  await field(page, "Prefecture").selectOption("Tokyo");
  await button(page, "Select all matches").click();
  await field(page, "Find a store").fill("公園");
  await field(page, "Find a store").press("Enter");
  await text(page, "1 found, 2 selected").waitFor();

  // Neither a refusal nor a lost connection costs the chosen file or stores.
  await button(page, "Save").click();
  await page.getByRole("alert").getByRole("link", { name: "Title" }).waitFor();
  assert.equal(await field(page, "Title").getAttribute("aria-invalid"), "true");
  await fill({ Title: "週末セール" });
  await page.context().setOffline(true);
  await button(page, "Save").click();
  await text(page, /^No answer came/).waitFor();
  await page.context().setOffline(false);
  assert.match(problems.splice(-2).join(), /status of 400.*DISCONNECTED/);
  await save();
}

async function publishSurvey() {
  await openForm("Surveys", "Add a survey", { Title: "ご意見", "Closes at": `${NEXT_WEEK}T18:00` });
  const question = (index) => page.getByRole("listitem").nth(index);
  await question(0).getByLabel("Question").fill("ひとこと");
  await field(question(0), "Free text").check();
  await field(question(0), "Must be answered").uncheck();
  await button(page, "Add a question").click();
  await question(1).getByLabel("Question").fill("満足度");
  await question(1).getByLabel("Choices").fill("満足\n不満");
  await button(question(1), "Move up").click();
  await button(page, "Add a question").click();
  await button(question(2), "Remove").click();
  await save();
}

async function signUp(email) {
  await server.api.post("/v1/auth/magic-link", { email });
  const [, code] = /app: (\d{8})/.exec(smtp.received.find(({ to }) => to === email).body);
  const { token } = (await server.api.post("/v1/auth/magic-link/redeem", { email, code })).body;
  return server.api.as(token);
}

test("under serve, staff go from an empty database to a shopper paying", async () => {
  await page.goto("/office/");
  await fill({ "E-mail": "chief@example.com", Password: /: (\S+)$/m.exec(added.output)[1] });
  await button(page, "Sign in").click();
  await text(page, /^Nothing is set up yet/).waitFor();

  await openForm("Brands", "Add a brand", { ID: "mart", Name: "みどりマート" });
  await save();
  await importFile("stores", STORES);
  await importFile("cards", CARDS);

  await openForm("Terminals", "Issue a terminal key", { Name: "1番レジ" });
  await field(page, /駅前店/).check();
  await button(page, "Issue").click();
  const till = tillWith(server.api, await field(page, "Terminal key").inputValue());

  await publishFlyer();
  await openForm("News and notices", "Add a notice", { Title: "<b>改装</b>", Text: "新装開店" });
  await field(page, /駅前店/).check();
  await save();
  await link(page, "<b>改装</b>").waitFor();
  await openForm("Coupons and rewards", "Add a coupon", {
    Title: "野菜クーポン",
    Discount: "10%引き",
    "Valid until": `${NEXT_WEEK}T21:00`,
    "Promotion code (optional)": "ＶＥＧ１０",
  });
  await field(page, "みどりマート").check();
  await save();
  await publishSurvey();

  const shopper = await signUp("shopper@example.com");
  assert.equal((await shopper.post("/v1/card", CARD)).status, 201);
  const read = async (path) => (await shopper.get(`/v1/${path}`)).body;
  const stores = await Promise.all(["s1", "s2", "s3"].map((id) => read(`stores/${id}`)));
  assert.deepEqual(
    stores.map(({ flyers, notices }) => [...flyers, ...notices].map(({ title }) => title)),
    [["週末セール", "<b>改装</b>"], ["週末セール"], []],
  );
  assert.equal((await read(`flyers/${stores[0].flyers[0].id}`)).pages.length, 2);

  const [survey] = (await read("surveys")).items;
  assert.deepEqual(survey.questions, [
    { id: "q2", type: "single", label: "満足度", options: ["満足", "不満"], required: true },
    { id: "q1", type: "text", label: "ひとこと", required: false },
  ]);
  await shopper.post(`/v1/surveys/${survey.id}/answers`, { answers: { q2: "満足" } });

  const [coupon] = (await read("coupons")).items;
  assert.equal(coupon.valid_to, `${NEXT_WEEK}T12:00:00.000Z`);
  await shopper.post(`/v1/coupons/${coupon.id}/activate`);
  const { code } = (await shopper.post("/v1/pay-codes")).body;
  assert.equal((await till.lookUp({ code })).body.coupons[0].promotion_code, "VEG10");
  assert.equal((await till.pay({ code, amount_yen: 1280 })).status, 201);
  assert.equal((await read("card/snapshot")).balance_yen, 3720);

  await link(page, "ご意見").click();
  assert.ok(await page.getByRole("textbox", { name: "Question" }).first().isDisabled());
  await link(page, "See the answers").click();
  await page.getByRole("row", { name: "満足 1 100%" }).waitFor();
  assert.deepEqual(problems, []);
});
