import { buildApp } from "./app.js";
import { OperatorError } from "./platform/errors.js";

async function bind(server, host, port, portSetting) {
  try {
    await server.listen({ host, port });
  } catch (error) {
    if (error.syscall !== "listen") throw error;
    throw new OperatorError(
      `Cannot listen on ${host} port ${port} (${error.code}). Choose another with ${portSetting}.`,
    );
  }
}

/** Listens and runs the jobs. `close()` lets requests and jobs finish, then closes the database. */
export async function listen(ctx, extend) {
  const { config } = ctx;
  let metrics;
  const app = await buildApp(ctx, async (app) => {
    if (config.METRICS_PORT !== undefined) {
      metrics = (await import("./platform/metrics.js")).createMetricsServer(app);
    }
    await extend?.(app);
  });
  async function close() {
    await Promise.all([app.close(), app.scheduler.stop(), metrics?.close()]);
    await ctx.db.close();
  }
  try {
    if (metrics) await bind(metrics, config.METRICS_HOST, config.METRICS_PORT, "METRICS_PORT");
    await bind(app, config.HOST, config.PORT, "--port");
  } catch (error) {
    await close();
    throw error;
  }
  if (metrics) ctx.log.info(`Metrics are at ${metrics.listeningOrigin}/metrics`);
  const url = app.listeningOrigin.replace(/0\.0\.0\.0|\[::\]/, "localhost");
  config.PUBLIC_URL = config.PUBLIC_URL.replace(/\/$/, "") || url;
  app.scheduler.start();
  return { app, ctx, url, close };
}
