import { cursor, integer, listOf, object, uuid } from "../../platform/schemas.js";
import { getNotice, listNews } from "./feed.js";
import { markRead } from "./reading.js";
import { noticeSchema } from "./schemas.js";

export default async function newsRoutes(app) {
  const { ctx } = app;
  const params = object({ id: uuid });

  app.get(
    "/v1/news",
    {
      config: { access: "optional" },
      schema: {
        summary: "The group's news and the notices of the member's stores, newest first",
        querystring: object({}, { cursor }),
        response: { 200: listOf(noticeSchema) },
      },
    },
    ({ shopper, query }) => listNews(ctx, shopper?.userId, query),
  );

  app.get(
    "/v1/news/:id",
    {
      config: { access: "optional" },
      schema: { summary: "A notice", params, response: { 200: noticeSchema } },
    },
    (request) => getNotice(ctx, request.shopper?.userId, request.params.id),
  );

  app.post(
    "/v1/news/:id/read",
    {
      schema: {
        summary: "Mark a notice as read and earn its points, once",
        params,
        response: { 200: object({ awarded: integer }) },
      },
    },
    async (request) => ({
      awarded: await markRead(ctx, request.shopper.userId, request.params.id),
    }),
  );
}
