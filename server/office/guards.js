import cookie from "@fastify/cookie";
import csrfProtection from "@fastify/csrf-protection";
import formbody from "@fastify/formbody";
import multipart from "@fastify/multipart";
import { defineRefusals } from "../platform/errors.js";
import { cookieOptions, SESSION_COOKIE } from "./cookies.js";
import { asText } from "./fields.js";
import { staffOf } from "./sessions.js";
import { MEGABYTE, multipartOptions, readMultipart } from "./uploads.js";

export const refuseOffice = defineRefusals({
  not_allowed: {
    status: 403,
    en: "Your role does not include this page. Ask an admin if you need it.",
    ja: "このページを開く権限がありません。必要な場合は管理者にご連絡ください。",
  },
  stale_form: {
    status: 403,
    en: "This form has expired, and nothing was changed. Open the page again and retry.",
    ja: "フォームの有効期限が切れたため、変更は行われていません。ページを開き直してください。",
  },
});

/** `role` is one of the roles, "staff" for all of them, or "guest" for anybody. */
export const mayEnter = (staff, role) =>
  role === "guest" ||
  (staff !== null && (staff.role === "admin" || role === "staff" || role === staff.role));

const sessionOf = (request) => request.cookies[SESSION_COOKIE] || "guest";

/** Cookies, forms, the staff member on `request.staff`, and a CSRF check on all that is not a read. */
export async function readStaffRequests(office) {
  await office.register(cookie);
  await office.register(formbody, { bodyLimit: MEGABYTE });
  await office.register(multipart, multipartOptions);
  await office.register(csrfProtection, {
    cookieKey: "office_csrf",
    getToken: (request) => asText(request.body?._csrf),
    getUserInfo: sessionOf,
    csrfOpts: { hmacKey: office.ctx.keyedHash("office csrf") },
  });
  office.decorateRequest("staff", null);
  office.decorateReply("csrfToken", function () {
    return this.generateCsrf({ ...cookieOptions(this.request), userInfo: sessionOf(this.request) });
  });

  office.addHook("preValidation", readMultipart);
  office.addHook("preHandler", (request, reply, done) =>
    ["GET", "HEAD"].includes(request.method) ? done() : office.csrfProtection(request, reply, done),
  );
}

/** Runs before any body is read. A route that names no role is for admins alone. */
export async function admitStaff(request, reply) {
  request.staff = await staffOf(request.server.ctx, request.cookies[SESSION_COOKIE]);
  if (mayEnter(request.staff, request.is404 ? "staff" : request.routeOptions.config.role)) return;
  if (request.staff) throw refuseOffice.not_allowed();
  const next = request.method === "GET" ? `?${new URLSearchParams({ next: request.url })}` : "";
  return reply.redirect(`/office/sign-in${next}`, 303);
}
