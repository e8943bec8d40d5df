import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { fromEachFeature, fromEachFile } from "../platform/discover.js";
import { refuse } from "../platform/errors.js";
import { languageOf } from "../platform/language.js";
import { servePages } from "../platform/pages.js";
import { toRefusal } from "../platform/replies.js";
import { uuid } from "../platform/schemas.js";
import { links, note } from "./blocks.js";
import { cookieOptions } from "./cookies.js";
import { admitStaff, mayEnter, readStaffRequests, refuseOffice } from "./guards.js";
import { linkWith, show } from "./page.js";
import { ROLES } from "./staff.js";
import { say, wordIn } from "./words.js";

const YEAR_SECONDS = 365 * 24 * 3600;

async function findSections() {
  const own = await fromEachFile(new URL("sections/", import.meta.url));
  return [...own, ...(await fromEachFeature("office.js"))]
    .flat()
    .map((section) => ({ role: "admin", href: `/office${section.path}`, ...section }))
    .sort((a, b) => (a.order ?? 0) - (b.order ?? 0));
}

function chooseLanguage(request, reply) {
  const known = (language) => (["ja", "en"].includes(language) ? language : null);
  const asked = known(request.query.language);
  if (asked) {
    reply.setCookie("office_language", asked, { ...cookieOptions(request), maxAge: YEAR_SECONDS });
  }
  return asked ?? known(request.cookies.office_language) ?? languageOf(request);
}

/** What every template can use. */
function localsOf(request, reply, sections) {
  const language = chooseLanguage(request, reply);
  return {
    language,
    request,
    roles: ROLES,
    say: (en, ja) => say(en, ja)[language],
    t: (value) => wordIn(language, value),
    switchLink: linkWith(request, { language: language === "ja" ? "en" : "ja" }),
    menu: () => sections.filter(({ order, role }) => order && mayEnter(request.staff, role)),
  };
}

function showRefusal(error, request, reply) {
  const isCsrf = error.code?.startsWith?.("FST_CSRF");
  const refusal = isCsrf ? refuseOffice.stale_form() : toRefusal(error, request);
  return show(reply.code(refusal.status), {
    title: say("That did not work", "処理できませんでした"),
    blocks: [
      note(refusal.messageIn(reply.locals.language), "bad"),
      links({ label: say("Back to the start", "トップへ戻る"), href: "/office/" }),
    ],
  });
}

function addSection(office, section) {
  const params = { type: "object", properties: { id: uuid, ...section.params } };
  for (const [path, handlers] of Object.entries(section.pages)) {
    for (const [method, handle] of Object.entries(handlers)) {
      office.route({
        method,
        url: path === "/" ? section.path || "/" : section.path + path,
        schema: { hide: true, params },
        config: { role: section.role, section },
        handler: (request, reply) => handle(office.ctx, request, reply),
      });
    }
  }
}

async function pages(office) {
  const sections = await findSections();
  await servePages(office);
  await readStaffRequests(office);
  office.addHook("onRequest", async (request, reply) => {
    reply.locals = localsOf(request, reply, sections);
  });
  office.addHook("onRequest", admitStaff);
  office.setErrorHandler(showRefusal);
  office.setNotFoundHandler((request, reply) => showRefusal(refuse.not_found(), request, reply));
  for (const section of sections) addSection(office, section);
}

export default async function backOffice(app) {
  await app.register(fastifyStatic, {
    prefix: "/assets/office/",
    root: fileURLToPath(new URL("public", import.meta.url)),
  });
  await app.register(pages, { prefix: "/office" });
}
