import { call } from "./client";

export const meRead = { url: "/v1/me", keep: true };

export const postSignIn = (data) => call({ method: "post", url: "/v1/auth/sign-in", data });

export const postMagicLink = (email) =>
  call({ method: "post", url: "/v1/auth/magic-link", data: { email } });

export const postRedeem = (data) =>
  call({ method: "post", url: "/v1/auth/magic-link/redeem", data });

export const postRevocation = (revocation_key) =>
  call({ method: "post", url: "/v1/auth/revoke", data: { revocation_key } });

export const postSignOutEverywhere = () =>
  call({ method: "post", url: "/v1/auth/sign-out", data: { everywhere: true } });

export const patchMe = (data) => call({ method: "patch", url: "/v1/me", data });

export const deleteMe = () => call({ method: "delete", url: "/v1/me" });

export const putPassword = (password) =>
  call({ method: "put", url: "/v1/me/password", data: { password } });
