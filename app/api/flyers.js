export const flyerRead = (id) => ({ url: `/v1/flyers/${encodeURIComponent(id)}` });
