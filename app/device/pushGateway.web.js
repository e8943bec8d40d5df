import { savedValue } from "./storage";

/*
 * The local PushGateway. Its token is fake, and the server's inbox stands in for delivery. Tests
 * fire into it with `window.pushGateway.receive(push)` and `window.pushGateway.open(push)`.
 */

export const INBOX_POLL_MS = 3000;

const savedToken = savedValue("phone", "local push token");
const handlers = { receive: new Set(), open: new Set() };

export const readAccess = async () => ((await savedToken.read()) ? "granted" : "unasked");

export const requestPermission = () =>
  savedToken.write(`local:${Math.random().toString(36).slice(2)}`);

export const registerToken = () => savedToken.read();

export function releaseToken() {}

const listenTo = (event) => (handler) => {
  handlers[event].add(handler);
  return () => handlers[event].delete(handler);
};

export const onReceive = listenTo("receive");
export const onOpen = listenTo("open");

window.pushGateway = {
  receive: (push) => handlers.receive.forEach((handler) => handler(push)),
  open: (push) => handlers.open.forEach((handler) => handler(push)),
};
