import axios from "axios";
import { language } from "../device/language";
import { serverAddress } from "../device/serverAddress";
import words from "../strings/common";

const DEADLINE_MS = 10_000;

const http = axios.create({ headers: { "Accept-Language": language } });

/**
 * Why a call failed. `message` is fit to show. `code` is the server's, or "unreachable" (a write
 * may still have happened), or "superseded" (the account or card changed while it was under way).
 */
export class CallError extends Error {
  constructor({ code, message, ...details }, status) {
    super(message);
    Object.assign(this, { code, status, details });
  }
}

let caller = {};

/**
 * Sets whom calls are made for: `{token, onRefusal}`. Replies to calls made for an earlier caller
 * are dropped, so they can never bring back what has been wiped.
 */
export function callAs(next) {
  caller = next;
}

/**
 * Makes `{method, url, params, data, signal}` and gives the reply's body. The deadline is our own
 * timer, since iOS's timeout measures only idle time.
 */
export async function call({ signal, deadlineMs = DEADLINE_MS, ...request }) {
  const madeFor = caller;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, deadlineMs);
  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);

  const response = await http
    .request({
      ...request,
      baseURL: serverAddress(),
      headers: madeFor.token && { Authorization: `Bearer ${madeFor.token}` },
      signal: controller.signal,
      validateStatus: null,
    })
    .catch(() => null);
  clearTimeout(timer);
  signal?.removeEventListener("abort", abort);

  if (madeFor !== caller) throw new CallError({ code: "superseded", message: words.unreachable });
  // Anything but our own JSON comes from a proxy or a Wi-Fi sign-in page, not from the server.
  const { status, data } = response ?? {};
  if (status === 204) return null;
  if (status < 300 && typeof data === "object") return data;
  if (!data?.error?.code) throw new CallError({ code: "unreachable", message: words.unreachable });
  const refusal = new CallError(data.error, status);
  madeFor.onRefusal?.(refusal);
  throw refusal;
}
