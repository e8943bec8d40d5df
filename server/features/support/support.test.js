import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { signInAs } from "../../testing/office.js";
import { startServer } from "../../testing/servers.js";
import { findCard } from "../ledger/index.js";

const server = await startServer({ settings: { LOG_LEVEL: "debug" } });
after(() => server.close());
const { api, ctx } = server;
const desk = await signInAs(server, "support");

const BECAUSE = { reason: "They rang the desk" };
const search = (typed) => desk.submit("/office/support", { email: typed });
const pageOf = async (typed) => (await search(typed)).location;
const lastAudit = () => ctx.db.one("select * from audit_log order by id desc limit 1");
const snapshotOf = async (member) => (await member.api.get("/v1/card/snapshot")).body;
const register = (member, card) => member.api.post("/v1/card", card);

async function lockOut(member, card) {
  for (let n = 0; n < 5; n++) await register(member, { ...card, pin: "2222" });
}

async function replacementPage(lost, { card_number }) {
  const path = `${await pageOf(lost.card_number)}/replace`;
  return (await desk.submit(path, { card_number })).location;
}

test("finds a card and a member as staff type them, and shows no number or PIN", async () => {
  const card = { card_number: "0012345678909012", pin: "7391", balance_yen: 12_480, points: 60 };
  await api.member({ email: "hanako@example.com", card });
  const cardPage = await pageOf(" ００１２ー３４５６　7890-9012");
  const memberPage = await pageOf(" Hanako＠Example.com");
  assert.match(`${cardPage} ${memberPage}`, /cards\/[0-9a-f-]{36} \S+members\/[0-9a-f-]{36}$/);

  const [ofCard, ofMember] = [await desk.get(cardPage), await desk.get(memberPage)];
  assert.match(ofCard.text, /\*9012 .*Active .*¥12,480 .*hanako@example.com .*Opening balance/);
  assert.ok(ofCard.html.includes(memberPage) && ofMember.html.includes(cardPage));
  for (const { html, text } of [ofCard, ofMember]) {
    assert.ok(!html.includes(card.card_number) && !text.includes(card.pin));
  }

  for (const [typed, words] of [
    ["0012 3456", /has 16 digits/],
    ["0012345678900000", /No card has/],
    ["taro@example.com", /No member has/],
    ["<b>@", /not an e-mail address/],
  ]) {
    const { status, wrongFields, text } = await search(typed);
    assert.deepEqual([status, wrongFields], [400, ["email"]]);
    assert.match(text, words);
  }
  assert.doesNotMatch(server.logs.join(), /00123456|example\.com/);
});

test("the ledger is newest first, in pages, and a store's name stays text", async () => {
  const card = await api.make("cards");
  await ctx.db.run(
    `select post_entry($1, 'topup', n, 0, $2, 'card', '<i>Store</i>') from generate_series(1, 60) n`,
    [(await findCard(ctx, card.card_number)).id, ctx.clock.now()],
  );
  const path = await pageOf(card.card_number);
  const first = await desk.get(path);
  assert.match(first.text, /Top-up <i>Store<\/i> Card ¥60 ¥1,830 .* ¥11 ¥66 /);
  assert.ok(!first.html.includes("<i>") && !first.text.includes("Opening"));
  assert.match((await desk.get(`${path}?page=2`)).text, /¥10 ¥55 .*Opening balance/);
});

test("freezes and unfreezes, only with a reason, which is logged", async () => {
  const member = await api.member({ card: {} });
  const path = await pageOf(member.card.card_number);
  assert.deepEqual((await desk.submit(`${path}/freeze`, { reason: " " })).wrongFields, ["reason"]);
  assert.equal((await snapshotOf(member)).frozen, false);

  const reason = `Lost ${member.card.card_number}, says ${member.user.email}`;
  assert.match((await desk.save(`${path}/freeze`, { reason })).text, /Frozen .*Unfreeze/);
  assertRefused(await member.api.post("/v1/pay-codes"), 422, "card_frozen");
  const { action_en, staff_id, target, detail_en } = await lastAudit();
  const lastDigits = member.card.card_number.slice(-4);
  assert.deepEqual(
    [action_en, staff_id, detail_en],
    ["Freeze the card", desk.staff.id, `Lost **** ${lastDigits}, says ***@***`],
  );
  assert.ok(target.startsWith(`************${lastDigits} `));

  await desk.save(`${path}/unfreeze`, BECAUSE);
  assert.equal((await member.api.post("/v1/pay-codes")).status, 201);
});

test("releasing a locked member lets them register at once", async () => {
  const [member, card] = [await api.member(), await api.make("cards", { pin: "1111" })];
  await lockOut(member, card);
  const path = await pageOf(member.user.email);
  assert.match((await desk.get(path)).text, /Locked until \d\d:\d\d .*Release/);
  await desk.save(`${path}/release`, BECAUSE);
  assert.equal((await member.api.get("/v1/card/lock")).body.lock, null);
  assert.equal((await register(member, card)).status, 201);
});

