import type { BleManager } from "react-native-ble-plx";
import { BleError, type BleErrorKind } from "@/domain/ports/bleTransport";
import { ignoreRejection } from "../ignoreRejection";
import { mapLinkError } from "./nativeErrors";

interface LinkLifetimeOptions {
  manager: BleManager;
  deviceId: string;
  createTransactionId(): string;
  onLinkLoss(): void;
  /** Called once, when the link is lost or closed. */
  onEnd(): void;
}

/** The lifetime of one link: its pending operations, and the single decision that it is lost. */
export interface LinkLifetime {
  getState(): "open" | "lost" | "closed";
  /** Starts `operation` synchronously, unless the link has ended or `signal` is aborted. */
  runOperation<T>(
    operation: (transactionId: string) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T>;
  /** Reports a link loss if the platform no longer has the link. Never rejects. */
  verifyLink(): Promise<void>;
  reportLinkLoss(): void;
  close(): void;
}

export function createLinkLifetime(options: LinkLifetimeOptions): LinkLifetime {
  const { manager, deviceId } = options;
  const pendingCancellers = new Set<(kind: BleErrorKind) => void>();
  let state: ReturnType<LinkLifetime["getState"]> = "open";

  // The event carries only the id, and an earlier link or attempt can be its origin.
  const disconnectSubscription = manager.onDeviceDisconnected(deviceId, () => void verifyLink());

  const getEndKind = (): BleErrorKind => (state === "lost" ? "linkLost" : "cancelled");

  function endLifetime(endState: "lost" | "closed"): void {
    const wasOpen = state === "open";
    state = endState;
    if (!wasOpen) return;
    disconnectSubscription.remove();
    for (const cancelOperation of pendingCancellers) cancelOperation(getEndKind());
    options.onEnd();
  }

  function reportLinkLoss(): void {
    if (state !== "open") return;
    endLifetime("lost");
    options.onLinkLoss();
  }

  function runOperation<T>(
    operation: (transactionId: string) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    if (state !== "open" || signal?.aborted) return Promise.reject(new BleError(getEndKind()));

    return new Promise<T>((resolve, reject) => {
      const transactionId = options.createTransactionId();
      const handleAbort = (): void => cancelOperation("cancelled");

      function releaseOperation(): void {
        pendingCancellers.delete(cancelOperation);
        signal?.removeEventListener("abort", handleAbort);
      }
      function cancelOperation(kind: BleErrorKind): void {
        releaseOperation();
        ignoreRejection(manager.cancelTransaction(transactionId));
        reject(new BleError(kind));
      }

      pendingCancellers.add(cancelOperation);
      signal?.addEventListener("abort", handleAbort);
      operation(transactionId).then(
        (result) => {
          releaseOperation();
          resolve(result);
        },
        (cause: unknown) => {
          releaseOperation();
          const error = mapLinkError(cause);
          reject(error);
          if (error.kind === "linkLost") reportLinkLoss();
        },
      );
    });
  }

  async function verifyLink(): Promise<void> {
    const isConnected = await manager.isDeviceConnected(deviceId).catch(() => false);
    if (!isConnected) {
      reportLinkLoss();
      return;
    }
    // On Android that flag stays true until a queued cleanup has run, whereas this lookup, which
    // uses no radio, fails with 205 as soon as the link is down.
    await runOperation(() => manager.servicesForDevice(deviceId)).catch(() => undefined);
  }

  return {
    getState: () => state,
    runOperation,
    verifyLink,
    reportLinkLoss,
    close: () => endLifetime("closed"),
  };
}
