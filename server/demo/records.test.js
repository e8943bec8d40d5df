import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { assertRefused } from "../testing/client.js";
import { startServer } from "../testing/servers.js";

let server, api;
before(async () => ({ api } = server = await startServer()));
after(() => server.close());

const TIMES = {
  coupons: ["valid_from", "valid_to"],
  flyers: ["valid_from", "valid_to", "published_at"],
  notices: ["published_at"],
  surveys: ["closes_at"],
};

test("a record keeps the id that it is given, and a second one is refused", async () => {
  for (const kind of Object.keys(TIMES)) {
    const id = randomUUID();
    assert.equal((await api.make(kind, { id })).id, id);
    const again = await api.post(`/demo/${kind}`, { id });
    assert.equal(assertRefused(again, 400, "invalid_request").field, "id");
  }
});

test("a null is the same as a field left out", async () => {
  assert.equal((await api.make("stores", { id: null, hours: null })).hours, "9:00〜21:00");
  assert.equal((await api.make("coupons", { conditions: null, valid_to: null })).conditions, "");
  const flyer = await api.make("flyers", { file_url: null, published_at: null });
  assert.equal((await api.get(`/v1/flyers/${flyer.id}`)).status, 200);
  const question = { id: "a", type: "text", label: "Why?" };
  const survey = await api.make("surveys", { questions: [{ ...question, options: null }] });
  assert.deepEqual(survey.questions, [{ ...question, required: false }]);
});

test("dates and instants stand in for each other, by Japan's days", async () => {
  const coupon = await api.make("coupons", { valid_from: "2040-04-01", valid_to: "2040-04-01" });
  assert.deepEqual(
    [coupon.valid_from, coupon.valid_to],
    ["2040-03-31T15:00:00.000Z", "2040-04-01T14:59:59.999Z"],
  );
  const flyer = await api.make("flyers", {
    published_at: "2040-04-01",
    valid_from: "2040-03-31T15:00:00Z",
    valid_to: "2040-04-07T14:59:59Z",
  });
  assert.deepEqual(
    [flyer.published_at, flyer.valid_from, flyer.valid_to],
    ["2040-03-31T15:00:00.000Z", "2040-04-01", "2040-04-07"],
  );
});

test("a time that does not exist or cannot be stored is refused", async () => {
  const times = ["0000-01-01T00:00:00Z", "2016-12-31T23:59:60Z", "9999-12-31", "2040-02-30", "x"];
  for (const [kind, fields] of Object.entries(TIMES)) {
    for (const field of fields) {
      for (const time of times) {
        assertRefused(await api.post(`/demo/${kind}`, { [field]: time }), 400, "invalid_request");
      }
    }
  }
});

test("an offset that PostgreSQL lacks is still read", async () => {
  const notice = await api.make("notices", { published_at: "2040-01-02T00:00:00+23:00" });
  assert.equal(notice.published_at, "2040-01-01T01:00:00.000Z");
});
