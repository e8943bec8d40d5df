import assert from "node:assert/strict";
import { after, test } from "node:test";
import { encodeAnything } from "../testing/bad-values.js";
import { fillEveryTable } from "../testing/every-table.js";
import { decode, signInAs } from "../testing/office.js";
import { startServer } from "../testing/servers.js";

const MARKUP = "<script>alert(1)</script>";
const BAD = ["a\0b", MARKUP, "ﷺ".repeat(3000), "9".repeat(30), "-1", "__proto__", ["1", "2"]];
const BAD_DATES = ["0000-01-01", "9999-12-31", "0000-01-01T00:00", "9999-12-31T23:59"];

const server = await startServer();
after(server.close);
const world = await fillEveryTable(server);
let { office } = world;

const all = (html, pattern) => [...html.matchAll(pattern)];
const attribute = (tag, name) => decode(new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? "");

/** What a browser would send for a form, with something typed in each blank that must be filled. */
function fieldsOf(form) {
  const controls = all(form, /<input[^>]*>|<(textarea|select)[^>]*>(.*?)<\/\1>/gs);
  const entries = controls.map(([tag, kind, inside]) => {
    const options = all(inside ?? "", /<option value="([^"]+)" *(selected)?/g);
    const chosen = (options.find(([, , isSelected]) => isSelected) ?? options[0])?.[1];
    const value =
      { select: chosen, textarea: decode(inside ?? "") }[kind] ?? attribute(tag, "value");
    return [attribute(tag, "name"), value || (/ required/.test(tag) ? "1" : "")];
  });
  return Object.fromEntries(entries.filter(([name]) => name && name !== "_csrf"));
}

/** One page of each kind that links lead to: `{path, html}`. */
async function crawl() {
  const card = await office.submit("/office/support", { email: world.holder.plastic.card_number });
  const queue = ["/office/", card.location, `/office/import-cards/${world.importId}`];
  const pages = new Map();
  for (const path of queue) {
    const kind = path.replace(/(item\/)[^/]+|[0-9a-f-]{36}|\d+/g, "$1*");
    if (pages.has(kind)) continue;
    const { html } = await office.get(path);
    pages.set(kind, { kind, path, html });
    queue.push(...all(html, /href="(\/office\/[^"?#]*)/g).map(([, href]) => href));
  }
  return [...pages.values()];
}

function* variantsOf(fields) {
  for (const [name, value] of Object.entries(fields)) {
    const isDate = /^\d{4}-\d\d-\d\d/.test(value);
    for (const bad of isDate ? [...BAD, ...BAD_DATES] : BAD) yield { ...fields, [name]: bad };
  }
}

function* attemptsOn({ path, html }) {
  const get = (fields) => {
    const pairs = Object.entries(fields).flatMap(([name, sent]) =>
      [sent].flat().map((one) => `${name}=${encodeAnything(one).slice(0, 9000)}`),
    );
    return [`${path}?${pairs.join("&")}`];
  };
  const main = /<main>.*<\/main>/s.exec(html)?.[0] ?? "";
  if (main.includes("<table")) yield* [...variantsOf({ page: "1" })].map(get);
  const id = /[0-9a-f-]{36}|(?<=item\/)[^/]+|(?<=\/)\d+/;
  if (id.test(path))
    for (const bad of BAD) yield [path.replace(id, encodeAnything(bad.slice(0, 30)))];
  for (const [form, tag] of all(main, /(<form[^>]*>).*?<\/form>/gs)) {
    const isPost = attribute(tag, "method") === "post";
    for (const fields of variantsOf(fieldsOf(form))) yield isPost ? [path, fields] : get(fields);
  }
}

const pages = await crawl();

test("links lead to the pages of every section", () => assert.ok(pages.length > 35, pages.length));

for (const page of pages) {
  test(`${page.kind} stands up to bad input`, async () => {
    const faults = [];
    for (const [path, fields] of attemptsOn(page)) {
      const reply = await (fields ? office.submit(path, fields) : office.get(path));
      if (reply.status >= 500 || reply.html.includes(MARKUP)) {
        faults.push(
          `${reply.status} ${path.slice(0, 200)} ${JSON.stringify(fields)?.slice(0, 300)}`,
        );
      }
      if (reply.location?.includes("sign-in")) office = await signInAs(server, "admin");
    }
    assert.deepEqual(faults, []);
  });
}
