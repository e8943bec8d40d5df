import { refuse } from "../../platform/errors.js";
import {
  arrayOf,
  between,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  string,
  uuid,
} from "../../platform/schemas.js";
import { barcodeSchema, qrSchema } from "../../platform/symbols.js";
import { tokenHashOf } from "../cards/index.js";
import { refuseMoney, transactionSchema } from "../ledger/index.js";
import { issuePayCode } from "./issue.js";
import { endPayCode, readPayCode } from "./outcome.js";
import { createWaitingRoom } from "./waiting-room.js";

const issuedSchema = object({
  id: uuid,
  code: string,
  issued_at: instant,
  expires_at: instant,
  expires_in_ms: integer,
  balance_yen: integer,
  barcode: barcodeSchema,
  qr: qrSchema,
});

const outcomeSchema = object({
  status: oneOf("issued", "used", "expired"),
  payment: nullable(transactionSchema),
  declines: arrayOf(transactionSchema),
});

const params = object({ id: uuid });

export default async function payRoutes(app) {
  const { ctx } = app;
  const room = createWaitingRoom(ctx);
  app.addHook("preClose", () => room.close());

  app.post(
    "/v1/pay-codes",
    {
      config: { access: "card", readsSession: true, refusals: [refuseMoney.card_frozen] },
      schema: {
        summary: "A new one-time pay code, which ends the card's last one",
        response: { 201: issuedSchema },
      },
    },
    async (request, reply) => reply.code(201).send(await issuePayCode(ctx, tokenHashOf(request))),
  );

  app.get(
    "/v1/pay-codes/:id",
    {
      config: { waits: true, refusals: [refuse.not_found] },
      schema: {
        summary:
          "What became of a code, waiting for it to end or be declined more than `seen` times",
        params,
        querystring: object(
          {},
          { wait: { ...between(0, 8), type: "number" }, seen: between(0, 1e6) },
        ),
        response: { 200: outcomeSchema },
      },
    },
    async ({ shopper, params: { id }, query }, reply) => {
      const seen = query.seen || 0;
      const code = await readPayCode(ctx, shopper.userId, id);
      if (!query.wait || code.status !== "issued" || code.declines.length > seen) return code;
      const isUnchanged = await room.wait({ code, seen, seconds: query.wait, response: reply.raw });
      // A connection kept alive would hold up the shutdown.
      if (room.isClosed) reply.header("connection", "close");
      return isUnchanged ? code : readPayCode(ctx, shopper.userId, id);
    },
  );

  app.delete(
    "/v1/pay-codes/:id",
    {
      config: { refusals: [refuse.not_found] },
      schema: {
        summary: "End a code, and learn whether it had just paid",
        params,
        response: { 200: outcomeSchema },
      },
    },
    ({ shopper, params: { id } }) => endPayCode(ctx, shopper.userId, id),
  );
}
