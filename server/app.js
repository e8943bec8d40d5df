import Fastify, { LogController } from "fastify";
import { guardShopperRoutes } from "./features/cards/index.js";
import officeJobs from "./office/jobs.js";
import backOffice from "./office/routes.js";
import { allowSlowPages, connectionOptions, drainOnClose } from "./platform/connections.js";
import { fromEachFeature } from "./platform/discover.js";
import { pictureRoutes } from "./platform/files.js";
import { shedOverload } from "./platform/overload.js";
import { pageAssets } from "./platform/pages.js";
import { sendRefusal, shapeReplies } from "./platform/replies.js";
import { readRequestsStrictly } from "./platform/requests.js";
import { createScheduler } from "./platform/scheduler.js";
import { object, oneOf } from "./platform/schemas.js";
import { upkeepJobs } from "./platform/upkeep.js";

export const findJobs = async () => [
  ...upkeepJobs,
  ...officeJobs,
  ...(await fromEachFeature("jobs.js")).flat(),
];

/** Assembles the server. `extend(app)` runs before any route is added; the demo hooks in there. */
export async function buildApp(ctx, extend) {
  const app = Fastify({
    ...connectionOptions(ctx.config),
    loggerInstance: ctx.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: 64 * 1024,
    trustProxy: ctx.config.TRUST_PROXY,
    // A till's request id is up to 64 characters, each up to two UTF-16 units.
    routerOptions: { maxParamLength: 128 },
    frameworkErrors: sendRefusal,
  });
  app.decorate("ctx", ctx);
  app.decorate("scheduler", createScheduler(ctx, await findJobs()));

  readRequestsStrictly(app);
  shapeReplies(app);
  shedOverload(app);
  allowSlowPages(app);
  drainOnClose(app);
  guardShopperRoutes(app);
  await extend?.(app);

  const healthSchema = {
    summary: "Whether this instance can reach its database",
    response: { 200: object({ status: oneOf("ok") }) },
  };
  app.get("/healthz", { schema: healthSchema }, async () => {
    await ctx.db.one("select 1");
    return { status: "ok" };
  });
  app.register(pageAssets);
  app.register(backOffice);
  app.register(pictureRoutes);
  for (const routes of await fromEachFeature("routes.js")) app.register(routes);
  return app;
}
