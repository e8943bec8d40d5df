import { call } from "./client";

export const newsRead = { url: "/v1/news", keep: true };

export const noticeRead = (id) => ({ url: `/v1/news/${encodeURIComponent(id)}` });

export const postNoticeRead = (id) => call({ method: "post", url: `${noticeRead(id).url}/read` });
