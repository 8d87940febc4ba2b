import { useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 100;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Polls `readValue`, whose result must be JSON, and re-renders only when it changes. Polling also
 * shows changes made by the app or from the console, without change events in the simulator.
 */
export function usePolledValue<T>(readValue: () => T): T {
  return JSON.parse(useSyncExternalStore(subscribeToClock, () => JSON.stringify(readValue())));
}
