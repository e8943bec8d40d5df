import assert from "node:assert/strict";
import { after, test } from "node:test";
import { japanDate, japanSpan } from "../../platform/clock.js";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";
import { findCard } from "../ledger/index.js";

const { api, ctx, close } = await startServer();
after(close);

const CARD_ROUTES = ["/v1/card/snapshot", "/v1/card/member", "/v1/card/transactions"];

test("card routes need a session, then a card", async () => {
  const member = await api.member();
  for (const path of CARD_ROUTES) {
    assertRefused(await api.get(path), 401, "unauthorized");
    assertRefused(await api.as("made-up").get(path), 401, "unauthorized");
    assertRefused(await member.api.get(path), 403, "card_required");
  }
  assert.equal((await member.api.get("/v1/home")).body.card, null);
});

test("the snapshot and Home show the balance under a masked number, uncached", async () => {
  const card = { card_number: "0000111122229012", balance_yen: 12_480, points: 1260 };
  const member = await api.member({ card });
  const { body, headers } = await member.api.get("/v1/card/snapshot");
  const { fetched_at, ...figures } = body;
  assert.deepEqual(figures, {
    card_number_masked: "************9012",
    balance_yen: 12_480,
    points: 1260,
    frozen: false,
  });
  assert.ok(ctx.clock.now() >= new Date(fetched_at));
  assert.equal(headers.get("cache-control"), "no-store");

  const home = (await member.api.get("/v1/home")).body;
  const saved = (await member.api.get("/v1/card/member")).body;
  assert.deepEqual({ ...home.card, fetched_at }, body);
  assert.equal(saved.card_number, card.card_number);
  assert.deepEqual([saved.link_id, saved.member_tag], [home.link_id, home.member_tag]);
});

test("history follows Japan's months, filters, and pages without gaps", async () => {
  const member = await api.member({ card: { balance_yen: 1000 } });
  const { id } = await findCard(ctx, member.card.card_number);
  const month = japanDate(ctx.clock.now()).slice(0, 7);
  const [start, end] = japanSpan(month, "month");
  const post = (kind, yen, at, channel) =>
    ctx.db.run("select post_entry($1, $2, $3, 0, $4, $5, 'A store')", [id, kind, yen, at, channel]);
  await post("topup", 7, new Date(start - 1), "card");
  await post("topup", 500, start, "card");
  for (let n = 0; n < 120; n++) await post("payment", -1, new Date(end - 1), "app");
  await post("topup", 9, end, "card");

  const list = async (query) => (await member.api.get(`/v1/card/transactions?${query}`)).body;
  const first = await list(`month=${month}&channel=&kind=`);
  const second = await list(`month=${month}&cursor=${first.next_cursor}`);
  assert.deepEqual([first.items.length, second.items.length, second.next_cursor], [100, 21, null]);
  assert.deepEqual(
    [...first.items, ...second.items].map((row) => row.balance_after_yen),
    Array.from({ length: 121 }, (_, n) => 1387 + n),
  );
  for (const filter of ["kind=topup", "channel=card"]) {
    assert.deepEqual(
      (await list(filter)).items.map((row) => row.amount_yen),
      [500],
    );
  }
  for (const query of ["month=2027-13", "cursor=nonsense", "kind=opening"]) {
    assert.equal((await list(query)).error.code, "invalid_request");
  }
});

test("reads that arrive together each get their own card", async () => {
  const members = [];
  for (let n = 0; n < 10; n++) members.push(await api.member({ card: { balance_yen: n } }));
  const callers = [...members.map((member) => member.api), api.as("made-up")];
  const asked = Array.from({ length: 220 }, (_, n) => n % callers.length);
  for (const path of ["/v1/card/snapshot", "/v1/home"]) {
    const replies = await Promise.all(asked.map((n) => callers[n].get(path)));
    assert.deepEqual(
      replies.map(({ body }) => body.error?.code ?? (body.card ?? body).balance_yen),
      asked.map((n) => (n < 10 ? n : "unauthorized")),
    );
  }
});
