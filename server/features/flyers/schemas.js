import { fileId } from "../../platform/files.js";
import {
  arrayOf,
  boolean,
  date,
  instant,
  object,
  string,
  text,
  uuid,
} from "../../platform/schemas.js";
import { storeIdSchema } from "../stores/index.js";

export const flyerFields = {
  id: uuid,
  store_id: string,
  title: string,
  file_url: string,
  is_pdf: boolean,
  thumbnail_url: string,
  valid_from: date,
  valid_to: date,
  published_at: instant,
};

export const flyerSchema = object(flyerFields);

export const editionInputSchema = object({
  title: text(1, 200),
  store_ids: arrayOf(storeIdSchema, { minItems: 1, maxItems: 20_000 }),
  file_id: fileId,
  valid_from: date,
  valid_to: date,
  published_at: instant,
});
