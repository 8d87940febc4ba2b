import type { SystemOp } from "./command";
import type { DeviceIdentity } from "./device";

const RECONNECT_DELAYS_MS = [1000, 2000, 4000];
export const MAX_RECONNECT_ATTEMPTS = RECONNECT_DELAYS_MS.length;
const RESET_RECONNECT_DELAY_MS = 5000;

/** Applies to one link only, and is never persisted. */
export type LinkSecurity = "unknown" | "pairing" | "verified" | "failed";

/** A `readOnly` connection accepts no command, does not reconnect and opens no screen. */
export type ConnectionMode = "control" | "readOnly";

export type ConnectionError =
  | "timeout"
  | "connectFailed"
  | "linkLost"
  | "noStatus"
  | "bluetoothOff"
  | "unauthorized"
  | "pairingLost"
  | "unsupportedFirmware";

/** Errors that another attempt cannot resolve without the user. */
const PERMANENT_ERRORS: readonly ConnectionError[] = [
  "bluetoothOff",
  "unauthorized",
  "pairingLost",
  "unsupportedFirmware",
];

export interface ConnectionState {
  /** Stays set in `idle`, so that a closing screen keeps its content. */
  device: DeviceIdentity | null;
  /**
   * `connecting`, `discovering` and `failed` precede the first `ready`. Later attempts stay in
   * `reconnecting` through all their stages and end in `ready` or `disconnected`.
   */
  state:
    | "idle"
    | "connecting"
    | "discovering"
    | "ready"
    | "reconnecting"
    | "disconnected"
    | "failed";
  /** Number of the current automatic reconnect attempt, or 0. */
  attempts: number;
  error: ConnectionError | null;
  mode: ConnectionMode;
  security: LinkSecurity;
  /** The acked command that makes the next link loss intentional. */
  expectedDisconnect: SystemOp | null;
  rssi: number | null;
  firmware: string | null;
}

export const INITIAL_CONNECTION_STATE: ConnectionState = {
  device: null,
  state: "idle",
  attempts: 0,
  error: null,
  mode: "control",
  security: "unknown",
  expectedDisconnect: null,
  rssi: null,
  firmware: null,
};

export type ConnectionEvent =
  | { type: "connectRequested"; device: DeviceIdentity; mode: ConnectionMode; rssi: number | null }
  | { type: "reconnectRequested" }
  | { type: "disconnectRequested" }
  | { type: "linkEstablished" }
  | { type: "securityChanged"; security: LinkSecurity }
  | { type: "firstFrameReceived" }
  | { type: "rssiRead"; rssi: number }
  | { type: "firmwareRead"; firmware: string | null }
  | { type: "systemOpAcked"; op: SystemOp }
  | { type: "linkEnded"; error: ConnectionError };

function completeSystemOp(current: ConnectionState, op: SystemOp): ConnectionState {
  if (op === "shutdown") return { ...current, state: "idle", expectedDisconnect: op };
  if (!canResumeConnection(current)) return { ...current, state: "disconnected" };
  return { ...current, state: "reconnecting", attempts: 1, error: null, expectedDisconnect: op };
}

function reduceLinkEnd(current: ConnectionState, error: ConnectionError): ConnectionState {
  // A security failure outlives its link, because it is what the user has to resolve.
  const security = current.security === "failed" ? "failed" : "unknown";
  const ended: ConnectionState = {
    ...current,
    security,
    error,
    rssi: null,
    expectedDisconnect: null,
  };

  if (isOpeningConnection(current)) return { ...ended, state: "failed" };
  if (current.state === "ready" && current.expectedDisconnect !== null) {
    return completeSystemOp(ended, current.expectedDisconnect);
  }
  const canRetry =
    canResumeConnection(ended) &&
    !PERMANENT_ERRORS.includes(error) &&
    current.expectedDisconnect === null &&
    current.attempts < MAX_RECONNECT_ATTEMPTS;
  if (!canRetry) return { ...ended, state: "disconnected" };
  return { ...ended, state: "reconnecting", attempts: current.attempts + 1 };
}

export function reduceConnection(
  current: ConnectionState,
  event: ConnectionEvent,
): ConnectionState {
  switch (event.type) {
    case "connectRequested": {
      const { device, mode, rssi } = event;
      return { ...INITIAL_CONNECTION_STATE, device, mode, rssi, state: "connecting" };
    }
    case "reconnectRequested": {
      const state = isSessionOpen(current) ? "reconnecting" : "connecting";
      return {
        ...current,
        state,
        attempts: 0,
        error: null,
        security: "unknown",
        expectedDisconnect: null,
      };
    }
    case "disconnectRequested":
      return { ...current, state: "idle", security: "unknown", expectedDisconnect: null };
    case "linkEstablished":
      return current.state === "connecting" ? { ...current, state: "discovering" } : current;
    case "securityChanged":
      if (event.security !== "failed" || current.state === "ready") {
        return { ...current, security: event.security };
      }
      // The Device screen opens without a frame, because it holds the Pair action.
      return {
        ...current,
        state: "ready",
        security: "failed",
        error: null,
        expectedDisconnect: null,
      };
    case "firstFrameReceived":
      return { ...current, state: "ready", attempts: 0, error: null, expectedDisconnect: null };
    case "rssiRead":
      return { ...current, rssi: event.rssi };
    case "firmwareRead":
      return { ...current, firmware: event.firmware };
    case "systemOpAcked":
      // The platform can deliver the ack after the disconnect that the command caused.
      if (current.state !== "ready") return completeSystemOp(current, event.op);
      return { ...current, expectedDisconnect: event.op };
    case "linkEnded":
      return reduceLinkEnd(current, event.error);
  }
}

/** Returns the delay before the automatic attempt that `connection.attempts` numbers. */
export function getReconnectDelayMs(connection: ConnectionState): number {
  if (connection.expectedDisconnect === "reset") return RESET_RECONNECT_DELAY_MS;
  return RECONNECT_DELAYS_MS[connection.attempts - 1] ?? 0;
}

/** Returns whether the app may open a new link without the user asking for it. */
export function canResumeConnection({ mode, security, error }: ConnectionState): boolean {
  return (
    mode === "control" &&
    security !== "failed" &&
    error !== "pairingLost" &&
    error !== "unsupportedFirmware"
  );
}

export function isOpeningConnection({ state }: ConnectionState): boolean {
  return state === "connecting" || state === "discovering";
}

/** Returns whether the connection has been `ready` and the user has not left it. */
export function isSessionOpen({ state }: ConnectionState): boolean {
  return state === "ready" || state === "reconnecting" || state === "disconnected";
}

export function isLinkSecure({ state, security }: ConnectionState): boolean {
  return state === "ready" && security === "verified";
}

export function canAcceptCommand(connection: ConnectionState): boolean {
  return (
    isLinkSecure(connection) &&
    connection.mode === "control" &&
    connection.expectedDisconnect === null
  );
}
