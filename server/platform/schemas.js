/** Short forms of JSON Schema, for requests and replies. */

export const string = { type: "string" };
export const integer = { type: "integer" };
export const number = { type: "number" };
export const boolean = { type: "boolean" };
export const instant = { type: "string", format: "date-time" };
export const date = { type: "string", format: "date" };
export const uuid = { type: "string", pattern: "^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$" };
export const noContent = { type: "null", description: "Done" };

export const text = (minLength, maxLength) => ({ type: "string", minLength, maxLength });
export const digits = (count) => ({ type: "string", pattern: `^[0-9]{${count}}$` });
export const between = (minimum, maximum) => ({ type: "integer", minimum, maximum });
export const oneOf = (...values) => ({ type: "string", enum: values });
export const arrayOf = (items, limits) => ({ type: "array", items, ...limits });
export const nullable = (schema) => ({ ...schema, nullable: true });

/** An object with required and optional fields. Any other field is dropped. */
export const object = (required, optional = {}) => ({
  type: "object",
  required: Object.keys(required),
  properties: { ...required, ...optional },
  additionalProperties: false,
});

export const cursor = text(1, 1000);
export const listOf = (item) => object({ items: arrayOf(item), next_cursor: nullable(string) });
