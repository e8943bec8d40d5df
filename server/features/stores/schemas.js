import { between, boolean, integer, number, object, string, text } from "../../platform/schemas.js";
import { JAPAN_BOUNDS, PREFECTURES } from "./japan.js";

const filled = (maxLength) => ({ ...text(1, maxLength), pattern: "\\S" });

export const storeIdSchema = filled(64);
export const brandIdSchema = filled(64);

/** What `saveBrand` takes. */
export const brandInputSchema = object(
  { id: brandIdSchema, name: filled(100) },
  { active: boolean },
);

/** What `saveStores` takes for each store. */
export const storeInputSchema = object(
  {
    id: storeIdSchema,
    brand_id: brandIdSchema,
    name: filled(200),
    prefecture_code: between(1, PREFECTURES.length),
    address: text(0, 300),
    lat: { ...number, ...JAPAN_BOUNDS.lat },
    lng: { ...number, ...JAPAN_BOUNDS.lng },
  },
  { city: text(0, 100), hours: text(0, 500), code_pay_accepted: boolean },
);

export const brandSchema = object({ id: string, name: string, active: boolean });

/** A store in a reply. */
export const storeSchema = object({
  id: string,
  brand_id: string,
  brand_name: string,
  name: string,
  prefecture_code: integer,
  city: string,
  address: string,
  lat: number,
  lng: number,
  hours: string,
  code_pay_accepted: boolean,
});

/** The columns of `storeSchema`, in `listed_stores` and `visible_my_stores`. */
export const STORE_COLUMNS = Object.keys(storeSchema.properties).join(", ");
