import { call } from "./client";

const PING_MS = 2500;
const NO_CODE = "00000000-0000-0000-0000-000000000000";

const urlOf = (id) => `/v1/pay-codes/${id}`;

/**
 * `call`, for a shopper with a queue behind them. A request sent into a dead connection would hang
 * until its deadline even after the connection is back, so it fails as soon as a later, harmless
 * one is answered first. A connection that is only slow answers in order and gets the full deadline.
 */
async function callUnlessOvertaken({ signal, ...request }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let pings = 0;
  // Each has its own address, or an HTTP cache would queue it behind an earlier one that hangs.
  const ping = () =>
    call({ url: urlOf(NO_CODE), params: { seen: ++pings }, signal: controller.signal }).catch(
      (error) => error.status === 404 && abort(),
    );
  const timer = setInterval(ping, PING_MS);
  signal.addEventListener("abort", abort);
  try {
    return await call({ ...request, signal: controller.signal });
  } finally {
    clearInterval(timer);
    signal.removeEventListener("abort", abort);
    abort();
  }
}

/** A code that the server no longer knows is over, and has nothing to tell. */
function unlessForgotten(error) {
  if (error.status !== 404) throw error;
  return { status: "expired", payment: null, declines: [] };
}

export const postPayCode = (signal) =>
  callUnlessOvertaken({ method: "post", url: "/v1/pay-codes", data: {}, signal });

export const getPayCode = (id, { wait, seen, ...options }) =>
  call({ url: urlOf(id), params: { wait, seen }, ...options }).catch(unlessForgotten);

export const deletePayCode = (id, signal) =>
  callUnlessOvertaken({ method: "delete", url: urlOf(id), signal }).catch(unlessForgotten);

export const getSnapshot = (signal) => callUnlessOvertaken({ url: "/v1/card/snapshot", signal });
