import assert from "node:assert/strict";
import { after, test } from "node:test";
import { SAMPLE_STAFF } from "../demo/samples/15-staff.js";
import { createDatabase, onlyOnPostgres } from "../testing/databases.js";
import { officeClient, signInAs, STAFF_PASSWORD } from "../testing/office.js";
import { runCommand, spawnServer } from "../testing/processes.js";
import { startServer, TEST_SECRET_KEY } from "../testing/servers.js";
import { audit, say } from "./index.js";

const server = await startServer();
after(() => server.close());

async function signIn(email, password, { url } = server) {
  const client = officeClient(url);
  return { client, ...(await client.submit("/office/sign-in", { email, password })) };
}
const isSignedIn = async (client) => (await client.get("/office/")).status === 200;

test("the demo's start page offers an account that signs in, however it is typed", async () => {
  assert.match((await server.api.get("/demo")).body, /staff@example\.com/);
  const { client, location } = await signIn(" ＳＴＡＦＦ@example.com ", SAMPLE_STAFF.password);
  assert.equal(location, "/office/");
  assert.ok(await isSignedIn(client));
});

test("signing in returns to the page that was asked for, and never leaves the office", async () => {
  const client = officeClient(server.url);
  const { location } = await client.get("/office/audit?q=a");
  assert.equal((await client.submit(location, SAMPLE_STAFF)).location, "/office/audit?q=a");
  const away = await client.submit("/office/sign-in?next=//example.com/office/", SAMPLE_STAFF);
  assert.equal(away.location, "/office/");
});

test("cookies are HttpOnly and SameSite, and Secure over HTTPS", async () => {
  async function cookiesWith(headers) {
    const client = officeClient(server.url, headers);
    const replies = [
      await client.get("/office/sign-in"),
      await client.submit("/office/sign-in", SAMPLE_STAFF),
    ];
    const cookies = replies.flatMap((reply) => reply.headers.getSetCookie());
    assert.equal(cookies.length, 2);
    for (const cookie of cookies) assert.match(cookie, /Path=\/office; HttpOnly;.* SameSite=Lax/);
    return cookies.map((cookie) => cookie.includes("; Secure"));
  }
  assert.deepEqual(await cookiesWith({}), [false, false]);
  assert.deepEqual(await cookiesWith({ "x-forwarded-proto": "https" }), [true, true]);
  server.ctx.config.PUBLIC_URL = "https://loyalty.example";
  assert.deepEqual(await cookiesWith({}), [true, true]);
  server.ctx.config.PUBLIC_URL = server.url;
});

test("ten wrong passwords stop an address for a while, and tell nothing about it", async () => {
  const { email } = (await signInAs(server, "content")).staff;
  const unknown = await signIn("nobody@example.com", "a wrong password");
  for (let tries = 0; tries < 10; tries++) {
    const { status, text, html } = await signIn(email, "a wrong password");
    assert.deepEqual([status, text], [unknown.status, unknown.text]);
    assert.ok(html.includes(email) && !html.includes("a wrong password"));
  }
  assert.equal((await signIn(email, STAFF_PASSWORD)).status, 429);
  await server.api.advance(16 * 60);
  assert.equal((await signIn(email, STAFF_PASSWORD)).status, 303);
});

test("a session ends on signing out, or after eight idle hours", async () => {
  const [leaving, busy, idle] = await Promise.all([1, 2, 3].map(() => signInAs(server, "content")));
  await leaving.submit("/office/sign-out");
  const left = await server.ctx.db.rows("select from staff_sessions where staff_id = $1", [
    leaving.staff.id,
  ]);
  assert.equal(left.length, 0);
  await server.api.advance(5 * 3600);
  assert.ok(await isSignedIn(busy));
  await server.api.advance(5 * 3600);
  assert.deepEqual([await isSignedIn(busy), await isSignedIn(idle)], [true, false]);
});

test("an admin adds, promotes, resets and disables, and the log has each but no password", async () => {
  const admin = await signInAs(server, "admin");
  const email = "hanako@example.com";
  const { secret: first } = await admin.save("/office/staff/new", { email, role: "content" });
  const again = await admin.submit("/office/staff/new", { email, role: "admin" });
  assert.deepEqual([again.status, again.wrongFields], [409, ["email"]]);

  const { client } = await signIn(email, first);
  const [path] = /\/office\/staff\/[0-9a-f-]{36}/.exec(
    (await admin.get("/office/staff?q=hanako")).html,
  );
  assert.equal((await client.get("/office/staff")).status, 403);
  await admin.save(path, { role: "admin" });
  assert.equal((await client.get("/office/staff")).status, 200);

  const { secret: second } = await admin.save(`${path}/password`);
  assert.equal(await isSignedIn(client), false);
  assert.equal((await signIn(email, first)).status, 400);
  const { client: renewed } = await signIn(email, second);
  assert.ok(await isSignedIn(renewed));

  await admin.save(path, { role: "admin", disabled: "on" });
  assert.equal((await signIn(email, second)).status, 400);
  await admin.save(path, { role: "admin" });
  assert.equal(await isSignedIn(renewed), false);

  const { text } = await admin.get("/office/audit?q=hanako");
  const actions = text.match(/Add a staff|Change a staff|Reset a/g).map((words) => words[0]);
  assert.equal(actions.join(""), "CCRCA");
  assert.ok(!text.includes(first) && !text.includes(second));
});

