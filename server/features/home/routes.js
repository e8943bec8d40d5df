import { nullable, object, string } from "../../platform/schemas.js";
import { acceptSession } from "../accounts/index.js";
import {
  memberTag,
  SESSION_AND_CARD,
  snapshotSchema,
  tokenHashOf,
  toSnapshot,
} from "../cards/index.js";

const HOME = `select ${SESSION_AND_CARD.columns}, l.id as link_id from ${SESSION_AND_CARD.tables}
  where s.token_hash = $1`;

export default async function homeRoutes(app) {
  const { ctx } = app;

  app.get(
    "/v1/home",
    {
      config: { readsSession: true },
      schema: {
        summary: "Everything on the home screen",
        response: {
          200: object({
            card: nullable(snapshotSchema),
            link_id: nullable(string),
            member_tag: string,
          }),
        },
      },
    },
    async (request) => {
      const row = await acceptSession(ctx, await ctx.db.one(HOME, [tokenHashOf(request)]));
      return {
        card: row.link_id && toSnapshot(row, ctx.clock.now()),
        link_id: row.link_id,
        member_tag: memberTag(ctx.config),
      };
    },
  );
}
