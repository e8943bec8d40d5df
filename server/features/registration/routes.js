import { refuse } from "../../platform/errors.js";
import {
  digits,
  instant,
  integer,
  noContent,
  nullable,
  object,
  oneOf,
  string,
} from "../../platform/schemas.js";
import { maskCardNumber } from "../ledger/index.js";
import { currentLock } from "./failures.js";
import { unlinkCard } from "./links.js";
import { refuseCard } from "./refusals.js";
import { registerCard } from "./register.js";

const linked = object({ card_number_masked: string, status: oneOf("active") });
const lock = object({
  lock_until: instant,
  unlocks_in_ms: integer,
  scope: oneOf("account", "number"),
});

export default async function registrationRoutes(app) {
  const { ctx } = app;

  app.post(
    "/v1/card",
    {
      config: {
        refusals: [
          refuseCard.wrong_card_or_pin,
          refuseCard.locked,
          refuseCard.held,
          refuseCard.card_in_use,
          refuseCard.already_linked,
          refuseCard.card_frozen,
          refuse.rate_limited,
        ],
      },
      schema: {
        summary: "Link a card by its number and PIN; 200 if this account already has it",
        body: object({ card_number: digits(16), pin: digits(4) }),
        response: { 200: linked, 201: linked },
      },
    },
    async ({ shopper, body: { card_number: cardNumber, pin }, ip }, reply) => {
      const isNew = await registerCard(ctx, { userId: shopper.userId, cardNumber, pin, ip });
      reply.code(isNew ? 201 : 200);
      return { card_number_masked: maskCardNumber(cardNumber), status: "active" };
    },
  );

  app.get(
    "/v1/card/lock",
    {
      schema: {
        summary: "The lock on this account, or on the number that it was last refused",
        response: { 200: object({ lock: nullable(lock) }) },
      },
    },
    async ({ shopper }) => ({ lock: await currentLock(ctx, shopper.userId) }),
  );

  app.delete(
    "/v1/card",
    {
      schema: {
        summary: "Unlink the card, which keeps its money; harmless when there is none",
        response: { 204: noContent },
      },
    },
    async ({ shopper }, reply) => {
      await unlinkCard(ctx, shopper.userId);
      return reply.code(204).send();
    },
  );
}
