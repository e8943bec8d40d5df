import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../testing/client.js";
import { fillEveryTable } from "../testing/every-table.js";
import { STAFF_PASSWORD } from "../testing/office.js";
import { startServer } from "../testing/servers.js";

const metricsUrlIn = (logs) => /Metrics are at ([^"]+)/.exec(logs.join(""))?.[1];

test("the log is JSON, and holds no secret or personal data even when things fail", async (t) => {
  const server = await startServer({ settings: { LOG_LEVEL: "debug" }, isQuiet: true });
  t.after(server.close);
  const { api, ctx, logs } = server;
  const { member, holder, till, office, liveCode } = await fillEveryTable(server);
  const [letter] = (await api.get("/demo/mail")).body.items;
  await api.get(`/link?token=${letter.token}`);
  await api.get(`/v1/nothing/${member.email}`);
  await api.get("/v1/stores?lat=35.654321&lng=999");
  await api.post("/v1/auth/sign-in", { email: member.email, password: `not ${member.password}` });

  // PostgreSQL repeats the row in an error's detail, and the value in a failed cast's message.
  await ctx.db.run(`alter table users add check (notify_news);
    alter table users add check (notify_flyers or email::integer > 0);
    alter table till_requests add check (request_id::integer > 0) not valid`);
  for (const reply of [
    await member.api.patch("/v1/me", { notify_news: false }),
    await member.api.patch("/v1/me", { notify_flyers: false }),
    await till.pay({ ...holder.plastic, amount_yen: 1, request_id: "山田花子" }),
  ]) {
    assertRefused(reply, 500, "internal_error");
  }
  ctx.log.error({ err: new Error(`${member.email} ${liveCode.code} ${till.key}`) });

  const failures = logs.map((line) => JSON.parse(line)).filter(({ err }) => err);
  assert.deepEqual(
    failures.map(({ route, err }) => [route, err.code]),
    [
      ["/v1/me", "23514"],
      ["/v1/me", "22P02"],
      ["/till/v1/payments", "22P02"],
      [undefined, undefined],
    ],
  );
  const secrets = [
    ...[member.email, member.password, member.token, member.user.id, holder.token, till.key],
    ...[...Object.values(holder.plastic), liveCode.code, letter.token, "35.654321", "山田花子"],
    ...[office.staff.email, STAFF_PASSWORD],
  ];
  for (const secret of secrets) assert.ok(!logs.join("").includes(secret), secret);
  assert.equal(metricsUrlIn(logs), undefined, "metrics are off unless asked for");
});

test("metrics have their own loopback port, and name routes only by their pattern", async (t) => {
  const settings = { METRICS_PORT: 0 };
  const { api, app, ctx, logs, close } = await startServer({ live: true, settings, isQuiet: true });
  t.after(close);
  assertRefused(await api.get("/metrics"), 404, "not_found");
  await api.get("/v1/stores/some-store");
  await ctx.db.run("drop table magic_links");
  ctx.clock.advance(2 * 3600_000);
  await app.scheduler.runDue();

  assert.match(metricsUrlIn(logs), /^http:\/\/127\.0\.0\.1:/);
  const text = await (await fetch(metricsUrlIn(logs))).text();
  const series = 'duration_seconds_count{method="GET",route="/v1/stores/:id",status="404"} 1';
  assert.ok(text.includes(series));
  assert.match(text, /database_connections\{state="waiting"\} \d/);
  assert.match(text, /job_failures_total\{name="purge-sign-ins"\} [1-9]/);
  assert.match(text, /process_resident_memory_bytes \d/);
  assert.doesNotMatch(text, /some-store/);
});
