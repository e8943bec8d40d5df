import fs from "node:fs";

const files = fs.readdirSync(__dirname).filter((file) => !/^inLanguage|\.test\.js$/.test(file));

/** The `{en, ja}` that a file hands to `inLanguage`, after the files that it imports have. */
function textsOf(file) {
  const inLanguage = jest.fn((texts) => texts.en);
  jest.resetModules();
  jest.doMock("./inLanguage", () => ({ inLanguage }));
  require(`./${file}`);
  return inLanguage.mock.lastCall[0];
}

const shapeOf = (text) =>
  typeof text === "object"
    ? Object.fromEntries(Object.entries(text).map(([key, inner]) => [key, shapeOf(inner)]))
    : typeof text;

test.each(files)("%s has the same texts in both languages", (file) => {
  const { en, ja } = textsOf(file);
  expect(en).toBeDefined();
  expect(shapeOf(ja)).toEqual(shapeOf(en));
});

// A title is 22 points high and the narrowest phone gives it 284, so a 13th character is left alone.
const titlesIn = (texts) =>
  Object.entries(texts).flatMap(([key, text]) => {
    if (typeof text === "object") return titlesIn(text);
    return /title$/i.test(key) && typeof text === "string" ? text.split("\n") : [];
  });

test("each line of a Japanese title fits the narrowest phone", () => {
  const lines = files.flatMap((file) => titlesIn(textsOf(file).ja));
  expect(lines.length).toBeGreaterThan(30);
  expect(lines.filter((line) => line.length > 12)).toEqual([]);
});