test("releasing a guesser again and again still ends in a hold that only the card's page lifts", async () => {
  const [member, card] = [await api.member(), await api.make("cards", { pin: "1111" })];
  const memberPage = await pageOf(member.user.email);
  for (let round = 0; round < 4; round++) {
    await lockOut(member, card);
    await desk.save(`${memberPage}/release`, BECAUSE);
  }
  assertRefused(await register(member, card), 423, "held");
  assert.match((await desk.get(memberPage)).text, /Number last tried On hold/);
  const cardPage = await pageOf(card.card_number);
  assert.match((await desk.get(cardPage)).text, /On hold .*Release/);
  await desk.save(`${cardPage}/release`, BECAUSE);
  assert.equal((await register(member, card)).status, 201);
});

test("unlinks a card once, and signs a member out everywhere", async () => {
  const member = await api.member({ card: { balance_yen: 900 } });
  const otherPhone = await api.member({ email: member.user.email });
  const unlink = `${await pageOf(member.card.card_number)}/unlink`;
  assert.match((await desk.save(unlink, BECAUSE)).text, /¥900 .*Member None/);
  assertRefused(await member.api.get("/v1/card/snapshot"), 403, "card_required");
  assert.match((await desk.submit(unlink, BECAUSE)).text, /No member has this card/);

  await desk.save(`${await pageOf(member.user.email)}/sign-out`, BECAUSE);
  for (const phone of [member, otherPhone]) {
    assertRefused(await phone.api.get("/v1/me"), 401, "unauthorized");
  }
  assert.ok(!JSON.stringify(await lastAudit()).includes(member.user.email));
});

test("a lost card's money, points and member move to the new one, once", async () => {
  const member = await api.member({ card: { balance_yen: 5000, points: 70 } });
  const next = await api.make("cards", { balance_yen: 1000, points: 5 });
  const code = (await member.api.post("/v1/pay-codes")).body;
  const path = await replacementPage(member.card, next);
  assert.match((await desk.get(path)).text, /lost card .*¥5,000 .*new card .*¥1,000/);
  assert.equal((await snapshotOf(member)).balance_yen, 5000);

  assert.match((await desk.save(path, BECAUSE)).text, /Replaced.* ¥0 .*Card replacement -¥5,000/);
  assert.match((await desk.submit(path, BECAUSE)).text, /already been replaced/);
  const { balance_yen, points, frozen } = await snapshotOf(member);
  assert.deepEqual([balance_yen, points, frozen], [6000, 75, false]);
  assert.equal((await member.api.get("/v1/card/member")).body.card_number, next.card_number);
  assert.equal((await member.api.get(`/v1/pay-codes/${code.id}?wait=0`)).body.status, "expired");

  const unfreeze = `${await pageOf(member.card.card_number)}/unfreeze`;
  assert.match((await desk.submit(unfreeze, BECAUSE)).text, /stays frozen/);
  assertRefused(await register(await api.member(), member.card), 422, "card_frozen");
});

test("money moves to a card that a member has only if the lost one has none", async () => {
  const [loser, other] = [
    await api.member({ card: { balance_yen: 5000 } }),
    await api.member({ card: {} }),
  ];
  const path = await replacementPage(loser.card, other.card);
  assert.match((await desk.submit(path, BECAUSE)).text, /different members/);
  const choose = ({ card_number }) => desk.submit(path.replace(/\/[^/]+$/, ""), { card_number });
  assert.match((await choose(loser.card)).text, /the lost card's number/);
  const spare = await api.make("cards");
  const toSpare = await replacementPage(loser.card, spare);
  await api.put(`/demo/cards/${spare.card_number}`, { frozen: true });
  assert.match((await choose(spare)).text, /This card is frozen/);
  assert.match((await desk.submit(toSpare, BECAUSE)).text, /a different card, and not frozen/);
  const { balance_yen, frozen } = await snapshotOf(loser);
  assert.deepEqual([balance_yen, frozen], [5000, false]);

  await loser.api.delete("/v1/card");
  await desk.save(path, BECAUSE);
  assert.equal((await snapshotOf(other)).balance_yen, 5000);
});

test("support and admins open every page in both languages, and content staff none", async () => {
  const member = await api.member({ card: {} });
  const card = await pageOf(member.card.card_number);
  const person = await pageOf(member.user.email);
  const forms = [
    "/office/support",
    ...["freeze", "unfreeze", "release", "unlink", "replace"].map((form) => `${card}/${form}`),
    await replacementPage(member.card, await api.make("cards")),
    ...["release", "sign-out"].map((form) => `${person}/${form}`),
  ];
  for (const [role, language, expected] of [
    ["support", "ja", 200],
    ["admin", "en", 200],
    ["content", "en", 403],
  ]) {
    const staff = await signInAs(server, role, { "accept-language": language });
    for (const path of [card, person, ...forms]) {
      const { status, text } = await staff.get(path);
      assert.equal(status, expected, `${role} ${path}`);
      assert.doesNotMatch(text, /undefined|null|\[object/, path);
    }
    for (const path of forms) {
      assert.equal((await staff.submit(path)).status, expected === 200 ? 400 : 403, path);
    }
  }
});
