import { call } from "./client";

export const homeRead = { url: "/v1/home", keep: true };

export const getMemberCard = () => call({ url: "/v1/card/member" });

export const postCard = (data) => call({ method: "post", url: "/v1/card", data });

export const deleteCard = () => call({ method: "delete", url: "/v1/card" });

export const getCardLock = async (signal) => (await call({ url: "/v1/card/lock", signal })).lock;
