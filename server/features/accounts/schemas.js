import {
  boolean,
  instant,
  nullable,
  object,
  oneOf,
  string,
  text,
  uuid,
} from "../../platform/schemas.js";

export const emailSchema = text(3, 320);
export const passwordSchema = text(8, 128);

export const preferences = {
  notify_flyers: boolean,
  notify_news: boolean,
  notify_coupons: boolean,
  push_token: nullable(text(1, 512)),
  language: oneOf("ja", "en"),
};

export const userSchema = object({
  id: uuid,
  email: string,
  created_at: instant,
  referral_code: string,
  referred_by: nullable(uuid),
  has_password: boolean,
  ...preferences,
});
