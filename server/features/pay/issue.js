import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { batchedWrite } from "../../platform/batching.js";
import { MINUTE } from "../../platform/clock.js";
import { refuse } from "../../platform/errors.js";
import { encodeBarcode, encodeQr } from "../../platform/symbols.js";
import { acceptSession } from "../accounts/index.js";
import { refuseMoney } from "../ledger/index.js";
import { drawCode, hashPayCode } from "./digits.js";

const LIFETIME = 5 * MINUTE;
const TRIES = 100;
const PAUSE_MS = 20;

const issue = batchedWrite(
  { token_hash: "bytea", id: "uuid", code_hash: "bytea", expires_at: "timestamptz" },
  "select * from issue_pay_code(asked.token_hash, asked.id, asked.code_hash, asked.at, asked.expires_at)",
);

async function tryToIssue(ctx, tokenHash) {
  const id = randomUUID();
  const code = drawCode(ctx.config.PAY_CODE_PREFIX);
  const issued_at = ctx.clock.now();
  const expires_at = new Date(issued_at.getTime() + LIFETIME);
  const row = await issue(ctx, {
    token_hash: tokenHash,
    id,
    code_hash: hashPayCode(ctx, code),
    expires_at,
  });
  const { outcome, balance_yen } = await acceptSession(ctx, row.session_id && row);
  if (outcome === "card_required") throw refuse.card_required();
  if (outcome === "card_frozen") throw refuseMoney.card_frozen();
  if (outcome === "again") return null;
  return {
    id,
    code,
    issued_at,
    expires_at,
    balance_yen,
    barcode: encodeBarcode("code128", code),
    qr: encodeQr(code),
    expires_in_ms: expires_at - ctx.clock.now(),
  };
}

/** A new code for the session's card, which ends the card's last one. */
export async function issuePayCode(ctx, tokenHash) {
  for (let tries = 0; tries < TRIES; tries++) {
    const issued = await tryToIssue(ctx, tokenHash);
    if (issued) return issued;
    await sleep(PAUSE_MS);
  }
  throw refuse.unavailable();
}
