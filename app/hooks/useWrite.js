import { useRef, useState } from "react";
import { CallError } from "../api/client";
import { refreshReads } from "./readCache";

/**
 * Wraps an async function that changes something as `{run, isBusy, error, clearError}`. A second
 * tap while it runs does nothing. `run` resolves to whether it worked. Reads are fetched again
 * either way, since a write whose reply was lost may have happened.
 */
export function useWrite(write) {
  const [state, setState] = useState({ isBusy: false });
  const isRunning = useRef(false);

  async function run(...values) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setState({ isBusy: true });
    let error;
    try {
      await write(...values);
    } catch (thrown) {
      if (!(thrown instanceof CallError)) throw thrown;
      error = thrown;
    } finally {
      isRunning.current = false;
      setState({ isBusy: false, error: error?.code === "superseded" ? undefined : error });
      refreshReads();
    }
    return !error;
  }

  return { ...state, run, clearError: () => setState((now) => ({ isBusy: now.isBusy })) };
}
