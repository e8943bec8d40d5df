/**
 * The parts that back-office pages are made of. `features/<x>/office.js` is found by name and
 * exports one section, or an array of them; `sections/staff.js` is a full example.
 *
 *   export default {
 *     path: "/terminals",                  // under /office
 *     title: say("Terminals", "端末"),      // its menu entry; every text is a string or say(en, ja)
 *     order: 70,                           // its place in the menu
 *     role: "support",                     // who may enter besides admins; nobody, if left out
 *     params: { id: text(1, 64) },         // schemas of path parameters; `id` is a uuid by default
 *     pages: {
 *       "/": page(async (ctx, request) => ({ blocks: [links(…), await pagedTable(request, …)] })),
 *       "/new": formPage({ title, fields, submit }),
 *       "/day.csv": csvPage(async (ctx, request) => ({ name, columns, rows })),
 *     },
 *   };
 *
 * Signing in, roles, CSRF, language and error pages need no code in a section. Tests sign in and
 * submit forms with `testing/office.js`.
 */
export { audit } from "./audit.js";
export {
  block,
  facts,
  heading,
  links,
  note,
  pagedTable,
  pictures,
  progressBar,
  secret,
  table,
} from "./blocks.js";
export { contentSection, describeChanges, STATE, stateOf, TITLE } from "./content.js";
export { csvPage } from "./csv.js";
export { asList, asText, blame, field, kindOfField, wrong } from "./fields.js";
export { filter, formPage } from "./forms.js";
export { page, show } from "./page.js";
export { breachOf } from "./reading.js";
export { brandOptions, PREFECTURE_OPTIONS, storePicker } from "./store-picker.js";
export { grouped, say, yen } from "./words.js";
