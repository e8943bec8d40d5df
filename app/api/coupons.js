import { call } from "./client";

export const couponsRead = (tab) => ({ url: "/v1/coupons", params: { tab }, keep: true });

export const postActivation = (id) => call({ method: "post", url: `/v1/coupons/${id}/activate` });
