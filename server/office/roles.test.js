import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { buildApp } from "../app.js";
import { officeClient, signInAs } from "../testing/office.js";
import { startServer } from "../testing/servers.js";
import { ROLES } from "./staff.js";

const server = await startServer();
after(() => server.close());

// Stated here a second time, so that a section which widens its own role fails.
const OWNERS = {
  guest: ["sign-in"],
  staff: ["", "password", "sign-out"],
  content: ["flyers", "news", "coupons", "surveys", "brands", "stores", "ranks", "import-stores"],
  support: ["support"],
  admin: ["staff", "audit", "terminals", "settlement", "import-cards"],
};

const routes = [];
const twin = await buildApp(server.ctx, (app) =>
  app.addHook("onRoute", ({ method, url, config }) => {
    if (!url.startsWith("/office") || method === "HEAD") return;
    const part = url.split("/")[2] ?? "";
    const owner = Object.keys(OWNERS).find((role) => OWNERS[role].includes(part)) ?? config.role;
    routes.push({ method, owner, path: url.replace(/:\w+/g, randomUUID()) });
  }),
);
await twin.ready();
await twin.close();

const tryRoute = (client, { method, path }) =>
  method === "GET" ? client.get(path) : client.submit(path);

test("a visitor who has not signed in reaches only the sign-in page", async () => {
  assert.ok(routes.length > 10);
  assert.equal(routes.filter(({ owner }) => owner === "guest").length, 2);
  const visitor = officeClient(server.url);
  for (const route of routes.filter(({ owner }) => owner !== "guest")) {
    const { status, location } = await tryRoute(visitor, route);
    assert.deepEqual([status, location?.split("?")[0]], [303, "/office/sign-in"], route.path);
  }
});

for (const role of Object.keys(ROLES)) {
  test(`the ${role} role enters its own pages and no others`, async () => {
    const client = await signInAs(server, role);
    for (const route of routes.filter(({ path }) => path !== "/office/sign-out")) {
      const { status, location } = await tryRoute(client, route);
      const about = `${route.method} ${route.path} gave ${status}`;
      const isAllowed = role === "admin" || ["guest", "staff", role].includes(route.owner);
      if (isAllowed) assert.ok(status !== 403 && status < 500 && !/sign-in/.test(location), about);
      else assert.equal(status, 403, about);
    }
  });

  test(`the ${role} role's menu leads only to pages that open, in both languages`, async () => {
    for (const language of ["en", "ja"]) {
      const client = await signInAs(server, role, { "accept-language": language });
      const [menu] = /<nav.*<\/nav>/s.exec((await client.get("/office/")).html);
      for (const [, href] of menu.matchAll(/href="([^"]+)"/g)) {
        const { status, text } = await client.get(href);
        assert.equal(status, 200, href);
        assert.doesNotMatch(text, /undefined|\[object/, href);
      }
    }
  });
}

test("every form, uploads included, needs the token of its own session", async () => {
  const [admin, other] = [await signInAs(server, "admin"), await signInAs(server, "admin")];
  const file = new File(["bytes"], "a.png");
  const bodies = [{}, { file }, { _csrf: await other.token() }, { _csrf: "wrong", file }];
  for (const { path } of routes.filter(({ method }) => method !== "GET")) {
    for (const body of bodies) {
      const { status, text } = await admin.post(path, body);
      // A path whose id has the wrong shape names nothing, and is refused before that.
      assert.ok(status === 404 || (status === 403 && /form has expired/.test(text)), path);
    }
  }
});
