import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import view from "@fastify/view";
import { Eta } from "eta";

const here = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const folderOf = (file) => path.dirname(createRequire(import.meta.url).resolve(file));

/**
 * Gives a scope security headers and `reply.view("features/x/views/name", data)`. The JSON routes
 * go without, since the headers would cost them a third of their speed and protect nothing there.
 */
export async function servePages(scope) {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      directives: { upgradeInsecureRequests: null, fontSrc: ["'self'"], styleSrc: ["'self'"] },
    },
  });
  await scope.register(view, { engine: { eta: new Eta() }, root: here(".."), production: true });
}

/** The style sheets and fonts of every server-rendered page, under /assets/. */
export async function pageAssets(app) {
  await app.register(fastifyStatic, {
    prefix: "/assets/",
    maxAge: "1h",
    root: [
      here("public"),
      folderOf("@picocss/pico/css/pico.min.css"),
      folderOf("@fontsource/poppins/files/poppins-latin-400-normal.woff2"),
      folderOf("@fontsource/league-spartan/files/league-spartan-latin-700-normal.woff2"),
    ],
  });
}
