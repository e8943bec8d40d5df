import { refuse } from "../../platform/errors.js";
import { languageOf } from "../../platform/language.js";
import { integer, object, oneOf } from "../../platform/schemas.js";
import { refuseCoupon } from "../coupons/index.js";
import { refuseMoney, topUp, transactionSchema } from "../ledger/index.js";
import { refund, takePayment } from "./payments.js";
import { refuseTill } from "./refusals.js";
import { answerOnce, cancelRequest, describeRequest } from "./requests.js";
import { lookUp, recordSale, storeOf } from "./sales.js";
import * as schemas from "./schemas.js";
import { identifyTerminal, keyHashOf } from "./terminals.js";

const { unauthorized, not_allowed, request_cancelled } = refuseTill;
const { code_unknown, code_expired, code_used, code_pay_not_accepted } = refuseTill;
const { card_unknown, card_frozen, insufficient_balance, over_limit, over_refund } = refuseMoney;

const OF_CARD = [not_allowed, card_unknown, card_frozen];
const OF_PAYER = [...OF_CARD, code_unknown, code_expired, code_used, code_pay_not_accepted];
const OF_REPLAY = [refuse.request_conflict, request_cancelled];
const refusing = (...refusals) => ({ access: "terminal", refusals: [unauthorized, ...refusals] });

async function anyTerminal(request) {
  request.terminal = await identifyTerminal(request);
}

async function storeTerminal(request) {
  await anyTerminal(request);
  if (!request.terminal.store_id) throw not_allowed();
}

/** What makes a request the same as an earlier one: its route and fields, in the schema's order. */
function callOf(request) {
  const { url, schema } = request.routeOptions;
  const fields = Object.keys(schema.body.properties).map((name) => request.body[name]);
  return {
    requestId: request.body.request_id,
    bodyHash: request.server.ctx.keyedHash("till request", url, fields),
    language: languageOf(request),
  };
}

const send = (reply, { status, body }) => reply.code(status).send(body);

export default async function tillRoutes(app) {
  const { ctx } = app;
  app.decorateRequest("terminal", null);

  const once = (work) => async (request, reply) => {
    const { terminal, body } = request;
    const run = (ctx) => work(ctx, terminal, body);
    return send(reply, await answerOnce(ctx, terminal, callOf(request), run));
  };

  app.post(
    "/till/v1/lookups",
    {
      onRequest: storeTerminal,
      config: refusing(...OF_PAYER),
      schema: {
        summary: "The card behind a pay code or card number, with its coupons",
        body: schemas.lookupBody,
        response: { 200: schemas.lookupReply },
      },
    },
    async ({ terminal, body }) => {
      schemas.requireOnePayer(body, ["card_number"]);
      return lookUp(ctx, terminal, body);
    },
  );

  app.post(
    "/till/v1/payments",
    {
      config: refusing(...OF_PAYER, ...OF_REPLAY, insufficient_balance),
      schema: {
        summary: "Take a payment by pay code or by plastic",
        body: schemas.paymentBody,
        response: { 201: transactionSchema },
      },
      // The payment's own statement checks the key, so a body that fails earlier checks it here.
      async errorHandler(error, request) {
        if ((error.statusCode ?? error.status) === 400) await identifyTerminal(request);
        throw error;
      },
    },
    async (request, reply) => {
      schemas.requireOnePayer(request.body, ["card_number", "stripe_code"]);
      return send(reply, await takePayment(ctx, keyHashOf(request), callOf(request), request.body));
    },
  );

  app.post(
    "/till/v1/topups",
    {
      onRequest: storeTerminal,
      config: refusing(...OF_CARD, ...OF_REPLAY, over_limit),
      schema: {
        summary: "Add money to a card",
        body: schemas.topUpBody,
        response: { 201: transactionSchema },
      },
    },
    once((ctx, terminal, body) => topUp(ctx, body.card_token, body.amount_yen, storeOf(terminal))),
  );

  app.post(
    "/till/v1/refunds",
    {
      onRequest: anyTerminal,
      config: refusing(...OF_REPLAY, refuse.not_found, over_refund),
      schema: {
        summary: "Give back part or all of a payment",
        body: schemas.refundBody,
        response: { 201: transactionSchema },
      },
    },
    once(refund),
  );

  app.post(
    "/till/v1/sales",
    {
      onRequest: storeTerminal,
      config: refusing(...OF_CARD, ...OF_REPLAY, refuseCoupon.coupon_not_valid),
      schema: {
        summary: "Mark a sale's coupons used and grant its loyalty points",
        body: schemas.saleBody,
        response: { 201: object({ points: integer }) },
      },
    },
    once(recordSale),
  );

  app.get(
    "/till/v1/requests/:request_id",
    {
      onRequest: anyTerminal,
      config: refusing(refuse.not_found),
      schema: {
        summary: "What became of a request",
        params: schemas.requestParams,
        response: { 200: schemas.requestReply },
      },
    },
    ({ terminal, params }) => describeRequest(ctx, terminal, params.request_id),
  );

  app.post(
    "/till/v1/requests/:request_id/cancel",
    {
      onRequest: anyTerminal,
      config: refusing(refuse.not_found, insufficient_balance, refuseTill.not_cancellable),
      schema: {
        summary: "Undo a request, or stop one that has yet to arrive",
        params: schemas.requestParams,
        response: { 200: object({ status: oneOf("cancelled") }) },
      },
    },
    async ({ terminal, params }) => {
      await cancelRequest(ctx, terminal, params.request_id);
      return { status: "cancelled" };
    },
  );
}
