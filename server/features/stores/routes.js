import { refuse } from "../../platform/errors.js";
import {
  arrayOf,
  cursor,
  instant,
  integer,
  listOf,
  noContent,
  number,
  object,
  text,
} from "../../platform/schemas.js";
import { listActiveBrands } from "./brands.js";
import {
  listMyStores,
  MOST_PER_BRAND,
  orderMyStores,
  refuseStore,
  removeMyStore,
  saveMyStore,
} from "./my-stores.js";
import {
  brandIdSchema,
  brandSchema,
  storeIdSchema,
  storeInputSchema,
  storeSchema,
} from "./schemas.js";
import { searchStores } from "./search.js";

const degrees = (most) => ({ ...number, minimum: -most, maximum: most });

const searchSchema = {
  ...object(
    {},
    {
      lat: degrees(90),
      lng: degrees(180),
      prefecture_code: storeInputSchema.properties.prefecture_code,
      brand_id: brandIdSchema,
      q: text(0, 100),
      cursor,
    },
  ),
  dependencies: { lat: ["lng"], lng: ["lat"] },
};

export default async function storeRoutes(app) {
  const { ctx } = app;
  const params = object({ store_id: storeIdSchema });

  app.get(
    "/v1/brands",
    {
      config: { access: "guest" },
      schema: {
        summary: "The active brands",
        querystring: object({}, { cursor }),
        response: { 200: listOf(brandSchema) },
      },
    },
    ({ query }) => listActiveBrands(ctx, query.cursor),
  );

  app.get(
    "/v1/stores",
    {
      config: { access: "guest" },
      schema: {
        summary: "Stores by position (the nearest 20 within 30 km), prefecture, brand or text",
        querystring: searchSchema,
        response: { 200: listOf(object(storeSchema.properties, { distance_km: number })) },
      },
    },
    ({ query }) => searchStores(ctx, query),
  );

  app.get(
    "/v1/my-stores",
    {
      config: { access: "card" },
      schema: {
        summary: "The member's saved stores, by brand and position",
        querystring: object({}, { cursor }),
        response: {
          200: listOf(object({ ...storeSchema.properties, position: integer, added_at: instant })),
        },
      },
    },
    ({ shopper, query }) => listMyStores(ctx, shopper.userId, query.cursor),
  );

  app.put(
    "/v1/my-stores/:store_id",
    {
      config: { access: "card", refusals: [refuse.not_found, refuseStore.my_store_limit] },
      schema: {
        summary: "Save a store; only its first saving earns points",
        params,
        response: { 200: object({ awarded: integer }) },
      },
    },
    async ({ shopper, params }) => ({
      awarded: await saveMyStore(ctx, shopper.userId, params.store_id),
    }),
  );

  app.delete(
    "/v1/my-stores/:store_id",
    {
      config: { access: "card" },
      schema: { summary: "Remove a saved store", params, response: { 204: noContent } },
    },
    async ({ shopper, params }, reply) => {
      await removeMyStore(ctx, shopper.userId, params.store_id);
      return reply.code(204).send();
    },
  );

  app.put(
    "/v1/my-store-order",
    {
      config: { access: "card" },
      schema: {
        summary: "Reorder all the saved stores of one brand",
        body: object({
          brand_id: brandIdSchema,
          store_ids: arrayOf(storeIdSchema, { maxItems: MOST_PER_BRAND }),
        }),
        response: { 204: noContent },
      },
    },
    async ({ shopper, body }, reply) => {
      await orderMyStores(ctx, shopper.userId, body.brand_id, body.store_ids);
      return reply.code(204).send();
    },
  );
}
