import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";

const { api, ctx, url, close } = await startServer();
after(close);

const DAY = 86_400;
const password = "correct horse battery";
const redeem = (body) => api.post("/v1/auth/magic-link/redeem", body);
const signIn = (email, password) => api.post("/v1/auth/sign-in", { email, password });
const wrongFor = (code) => (code === "00000000" ? "11111111" : "00000000");

async function mailTo(email, client = api) {
  assert.equal((await client.post("/v1/auth/magic-link", { email })).status, 202);
  return (await api.get(`/demo/mail?to=${encodeURIComponent(email)}`)).body.items[0];
}

test("a link makes the account, works once, and is not spent by opening it", async () => {
  const { link, token } = await mailTo("new@example.com");
  assert.equal(link, `${url}/link?token=${token}`);
  assert.equal(await ctx.db.one("select from users where email = 'new@example.com'"), undefined);
  assert.match(await (await fetch(link)).text(), new RegExp(`/app/link\\?token=${token}`));

  const { body } = await redeem({ token });
  assert.equal(body.user.email, "new@example.com");
  assert.match(body.user.referral_code, /^[A-Z2-9]{8}$/);
  assert.deepEqual((await api.as(body.token).get("/v1/me")).body, body.user);
  assertRefused(await redeem({ token }), 422, "invalid_link");
});

test("a link ignores the Host that a proxy reports", async () => {
  const { link } = await mailTo("host@example.com", api.with({ "x-forwarded-host": "evil.test" }));
  assert.ok(link.startsWith(url));
});

test("a token sent with another address is refused and stays usable", async () => {
  const { token } = await mailTo("lure@example.com");
  assertRefused(await redeem({ token, email: "victim@example.com" }), 422, "invalid_link");
  assert.equal((await redeem({ token, email: "lure@example.com" })).status, 200);
});

test("addresses match whatever their case, width or surrounding spaces", async () => {
  const { user } = await api.member({ email: "case@example.com", password });
  const { code } = await mailTo(" CASE@Example.com ");
  assert.equal((await redeem({ email: "ｃａｓｅ＠example.com", code })).body.user.id, user.id);
  assert.equal((await signIn("Case@example.COM　", password)).body.user.id, user.id);
  for (const email of ["nobody", "a@b", "a@example.com\nBcc: b@example.com", "a,b@example.com"]) {
    assertRefused(await api.post("/v1/auth/magic-link", { email }), 400, "invalid_request");
  }
});

test("the fifth wrong code ends the link, and so do fifteen minutes", async () => {
  for (const [wrongCodes, status] of [
    [4, 200],
    [5, 422],
  ]) {
    const email = `wrong-${wrongCodes}@example.com`;
    const { code } = await mailTo(email);
    for (let n = 0; n < wrongCodes; n++) {
      assertRefused(await redeem({ email, code: wrongFor(code) }), 422, "invalid_link");
    }
    assert.equal((await redeem({ email, code })).status, status);
  }
  const { token } = await mailTo("late@example.com");
  await api.advance(15 * 60);
  assertRefused(await redeem({ token }), 422, "invalid_link");
});

test("parallel redeems of one link make one session", onlyOnPostgres, async () => {
  const email = "race@example.com";
  const { token, code } = await mailTo(email);
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, n) => redeem(n % 2 ? { token } : { email, code })),
  );
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
});

test("a wrong password, a missing one and a missing account get one reply", async () => {
  await api.member({ email: "has@example.com", password });
  await api.member({ email: "hasnt@example.com" });
  const refusals = [];
  for (const name of ["has", "hasnt", "unknown"]) {
    refusals.push(
      assertRefused(await signIn(`${name}@example.com`, "wrong"), 422, "bad_credentials"),
    );
  }
  assert.deepEqual(refusals, Array(3).fill(refusals[0]));
});

