import { batchedRead } from "../../platform/batching.js";
import { refuse } from "../../platform/errors.js";
import { hashToken } from "../../platform/keys.js";
import { bearerOf } from "../../platform/requests.js";
import { acceptSession } from "../accounts/index.js";

/** The hash of the request's session token, for a route that reads the session itself. */
export const tokenHashOf = (request) => hashToken(bearerOf(request));

const findSession = batchedRead(
  { token_hash: "bytea" },
  `
  select s.id as session_id, s.expires_at as session_expires_at, s.created_at, s.user_id, l.card_id
    from sessions s left join card_links l using (user_id) where s.token_hash = asked.token_hash`,
);

async function identify(request) {
  const { ctx } = request.server;
  const row = await acceptSession(
    ctx,
    await findSession(ctx, { token_hash: tokenHashOf(request) }),
  );
  request.shopper = {
    userId: row.user_id,
    sessionId: row.session_id,
    signedInAt: row.created_at,
    cardId: row.card_id,
  };
}

const guards = {
  guest: null,
  async optional(request) {
    if (request.headers.authorization) await identify(request);
  },
  member: identify,
  async card(request) {
    await identify(request);
    if (!request.shopper.cardId) throw refuse.card_required();
  },
};

/**
 * Guards each /v1 route by its `config.access`, and sets `request.shopper` to
 * `{userId, sessionId, signedInAt, cardId}`:
 * "member" (the default), "card" (a card is linked), "optional" (null for a guest) or "guest".
 * A hot route sets `config.readsSession` and checks the same in its own single statement.
 */
export function guardShopperRoutes(app) {
  app.decorateRequest("shopper", null);
  app.addHook("onRoute", (route) => {
    if (!route.url.startsWith("/v1/")) return;
    route.config = { access: "member", ...route.config };
    if (!(route.config.access in guards)) throw new Error(`Unknown access on ${route.url}`);
    const guard = guards[route.config.access];
    if (guard && !route.config.readsSession)
      route.onRequest = [guard, route.onRequest ?? []].flat();
  });
}
