import Ajv from "ajv";
import addFormats from "ajv-formats";
import { refuse } from "./errors.js";

const createAjv = (coerceTypes) =>
  addFormats(new Ajv({ coerceTypes, useDefaults: true, removeAdditional: true }));

/** Whether a path is of the JSON API, for phones or for tills. */
export const isApiPath = (path) => /^(\/till)?\/v1\//.test(path);

/** A path or query is text, so it is coerced. */
function fromText(coerce, check) {
  return (values) => {
    if (!coerce(values)) return { error: coerce.errors };
    // Ajv turns "1e400" into Infinity and then skips the number's bounds.
    return check(values) || { error: check.errors };
  };
}

/** How requests are read: JSON bodies are never coerced, and a missing body counts as `{}`. */
export function readRequestsStrictly(app) {
  const [exact, coercing] = [createAjv(false), createAjv(true)];
  app.setValidatorCompiler(({ schema, httpPart }) =>
    httpPart === "body"
      ? exact.compile(schema)
      : fromText(coercing.compile(schema), exact.compile(schema)),
  );

  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, {}) : parseJson(request, body, done),
  );
  // Some HTTP clients label a missing body as a form.
  app.addContentTypeParser("*", { parseAs: "string" }, (request, body, done) =>
    done(body ? refuse.invalid_request({ cause: "the body must be application/json" }) : null),
  );
  app.addHook("preValidation", (request, reply, done) => {
    if (request.body === undefined) request.body = {};
    // An empty value, as in `?brand_id=`, means that none was given.
    const { query } = request;
    for (const name in query) if (query[name] === "") delete query[name];
    done();
  });
}

/** The bearer token of a request, or a 401. */
export function bearerOf(request) {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw refuse.unauthorized();
  return token;
}
