import { createHmac, hash, randomBytes, randomInt } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { isPostgresUrl } from "./database.js";
import { OperatorError } from "./errors.js";

/** Public on purpose: any command can open a demo's database. */
const DEMO_KEY = "the-demo-key-is-public-and-protects-nothing";

export const randomToken = () => randomBytes(32).toString("base64url");

/** For tokens with full entropy, which need no key. */
export const hashToken = (token) => hash("sha256", token, "buffer");

export const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");

export const randomDigits = (length) => randomText("0123456789", length);

/** `keyedHash("pin", number, pin)`: for short secrets, which a plain hash would not hide. */
const keyedHasher =
  (secretKey) =>
  (...parts) =>
    createHmac("sha256", secretKey).update(JSON.stringify(parts)).digest();

export const keyFileOf = (folder) => `${path.resolve(folder)}.key`;

/** SECRET_KEY, or else the file beside an embedded database, which a new database is given. */
function findSecretKey(config, location, { isNew }) {
  if (config.SECRET_KEY) {
    if (config.SECRET_KEY.length >= 32 && config.SECRET_KEY !== DEMO_KEY) return config.SECRET_KEY;
    throw new OperatorError("SECRET_KEY must be a secret of at least 32 characters.");
  }
  if (isPostgresUrl(location)) {
    throw new OperatorError(
      isNew
        ? "SECRET_KEY is required on PostgreSQL. Make one with `openssl rand -hex 32` and keep it safe."
        : "SECRET_KEY is required on PostgreSQL. Set it to the key that this database was made with.",
    );
  }
  const file = keyFileOf(location);
  if (!fs.existsSync(file)) {
    if (!isNew) {
      throw new OperatorError(`The secret key ${file} is missing. Restore it or set SECRET_KEY.`);
    }
    fs.writeFileSync(file, `${randomToken()}\n`, { mode: 0o600, flag: "wx", flush: true });
  }
  return fs.readFileSync(file, "utf8").trim();
}

/** The `keyedHash` of an installation. One that has a `key_check` already must match the key. */
export function hasherFor(config, location, { kind, key_check }) {
  const key = kind === "demo" ? DEMO_KEY : findSecretKey(config, location, { isNew: !key_check });
  const keyedHash = keyedHasher(key);
  const keyCheck = keyedHash("key check");
  if (key_check && !keyCheck.equals(key_check)) {
    throw new OperatorError("The secret key is not the one that this database was made with.");
  }
  return { keyedHash, keyCheck };
}
