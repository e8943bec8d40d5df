import { call } from "./client";

export const homeRead = { url: "/v1/home", keep: true };

export const getMemberCard = () => call({ url: "/v1/card/member" });
