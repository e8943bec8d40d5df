import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { startServer } from "../server/testing/servers.js";
import { button, signIn, text } from "./support/browser.js";
import { scanPicture, scanScreen } from "./support/scanner.js";
import { setStage } from "./support/stage.js";

const { server, api, newPage, newShopper } = await setStage();

const barcodeOn = (page) => page.getByRole("img", { name: /^(Member barcode|会員バーコード)$/ });
const SYMBOLOGIES = { code128: "Code128", codabar: "Codabar", itf: "ITF" };
const SCREENS = [
  [320, 568],
  [360, 780],
  [412, 915],
  [768, 1024],
  [1024, 1366],
];

/** The widths in pixels of the light and dark runs across the barcode, which must be pure. */
async function runsAcross(png, y) {
  const { data, info } = await sharp(png).greyscale().raw().toBuffer({ resolveWithObject: true });
  const row = [...data.subarray(y * info.width, (y + 1) * info.width)];
  assert.deepEqual([...new Set(row)].sort(), [0, 255]);
  return row
    .map((level) => (level ? 0 : 1))
    .join("")
    .match(/0+|1+/g)
    .map((run) => run.length);
}

async function assertScans(page, { format, number, modules, ratio, width }) {
  const box = await barcodeOn(page).boundingBox();
  const png = await page.screenshot();
  const [before, ...runs] = await runsAcross(png, Math.round((box.y + box.height / 2) * ratio));
  const after = runs.pop();
  const moduleWidth = runs.reduce((sum, run) => sum + run) / modules.length;
  assert.ok(Number.isInteger(moduleWidth), `${moduleWidth} pixels a module`);
  assert.deepEqual(
    runs,
    modules.match(/0+|1+/g).map((run) => run.length * moduleWidth),
  );
  assert.ok(Math.min(before, after) >= 10 * moduleWidth - 1, "ten modules of quiet zone");
  const pointsPerMillimetre = (width >= 600 ? 132 : 153) / 25.4;
  assert.ok((moduleWidth * modules.length) / ratio / pointsPerMillimetre <= 55);
  assert.ok(box.width / pointsPerMillimetre <= 60);

  const shaky = await sharp(png)
    .rotate(5, { background: "white" })
    .blur(ratio * 0.4)
    .png()
    .toBuffer();
  for (const picture of [png, shaky]) {
    assert.equal(
      (await scanPicture(picture))[format]?.replace(/^A|A$/g, ""),
      number,
      `${format} at ${width}`,
    );
  }
}

for (const ratio of [2, 2.625, 3]) {
  test(`every symbology scans on every screen at pixel ratio ${ratio}, blurred and tilted too`, async (t) => {
    t.after(() => (server.ctx.config.MEMBER_BARCODE = "code128"));
    const { page, member } = await newShopper(
      { card: { card_number: `00${ratio * 1000}7391805264` } },
      { deviceScaleFactor: ratio, colorScheme: "dark" },
    );
    for (const [symbology, format] of Object.entries(SYMBOLOGIES)) {
      // The changed setting reaches the phone at its next refresh.
      server.ctx.config.MEMBER_BARCODE = symbology;
      const { barcode } = (await member.api.get("/v1/card/member")).body;
      await page.goto("/app/card/member");
      await page.waitForFunction(
        (modules) => localStorage["member-card"]?.includes(modules),
        barcode.modules,
      );
      for (const [width, height] of SCREENS) {
        await page.setViewportSize({ width, height });
        await page.evaluate(
          () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
        );
        const modules = barcode.modules.replace(/0+$/, "");
        await assertScans(page, { format, number: member.card.card_number, modules, ratio, width });
      }
    }
  });
}

test("Codabar's start and stop letters are a setting", async (t) => {
  const other = await startServer({
    settings: { MEMBER_BARCODE: "codabar", CODABAR_LETTERS: "BD" },
  });
  t.after(other.close);
  const member = await other.api.member({ card: {} });
  assert.equal(
    (await member.api.get("/v1/card/member")).body.barcode.text,
    `B${member.card.card_number}D`,
  );
});

test("the card shows after a restart while the server hangs, marked as perhaps out of date", async () => {
  const { page, member } = await newShopper({ card: { balance_yen: 12_480 } });
  await page.waitForFunction(() => localStorage["member-card"]);
  await api.put("/demo/faults", { fail: "hang" });
  await page.reload();
  await button(page, "Member card").click();
  await text(page, /may be out of date/).waitFor();
  await text(page, "¥12,480").waitFor();
  assert.equal((await scanScreen(page)).Code128, member.card.card_number);
});

test("a frozen card says so and whom to contact", async (t) => {
  server.ctx.config.SUPPORT_CONTACT = "0120-000-000";
  t.after(() => (server.ctx.config.SUPPORT_CONTACT = ""));
  const { page, member } = await newShopper({ card: {} });
  await api.put(`/demo/cards/${member.card.card_number}`, { frozen: true });
  await button(page, "Member card").click();
  await text(page, "This card is frozen. Contact 0120-000-000.").waitFor();
});

test("at twice the text size nothing overlaps or squeezes the barcode", async () => {
  const { page, member } = await newShopper(
    { card: { balance_yen: 100_000 } },
    { viewport: { width: 320, height: 568 } },
  );
  await page.goto("/app/card/member");
  await text(page, "¥100,000").waitFor();
  const before = await barcodeOn(page).boundingBox();
  const boxes = await page.evaluate(() => {
    const texts = [...document.querySelectorAll("[dir=auto]")].filter(
      (node) => node.offsetParent && !node.closest("[aria-hidden=true], [role=tablist]"),
    );
    for (const node of texts) {
      const { fontSize, lineHeight } = getComputedStyle(node);
      Object.assign(node.style, {
        fontSize: `calc(2 * ${fontSize})`,
        lineHeight: `calc(2 * ${lineHeight})`,
      });
    }
    return [...texts, document.querySelector("[role=img]")].map((node) =>
      node.getBoundingClientRect().toJSON(),
    );
  });
  const overlap = (a, b) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  assert.ok(boxes.length >= 7);
  assert.deepEqual(
    boxes.filter(
      (box) => box.right > 320 || boxes.some((other) => other !== box && overlap(box, other)),
    ),
    [],
  );
  assert.deepEqual([boxes.at(-1).width, boxes.at(-1).height], [before.width, before.height]);
  assert.equal((await scanScreen(page)).Code128, member.card.card_number);
});

test("Home's card block keeps its height while loading and remembers the eye", async () => {
  const member = await api.member({ password: "a test password", card: { balance_yen: 12_480 } });
  const page = await newPage();
  let release;
  const isReleased = new Promise((resolve) => (release = resolve));
  await page.route("**/v1/home", (route) => isReleased.then(() => route.continue()));
  await signIn(page, member.user.email);
  const loading = await button(page, "Member card").boundingBox();
  release();
  await text(page, "¥12,480").waitFor();
  assert.deepEqual(await button(page, "Member card").boundingBox(), loading);

  await button(page, "Hide amounts").click();
  await page.reload();
  await button(page, "Show amounts").waitFor();
  await text(page, /^Updated/).waitFor();
  assert.equal(await page.getByText("¥12,480").count(), 0);
});
