import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { isWithinRange, RANGE_SCALES, type Trend, type TrendRange } from "@/domain/history/trend";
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

const MAX_TREND_REFRESH_MS = 15_000;

interface TrendSelection {
  range: TrendRange;
  trend: Trend | null;
}

/** Returns a trend that a timer and new events refresh, never a frame. Requires a loaded history. */
export function useTrend(
  deviceId: string,
): TrendSelection & { selectRange(range: TrendRange): void } {
  const { history } = useServices();
  const [{ range, trend }, setSelection] = useState<TrendSelection>(() => {
    const hourTrend = history.getTrend(deviceId, "hour");
    // The first minutes of a recording would be a sliver of the hour.
    if (hourTrend === null || !isWithinRange(hourTrend, "fiveMinutes")) {
      return { range: "hour", trend: hourTrend };
    }
    return { range: "fiveMinutes", trend: history.getTrend(deviceId, "fiveMinutes") };
  });

  useEffect(() => {
    const refreshTrend = (): void =>
      setSelection({ range, trend: history.getTrend(deviceId, range) });
    const timer = setInterval(
      refreshTrend,
      Math.min(RANGE_SCALES[range].columnMs, MAX_TREND_REFRESH_MS),
    );
    const unsubscribe = history.store.subscribe(({ revision }, previous) => {
      if (revision !== previous.revision) refreshTrend();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [history, deviceId, range]);

  return {
    range,
    trend,
    selectRange: (nextRange) =>
      setSelection({ range: nextRange, trend: history.getTrend(deviceId, nextRange) }),
  };
}
