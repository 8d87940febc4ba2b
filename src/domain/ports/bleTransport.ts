import type { Unsubscribe } from "./platform";

export const LINK_TIMEOUT_MS = 10_000;

export type AdapterState = "unknown" | "on" | "off" | "unauthorized" | "unsupported";

export type BleErrorKind =
  | "bluetoothOff"
  | "unauthorized"
  /** Android 11 and older scan only while Location is on. */
  | "locationOff"
  | "scanFailed"
  /** The link was not established within `LINK_TIMEOUT_MS`. */
  | "timeout"
  | "connectFailed"
  | "linkLost"
  /** A protected operation failed for lack of encryption, or the bond was refused. */
  | "pairingRequired"
  /** The unit erased its bond while the phone kept its own. */
  | "pairingLost"
  /** The vendor service or one of its characteristics is missing. */
  | "incompatibleDevice"
  /** The caller aborted the operation or closed the link. */
  | "cancelled"
  | "operationFailed";

/** The only error type that a `BleTransport` or `BleLink` reports. */
export class BleError extends Error {
  readonly kind: BleErrorKind;

  constructor(kind: BleErrorKind, options?: ErrorOptions) {
    super(`BLE operation failed with kind "${kind}"`, options);
    this.name = "BleError";
    this.kind = kind;
  }
}

export function getBleErrorKind(error: unknown): BleErrorKind {
  return error instanceof BleError ? error.kind : "operationFailed";
}

/** One advertising packet. Any field but `id` can be missing from any packet. */
export interface Advertisement {
  id: string;
  /** The name in this packet. */
  localName: string | null;
  /** The name that the OS has cached, which can be outdated. */
  cachedName: string | null;
  manufacturerData: Uint8Array | null;
  /** dBm, or null when unavailable. */
  rssi: number | null;
}

export interface ConnectOptions {
  /** Aborting rejects a pending connect with `cancelled` and releases a link that still comes up. */
  signal: AbortSignal;
  /** Called at most once, after `connect` has resolved, and never after `close`. */
  onLinkLoss(): void;
}

/** One connection to one unit. A new connection is a new object. */
export interface BleLink {
  discoverServices(): Promise<{ isStatusReadable: boolean }>;
  /** Android: requests a bond unless one exists. iOS pairs implicitly, so this resolves at once. */
  ensureBond(): Promise<void>;
  /** Reads the protected status characteristic. Stays pending while the OS asks the user to pair. */
  readStatus(): Promise<Uint8Array>;
  /**
   * Subscribes to status notifications until `close`. `onFrame` can still fire after `onLinkLoss`.
   * `onError` reports a failed subscription on a live link, never a link loss.
   */
  monitorStatus(onFrame: (bytes: Uint8Array) => void, onError: (error: BleError) => void): void;
  /** Starts a write with response in the caller's event-loop turn. Aborting cancels it. */
  writeCommand(bytes: Uint8Array, signal: AbortSignal): Promise<void>;
  readRssi(): Promise<number | null>;
  /** Resolves with null when the unit has no Device Information firmware revision. */
  readFirmware(): Promise<string | null>;
  /** Releases the link and its listeners. Idempotent. */
  close(): void;
}

export interface BleTransport {
  /** Reports the current state, then each change. The first use raises the iOS permission prompt. */
  observeAdapterState(listener: (state: AdapterState) => void): Unsubscribe;
  /** Reports units that advertise the vendor service until stopped. An error ends the scan. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: BleError) => void,
  ): Unsubscribe;
  /** May be called directly after `close` or an abort: the transport waits for that teardown. */
  connect(deviceId: string, options: ConnectOptions): Promise<BleLink>;
}
