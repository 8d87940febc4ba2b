import type { BleManager } from "react-native-ble-plx";
import { BleError, type BleTransport, LINK_TIMEOUT_MS } from "@/domain/ports/bleTransport";
import { createBlePlxLink } from "./blePlxLink";
import { createLinkLifetime } from "./linkLifetime";
import { connectDevice, disconnectDevice } from "./nativeConnection";

/**
 * The library addresses a link by device id alone, so a late call for an old link would act on a
 * new one. Each link therefore holds its id's queue from its connect to the end of its teardown.
 */
export function createConnector(getManager: () => BleManager): BleTransport["connect"] {
  const queueTails = new Map<string, Promise<void>>();
  let transactionCount = 0;

  /** The prefix keeps these apart from the library's own ids, which are plain numbers. */
  const createTransactionId = (): string => `busbar-${++transactionCount}`;

  /** `task` must not reject. */
  function enqueueTask(deviceId: string, task: () => Promise<void>): void {
    const tail = (queueTails.get(deviceId) ?? Promise.resolve()).then(task).then(() => {
      if (queueTails.get(deviceId) === tail) queueTails.delete(deviceId);
    });
    queueTails.set(deviceId, tail);
  }

  return (deviceId, { signal, onLinkLoss }) =>
    new Promise((resolve, reject) => {
      const manager = getManager();
      const deadline = performance.now() + LINK_TIMEOUT_MS;
      const handleAbort = (): void => reject(new BleError("cancelled"));

      async function runLink(): Promise<void> {
        try {
          await connectDevice(manager, { deviceId, deadline, signal });
        } finally {
          signal.removeEventListener("abort", handleAbort);
        }
        if (signal.aborted) {
          handleAbort();
        } else {
          await new Promise<void>((onEnd) => {
            const options = { manager, deviceId, createTransactionId, onLinkLoss, onEnd };
            resolve(createBlePlxLink(manager, deviceId, createLinkLifetime(options)));
          });
        }
        await disconnectDevice(manager, deviceId);
      }

      if (signal.aborted) {
        handleAbort();
        return;
      }
      signal.addEventListener("abort", handleAbort);
      enqueueTask(deviceId, () => runLink().catch(reject));
    });
}
