import { refuse } from "../platform/errors.js";

export const MEGABYTE = 1024 * 1024;

const MOST_KEPT = 50 * MEGABYTE;
// Up to here a file that is too large is read and dropped, so that its form keeps what was typed.
const MOST_READ = 4 * MOST_KEPT;

export const multipartOptions = {
  limits: { fileSize: MOST_READ, files: 100, fieldSize: MEGABYTE, parts: 50_000 },
};

/** A file from a form. `bytes` is null when there were too many to keep. */
export class Upload {
  constructor(name, size, bytes) {
    Object.assign(this, { name, size, bytes });
  }
}

/** Reads a multipart form into the shape of a plain one: a repeated name gives an array. */
export async function readMultipart(request) {
  if (!request.isMultipart()) return;
  if (!request.staff || request.headers["content-length"] > MOST_READ) throw refuse.too_large();
  let total = 0;
  function count(size) {
    total += size;
    if (total > MOST_READ) throw refuse.too_large();
    return size;
  }
  let kept = 0;
  async function readFile({ filename, file }) {
    const chunks = [];
    let size = 0;
    for await (const chunk of file) {
      size += count(chunk.length);
      if ((kept += chunk.length) <= MOST_KEPT) chunks.push(chunk);
    }
    // A file input left empty arrives as a part with no name and no bytes.
    if (!filename && !size) return "";
    return new Upload(filename, size, kept <= MOST_KEPT ? Buffer.concat(chunks) : null);
  }

  const body = new Map();
  for await (const part of request.parts()) {
    if (!part.file) count(String(part.value).length);
    if (!body.has(part.fieldname)) body.set(part.fieldname, []);
    body.get(part.fieldname).push(part.file ? await readFile(part) : part.value);
  }
  request.body = Object.fromEntries(
    [...body].map(([name, values]) => [name, values.length > 1 ? values : values[0]]),
  );
}
