import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { describeApi } from "../openapi.js";
import { BAD_CURSORS, encodeAnything, spoil } from "../testing/bad-values.js";
import { assertRefused } from "../testing/client.js";
import { fillEveryTable } from "../testing/every-table.js";
import { startServer } from "../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill } from "../testing/tills.js";

const server = await startServer();
after(server.close);
const { api, ctx } = server;
const world = await fillEveryTable(server);
const { holder: victim, liveCode, payment, store } = world;
const reward = await api.make("coupons", { point_cost: 100 });
const till = await openTill(api);
const page = (await api.get(`/v1/flyers/${world.flyer.id}`)).body.pages[0].split("/").at(-1);

const OTHERS_IDS = [victim.user.id, liveCode.id, payment.id, world.paid.request_id, page];
const SECRETS = [victim.user.email, victim.plastic.card_number, liveCode.code, payment.id];
const INTERNALS = /\.js:\d|node_modules|syntax|violates|Cannot read|is not a function/;

async function victimsState() {
  const paths = ["/v1/me", "/v1/card/transactions", "/v1/my-stores", "/v1/points", liveCode.path];
  return Promise.all(paths.map(async (path) => (await victim.api.get(path)).body));
}
// The code must outlast this file on any machine.
await ctx.db.run("update pay_codes set expires_at = expires_at + interval '1 day'");
const before = await victimsState();

/** A new member, and for each input's name a value that takes their request as deep as it goes. */
async function newCaller() {
  await ctx.db.run("delete from counters");
  const me = await cardHolder(api, till, { balance_yen: 50_000 });
  await api.member({ email: me.user.email, point_events: [{ source: "survey", amount: 90_000 }] });
  await me.api.put(`/v1/my-stores/${store.id}`);
  const paid = (await till.pay({ ...me.plastic, amount_yen: 10_000 })).body;
  const ids = {
    ...{ coupons: world.coupon.id, flyers: world.flyer.id, news: world.notice.id, pictures: page },
    ...{ stores: store.id, surveys: world.survey.id, "pay-codes": (await me.showCode()).id },
  };
  const values = {
    ...{ ...me.card, card_token: me.card_token, email: me.user.email, password: "long enough" },
    ...{ store_id: store.id, store_ids: [store.id], brand_id: store.brand_id, file_id: page },
    ...{ amount_yen: 1, payment_id: paid.id, coupon_ids: [], answers: { comment: "good" } },
    ...{ app_points: 100, exchange_rate: 1, reward_id: reward.id, lat: 35.6, lng: 139.7 },
    ...{ code: "123456", token: "unknown", q: "店", prefecture_code: 13 },
    revocation_key: "0".repeat(64),
  };
  return { token: me.token, ids, values };
}

// The optional inputs that a route needs, one list for each way of calling it.
const WAYS = {
  "/v1/auth/magic-link/redeem": [["token"], ["email", "code"]],
  "/v1/points/exchanges": [["app_points", "exchange_rate"], ["reward_id"]],
  "/v1/stores": [["lat", "lng"], ["prefecture_code"], ["q"]],
  "/till/v1/lookups": [["code"], ["card_number"]],
  "/till/v1/payments": [["code"], ["card_number", "stripe_code"]],
};

/** Functions from a caller to a request, so that a caller who gets locked out can be replaced. */
function* requestsFor(url, { parameters = [], requestBody }, way, first) {
  const bodySchema = requestBody?.content["application/json"].schema;
  const isWanted = (name, isRequired) => isRequired || way.includes(name);
  function good({ ids, values }) {
    const given = { ...values, id: ids[url.split("/")[2]], request_id: randomUUID() };
    const pick = (names) => Object.fromEntries(names.map((name) => [name, given[name]]));
    const inUrl = parameters.filter(({ name, required }) => isWanted(name, required));
    const inBody = Object.keys(bodySchema?.properties ?? {}).filter((name) =>
      isWanted(name, bodySchema.required?.includes(name)),
    );
    return { inputs: pick(inUrl.map(({ name }) => name)), body: bodySchema && pick(inBody) };
  }
  const changed = (part, name, value) => (caller) => {
    const request = good(caller);
    return { ...request, [part]: { ...request[part], [name]: value } };
  };

  yield good;
  for (const { name, schema } of parameters) {
    const more = name === "cursor" ? BAD_CURSORS : OTHERS_IDS;
    for (const bad of spoil(schema, undefined, more)) yield changed("inputs", name, bad);
  }
  if (!bodySchema) return;
  for (const body of [null, "x", 1, [], {}]) yield (caller) => ({ ...good(caller), body });
  for (const [name, schema] of Object.entries(bodySchema.properties)) {
    const spoilt = spoil(schema, good(first).body[name], OTHERS_IDS);
    for (const bad of [undefined, ...spoilt]) yield changed("body", name, bad);
  }
}

function send(client, method, url, { inputs, body }) {
  const query = Object.entries(inputs)
    .filter(([name]) => !url.includes(`{${name}}`))
    .flatMap(([name, sent]) => [sent].flat().map((one) => `${name}=${encodeAnything(one)}`));
  const path = url.replace(/\{(\w+)\}/g, (_, name) => encodeAnything(inputs[name]));
  return client[method](`${path}?${query.join("&")}`, body);
}

function faultIn({ status, body }, responses, sent) {
  const text = JSON.stringify(body);
  if (status >= 500) return "failed";
  if (SECRETS.some((secret) => text.includes(secret) && !sent.includes(secret))) return "leaked";
  if (status < 400) return undefined;
  if (!body.error?.message || INTERNALS.test(text)) return "is no proper refusal";
  // Any path can be malformed, or name no route.
  const documented = `invalid_request, not_found, ${responses[status]?.description}`.split(", ");
  return documented.includes(body.error.code) ? undefined : "is not in the route's refusals";
}

for (const [url, operations] of Object.entries((await describeApi()).paths)) {
  for (const [method, operation] of Object.entries(operations)) {
    test(`${method.toUpperCase()} ${url} stands up to bad input`, async () => {
      const isTill = url.startsWith("/till/");
      let caller = await newCaller();
      const faults = [];
      for (const way of WAYS[url] ?? [[]]) {
        const requests = [...requestsFor(url, operation, way, caller)];
        if (Object.keys(operation.security?.[0] ?? {}).length) {
          for (const stranger of [api, api.as("x"), api.as(isTill ? caller.token : till.key)]) {
            const reply = await send(stranger, method, url, requests[0](caller));
            assertRefused(reply, 401, "unauthorized");
          }
        }
        for (const [index, requestOf] of requests.entries()) {
          const request = requestOf(caller);
          const reply = await send(api.as(isTill ? till.key : caller.token), method, url, request);
          const sent = JSON.stringify(request);
          const isUseless = index === 0 && reply.status === 400;
          const fault = isUseless ? "to a good one" : faultIn(reply, operation.responses, sent);
          const code = reply.body.error?.code;
          if (fault) faults.push(`${reply.status} ${code} ${fault}: ${sent.slice(0, 200)}`);
          if ([401, 403, 423, 429].includes(reply.status)) caller = await newCaller();
        }
      }
      assert.deepEqual(faults, []);
    });
  }
}

test("after all that, the other member's things and the ledger are as they were", async () => {
  assert.deepEqual(await victimsState(), before);
  await assertLedgerSound(ctx);
});
