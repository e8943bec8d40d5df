import PhoneEnvironment from "@react-native/jest-preset/jest/react-native-env.js";
import { createDatabase } from "../../server/testing/databases.js";
import { spawnServer } from "../../server/testing/processes.js";

/** Gives each test file `startDemo()`, which runs a real demo server until the file ends. */
export default class extends PhoneEnvironment {
  cleanUps = [];

  async setup() {
    await super.setup();
    this.global.startDemo = async (env) => {
      const database = process.env.TEST_DATABASE_URL ? await createDatabase() : null;
      const flags = database ? ["--database", database.location] : [];
      const server = await spawnServer(["demo", ...flags], { env });
      this.cleanUps.push(() => server.stop("SIGKILL").then(database?.drop));
      return server;
    };
  }

  async teardown() {
    await Promise.all(this.cleanUps.map((cleanUp) => cleanUp()));
    await super.teardown();
  }
}
