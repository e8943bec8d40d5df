export { latestNewsSql, latestNoticeSql, storeNotices, toNotice } from "./feed.js";
export * from "./publishing.js";
export * from "./schemas.js";
