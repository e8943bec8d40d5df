import assert from "node:assert/strict";
import { test } from "node:test";
import { button, field, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { newShopper } = await setStage();

test("Acceptance check 11: Health permission", async () => {
  const { page } = await newShopper();
  await button(page, "Health").click();
  await text(page, /^Allow this app to read your health data in settings/).waitFor();
  const weight = field(page, /^Weight, /);
  assert.equal(await weight.count(), 0);

  await button(page, "Open settings").click();
  await field(page, "Allow health data").check();
  await button(page, "OK").click();
  assert.match(await weight.innerText(), /62\.4 kg/);
  assert.match(await field(page, /^BMI, /).innerText(), /22\.1.*Calculated/s);
  await page.getByRole("img", { name: "Weight went from 63.8 kg to 62.4 kg" }).waitFor();

  await button(page, "Open settings").click();
  await field(page, "Allow health data").uncheck();
  await text(page, "Health access is off").waitFor();
  assert.equal(await weight.count(), 0);
});
