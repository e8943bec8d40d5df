export const monthRead = (month) => ({
  url: "/v1/card/transactions",
  params: { month },
  keep: true,
});
