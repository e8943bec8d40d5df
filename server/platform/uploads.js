import { defineRefusals } from "./errors.js";

export const MAX_UPLOAD_BYTES = 30 * 1024 * 1024;
export const MAX_PAGES = 40;
export const MAX_PIXELS = 50_000_000;

export const PICTURE_TYPES = ["image/jpeg", "image/png", "image/webp"];
export const PDF_TYPE = "application/pdf";

export const refuseUpload = defineRefusals({
  too_large: {
    status: 413,
    en: "The file is larger than 30 MB.",
    ja: "ファイルが30MBを超えています。",
  },
  unsupported_file: {
    status: 422,
    en: ({ accepted }) => `The file is not of a kind that can be used here (${accepted}).`,
    ja: ({ accepted }) => `この形式のファイルは使えません（対応形式: ${accepted}）。`,
  },
  broken_file: {
    status: 422,
    en: "The file is damaged or incomplete. Export it again.",
    ja: "ファイルが壊れているか、途中で切れています。もう一度書き出してください。",
  },
  encrypted_file: {
    status: 422,
    en: "The PDF needs a password. Export it without one.",
    ja: "PDFにパスワードが設定されています。パスワードなしで書き出してください。",
  },
  too_many_pages: {
    status: 422,
    en: `The PDF has more than ${MAX_PAGES} pages.`,
    ja: `PDFが${MAX_PAGES}ページを超えています。`,
  },
  too_many_pixels: {
    status: 422,
    en: "A picture or page is larger than 50 megapixels. Export it at a lower resolution.",
    ja: "画像またはページが5,000万画素を超えています。解像度を下げて書き出してください。",
  },
  too_complex: {
    status: 422,
    en: "The file takes too long or too much memory to draw. Export it flattened, or as pictures.",
    ja: "ファイルの処理に時間またはメモリがかかりすぎます。画像にするか、統合して書き出してください。",
  },
});

/** The media type of an upload, judged by its content alone, if it is among `types`. */
export async function checkUpload(bytes, types) {
  if (bytes.length > MAX_UPLOAD_BYTES) throw refuseUpload.too_large();
  const { fileTypeFromBuffer } = await import("file-type");
  const type = (await fileTypeFromBuffer(bytes))?.mime;
  if (types.includes(type)) return type;
  const accepted = types.map((each) => each.split("/")[1].toUpperCase()).join(", ");
  throw refuseUpload.unsupported_file({ accepted });
}
