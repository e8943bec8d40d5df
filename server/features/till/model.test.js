import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { startServer } from "../../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill } from "../../testing/tills.js";

const [CAP, TOP_UP_MAX, OPENING] = [1500, 700, 600];
const { api, ctx, close } = await startServer({
  settings: { BALANCE_CAP_YEN: CAP, TOPUP_MAX_YEN: TOP_UP_MAX },
});
after(close);

/** One card and one till, as the manual describes them. Each step gives the outcome it expects. */
function createModel() {
  const card = { balance_yen: OPENING, points: 0 };
  const requests = new Map();
  const codes = [];
  const add = (yen, more) => {
    card.balance_yen += yen;
    return { outcome: "ok", left: -yen, ...more };
  };
  const work = {
    pay({ yen, code }) {
      if (code && code.state !== "live") return { outcome: `code_${code.state}` };
      if (yen > card.balance_yen) return { outcome: "insufficient_balance" };
      if (code) code.state = "used";
      return add(-yen, { isPayment: true });
    },
    topUp: ({ yen }) =>
      yen > TOP_UP_MAX || card.balance_yen + yen > CAP ? { outcome: "over_limit" } : add(yen),
    refund({ yen, payment }) {
      if (!payment?.isPayment) return { outcome: "not_found" };
      if (yen > payment.left) return { outcome: "over_refund" };
      payment.left -= yen;
      return add(yen, { isRefund: true });
    },
    sell({ yen: points }) {
      card.points += points;
      return add(0, { points });
    },
  };
  return {
    card,
    requests,
    codes,
    expireCodes: () => codes.forEach((code) => code.state === "live" && (code.state = "expired")),
    write(id, kind, fields, facts) {
      const asked = JSON.stringify([kind, fields]);
      if (!requests.has(id)) requests.set(id, { id, kind, fields, asked, ...work[kind](facts) });
      const request = requests.get(id);
      if (request.cancelled) return "request_cancelled";
      return request.asked === asked ? request.outcome : "request_conflict";
    },
    cancel(id) {
      const request = requests.get(id) ?? { id };
      if (request.cancelled) return "ok";
      if (request.isRefund) return "not_cancellable";
      if (card.balance_yen + (request.left ?? 0) < 0) return "insufficient_balance";
      card.balance_yen += request.left ?? 0;
      card.points -= request.points ?? 0;
      requests.set(id, Object.assign(request, { cancelled: true, left: 0 }));
      return "ok";
    },
  };
}

const seen = new Set();

function expectOutcome({ status, body }, expected) {
  assert.equal(status < 300 ? "ok" : body.error.code, expected);
  seen.add(expected);
}

async function play(steps) {
  const till = await openTill(api);
  const member = await cardHolder(api, till, { balance_yen: OPENING });
  const { card_token, plastic } = member;
  const model = createModel();

  async function write(id, kind, fields, facts) {
    const expected = model.write(id, kind, fields, facts);
    const reply = await till[kind]({ request_id: id, ...fields });
    expectOutcome(reply, expected);
    if (reply.status === 409) return;
    const request = model.requests.get(id);
    assert.deepEqual(reply.body, (request.reply ??= reply.body));
  }

  const actions = {
    async showCode() {
      model.expireCodes();
      model.codes.unshift({ state: "live", ...(await member.showCode()) });
    },
    async leaveScreen() {
      model.expireCodes();
      const [code] = model.codes;
      if (code) assert.equal((await member.api.delete(code.path)).body.status, code.state);
    },
    async payByCode({ id, yen, pick }) {
      if (!model.codes.length) await actions.showCode();
      const code = model.codes[pick % 4 ? 0 : pick % model.codes.length];
      await write(id, "pay", { code: code.code, amount_yen: yen }, { yen, code });
    },
    payByPlastic: ({ id, yen }) => write(id, "pay", { ...plastic, amount_yen: yen }, { yen }),
    topUp: ({ id, yen }) => write(id, "topUp", { card_token, amount_yen: yen }, { yen }),
    sell: ({ id, yen }) => write(id, "sell", { card_token, points: yen }, { yen }),
    refund({ id, yen, pick }) {
      const known = [...model.requests.values()].filter((request) => request.reply?.id);
      const payment = known[pick % known.length];
      const fields = { payment_id: payment?.reply.id ?? "none", amount_yen: yen };
      return write(id, "refund", fields, { yen, payment });
    },
    repeat: ({ earlier }) => earlier?.kind && write(earlier.id, earlier.kind, earlier.fields),
    async cancel({ id, earlier, pick }) {
      const target = (pick % 5 && earlier?.id) || id;
      expectOutcome(await till.cancel(target), model.cancel(target));
    },
    async ask({ earlier }) {
      if (!earlier) return;
      const { cancelled, outcome, reply = null } = earlier;
      const status = cancelled ? "cancelled" : outcome === "ok" ? "completed" : "declined";
      assert.deepEqual((await till.ask(earlier.id)).body, { status, reply });
    },
  };

  for (const step of steps) {
    const earlier = [...model.requests.values()][step.pick % model.requests.size];
    await actions[step.action]({ ...step, id: `request ${step.id}`, earlier });
    const { balance_yen, points } = await member.snapshot();
    assert.deepEqual({ balance_yen, points }, model.card);
  }
}

const step = fc.record({
  action: fc.constantFrom(
    ...["showCode", "leaveScreen", "payByCode", "payByCode", "payByPlastic", "topUp", "topUp"],
    ...["sell", "refund", "refund", "repeat", "cancel", "cancel", "ask"],
  ),
  id: fc.nat(60),
  yen: fc.constantFrom(1, 50, 100, 300, 600, 700, 701, 900),
  pick: fc.nat(1000),
});

test("random sequences of till calls agree with the model", async () => {
  const sequences = fc.array(step, { minLength: 1, maxLength: 60, size: "max" });
  await fc.assert(fc.asyncProperty(sequences, play), { seed: 2027, numRuns: 30 });
  await assertLedgerSound(ctx);
  assert.deepEqual([...seen].sort(), [
    ...["code_expired", "code_used", "insufficient_balance", "not_cancellable", "not_found", "ok"],
    ...["over_limit", "over_refund", "request_cancelled", "request_conflict"],
  ]);
});
