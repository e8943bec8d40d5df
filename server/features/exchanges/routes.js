import { refuse } from "../../platform/errors.js";
import { between, integer, number, object, text, uuid } from "../../platform/schemas.js";
import { refuseCoupon } from "../coupons/index.js";
import { refuseMoney } from "../ledger/index.js";
import { exchange, quoteExchange } from "./exchanges.js";
import { refuseExchange } from "./refusals.js";

const app_points = between(0, 1_000_000_000);

const exchangeSchema = {
  ...object(
    { request_id: text(1, 64) },
    {
      app_points,
      exchange_rate: { ...number, minimum: 0, maximum: 1000 },
      reward_id: uuid,
      point_cost: between(1, 1_000_000_000),
    },
  ),
  oneOf: [{ required: ["app_points"] }, { required: ["reward_id"] }],
  dependencies: { app_points: ["exchange_rate"] },
};

export default async function exchangeRoutes(app) {
  const { ctx } = app;

  app.get(
    "/v1/points/quote",
    {
      config: {
        access: "card",
        refusals: [refuseExchange.below_minimum, refuseExchange.insufficient_points],
      },
      schema: {
        summary: "The loyalty points that an exchange would give, for the member to confirm",
        querystring: object({ app_points }),
        response: {
          200: object({ app_points: integer, exchange_rate: number, loyalty_points: integer }),
        },
      },
    },
    ({ shopper, query }) => quoteExchange(ctx, shopper.userId, query),
  );

  app.post(
    "/v1/points/exchanges",
    {
      config: {
        access: "card",
        refusals: [
          ...Object.values(refuseExchange),
          ...Object.values(refuseCoupon),
          refuseMoney.card_frozen,
          refuse.not_found,
          refuse.request_conflict,
        ],
      },
      schema: {
        summary: "Exchange app points for loyalty points or a reward, once per request_id",
        body: exchangeSchema,
        response: { 201: object({ loyalty_points: integer, balance: integer }) },
      },
    },
    async ({ shopper, body }, reply) => reply.code(201).send(await exchange(ctx, shopper, body)),
  );
}
