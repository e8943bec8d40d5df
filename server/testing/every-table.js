import assert from "node:assert/strict";
import sharp from "sharp";
import { listTables } from "../backup/tables.js";
import { stageImport } from "../features/imports/checking.js";
import { sendDueBroadcasts } from "../features/push/index.js";
import { updateTotals } from "../features/settlement/totals.js";
import { DAY } from "../platform/clock.js";
import { signInAs } from "./office.js";
import { cardHolder, openTill } from "./tills.js";

const PASSWORD = "a member's test password";
/** What a careless dump would mangle. */
const AWKWARD = '𠮷野家, "引用" (1) \\N {a} null';

function accepted({ status, body }) {
  assert.ok(status < 300, JSON.stringify(body));
  return body;
}

async function publishContent({ api }) {
  const store = await api.make("stores", {
    id: "supermarket-test",
    name: AWKWARD,
    lat: 35.1234567,
  });
  const create = { width: 60, height: 80, channels: 3, background: "red" };
  const picture = await sharp({ create }).png().toBuffer();
  const file_url = `data:image/png;base64,${picture.toString("base64")}`;
  return {
    store,
    flyer: await api.make("flyers", { store_id: store.id, file_url }),
    notice: await api.make("notices", { body: `${AWKWARD}\n\t2行目`, push: true }),
    coupon: await api.make("coupons", { brand_ids: [store.brand_id] }),
    survey: await api.make("surveys"),
  };
}

async function join({ api }, referrer) {
  const card = await api.make("cards");
  const email = "member@example.com";
  const point_events = [{ source: "survey", amount: 400 }];
  const member = await api.member({ email, password: PASSWORD, point_events });
  accepted(await member.api.post("/v1/referral", { code: referrer.user.referral_code }));
  accepted(await member.api.post("/v1/card", card));
  const { exchange_rate } = accepted(await member.api.get("/v1/points"));
  const exchange = { request_id: "exchange-1", app_points: 100, exchange_rate };
  accepted(await member.api.post("/v1/points/exchanges", exchange));
  return { ...member, card, email, password: PASSWORD };
}

/** `{table: count}` for every table. */
export async function countRows({ db }) {
  const counts = {};
  for (const { name } of await listTables(db)) {
    counts[name] = (await db.one(`select count(*) from ${name}`)).count;
  }
  return counts;
}

/** Uses a server that has the demo's controls until every table has a row. Returns what it made. */
export async function fillEveryTable(server) {
  const { api, ctx } = server;
  const { store, flyer, notice, coupon, survey } = await publishContent(server);
  const till = await openTill(api, { store_id: store.id });
  const holder = await cardHolder(api, till, { balance_yen: 5000, points: 10 });
  const member = await join(server, holder);

  accepted(await holder.api.put(`/v1/my-stores/${store.id}`));
  accepted(await holder.api.post(`/v1/news/${notice.id}/read`));
  accepted(await holder.api.post(`/v1/coupons/${coupon.id}/activate`));
  const answers = { comment: AWKWARD };
  accepted(await holder.api.post(`/v1/surveys/${survey.id}/answers`, { answers }));
  await api.make("notices", { push: true });
  await sendDueBroadcasts(ctx);

  const { code } = await holder.showCode();
  await till.pay({ code, amount_yen: 9000 });
  const paid = { request_id: "payment-1", code, amount_yen: 1280 };
  const payment = accepted(await till.pay(paid));
  const liveCode = await holder.showCode();
  await updateTotals(ctx);

  const spareCard = await api.make("cards", { balance_yen: 3000, pin: "0042" });
  const stranger = await api.member();
  await stranger.api.post("/v1/card", { card_number: "2999999999999999", pin: "0000" });
  accepted(await api.post("/v1/auth/magic-link", { email: "newcomer@example.com" }));

  const office = await signInAs(server, "admin");
  await office.save("/office/terminals/new", { store_id: store.id, label: "レジ1" });
  const bytes = Buffer.from(
    "card_number,pin,stripe_code,balance_yen,points\n2988888888888888,1234,STRIPE,0,0\nbad,,,,",
  );
  const importId = await stageImport(ctx, "cards", { name: "cards.csv", bytes }, {});
  const slot = ctx.clock.after(-DAY);
  await ctx.db.run("insert into job_runs values ('an-earlier-job', $1, $1, true)", [slot]);

  const empty = Object.entries(await countRows(ctx)).filter(([, count]) => count === 0);
  assert.deepEqual(empty, [], "fillEveryTable must put a row in each of these");
  const content = { store, flyer, notice, coupon, survey, importId };
  return { ...content, till, holder, member, office, paid, payment, liveCode, spareCard };
}
