import assert from "node:assert/strict";
import { after, test } from "node:test";
import { saveBrand } from "../features/stores/index.js";
import { signInAs } from "../testing/office.js";
import { startServer } from "../testing/servers.js";

const server = await startServer();
after(() => server.close());
const staff = await signInAs(server, "content");

const coupon = {
  title: "クーポン",
  discount_text: "10%引き",
  valid_from: "2030-04-01T09:00",
  valid_to: "2030-04-30T21:00",
};
const stored = (title) => server.ctx.db.one("select * from coupons where title = $1", [title]);

test("numbers and times are read as people type them, in Japan's time", async () => {
  for (const [point_cost, valid_from] of [
    ["１，２００", "２０３０／４／１　９：００"],
    [" 1,200 ", "2030年4月1日 09:00"],
    ["1 200", "2030-04-01T09:00"],
  ]) {
    await staff.save("/office/coupons/new", {
      ...coupon,
      title: valid_from,
      point_cost,
      valid_from,
    });
    const saved = await stored(valid_from);
    assert.deepEqual([saved.point_cost, saved.valid_from], [1200, new Date("2030-04-01T00:00Z")]);
  }
});

test("a value that could be misread is refused beside its field", async () => {
  const cases = {
    point_cost: ["1,20", "1.5", "1e3", "0", "-5", "9".repeat(30), "ten"],
    valid_from: ["2030-02-30T09:00", "2030-04-01", "0030-04-01T09:00", "", ["a", "b"]],
    valid_to: ["2030-03-01T09:00"],
    title: ["　 ", "あ".repeat(201)],
    brand_ids: ["no-such-brand"],
  };
  for (const [name, values] of Object.entries(cases)) {
    for (const value of values) {
      const reply = await staff.submit("/office/coupons/new", { ...coupon, [name]: value });
      assert.deepEqual([reply.status, reply.wrongFields], [400, [name]], `${name}=${value}`);
    }
  }
  assert.equal(await stored(coupon.title), undefined);
});

test("a refused form keeps what was typed, as text, and explains in the reader's language", async () => {
  const japanese = await signInAs(server, "content", { "accept-language": "ja" });
  const typed = {
    title: '"><b>太字</b>',
    conditions: "</textarea><i>",
    brand_ids: "pet",
    push: "on",
  };
  const { html, text } = await japanese.submit("/office/coupons/new", {
    ...coupon,
    ...typed,
    valid_to: "2030-03-01T09:00",
  });
  assert.match(text, /終了日時 : 開始日時より後にしてください/);
  assert.match(html, /value="&quot;&gt;&lt;b&gt;太字&lt;\/b&gt;"/);
  assert.match(html, />&lt;\/textarea&gt;&lt;i&gt;<\/textarea>/);
  assert.match(html, /value="pet" checked/);
  assert.match(html, /name="push"[^>]* checked/);
});

test("the language switch outlasts the page", async () => {
  const reader = await signInAs(server, "content");
  assert.match((await reader.get("/office/coupons?language=ja")).text, /クーポンを追加/);
  assert.match((await reader.get("/office/nowhere")).text, /見つかりませんでした/);
  assert.equal((await reader.get("/office/coupons/item/not-an-id")).status, 404);
});

test("a long list pages without gaps, and its search ignores width and case", async () => {
  for (let n = 0; n < 70; n++)
    await saveBrand(server.ctx, { id: `b${n}`, name: `Ｓｈｏｐ ${n}号` });
  const first = await staff.get("/office/brands?q=SHOP");
  const next = /rel="next" href="([^"]+)"/.exec(first.html)[1].replace("&amp;", "&");
  const second = await staff.get(next);
  assert.equal(new Set(`${first.text}${second.text}`.match(/\d+号/g)).size, 70);
  assert.doesNotMatch(second.html, /rel="next"/);
  assert.deepEqual((await staff.get("/office/brands?q=shop　６９")).text.match(/\d+号/g), ["69号"]);
  assert.match((await staff.get("/office/brands?q=%25")).text, /Nothing found/);
  assert.equal((await staff.get("/office/brands?page=-1&q=a&q=b")).status, 200);
});

test("a file past the limit, or not what it claims, is refused and the text is kept", async () => {
  const notice = { title: "残る題名", body: "本文", point_award: "1" };
  for (const [bytes, cause] of [
    [Buffer.alloc(31 * 1024 * 1024), /at most 30 MB/],
    [Buffer.alloc(51 * 1024 * 1024), /at most 30 MB/],
    ["<svg></svg>", /not of a kind/],
    ["", /empty/],
  ]) {
    const picture = new File([bytes], "picture.png", { type: "image/png" });
    const { wrongFields, text, html } = await staff.submit("/office/news/new", {
      ...notice,
      picture,
    });
    assert.deepEqual(wrongFields, ["picture"]);
    assert.match(text, cause);
    assert.ok(html.includes('value="残る題名"'));
  }
});
