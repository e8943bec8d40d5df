import { call } from "./client";

export const referralRead = { url: "/v1/referral", keep: true };

export const postReferral = (code) => call({ method: "post", url: "/v1/referral", data: { code } });
