const subscribers = new Set();

/** Reports a change of connection. As on a phone, subscribing alone reports nothing. */
export const fakeConnection = (isConnected) =>
  subscribers.forEach((report) => report({ isConnected, isInternetReachable: isConnected }));

export function addNetworkStateListener(report) {
  subscribers.add(report);
  return { remove: () => subscribers.delete(report) };
}