test("changing one's own password needs the old one and ends other sessions", async () => {
  const me = await signInAs(server, "support");
  const { client: elsewhere } = await signIn(me.staff.email, STAFF_PASSWORD);
  const good = {
    current: STAFF_PASSWORD,
    password: "a long new secret",
    again: "a long new secret",
  };
  for (const bad of [{ current: "not it" }, { password: "short" }, { again: "another one" }]) {
    const { wrongFields } = await me.submit("/office/password", { ...good, ...bad });
    assert.deepEqual(wrongFields, Object.keys(bad));
  }
  assert.match((await me.save("/office/password", good)).text, /Saved/);
  assert.equal(await isSignedIn(elsewhere), false);
  assert.equal((await signIn(me.staff.email, good.password)).status, 303);
});

async function onlyAdmins(count) {
  await server.ctx.db.run("update staff set disabled = true");
  return Promise.all(Array.from({ length: count }, () => signInAs(server, "admin")));
}

test("the last admin cannot be demoted or disabled", async () => {
  const [admin] = await onlyAdmins(1);
  for (const change of [{ role: "support" }, { role: "admin", disabled: "on" }]) {
    const { status, text } = await admin.submit(`/office/staff/${admin.staff.id}`, change);
    assert.equal(status, 409);
    assert.match(text, /last admin/);
  }
  assert.match((await admin.get(`/office/audit?q=${admin.staff.email}`)).text, /Nothing found/);
});

test("admins who all step down at once leave one", onlyOnPostgres, async () => {
  const admins = await onlyAdmins(6);
  const replies = await Promise.all(
    admins.map((admin) => admin.submit(`/office/staff/${admin.staff.id}`, { role: "content" })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [303, 303, 303, 303, 303, 409]);
});

test("a change whose audit row cannot be written is undone", async () => {
  const admin = await signInAs(server, "admin");
  const email = "undone@example.com";
  await server.ctx.db.run(`alter table audit_log add check (target <> '${email}')`);
  const { status, html } = await admin.submit("/office/staff/new", { email, role: "content" });
  assert.deepEqual([status, html.includes(email)], [500, true]);
  assert.match((await admin.get("/office/staff?q=undone")).text, /Nothing found/);
});

test("card numbers and addresses typed into a reason stay out of the log", async () => {
  const detail = "2900 1000 2000 3001, ２９００１０００２０００３００２ for taro@example.com";
  await audit(server.ctx, null, { action: say("A", "あ"), target: "2900100020003003", detail });
  assert.deepEqual(
    await server.ctx.db.one("select target, detail_en, detail_ja from audit_log order by id desc"),
    {
      target: "**** 3003",
      detail_en: "**** 3001, **** ３００２ for ***@***",
      detail_ja: "**** 3001, **** ３００２ for ***@***",
    },
  );
});

test("`staff add` makes the first account of a live database, which has no other", async (t) => {
  const database = await createDatabase();
  const options = { env: { SECRET_KEY: TEST_SECRET_KEY } };
  const add = (...args) =>
    runCommand(["staff", "add", ...args, "--database", database.location], options);
  const added = await add("Chief@example.com", "--role", "admin");
  assert.equal(added.code, 0, added.output);
  for (const [args, cause] of [
    [["chief@example.com", "--role", "admin"], /already has this address/],
    [["chief", "--role", "admin"], /Cannot add chief\. It is not an e-mail address/],
    [["other@example.com", "--role", "owner"], /content, support, admin/],
  ]) {
    const { code, output } = await add(...args);
    assert.equal(code, 1);
    assert.match(output, cause);
  }

  const live = await spawnServer(["serve", "--database", database.location], options);
  t.after(() => live.stop().then(database.drop));
  assert.equal((await signIn(SAMPLE_STAFF.email, SAMPLE_STAFF.password, live)).status, 400);
  const { client } = await signIn("chief@example.com", /: (\S+)$/m.exec(added.output)[1], live);
  assert.match((await client.get("/office/audit")).text, /Command line Add a staff member chief@/);
});