test("failed sign-ins and mail are limited per address; successes are not", async () => {
  const email = "limited@example.com";
  await api.member({ email, password });
  for (let n = 0; n < 12; n++) assert.equal((await signIn(email, password)).status, 200);
  const guesses = await Promise.all(Array.from({ length: 15 }, () => signIn(email, "wrong")));
  assert.equal(guesses.filter(({ status }) => status === 422).length, 10);
  assertRefused(await signIn(email, password), 429, "rate_limited");

  for (let n = 0; n < 5; n++) await mailTo(email);
  assertRefused(await api.post("/v1/auth/magic-link", { email }), 429, "rate_limited");

  await api.advance(15 * 60);
  assert.equal((await signIn(email, password)).status, 200);
});

test("setting a password needs a fresh session and ends the others", async () => {
  const first = await api.member({ password });
  const second = api.as((await signIn(first.user.email, password)).body.token);
  assertRefused(await second.put("/v1/me/password", { password: "short" }), 400, "invalid_request");
  assert.equal((await second.put("/v1/me/password", { password: "another one" })).status, 204);
  assertRefused(await first.api.get("/v1/me"), 401, "unauthorized");
  assert.equal((await signIn(first.user.email, "another one")).status, 200);
  assertRefused(await signIn(first.user.email, password), 422, "bad_credentials");

  const stored = await ctx.db.one("select password_hash from users where id = $1", [first.user.id]);
  assert.match(stored.password_hash, /^\$argon2id\$/);

  await api.advance(15 * 60);
  assertRefused(await second.put("/v1/me/password", { password }), 403, "sign_in_again");
});

test("sign-out ends this session, or all, and clears the push token", async () => {
  const { user, api: first } = await api.member({ password });
  const [second, third] = await Promise.all(
    [0, 1].map(async () => api.as((await signIn(user.email, password)).body.token)),
  );
  await first.patch("/v1/me", { push_token: "device-a" });
  assert.equal((await first.post("/v1/auth/sign-out")).status, 204);
  assertRefused(await first.get("/v1/me"), 401, "unauthorized");
  assert.equal((await second.get("/v1/me")).body.push_token, null);
  await second.post("/v1/auth/sign-out", { everywhere: true });
  assertRefused(await third.get("/v1/me"), 401, "unauthorized");
});

test("a revocation key ends its own session, once, and signs nobody in", async () => {
  const { user, api: other } = await api.member({ password });
  const { token, revocation_key } = (await signIn(user.email, password)).body;
  const revoke = async () => (await api.post("/v1/auth/revoke", { revocation_key })).status;
  const pushToken = async () => (await other.get("/v1/me")).body.push_token;
  assertRefused(await api.as(revocation_key).get("/v1/me"), 401, "unauthorized");

  await api.as(token).patch("/v1/me", { push_token: "device-b" });
  assert.deepEqual([await revoke(), await pushToken()], [204, null]);
  assertRefused(await api.as(token).get("/v1/me"), 401, "unauthorized");
  await other.patch("/v1/me", { push_token: "device-c" });
  assert.deepEqual([await revoke(), await pushToken()], [204, "device-c"]);
});

test("a push token belongs to the last account that sent it", async () => {
  const [one, other] = [await api.member(), await api.member()];
  await one.api.patch("/v1/me", { push_token: "shared", notify_news: false });
  await other.api.patch("/v1/me", { push_token: "shared" });
  const { body } = await one.api.get("/v1/me");
  assert.deepEqual([body.push_token, body.notify_news, body.notify_flyers], [null, false, true]);
});

test("a session lasts 180 days from its last use", async () => {
  const member = await api.member({ card: {} });
  for (const path of ["/v1/me", "/v1/card/snapshot", "/v1/home", "/v1/me"]) {
    await api.advance(179 * DAY);
    assert.equal((await member.api.get(path)).status, 200, path);
  }
  await api.advance(180 * DAY + 1);
  assertRefused(await member.api.get("/v1/home"), 401, "unauthorized");
});
