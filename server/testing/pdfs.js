/** A PDF from its objects, numbered from 1. The first is the catalogue. */
function assemble(objects, trailer) {
  let text = "%PDF-1.4\n";
  const offsets = objects.map((object, index) => {
    const offset = text.length;
    text += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, "0")} 00000 n \n`;
  });
  const size = objects.length + 1;
  const table = `xref\n0 ${size}\n0000000000 65535 f \n${offsets.join("")}`;
  const end = `trailer\n<< /Size ${size} /Root 1 0 R ${trailer} >>\nstartxref\n${text.length}\n%%EOF`;
  return Buffer.from(text + table + end, "latin1");
}

const stream = (content, more = "") =>
  `<< /Length ${content.length} ${more} >>\nstream\n${content}\nendstream`;

// Named and not embedded, as office software on a Japanese computer writes them.
const japaneseFont = (name, flags) => `<< /Type /Font /Subtype /Type0 /BaseFont /${name}
  /Encoding /UniJIS-UCS2-H /DescendantFonts [<< /Type /Font /Subtype /CIDFontType2 /BaseFont /${name}
  /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> /DW 1000 /W [1 632 500]
  /FontDescriptor << /Type /FontDescriptor /FontName /${name} /Flags ${flags} /ItalicAngle 0
  /FontBBox [0 -140 1000 860] /Ascent 860 /Descent -140 /CapHeight 700 /StemV 80 >> >>] >>`;

/** Page content that writes `text` in the font "Gothic", "Mincho" or "Fixed". */
export const japaneseText = (text, { font = "Gothic", size = 40, x = 20, y = 100 } = {}) =>
  `BT /${font} ${size} Tf ${x} ${y} Td <${Buffer.from(text, "utf16le").swap16().toString("hex")}> Tj ET\n`;

const jpeg = ({ side, bytes }) =>
  stream(
    bytes,
    `/Subtype /Image /Width ${side} /Height ${side} /ColorSpace /DeviceRGB /BitsPerComponent 8
     /Filter /DCTDecode`,
  );

/**
 * A PDF with a page for each content stream in `pages`. `filter` names the streams' encoding, and
 * `photo` (`{side, bytes}`) is a square JPEG that they can draw as /Photo.
 */
export function makePdf(pages, { size = [420, 595], filter, photo, trailer = "" } = {}) {
  const fonts = `/Gothic ${japaneseFont("MS-PGothic", 4)} /Mincho ${japaneseFont("MS-PMincho", 6)}
    /Fixed ${japaneseFont("MS-Gothic", 5)}`;
  const kids = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(" ");
  return assemble(
    [
      "<< /Type /Catalog /Pages 2 0 R >>",
      `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} /MediaBox [0 0 ${size.join(" ")}]
          /Resources << /Font << ${fonts} >> /XObject << /Photo ${3 + 2 * pages.length} 0 R >> >> >>`,
      ...pages.flatMap((content, index) => [
        `<< /Type /Page /Parent 2 0 R /Contents ${4 + 2 * index} 0 R >>`,
        stream(content, filter && `/Filter /${filter}`),
      ]),
      photo ? jpeg(photo) : "null",
    ],
    trailer,
  );
}
