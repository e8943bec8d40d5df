import { isUnreachable } from "./database.js";
import { Refusal, refuse } from "./errors.js";
import { languageOf } from "./language.js";

const SLOW_MS = 1000;
const NUL_IN_TEXT = ["22021", "22P05"];

function fromValidation({ validation: [problem], validationContext }) {
  // A path with a malformed id names nothing, the same as a well-formed id that is unknown.
  if (validationContext === "params") return refuse.not_found();
  const path = problem.instancePath.slice(1).replaceAll("/", ".");
  return refuse.invalid_request({
    cause: `${path || validationContext} ${problem.message}`,
    field: path || problem.params.missingProperty,
  });
}

/** What the caller is told for any error. Only the unexpected ones are logged. */
export function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) return fromValidation(error);
  if (error.statusCode === 404) return refuse.not_found();
  if (error.statusCode === 413) return refuse.too_large();
  if (error.statusCode < 500) return refuse.invalid_request({ cause: error.message });
  if (NUL_IN_TEXT.includes(error.code)) {
    return refuse.invalid_request({ cause: "text must not hold a NUL character" });
  }
  const about = { err: error, route: request.routeOptions.url };
  if (isUnreachable(error)) {
    request.log.warn(about, "the database is unavailable");
    return refuse.unavailable();
  }
  request.log.error(about, "a request failed");
  return refuse.internal_error();
}

export function sendRefusal(error, request, reply) {
  const refusal = toRefusal(error, request);
  if (refusal.code === "unavailable") reply.header("retry-after", 1);
  reply.code(refusal.status).send(refusal.bodyIn(languageOf(request)));
}

/** Refusals in one shape, nothing cached unless a route says so, and a log with no request data. */
export function shapeReplies(app) {
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(refuse.not_found(), request, reply));
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
  app.addHook("onResponse", (request, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    if (status >= 400 || (elapsedTime > SLOW_MS && !request.routeOptions.config.waits)) {
      const { method, routeOptions } = request;
      request.log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) });
    }
    done();
  });
}
