import {
  arrayOf,
  boolean,
  cursor,
  instant,
  listOf,
  object,
  oneOf,
  string,
} from "../../platform/schemas.js";
import { listInbox } from "./inbox.js";

const pushSchema = object({
  id: string,
  kind: oneOf("flyer", "news", "coupon"),
  title: string,
  body: string,
  data: {
    ...object(
      {},
      { store_ids: arrayOf(string), flyer_id: string, notice_id: string, coupon_id: string },
    ),
    additionalProperties: true,
  },
  created_at: instant,
  is_today: boolean,
});

export default async function pushRoutes(app) {
  app.get(
    "/v1/push/inbox",
    {
      schema: {
        summary: "This user's recent pushes, newest first",
        querystring: object({}, { cursor }),
        response: { 200: listOf(pushSchema) },
      },
    },
    ({ shopper, query }) => listInbox(app.ctx, shopper.userId, query.cursor),
  );
}
