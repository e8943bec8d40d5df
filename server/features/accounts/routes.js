import { refuse } from "../../platform/errors.js";
import { languageOf } from "../../platform/language.js";
import { servePages } from "../../platform/pages.js";
import { boolean, noContent, object, string, text } from "../../platform/schemas.js";
import { redeemMagicLink, sendMagicLink } from "./magic-links.js";
import { messages } from "./messages.js";
import { changePassword, signInWithPassword } from "./passwords.js";
import { refuseAccount } from "./refusals.js";
import { emailSchema, passwordSchema, preferences, userSchema } from "./schemas.js";
import { revokeSession, signOut, withRevocationKey } from "./sessions.js";
import { getUser, updateUser } from "./users.js";

const revocation_key = { ...string, pattern: "^[0-9a-f]{64}$" };
const signedIn = object({ token: string, revocation_key, user: userSchema });
const fromCaller = (request) => ({
  ...request.body,
  language: languageOf(request),
  ip: request.ip,
});

export default async function accountRoutes(app) {
  const { ctx } = app;

  app.post(
    "/v1/auth/magic-link",
    {
      config: {
        access: "guest",
        refusals: [
          refuse.rate_limited,
          refuseAccount.mail_not_configured,
          refuseAccount.mail_failed,
        ],
      },
      schema: {
        summary: "Mail a sign-in link and code",
        body: object({ email: emailSchema }),
        response: { 202: object({}) },
      },
    },
    async (request, reply) => {
      await sendMagicLink(ctx, fromCaller(request));
      return reply.code(202).send({});
    },
  );

  app.post(
    "/v1/auth/magic-link/redeem",
    {
      config: { access: "guest", refusals: [refuseAccount.invalid_link, refuse.rate_limited] },
      schema: {
        summary: "Sign in or sign up with a link's token, or with an address and its code",
        body: {
          ...object({}, { token: text(1, 200), email: emailSchema, code: text(1, 20) }),
          anyOf: [{ required: ["token"] }, { required: ["email", "code"] }],
        },
        response: { 200: signedIn },
      },
    },
    (request) => redeemMagicLink(ctx, fromCaller(request)).then(withRevocationKey),
  );

  app.post(
    "/v1/auth/sign-in",
    {
      config: { access: "guest", refusals: [refuseAccount.bad_credentials, refuse.rate_limited] },
      schema: {
        summary: "Sign in with a password",
        body: object({ email: emailSchema, password: text(1, 128) }),
        response: { 200: signedIn },
      },
    },
    (request) => signInWithPassword(ctx, fromCaller(request)).then(withRevocationKey),
  );

  app.post(
    "/v1/auth/sign-out",
    {
      schema: {
        summary: "End this session, or all of them",
        body: object({}, { everywhere: boolean }),
        response: { 204: noContent },
      },
    },
    async ({ shopper, body }, reply) => {
      await signOut(ctx, shopper.userId, body.everywhere ? null : shopper.sessionId);
      return reply.code(204).send();
    },
  );

  app.post(
    "/v1/auth/revoke",
    {
      config: { access: "guest" },
      schema: {
        summary: "End a session without its token",
        body: object({ revocation_key }),
        response: { 204: noContent },
      },
    },
    async ({ body }, reply) => {
      await revokeSession(ctx, body.revocation_key);
      return reply.code(204).send();
    },
  );

  app.get(
    "/v1/me",
    { schema: { summary: "The signed-in user", response: { 200: userSchema } } },
    ({ shopper }) => getUser(ctx, shopper.userId),
  );

  app.patch(
    "/v1/me",
    {
      schema: {
        summary: "Change notification settings, the push token or the language",
        body: object({}, preferences),
        response: { 200: userSchema },
      },
    },
    ({ shopper, body }) => updateUser(ctx, shopper.userId, body),
  );

  app.put(
    "/v1/me/password",
    {
      config: { refusals: [refuseAccount.sign_in_again] },
      schema: {
        summary: "Set the password and end the other sessions",
        body: object({ password: passwordSchema }),
        response: { 204: noContent },
      },
    },
    async ({ shopper, body }, reply) => {
      await changePassword(ctx, shopper, body.password);
      return reply.code(204).send();
    },
  );

  // Mail scanners open links, so this page only hands the token to the app.
  app.register(async (pages) => {
    await servePages(pages);
    pages.get(
      "/link",
      { schema: { hide: true, querystring: object({ token: text(1, 200) }) } },
      (request, reply) => {
        const language = languageOf(request);
        return reply.view("features/accounts/views/link", {
          language,
          ...messages[language],
          forwardTo: `${ctx.config.APP_LINK_BASE}link?token=${encodeURIComponent(request.query.token)}`,
        });
      },
    );
  });
}
