import { call } from "./client";

export const brandsRead = { url: "/v1/brands" };

export const storeSearchRead = (params) => ({ url: "/v1/stores", params });

export const storeRead = (id) => ({ url: `/v1/stores/${encodeURIComponent(id)}` });

export const myStoresRead = { url: "/v1/my-stores", keep: true };

const myStoreUrl = (id) => `/v1/my-stores/${encodeURIComponent(id)}`;

export const putMyStore = (id) => call({ method: "put", url: myStoreUrl(id), data: {} });

export const deleteMyStore = (id) => call({ method: "delete", url: myStoreUrl(id) });

export const putMyStoreOrder = (brand_id, store_ids) =>
  call({ method: "put", url: "/v1/my-store-order", data: { brand_id, store_ids } });
