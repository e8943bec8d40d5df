import JsBarcode from "jsbarcode";
import QRCode from "qrcode";
import { integer, object, oneOf, string } from "./schemas.js";

const ZERO = "0".charCodeAt(0);
const FORMATS = { code128: "CODE128", codabar: "codabar", itf: "ITF" };

/** A barcode as the app draws it: 1 for a dark module and 0 for a light one, no quiet zones. */
export function encodeBarcode(symbology, text) {
  const target = {};
  JsBarcode(target, text, { format: FORMATS[symbology] });
  return { symbology, text, modules: target.encodings.map(({ data }) => data).join("") };
}

export const barcodeSchema = object({
  symbology: oneOf(...Object.keys(FORMATS)),
  text: string,
  modules: string,
});

/** A QR code's modules, row by row. Level Q is the most that keeps 24 digits in the smallest size. */
export function encodeQr(digits) {
  const { modules } = QRCode.create([{ data: digits, mode: "numeric" }], {
    errorCorrectionLevel: "Q",
  });
  return {
    size: modules.size,
    modules: Buffer.from(modules.data.map((bit) => bit + ZERO)).toString(),
  };
}

export const qrSchema = object({ size: integer, modules: string });
