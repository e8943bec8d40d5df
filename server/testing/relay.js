import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";

/**
 * A push relay on loopback. It records each request, and replies with what `relay.answer()` gives:
 * `{status, body}`. `relay.taken` holds the pushes that it accepted.
 */
export async function startRelay() {
  const relay = { connections: 0, requests: [], taken: [], answer: () => ({}) };
  const server = http.createServer(async (request, response) => {
    const { pushes } = await json(request);
    relay.requests.push({ headers: request.headers, pushes });
    const { status = 204, body } = await relay.answer(pushes);
    if (status < 300) relay.taken.push(...pushes);
    response.writeHead(status).end(JSON.stringify(body));
  });
  server.on("connection", () => relay.connections++);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(relay, {
    url: `http://127.0.0.1:${server.address().port}/pushes`,
    close: () => server.close().closeAllConnections(),
  });
}
