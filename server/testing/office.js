import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { addStaff } from "../office/staff.js";

export const STAFF_PASSWORD = "a staff test password";

const ENTITIES = { amp: "&", lt: "<", gt: ">", quot: '"', "#39": "'" };
export const decode = (html) =>
  html.replace(/&(amp|lt|gt|quot|#39);/g, (_, name) => ENTITIES[name]);

function encode(fields) {
  const entries = Object.entries(fields).flatMap(([name, sent]) =>
    [sent].flat().map((one) => [name, one]),
  );
  if (!entries.some(([, value]) => value instanceof Blob)) return new URLSearchParams(entries);
  const form = new FormData();
  for (const [name, value] of entries) form.append(name, value);
  return form;
}

/**
 * A browser without scripts. Each call gives `{status, headers, location, html, text, secret,
 * wrongFields}`: `text` is what the page's main part says, `secret` what it shows only once, and
 * `wrongFields` the names of the fields that it refuses.
 */
export function officeClient(url, headers = {}, cookies = new Map()) {
  async function send(method, path, body) {
    const cookie = [...cookies.values()].join("; ");
    const response = await fetch(url + path, {
      method,
      body,
      headers: { "accept-language": "en", cookie, ...headers },
      redirect: "manual",
    });
    for (const line of response.headers.getSetCookie()) {
      cookies.set(line.split("=")[0], line.split(";")[0]);
    }
    // Not response.text(), which drops a CSV's byte-order mark.
    const html = Buffer.from(await response.arrayBuffer()).toString();
    const main = /<main>(.*)<\/main>/s.exec(html)?.[1] ?? "";
    return {
      status: response.status,
      headers: response.headers,
      location: response.headers.get("location"),
      html,
      text: decode(main.replace(/<[^>]*>/g, " ").replace(/\s+/g, " ")),
      secret: /name="secret" value="([^"]*)"/.exec(html)?.[1],
      wrongFields: [...html.matchAll(/href="#field-(\w+)"/g)].map(([, name]) => name),
    };
  }

  const client = {
    get: (path) => send("GET", path),
    /** Posts exactly these fields. An array repeats its name, and a `File` makes it an upload. */
    post: (path, fields = {}) => send("POST", path, encode(fields)),
    token: async () =>
      /name="_csrf" value="([^"]*)"/.exec((await client.get("/office/sign-in")).html)[1],
    /** Posts a form with a good CSRF token. */
    submit: async (path, fields) => client.post(path, { _csrf: await client.token(), ...fields }),
    /** Submits a form that must be accepted, and gives the page that follows. */
    async save(path, fields) {
      const reply = await client.submit(path, fields);
      assert.ok(reply.status < 400, `${reply.status} ${reply.text}`);
      return reply.location ? client.get(reply.location) : reply;
    },
  };
  return client;
}

/** Adds a staff member with `role` to a `startServer()` server; gives their signed-in client. */
export async function signInAs({ url, ctx }, role, headers) {
  const account = { email: `${role}-${randomUUID()}@example.com`, password: STAFF_PASSWORD };
  const staff = await addStaff(ctx, { ...account, role });
  const client = officeClient(url, headers);
  await client.save("/office/sign-in", account);
  return { ...client, staff };
}
