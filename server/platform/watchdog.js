import pg from "pg";

const STILL_WORKING = "select pid from pg_stat_activity where pid = any ($1) and state = 'active'";

/**
 * Cuts the connections on which a frozen or vanished server will never answer. A time limit on
 * each query would also cut long jobs, so after `seconds` of silence this asks the server, on a new
 * connection, whether it is still at work. Queries pay nothing for it. Returns a function to stop.
 */
export function watchConnections(pool, { connectionString, seconds, log }) {
  const watched = new Map();
  pool.on("connect", (client) => watched.set(client, { bytesRead: 0, silentFor: 0 }));
  pool.on("remove", (client) => watched.delete(client));

  const isSilent = (client) =>
    !client.readyForQuery && client.connection.stream.bytesRead === watched.get(client)?.bytesRead;

  async function findWorking(pids) {
    const probe = new pg.Client({
      connectionString,
      connectionTimeoutMillis: seconds * 1000,
      query_timeout: seconds * 1000,
    });
    probe.on("error", () => {});
    try {
      await probe.connect();
      return (await probe.query(STILL_WORKING, [pids])).rows.map(({ pid }) => pid);
    } catch (error) {
      const isFullButAlive = error.code === "53300";
      return isFullButAlive ? pids : [];
    } finally {
      probe.end().catch(() => {});
    }
  }

  async function check() {
    for (const [client, state] of watched) {
      state.silentFor = isSilent(client) ? state.silentFor + 1 : 0;
      state.bytesRead = client.connection.stream.bytesRead;
    }
    const suspects = [...watched].filter(([, { silentFor }]) => silentFor >= seconds);
    if (suspects.length === 0) return;
    const working = await findWorking(suspects.map(([client]) => client.processID));
    for (const [client, state] of suspects) {
      state.silentFor = 0;
      if (working.includes(client.processID) || !isSilent(client)) continue;
      log.warn("a database connection stopped answering and was cut");
      client.connection.stream.destroy();
    }
  }

  let checking = null;
  const timer = setInterval(() => (checking ??= check().finally(() => (checking = null))), 1000);
  timer.unref();
  return () => clearInterval(timer);
}
