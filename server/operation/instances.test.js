import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { SAMPLE_STAFF } from "../demo/samples/15-staff.js";
import { assertRefused } from "../testing/client.js";
import { createDatabase, onlyOnPostgres, querySql } from "../testing/databases.js";
import { officeClient } from "../testing/office.js";
import { spawnServer } from "../testing/processes.js";
import { cardHolder, openTill } from "../testing/tills.js";

test("two processes that share only PostgreSQL act as one", onlyOnPostgres, async (t) => {
  const { location, drop } = await createDatabase();
  const [a, b] = await Promise.all([1, 2].map(() => spawnServer(["demo", "--database", location])));
  t.after(() => Promise.all([a.stop(), b.stop()]).then(drop));

  await t.test("a shopper's session begins and ends on either", async () => {
    const email = "roaming@example.com";
    await a.api.post("/v1/auth/magic-link", { email });
    const [letter] = (await a.api.get(`/demo/mail?to=${email}`)).body.items;
    const { token } = (await b.api.post("/v1/auth/magic-link/redeem", letter)).body;
    assert.equal((await a.api.as(token).get("/v1/me")).body.email, email);
    await b.api.as(token).post("/v1/auth/sign-out");
    assertRefused(await a.api.as(token).get("/v1/me"), 401, "unauthorized");
  });

  await t.test("so does a staff session, and a form from one is good on the other", async () => {
    const cookies = new Map();
    const [onA, onB] = [a, b].map(({ url }) => officeClient(url, {}, cookies));
    await onB.post("/office/sign-in", { _csrf: await onA.token(), ...SAMPLE_STAFF });
    assert.equal((await onA.get("/office/audit")).status, 200);
    await onA.post("/office/sign-out", { _csrf: await onB.token() });
    assert.equal((await onB.get("/office/audit")).status, 303);
  });

  await t.test("a rate limit counts the attempts on both", async () => {
    const ask = ({ api }) => api.post("/v1/auth/magic-link", { email: "eager@example.com" });
    const replies = await Promise.all([a, b, a, b, a, b, a, b].map(ask));
    const statuses = replies.map(({ status }) => status).sort();
    assert.deepEqual(statuses, [202, 202, 202, 202, 202, 429, 429, 429]);
  });

  await t.test("a file stored by one is served by the other", async () => {
    const { id } = await a.api.make("flyers");
    const [page] = (await b.api.get(`/v1/flyers/${id}`)).body.pages;
    const [here, there] = await Promise.all([a, b].map(({ api }) => api.get(page)));
    assert.deepEqual([there.status, there.body], [200, here.body]);
  });

  await t.test("a phone waiting on one hears of a payment on the other", async () => {
    const till = await openTill(a.api);
    const holder = await cardHolder(b.api, till, { balance_yen: 1000 });
    const { code, path } = await holder.showCode();
    const waiting = holder.api.get(`${path}?wait=8`);
    await sleep(300);
    const paid = await till.pay({ code, amount_yen: 400 });
    assert.equal((await waiting).body.payment.id, paid.body.id);
  });

  await t.test("a job's slot runs on one of them only", async () => {
    // Both clocks go to the middle of a later hour first, so that they agree on the slot.
    const { now } = (await a.api.get("/demo/clock")).body;
    const seconds = 2 * 3600 - (Math.floor(Date.parse(now) / 1000) % 3600) + 1800;
    await Promise.all([a, b].map(({ api }) => api.advance(seconds)));
    await querySql(
      location,
      `create table purges ();
       create function note_purge() returns trigger language plpgsql
         as 'begin insert into purges default values; return null; end';
       create trigger noted after delete on counters execute function note_purge()`,
    );
    await Promise.all([a, b].map(({ api }) => api.advance(3600)));
    assert.equal((await querySql(location, "select from purges")).length, 1);
  });
});
