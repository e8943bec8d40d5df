import envSchema from "env-schema";
import { OperatorError } from "./errors.js";

const text = (fallback, more) => ({ type: "string", default: fallback, ...more });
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
    PUBLIC_URL: text("", { pattern: "^(https?://[^/?#\\s]+/?)?$" }),
    APP_LINK_BASE: text("retailloyalty://"),
    DATABASE_URL: text(""),
    DATABASE_POOL_SIZE: whole(16, 2, 500),
    DATABASE_TIMEOUT_SECONDS: whole(10, 1, 600),
    CLIENT_TIMEOUT_SECONDS: whole(30, 1, 600),
    OVERLOAD_MS: whole(2000, 50, 600_000),
    METRICS_PORT: { type: "integer", minimum: 0, maximum: 65535 },
    METRICS_HOST: text("127.0.0.1"),
    SECRET_KEY: text(""),
    SMTP_URL: text("", { pattern: "^(smtps?://.+)?$" }),
    MAIL_FROM: text("Retail Group Loyalty <no-reply@localhost>"),
    TRUST_PROXY: text("loopback,uniquelocal"),
    LOG_LEVEL: text("info", { enum: ["debug", "info", "warn", "error", "silent"] }),
    MEMBER_BARCODE: text("code128", { enum: ["code128", "codabar", "itf"] }),
    CODABAR_LETTERS: text("AA", { pattern: "^[A-D]{2}$" }),
    SUPPORT_CONTACT: text("", { maxLength: 200 }),
    PAY_CODE_PREFIX: text("90000000", { pattern: "^[0-9]{8}$" }),
    BALANCE_CAP_YEN: whole(100_000, 1, 10_000_000),
    TOPUP_MAX_YEN: whole(49_000, 1, 10_000_000),
    PUSH_RELAY_URL: text("", { pattern: "^(https?://[^/@\\s]+(/\\S*)?)?$" }),
    PUSH_RELAY_TOKEN: text(""),
  },
};

export const SETTINGS = Object.keys(schema.properties);

/** Reads the settings from the environment; `overrides` (command-line flags) win. */
export function loadConfig(overrides = {}) {
  const given = Object.entries(overrides).filter(([, value]) => value !== undefined);
  try {
    return envSchema({ schema, data: Object.fromEntries(given) });
  } catch (error) {
    throw new OperatorError(`A setting is not valid: ${error.message.replaceAll("env/", "")}`);
  }
}
