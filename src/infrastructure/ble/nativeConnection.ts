import type { BleManager } from "react-native-ble-plx";
import { BleError } from "@/domain/ports/bleTransport";
import { readAdapterState } from "./adapterState";
import { getTransientCause, mapConnectError } from "./nativeErrors";

const RETRY_DELAY_MS = 500;
/** iOS confirms a disconnect only when the link is down, and sets no timeout on that. */
const DISCONNECT_TIMEOUT_MS = 3000;

interface ConnectRequest {
  deviceId: string;
  /** In `performance.now()` milliseconds. */
  deadline: number;
  signal: AbortSignal;
}

/** Never rejects: a link that is already down fails with 205 on Android and 2 on iOS. */
export function disconnectDevice(manager: BleManager, deviceId: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, DISCONNECT_TIMEOUT_MS);
    const finishDisconnect = (): void => {
      clearTimeout(timer);
      resolve();
    };
    manager.cancelDeviceConnection(deviceId).then(finishDisconnect, finishDisconnect);
  });
}

function waitForRetry(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, RETRY_DELAY_MS);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishWait);
      resolve();
    }
    signal.addEventListener("abort", finishWait);
  });
}

/** Settles only when no native call of this attempt is pending, so none can hit a later attempt. */
async function attemptConnect(manager: BleManager, request: ConnectRequest): Promise<void> {
  const { deviceId, deadline, signal } = request;
  // iOS silently ignores a `timeout` that is not an integer.
  const timeout = Math.ceil(deadline - performance.now());
  if (signal.aborted) throw new BleError("cancelled");
  if (timeout <= 0) throw new BleError("timeout");

  let isPending = true;
  let cancellation: Promise<void> | undefined;
  async function cancelAttempt(): Promise<void> {
    await disconnectDevice(manager, deviceId);
    // On Android `connectToDevice` awaits another native call first, which a cancel can overtake.
    if (isPending) await disconnectDevice(manager, deviceId);
  }
  const handleAbort = (): void => {
    cancellation = cancelAttempt();
  };

  signal.addEventListener("abort", handleAbort);
  try {
    await manager.connectToDevice(deviceId, { timeout });
  } finally {
    isPending = false;
    signal.removeEventListener("abort", handleAbort);
    await cancellation;
  }
}

async function diagnoseConnectError(manager: BleManager, cause: unknown): Promise<BleError> {
  const error = mapConnectError(cause);
  // Android reports a disabled adapter as an ordinary disconnect.
  const isAdapterOff =
    error.kind === "connectFailed" && (await readAdapterState(manager)) === "off";
  return isAdapterOff ? new BleError("bluetoothOff", { cause }) : error;
}

/**
 * Retries once for each transient cause, within `request.deadline`. Can resolve after an abort,
 * in which case the caller has to disconnect.
 */
export async function connectDevice(manager: BleManager, request: ConnectRequest): Promise<void> {
  const retriedCauses = new Set<string>();
  while (true) {
    try {
      return await attemptConnect(manager, request);
    } catch (error) {
      const cause = getTransientCause(error);
      if (cause === null || retriedCauses.has(cause) || request.signal.aborted) {
        throw await diagnoseConnectError(manager, error);
      }
      retriedCauses.add(cause);
      await waitForRetry(request.signal);
    }
  }
}
