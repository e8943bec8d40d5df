import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { verifyLedger } from "../features/ledger/index.js";

/** A till with a terminal's key. Each write gets a new request id unless its fields give one. */
export function tillWith(api, key) {
  const client = api.as(key);
  const write = (what) => (fields) =>
    client.post(`/till/v1/${what}`, { request_id: randomUUID(), ...fields });
  const pathOf = (requestId) => `/till/v1/requests/${encodeURIComponent(requestId)}`;
  return {
    key,
    lookUp: (fields) => client.post("/till/v1/lookups", fields),
    pay: write("payments"),
    topUp: write("topups"),
    refund: write("refunds"),
    sell: write("sales"),
    ask: (requestId) => client.get(pathOf(requestId)),
    cancel: (requestId) => client.post(`${pathOf(requestId)}/cancel`),
  };
}

/** A new terminal, from `/demo/terminals` fields. */
export const openTill = async (api, fields) =>
  tillWith(api, (await api.make("terminals", fields)).key);

/** A member with a card, and short ways to use it. `till` looks the card's token up. */
export async function cardHolder(api, till, card) {
  const member = await api.member({ card });
  const { card_number, stripe_code } = member.card;
  return {
    ...member,
    plastic: { card_number, stripe_code },
    card_token: (await till.lookUp({ card_number })).body.card_token,
    snapshot: async () => (await member.api.get("/v1/card/snapshot")).body,
    balance: async () => (await member.api.get("/v1/card/snapshot")).body.balance_yen,
    async showCode() {
      const { status, body } = await member.api.post("/v1/pay-codes");
      assert.equal(status, 201, JSON.stringify(body));
      return { ...body, path: `/v1/pay-codes/${body.id}` };
    },
  };
}

export const assertLedgerSound = async (ctx) =>
  assert.deepEqual((await verifyLedger(ctx)).differing, []);
