import { boolean, integer, noContent, object, string, text } from "../../platform/schemas.js";
import { enterReferralCode, readReferral } from "./referrals.js";
import { refuseReferral } from "./refusals.js";

export default async function referralRoutes(app) {
  const { ctx } = app;

  app.get(
    "/v1/referral",
    {
      schema: {
        summary: "The member's referral code, and whether they can still enter a friend's",
        response: {
          200: object({
            code: string,
            point_award: integer,
            referred: boolean,
            can_enter: boolean,
          }),
        },
      },
    },
    ({ shopper }) => readReferral(ctx, shopper.userId),
  );

  app.post(
    "/v1/referral",
    {
      config: { refusals: Object.values(refuseReferral) },
      schema: {
        summary: "Enter a friend's referral code",
        body: object({ code: text(1, 100) }),
        response: { 204: noContent },
      },
    },
    async ({ shopper, body }, reply) => {
      await enterReferralCode(ctx, shopper.userId, body.code);
      return reply.code(204).send();
    },
  );
}
