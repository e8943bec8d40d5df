import { found, refuse } from "../../platform/errors.js";
import { arrayOf, boolean, nullable, object } from "../../platform/schemas.js";
import { currentFlyers, flyerSchema } from "../flyers/index.js";
import { noticeSchema, storeNotices } from "../news/index.js";
import { findListedStore, myStoreStatus, storeIdSchema, storeSchema } from "../stores/index.js";

const storePageSchema = object({
  ...storeSchema.properties,
  flyers: arrayOf(flyerSchema),
  notices: arrayOf(noticeSchema),
  my_store: object({
    saved: boolean,
    blocked_by: nullable({ type: "string", enum: [null, "card_required", "brand_limit"] }),
  }),
});

export default async function storePageRoutes(app) {
  const { ctx } = app;

  app.get(
    "/v1/stores/:id",
    {
      config: { access: "optional", refusals: [refuse.not_found] },
      schema: {
        summary: "A store, with its current flyers and notices and whether it can be saved",
        params: object({ id: storeIdSchema }),
        response: { 200: storePageSchema },
      },
    },
    async ({ shopper, params }) => {
      const store = found(await findListedStore(ctx, params.id));
      const [flyers, notices, my_store] = await Promise.all([
        currentFlyers(ctx, store.id),
        storeNotices(ctx, store.id, shopper?.userId),
        myStoreStatus(ctx, shopper, store),
      ]);
      return { ...store, flyers, notices, my_store };
    },
  );
}
