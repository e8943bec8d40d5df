import { buildApp } from "./app.js";
import { OperatorError } from "./platform/errors.js";

/** Listens and runs the jobs. `close()` lets requests and jobs finish, then closes the database. */
export async function listen(ctx, extend) {
  const { config } = ctx;
  const app = await buildApp(ctx, extend);
  async function close() {
    await Promise.all([app.close(), app.scheduler.stop()]);
    await ctx.db.close();
  }
  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await close();
    if (error.syscall !== "listen") throw error;
    throw new OperatorError(
      `Cannot listen on ${config.HOST} port ${config.PORT} (${error.code}). Choose another with --port.`,
    );
  }
  const url = app.listeningOrigin.replace(/0\.0\.0\.0|\[::\]/, "localhost");
  config.PUBLIC_URL = config.PUBLIC_URL.replace(/\/$/, "") || url;
  app.scheduler.start();
  return { app, ctx, url, close };
}
