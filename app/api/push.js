export const inboxRead = { url: "/v1/push/inbox" };
