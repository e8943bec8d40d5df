import { MINUTE } from "./clock.js";
import { isApiPath } from "./requests.js";

const DRAIN_MS = 15_000;

/** Fastify's options for clients that are slow, stalled, or connected during a shutdown. */
export function connectionOptions({ CLIENT_TIMEOUT_SECONDS }) {
  const timeout = CLIENT_TIMEOUT_SECONDS * 1000;
  // Room for a large upload on a slow line.
  const requestTimeout = 10 * timeout;
  return {
    connectionTimeout: timeout,
    requestTimeout,
    http: { headersTimeout: timeout, requestTimeout, connectionsCheckingInterval: 1000 },
    // A request that has already reached a closing instance is answered, with Connection: close.
    return503OnClosing: false,
  };
}

/** Pages may work for minutes on an upload with nothing to send, which is no stalled client. */
export function allowSlowPages(app) {
  app.addHook("onRoute", (route) => {
    if (isApiPath(route.url)) return;
    const wait = async (request) => void request.socket.setTimeout(10 * MINUTE);
    route.preHandler = [wait, route.preHandler ?? []].flat();
  });
}

/** At shutdown, closes each connection as soon as it has no request, and the rest after a while. */
export function drainOnClose(app) {
  const { server } = app;
  const sockets = new Set();
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
  });

  function closeIdle() {
    server.closeIdleConnections();
    // Node counts a connection as busy until its first request, and browsers open spare ones.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  let timers = [];
  app.addHook("preClose", async () => {
    timers = [
      setInterval(closeIdle, 100),
      setTimeout(() => server.closeAllConnections(), DRAIN_MS),
    ];
  });
  app.addHook("onClose", async () => timers.forEach(clearTimeout));
}
