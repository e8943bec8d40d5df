export const SESSION_COOKIE = "office_session";

/** Secure whenever the public address is HTTPS, or a trusted proxy says that the request was. */
export const cookieOptions = (request) => ({
  path: "/office",
  httpOnly: true,
  sameSite: "lax",
  secure: request.protocol === "https" || request.server.ctx.config.PUBLIC_URL.startsWith("https:"),
});

export const keepSession = (reply, token) =>
  reply.setCookie(SESSION_COOKIE, token, cookieOptions(reply.request));
