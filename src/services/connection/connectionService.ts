import mitt, { type Emitter } from "mitt";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SystemOp } from "@/domain/command";
import {
  type ConnectionError,
  type ConnectionEvent,
  type ConnectionMode,
  type ConnectionState,
  canResumeConnection,
  getReconnectDelayMs,
  INITIAL_CONNECTION_STATE,
  isOpeningConnection,
  reduceConnection,
} from "@/domain/connection";
import { type DeviceIdentity, getDeviceIdentity } from "@/domain/device";
import { BleError, type BleTransport } from "@/domain/ports/bleTransport";
import type { AppLifecycle } from "@/domain/ports/platform";
import type { StatusFrame } from "@/domain/statusFrame";
import type { AccessService } from "../accessService";
import { type CancelTimeout, startForegroundTimeout } from "../support/foregroundTimeout";
import { type LinkSession, openLinkSession } from "./linkSession";

/** How long a unit may keep its link after it has acked a reset or shutdown. */
const EXPECTED_DISCONNECT_TIMEOUT_MS = 5000;

type ConnectionEvents = {
  /** A valid frame. The first one of a link precedes the `ready` state. */
  frame: { device: DeviceIdentity; frame: StatusFrame };
  /** Ends every attempt, also a failed one. No frame of that link follows. */
  linkClosed: { device: DeviceIdentity };
  /** The unit has acked a shutdown and dropped its link. */
  shutDown: { device: DeviceIdentity };
  /** The app or the phone ended the link after an acked shutdown, so the unit may still be running. */
  shutdownUnconfirmed: { device: DeviceIdentity };
};

/**
 * Runs the connection state machine for one unit at a time. Listeners of `store` and `events` must
 * not call `connect`, `reconnect` or `disconnect` synchronously.
 */
export interface ConnectionService {
  store: StoreApi<ConnectionState>;
  events: Emitter<ConnectionEvents>;
  /** Releases the current link, if any. `device.rssi` shows until the link reports its own. */
  connect(device: DeviceIdentity & { rssi?: number | null }, mode?: ConnectionMode): void;
  /** Opens a new link to the current unit: Retry, Reconnect and Pair. */
  reconnect(): void;
  disconnect(): void;
  /** Only the command service may call this. */
  writeCommand(bytes: Uint8Array, signal: AbortSignal): Promise<void>;
  expectDisconnect(op: SystemOp): void;
  /** Ends the link as if it had been lost. */
  dropLink(): void;
  refreshRssi(): Promise<void>;
  dispose(): void;
}

interface ConnectionDependencies {
  transport: BleTransport;
  lifecycle: AppLifecycle;
  access: AccessService;
}

export function createConnectionService({
  transport,
  lifecycle,
  access,
}: ConnectionDependencies): ConnectionService {
  const store = createStore<ConnectionState>(() => INITIAL_CONNECTION_STATE);
  const events = mitt<ConnectionEvents>();
  let session: LinkSession | null = null;
  /** The backoff before an attempt, or the deadline of an expected disconnect. */
  let cancelTimeout: CancelTimeout | null = null;

  function clearPendingTimeout(): void {
    cancelTimeout?.();
    cancelTimeout = null;
  }

  function dispatchEvent(event: ConnectionEvent): void {
    store.setState(reduceConnection(store.getState(), event), true);
    if (event.type === "linkEnded" || event.type === "systemOpAcked") scheduleNextStep();
  }

  function scheduleNextStep(): void {
    clearPendingTimeout();
    const connection = store.getState();
    if (connection.state === "reconnecting") {
      cancelTimeout = startForegroundTimeout(
        lifecycle,
        getReconnectDelayMs(connection),
        openSession,
      );
    } else if (connection.state === "ready") {
      cancelTimeout = startForegroundTimeout(lifecycle, EXPECTED_DISCONNECT_TIMEOUT_MS, dropLink);
    } else if (connection.expectedDisconnect === "shutdown" && connection.device) {
      events.emit(session?.isLinkLost() ? "shutDown" : "shutdownUnconfirmed", {
        device: connection.device,
      });
    }
  }

  function closeSession(): void {
    clearPendingTimeout();
    session?.close();
    session = null;
  }

  function openSession(): void {
    closeSession();
    const { device } = store.getState();
    if (device === null) return;
    session = openLinkSession({
      transport,
      lifecycle,
      device,
      onEvent: dispatchEvent,
      onFrame: (frame) => events.emit("frame", { device, frame }),
      onClose: () => events.emit("linkClosed", { device }),
    });
  }

  function endLink(error: ConnectionError): void {
    closeSession();
    dispatchEvent({ type: "linkEnded", error });
  }

  function dropLink(): void {
    if (store.getState().state === "ready") endLink("linkLost");
  }

  function reconnect(): void {
    if (store.getState().state === "idle") return;
    closeSession();
    dispatchEvent({ type: "reconnectRequested" });
    openSession();
  }

  function disconnect(): void {
    closeSession();
    dispatchEvent({ type: "disconnectRequested" });
  }

  /** Skips the backoff, or starts over after the last attempt. A unit that is resetting keeps its delay. */
  function resumeConnection(): void {
    const connection = store.getState();
    const isInBackoff =
      connection.state === "reconnecting" &&
      cancelTimeout !== null &&
      connection.expectedDisconnect === null;
    const canConnect = lifecycle.isForeground() && access.store.getState().status === "ready";
    if (
      canConnect &&
      canResumeConnection(connection) &&
      (isInBackoff || connection.state === "disconnected")
    ) {
      reconnect();
    }
  }

  access.store.subscribe(({ status }) => {
    const connection = store.getState();
    if (status === "ready") {
      resumeConnection();
    } else if (
      isOpeningConnection(connection) ||
      connection.state === "ready" ||
      connection.state === "reconnecting"
    ) {
      endLink(status === "bluetoothOff" ? "bluetoothOff" : "unauthorized");
    }
  });
  const unsubscribeFromLifecycle = lifecycle.observeForeground(resumeConnection);

  return {
    store,
    events,
    reconnect,
    disconnect,
    dropLink,
    connect(device, mode = "control") {
      closeSession();
      dispatchEvent({
        type: "connectRequested",
        device: getDeviceIdentity(device),
        mode,
        rssi: device.rssi ?? null,
      });
      openSession();
    },
    writeCommand: (bytes, signal) =>
      session?.writeCommand(bytes, signal) ?? Promise.reject(new BleError("linkLost")),
    expectDisconnect(op) {
      // A late ack of an earlier command must not reopen a connection that a shutdown has ended.
      if (store.getState().state !== "idle") dispatchEvent({ type: "systemOpAcked", op });
    },
    refreshRssi: async () => session?.refreshRssi(),
    dispose() {
      unsubscribeFromLifecycle();
      disconnect();
    },
  };
}
