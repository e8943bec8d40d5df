import { hash, verify } from "@node-rs/argon2";
import { invalidField } from "../../platform/fields.js";
import { randomToken } from "../../platform/keys.js";

const ADDRESS = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]{1,64}@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

/** An address as it is stored and compared: half-width, trimmed and in lower case. */
export function tidyEmail(typed) {
  const email = typed.normalize("NFKC").trim().toLowerCase();
  if (ADDRESS.test(email)) return email;
  throw invalidField("email", "is not an e-mail address");
}

/** Argon2id, the library's default. */
export const hashPassword = (password) => hash(password.normalize("NFKC"));

let decoy;

/** Does the same work whether or not there is a hash, so timing reveals no account. */
export async function passwordMatches(passwordHash, password) {
  const against = passwordHash ?? (await (decoy ??= hashPassword(randomToken())));
  return verify(against, password.normalize("NFKC"));
}
