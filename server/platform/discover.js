import fs from "node:fs";

const importDefaults = (urls) => Promise.all(urls.map(async (url) => (await import(url)).default));

/** The default export of `features/<each>/<fileName>`, for the features that have such a file. */
export function fromEachFeature(fileName) {
  const features = new URL("../features/", import.meta.url);
  const urls = fs.readdirSync(features).map((name) => new URL(`${name}/${fileName}`, features));
  return importDefaults(urls.filter((url) => fs.existsSync(url)));
}

/** The default export of each module in a folder, in name order. */
export function fromEachFile(folder) {
  const names = fs.readdirSync(folder).filter((name) => /(?<!\.test)\.js$/.test(name));
  return importDefaults(names.sort().map((name) => new URL(name, folder)));
}
