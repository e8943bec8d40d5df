import { startDemo } from "../demo/index.js";
import { loadConfig } from "../platform/config.js";
import { openContext } from "../platform/context.js";
import { listen } from "../serve.js";
import { createClient } from "./client.js";
import { createDatabase } from "./databases.js";

export const TEST_SECRET_KEY = "a-secret-key-that-only-the-tests-use";

const startLive = async ({ settings, database, logStream }) =>
  listen(
    await openContext({
      config: loadConfig({ SECRET_KEY: TEST_SECRET_KEY, ...settings }),
      location: database,
      kind: "live",
      logStream,
    }),
  );

/**
 * Starts a server in this process, on a free loopback port and a database of its own, and returns
 * `{url, api, ctx, app, database, logs, close}`. It is a demo unless `live` is set. Pass another
 * server's `database` for a second instance, which needs PostgreSQL. Errors are printed unless
 * `isQuiet`.
 */
export async function startServer({ settings, live, database, isQuiet } = {}) {
  const own = !database && process.env.TEST_DATABASE_URL ? await createDatabase() : null;
  const logs = [];
  const options = {
    settings: { PORT: 0, HOST: "127.0.0.1", ...settings },
    database: database ?? own?.location,
    logStream: {
      write(line) {
        logs.push(line);
        if (!isQuiet && JSON.parse(line).level >= 50) process.stderr.write(line);
      },
    },
  };
  const server = await (live ? startLive(options) : startDemo(options));
  return {
    ...server,
    api: createClient(server.url),
    database: options.database,
    logs,
    async close() {
      await server.close();
      await own?.drop();
    },
  };
}
