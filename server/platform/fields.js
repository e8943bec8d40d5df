/** Checks of input that a schema cannot express, or that the back office needs without one. */
import { refuse } from "./errors.js";

export const invalidField = (field, problem) =>
  refuse.invalid_request({ cause: `${field} ${problem}`, field });

/** A field's text, trimmed; a refusal if nothing is left. */
export function filledIn(input, field) {
  const value = input[field].trim();
  if (!value) throw invalidField(field, "must not be blank");
  return value;
}

/** A field's time as a Date. RFC 3339 allows some that PostgreSQL or a list's cursor cannot hold. */
export function instantIn(input, field) {
  const instant = new Date(input[field]);
  const year = instant.getUTCFullYear();
  if (year >= 2000 && year < 3000) return instant;
  throw invalidField(field, "must be a time from the year 2000 to 2999");
}
