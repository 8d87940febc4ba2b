import { BleManager } from "react-native-ble-plx";
import type { BleTransport } from "@/domain/ports/bleTransport";
import { observeAdapterState } from "./adapterState";
import { createConnector } from "./connector";
import { createScanner } from "./scanner";

export function createBlePlxTransport(): BleTransport {
  let manager: BleManager | undefined;

  /** Lazy, because constructing the manager raises the iOS permission prompt. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    observeAdapterState: (listener) => observeAdapterState(getManager(), listener),
    startScan: createScanner(getManager),
    connect: createConnector(getManager),
  };
}
