import { useEffect, useState } from "react";
import { isWithinRange, RANGE_SCALES, type Trend, type TrendRange } from "@/domain/history/trend";
import { useServices } from "./ServicesContext";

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
    // A recording shorter than five minutes would fill too little of the one-hour chart.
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
