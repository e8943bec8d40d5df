import fs from "node:fs";
import { pipeline } from "node:stream/promises";
import zlib from "node:zlib";
import { OperatorError } from "../platform/errors.js";

async function* toLines(parts) {
  for await (const part of parts) yield `${JSON.stringify(part)}\n`;
}

/** Writes parts as gzipped lines of JSON. The file gets its name only once it is whole. */
export async function writeParts(file, parts) {
  if (fs.existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const partial = `${file}.${process.pid}.partial`;
  try {
    const output = fs.createWriteStream(partial, { flags: "wx", mode: 0o600, flush: true });
    await pipeline(toLines(parts), zlib.createGzip({ level: 3 }), output);
    fs.renameSync(partial, file);
  } finally {
    fs.rmSync(partial, { force: true });
  }
}

// Not readline, which reads far ahead of a slow consumer and can fill the memory.
export async function* readParts(file) {
  const text = zlib.createGunzip().setEncoding("utf8");
  pipeline(fs.createReadStream(file), text).catch(() => {});
  let line = "";
  try {
    for await (const chunk of text) {
      const pieces = chunk.split("\n");
      const rest = pieces.pop();
      for (const piece of pieces) {
        yield JSON.parse(line + piece);
        line = "";
      }
      line += rest;
    }
  } catch (error) {
    if (error.syscall) throw error;
    throw new OperatorError(`${file} is damaged, cut short, or not a retail-loyalty backup.`);
  }
}
