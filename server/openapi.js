import fs from "node:fs";
import swagger from "@fastify/swagger";
import { buildApp } from "./app.js";
import { loadConfig } from "./platform/config.js";
import { refuse } from "./platform/errors.js";
import { createLog } from "./platform/log.js";
import { isApiPath } from "./platform/requests.js";
import { object, string } from "./platform/schemas.js";

const { unauthorized, card_required, invalid_request, not_found, too_large, unavailable } = refuse;
const session = { session: [] };

const ACCESS = {
  guest: { security: [], refusals: [], description: "Open to guests." },
  optional: {
    security: [{}, session],
    refusals: [unauthorized],
    description: "Open to guests. With a session, the reply is about that member.",
  },
  member: { security: [session], refusals: [unauthorized], description: "Needs a session." },
  card: {
    security: [session],
    refusals: [unauthorized, card_required],
    description: "Needs a session whose account has a registered card.",
  },
  terminal: {
    security: [{ terminal: [] }],
    refusals: [unauthorized],
    description: "Needs a terminal's key.",
  },
};

function refusalReplies({ params, querystring, body }, { access, refusals = [] }) {
  const all = [
    ...ACCESS[access].refusals,
    (querystring || body) && invalid_request,
    params && not_found,
    body && too_large,
    ...refusals,
    unavailable,
  ].filter(Boolean);
  const replies = {};
  for (const { status } of all) {
    const codes = [...new Set(all.filter((one) => one.status === status).map(({ code }) => code))];
    replies[status] = { description: codes.join(", "), $ref: "Refusal#" };
  }
  return replies;
}

/** OpenAPI 3.0 has no `dependencies`, so they are put in words. */
function withoutDependencies(part) {
  if (!part?.dependencies) return [part];
  const { dependencies, ...rest } = part;
  return [rest, ...Object.entries(dependencies).map(([a, b]) => `\`${a}\` needs \`${b}\`.`)];
}

function describeRoute({ schema, url, route: { config } }) {
  if (!isApiPath(url)) return { url, schema: { ...schema, hide: url !== "/healthz" } };
  const { security, description } = ACCESS[config.access];
  const [body, ...bodyNotes] = withoutDependencies(schema.body);
  const [querystring, ...queryNotes] = withoutDependencies(schema.querystring);
  return {
    url,
    schema: {
      ...schema,
      body,
      querystring,
      tags: [config.access === "terminal" ? "till" : url.split("/")[2]],
      description: [description, ...bodyNotes, ...queryNotes].join(" "),
      security,
      response: { ...schema.response, ...refusalReplies(schema, config) },
    },
  };
}

async function addSwagger(app) {
  const { version } = JSON.parse(fs.readFileSync(new URL("../package.json", import.meta.url)));
  const bearer = (description) => ({ type: "http", scheme: "bearer", description });
  const error = { ...object({ code: string, message: string }), additionalProperties: true };
  app.addSchema({ $id: "Refusal", ...object({ error }) });
  await app.register(swagger, {
    refResolver: { buildLocalReference: ({ $id }) => $id },
    transform: describeRoute,
    openapi: {
      openapi: "3.0.3",
      info: {
        title: "Retail Group Loyalty",
        version,
        description:
          "The API for phones (/v1) and tills (/till/v1). A refusal's description lists its codes. docs/api.md has the conventions.",
      },
      components: {
        securitySchemes: {
          session: bearer("The token from signing in."),
          terminal: bearer("A key issued in the back office."),
        },
      },
    },
  });
}

/** The OpenAPI document, from the routes' own schemas. It needs no database. */
export async function describeApi() {
  const ctx = { config: loadConfig(), log: createLog("silent"), keyedHash: () => Buffer.alloc(32) };
  const app = await buildApp(ctx, addSwagger);
  await app.ready();
  // OpenAPI 3.0 allows no empty `required`.
  const tidy = (key, value) => (key === "required" && value.length === 0 ? undefined : value);
  const { paths, ...document } = JSON.parse(JSON.stringify(app.swagger(), tidy));
  await app.close();
  const inOrder = Object.keys(paths).sort();
  return { ...document, paths: Object.fromEntries(inOrder.map((path) => [path, paths[path]])) };
}
