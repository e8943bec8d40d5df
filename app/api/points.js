import { call } from "./client";

export const pointsRead = { url: "/v1/points", keep: true };
export const pointEventsRead = { url: "/v1/points/events", keep: true };
export const rewardsRead = { url: "/v1/points/rewards", keep: true };

export const getQuote = (app_points) => call({ url: "/v1/points/quote", params: { app_points } });

export const postExchange = (data) => call({ method: "post", url: "/v1/points/exchanges", data });
