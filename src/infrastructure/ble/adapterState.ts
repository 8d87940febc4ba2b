import { type BleManager, State } from "react-native-ble-plx";
import type { AdapterState } from "@/domain/ports/bleTransport";
import type { Unsubscribe } from "@/domain/ports/platform";

const ADAPTER_STATES: Record<State, AdapterState> = {
  [State.Unknown]: "unknown",
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "unauthorized",
  // Android reports Resetting while Bluetooth is turning on or off. No link survives it.
  [State.Resetting]: "off",
  [State.PoweredOff]: "off",
  [State.PoweredOn]: "on",
};

/** Never rejects. */
export async function readAdapterState(manager: BleManager): Promise<AdapterState> {
  return ADAPTER_STATES[await manager.state().catch(() => State.Unknown)];
}

export function observeAdapterState(
  manager: BleManager,
  listener: (state: AdapterState) => void,
): Unsubscribe {
  let reportedState: AdapterState | null = null;
  let isSubscribed = true;

  function reportState(state: AdapterState): void {
    if (!isSubscribed || state === reportedState) return;
    reportedState = state;
    listener(state);
  }

  // The library's `emitCurrentState` option can deliver the initial state after a newer event.
  const subscription = manager.onStateChange((state) => reportState(ADAPTER_STATES[state]));
  void readAdapterState(manager).then((state) => {
    if (reportedState === null) reportState(state);
  });

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
