// The encoders alone: the drawing API around them costs more than they do.
import jsbarcode from "jsbarcode/bin/barcodes/index.js";
import QRCode from "qrcode";
import { integer, object, oneOf, string } from "./schemas.js";

const ZERO = "0".charCodeAt(0);
const FORMATS = { code128: "CODE128", codabar: "codabar", itf: "ITF" };

/** A barcode as the app draws it: 1 for a dark module and 0 for a light one, no quiet zones. */
export function encodeBarcode(symbology, text) {
  const Encoder = jsbarcode.default[FORMATS[symbology]];
  return { symbology, text, modules: new Encoder(text, {}).encode().data };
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
