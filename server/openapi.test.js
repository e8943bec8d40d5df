import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { describeApi } from "./openapi.js";
import { SETTINGS } from "./platform/config.js";

const readDoc = (name) => fs.readFileSync(new URL(`../docs/${name}`, import.meta.url), "utf8");
const document = await describeApi();

// Other programs call these, so none may go or change who can call it.
const CONTRACT = {
  guest: `POST auth/magic-link, POST auth/magic-link/redeem, POST auth/sign-in, GET brands,
    GET stores, GET stores/{id}, GET flyers/{id}, GET news, GET news/{id}`,
  session: `POST auth/sign-out, GET me, PATCH me, PUT me/password, DELETE me, GET home, POST card,
    DELETE card, GET card/snapshot, GET card/member, GET card/transactions, POST pay-codes,
    GET pay-codes/{id}, DELETE pay-codes/{id}, GET my-stores, PUT my-stores/{store_id},
    DELETE my-stores/{store_id}, PUT my-store-order, GET coupons, POST coupons/{id}/activate,
    POST news/{id}/read, GET surveys, POST surveys/{id}/answers, POST referral, GET points,
    GET points/events, GET points/rewards, POST points/exchanges, GET push/inbox`,
  terminal: `POST lookups, POST payments, POST topups, POST refunds, POST sales,
    GET requests/{request_id}, POST requests/{request_id}/cancel`,
};

test("docs/openapi.json is current", () => {
  const isCurrent = isDeepStrictEqual(JSON.parse(readDoc("openapi.json")), document);
  assert.ok(isCurrent, "A route has changed. Run `npm run openapi`.");
});

test("it holds every route of the contract, with who may call it", () => {
  for (const [caller, calls] of Object.entries(CONTRACT)) {
    for (const [method, path] of calls.split(/,\s+/).map((call) => call.split(" "))) {
      const url = `${caller === "terminal" ? "/till" : ""}/v1/${path}`;
      const operation = document.paths[url]?.[method.toLowerCase()];
      assert.ok(operation, `${method} ${url}`);
      assert.equal(Object.keys(operation.security[0] ?? {})[0] ?? "guest", caller, url);
    }
  }
});

test("each route has a summary and a success, and lists its refusals by status", () => {
  for (const [url, operations] of Object.entries(document.paths)) {
    assert.match(url, /^\/(v1\/|till\/v1\/|healthz$)/);
    for (const { summary, responses } of Object.values(operations)) {
      assert.ok(summary && Object.keys(responses)[0] < 300, url);
    }
  }
  const { responses } = document.paths["/v1/card"].post;
  assert.equal(responses[423].description, "locked, held");
});

test("docs/operation.md lists every setting", () => {
  const page = readDoc("operation.md");
  assert.deepEqual(
    SETTINGS.filter((name) => !page.includes(`| \`${name}\``)),
    [],
  );
});
