import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppLifecycle } from "@/domain/ports/platform";
import { type DeviceStatus, STALE_AFTER_SECONDS } from "@/domain/status";
import type { ConnectionService } from "./connectionService";

/** Units send a frame a second, so a smaller age is normal and counts as 0. */
const MIN_AGE_MS = 2000;

export interface StatusState {
  /** The last valid frame of the current unit. It survives a lost link. */
  status: DeviceStatus | null;
  /** Stays 0 while frames arrive on time, so that an identical frame re-renders nothing. */
  ageSeconds: number;
  isStale: boolean;
  /** Epoch milliseconds at which the current fault code was first received. */
  faultSeenAt: number | null;
}

export interface StatusService {
  store: StoreApi<StatusState>;
  dispose(): void;
}

const INITIAL_STATUS_STATE: StatusState = {
  status: null,
  ageSeconds: 0,
  isStale: false,
  faultSeenAt: null,
};

export function createStatusService({
  connection,
  lifecycle,
}: {
  connection: ConnectionService;
  lifecycle: AppLifecycle;
}): StatusService {
  const store = createStore<StatusState>(() => INITIAL_STATUS_STATE);
  let receivedAtMonotonicMs = 0;
  let ageTimer: ReturnType<typeof setTimeout> | undefined;

  function updateAge(): void {
    clearTimeout(ageTimer);
    const { status } = store.getState();
    if (status === null || connection.store.getState().state === "idle") return;
    // The monotonic clock stops while the phone sleeps, and the wall clock can be set back.
    const ageMs = Math.max(
      performance.now() - receivedAtMonotonicMs,
      Date.now() - status.receivedAt,
    );
    const ageSeconds = ageMs < MIN_AGE_MS ? 0 : Math.floor(ageMs / 1000);
    store.setState({ ageSeconds, isStale: ageSeconds >= STALE_AFTER_SECONDS });
    ageTimer = setTimeout(updateAge, 1000 - (ageMs % 1000));
  }

  function storeStatus(status: DeviceStatus): void {
    const previous = store.getState();
    const faultSeenAt =
      previous.status?.faultCode === status.faultCode ? previous.faultSeenAt : status.receivedAt;
    store.setState({
      status,
      ageSeconds: 0,
      isStale: false,
      faultSeenAt: status.faultCode === 0 ? null : faultSeenAt,
    });
    receivedAtMonotonicMs = performance.now();
    clearTimeout(ageTimer);
    ageTimer = setTimeout(updateAge, MIN_AGE_MS);
  }

  connection.events.on("frame", ({ frame }) => storeStatus(frame.status));
  connection.store.subscribe(({ state }) => {
    if (state === "idle" || state === "connecting") clearTimeout(ageTimer);
    if (state === "connecting") store.setState(INITIAL_STATUS_STATE);
  });

  return { store, dispose: lifecycle.observeForeground(updateAge) };
}
