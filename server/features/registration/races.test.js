import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";

describe("on two instances at once", onlyOnPostgres, () => {
  let servers, api;
  before(async () => {
    const first = await startServer();
    servers = [await startServer({ database: first.database }), first];
    api = first.api;
  });
  after(async () => {
    for (const server of servers) await server.close();
  });

  const several = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
  const register = (n, member, card) => servers[n % 2].api.as(member.token).post("/v1/card", card);

  function tally(replies) {
    const counts = {};
    for (const { status, body } of replies) {
      const outcome = body.error?.code ?? status;
      counts[outcome] = (counts[outcome] ?? 0) + 1;
    }
    return counts;
  }

  function assertFiveGuesses(replies) {
    assert.deepEqual(tally(replies), { wrong_card_or_pin: 4, locked: replies.length - 4 });
    const detail = (name) => replies.flatMap(({ body }) => body.error[name] ?? []);
    assert.deepEqual(detail("attempts_left").sort(), [1, 2, 3, 4]);
    assert.equal(new Set(detail("lock_until")).size, 1);
  }

  test("one account gets five guesses, whatever the numbers", async () => {
    const member = await api.member();
    const guess = (n) => ({ card_number: `77000000000000${10 + n}`, pin: "0000" });
    assertFiveGuesses(await several(40, (n) => register(n, member, guess(n))));
  });

  test("one number gets five guesses, whatever the accounts", async () => {
    const card = await api.make("cards", { pin: "9999" });
    const members = await several(40, () => api.member());
    assertFiveGuesses(
      await several(40, (n) => register(n, members[n], { ...card, pin: `00${10 + n}` })),
    );
  });

  test("accounts crossing over numbers never deadlock", async () => {
    const members = await several(6, () => api.member());
    const guess = (n) => ({ card_number: `780000000000000${n % 5}`, pin: "0000" });
    const replies = await several(60, (n) => register(n, members[n % 6], guess(n)));
    assert.deepEqual(Object.keys(tally(replies)).sort(), ["locked", "wrong_card_or_pin"]);
  });

  test("a card goes to one account", async () => {
    const card = await api.make("cards");
    const members = await several(12, () => api.member());
    const replies = await several(12, (n) => register(n, members[n], card));
    assert.deepEqual(tally(replies), { 201: 1, card_in_use: 11 });
  });

  test("an account gets one card", async () => {
    const member = await api.member();
    const cards = await several(12, () => api.make("cards"));
    const replies = await several(12, (n) => register(n, member, cards[n]));
    assert.deepEqual(tally(replies), { 201: 1, already_linked: 11 });
  });

  test("repeats of a right request all succeed", async () => {
    const [member, card] = [await api.member(), await api.make("cards")];
    assert.deepEqual(tally(await several(12, (n) => register(n, member, card))), {
      200: 11,
      201: 1,
    });
  });
});
