import sharp from "sharp";
import { MAX_PIXELS, refuseUpload } from "./uploads.js";

const TIME_LIMIT_SECONDS = 30;

function toRefusal({ message }) {
  if (message.includes("pixel limit")) return refuseUpload.too_many_pixels();
  return message.includes("timeout") ? refuseUpload.too_complex() : refuseUpload.broken_file();
}

/**
 * A picture as WebP: upright, on white, at most `edge` pixels a side, and without the metadata in
 * which a camera notes its position. `raw` describes bytes that are bare pixels. sharp works on
 * threads of its own.
 */
export const fitPicture = (bytes, edge, raw) =>
  sharp(bytes, { raw, limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: "error" })
    .timeout({ seconds: TIME_LIMIT_SECONDS })
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .webp({ quality: 82, effort: 2 })
    .toBuffer()
    .catch((error) => Promise.reject(toRefusal(error)));
