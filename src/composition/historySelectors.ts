import { useStore } from "zustand";
import type { DeviceStatus } from "@/domain/status";
import type { HistoryService, HistoryState } from "@/services/history/historyService";
import { useServices } from "./ServicesContext";

export function useHistory<Value>(selector: (state: HistoryState) => Value): Value {
  return useStore(useServices().history.store, selector);
}

/** The unit's last reading, also from an earlier launch. Frames of an open link do not change it. */
export function useLastStatus(deviceId: string): DeviceStatus | null {
  return useHistory(({ lastStatuses }) => lastStatuses.get(deviceId) ?? null);
}

/** Re-renders when a value that a getter of the history service returns has changed. */
export function useUnitHistory<Value>(selector: (history: HistoryService) => Value): Value {
  const { history } = useServices();
  return useStore(history.store, () => selector(history));
}
