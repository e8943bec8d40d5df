import { fileId } from "../../platform/files.js";
import {
  between,
  boolean,
  instant,
  integer,
  nullable,
  object,
  string,
  text,
  uuid,
} from "../../platform/schemas.js";

export const noticeInputSchema = object(
  { title: text(1, 200), body: text(1, 10_000), point_award: between(0, 100_000) },
  {
    store_id: nullable(text(1, 64)),
    // The id that `savePicture` gave.
    picture_id: nullable(fileId),
    image_url: nullable({ ...text(1, 2000), pattern: "^(https://|/)[^/\\s]\\S*$" }),
    published_at: instant,
    push: boolean,
  },
);

export const noticeSchema = object({
  id: uuid,
  store_id: nullable(string),
  store_name: nullable(string),
  title: string,
  body: string,
  image_url: nullable(string),
  published_at: instant,
  point_award: integer,
  read: boolean,
});
