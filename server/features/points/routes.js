import { cursor, listOf, object } from "../../platform/schemas.js";
import { listPointEvents } from "./events.js";
import { pointEventSchema, pointsSchema } from "./schemas.js";
import { readPoints } from "./standing.js";

export default async function pointRoutes(app) {
  const { ctx } = app;

  app.get(
    "/v1/points",
    { schema: { summary: "App points, rank and exchange rate", response: { 200: pointsSchema } } },
    ({ shopper }) => readPoints(ctx, shopper.userId),
  );

  app.get(
    "/v1/points/events",
    {
      schema: {
        summary: "App points earned and exchanged, newest first",
        querystring: object({}, { cursor }),
        response: { 200: listOf(pointEventSchema) },
      },
    },
    ({ shopper, query }) => listPointEvents(ctx, shopper.userId, query.cursor),
  );
}
