import envSchema from "env-schema";
import { OperatorError } from "./errors.js";

const text = (fallback, more) => ({ type: "string", default: fallback, ...more });
const shaped = (fallback, pattern, description) => text(fallback, { pattern, description });
const whole = (fallback, minimum, maximum) => ({
  type: "integer",
  default: fallback,
  minimum,
  maximum,
});

const schema = {
  type: "object",
  properties: {
    HOST: text("127.0.0.1"),
    PORT: whole(3000, 0, 65535),
    PUBLIC_URL: shaped(
      "",
      "^(https?://[^/?#\\s]+/?)?$",
      "an http:// or https:// address with no path",
    ),
    APP_LINK_BASE: text("retailloyalty://"),
    DATABASE_URL: text(""),
    DATABASE_POOL_SIZE: whole(16, 2, 500),
    DATABASE_TIMEOUT_SECONDS: whole(10, 1, 600),
    CLIENT_TIMEOUT_SECONDS: whole(30, 1, 600),
    OVERLOAD_MS: whole(2000, 50, 600_000),
    METRICS_PORT: { type: "integer", minimum: 0, maximum: 65535 },
    METRICS_HOST: text("127.0.0.1"),
    SECRET_KEY: text(""),
    SMTP_URL: shaped("", "^(smtps?://.+)?$", "an smtp:// or smtps:// address"),
    MAIL_FROM: text("Retail Group Loyalty <no-reply@localhost>"),
    TRUST_PROXY: text("loopback,uniquelocal"),
    LOG_LEVEL: text("info", { enum: ["debug", "info", "warn", "error", "silent"] }),
    MEMBER_BARCODE: text("code128", { enum: ["code128", "codabar", "itf"] }),
    CODABAR_LETTERS: shaped("AA", "^[A-D]{2}$", "two capitals from A to D"),
    SUPPORT_CONTACT: text("", { maxLength: 200 }),
    PAY_CODE_PREFIX: shaped("90000000", "^[0-9]{8}$", "8 digits"),
    BALANCE_CAP_YEN: whole(100_000, 1, 10_000_000),
    TOPUP_MAX_YEN: whole(49_000, 1, 10_000_000),
    PUSH_RELAY_URL: shaped(
      "",
      "^(https?://[^/@\\s]+(/\\S*)?)?$",
      "an http:// or https:// address with no user or password",
    ),
    PUSH_RELAY_TOKEN: text(""),
  },
};

export const SETTINGS = Object.keys(schema.properties);

function describeFault({ instancePath, message }) {
  const name = instancePath.slice(1);
  const { type, description, enum: choices, minimum, maximum } = schema.properties[name];
  if (type === "integer") return `${name} must be a whole number from ${minimum} to ${maximum}`;
  if (choices) return `${name} must be one of ${choices.join(", ")}`;
  return `${name} ${description ? `must be ${description}` : message}`;
}

/** Reads the settings from the environment; `overrides` (command-line flags) win. */
export function loadConfig(overrides = {}) {
  const given = Object.entries(overrides).filter(([, value]) => value !== undefined);
  try {
    return envSchema({ schema, data: Object.fromEntries(given) });
  } catch (error) {
    throw new OperatorError(
      `A setting is not valid: ${error.errors.map(describeFault).join("; ")}.`,
    );
  }
}
