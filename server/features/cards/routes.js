import { cursor, listOf, nullable, object, oneOf, string } from "../../platform/schemas.js";
import { barcodeSchema } from "../../platform/symbols.js";
import { channelSchema, kindSchema, transactionSchema } from "../ledger/index.js";
import { tokenHashOf } from "./access.js";
import { listTransactions } from "./history.js";
import { readMemberCard } from "./member-card.js";
import { readSnapshot, snapshotSchema } from "./snapshot.js";

export default async function cardRoutes(app) {
  const { ctx } = app;

  app.get(
    "/v1/card/snapshot",
    {
      config: { access: "card", readsSession: true },
      schema: { summary: "The card's balance and points", response: { 200: snapshotSchema } },
    },
    (request) => readSnapshot(ctx, tokenHashOf(request)),
  );

  app.get(
    "/v1/card/member",
    {
      config: { access: "card" },
      schema: {
        summary: "The member card's number and barcode, for the phone to keep",
        response: {
          200: object({
            card_number: string,
            barcode: barcodeSchema,
            support_contact: nullable(string),
            link_id: string,
            member_tag: string,
          }),
        },
      },
    },
    ({ shopper }) => readMemberCard(ctx, shopper.userId),
  );

  app.get(
    "/v1/card/transactions",
    {
      config: { access: "card" },
      schema: {
        summary: "A Japanese month's top-ups, payments and refunds, newest first",
        querystring: object(
          {},
          {
            month: { type: "string", pattern: "^[12][0-9]{3}-(0[1-9]|1[0-2])$" },
            channel: oneOf(...channelSchema.enum),
            kind: oneOf(...kindSchema.enum),
            cursor,
          },
        ),
        response: { 200: listOf(transactionSchema) },
      },
    },
    ({ shopper, query }) => listTransactions(ctx, shopper.cardId, query),
  );
}
