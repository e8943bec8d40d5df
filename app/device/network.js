import { addNetworkStateListener } from "expo-network";

/**
 * Calls `onChange(isConnected)` when the system says so, perhaps repeatedly, until the returned
 * function is called. It is only a hint: a request alone proves that the server is in reach.
 */
export function watchConnection(onChange) {
  const subscription = addNetworkStateListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
  return () => subscription.remove();
}
