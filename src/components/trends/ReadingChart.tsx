import type { ReactElement } from "react";
import { useLastStatus, useUnitHistory } from "@/composition/historySelectors";
import { useStatus } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { LIMITED_FONT_SCALE } from "@/design-system/tokens";
import { findIntervalAt, type Trend, type TrendSeries } from "@/domain/history/trend";
import { getReading, type ReadingName } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { ChartCard } from "./ChartCard";
import { READING_PLOT_HEIGHT, ReadingPlot } from "./ReadingPlot";

/** The only part of Trends that a frame re-renders. */
function LatestValue({
  deviceId,
  reading,
}: {
  deviceId: string;
  reading: ReadingName;
}): ReactElement | null {
  const { t, format } = useLocale();
  const isRecording = useUnitHistory((history) => history.isRecording(deviceId));
  const currentValue = useStatus(({ status }) =>
    isRecording ? getReading(status, reading) : null,
  );
  const isLive = useStatus(({ isStale }) => isRecording && !isStale);
  const lastStatus = useLastStatus(deviceId);
  const value = currentValue ?? getReading(lastStatus, reading);
  if (value === null) return null;

  const color = isLive ? "text" : "secondaryText";
  return (
    <AppText variant="sheetTitle" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
      {!isLive && (
        <AppText variant="caption" color={color}>
          {`${t("history.trends.lastReading")} `}
        </AppText>
      )}
      {format.formatReadingValue(reading, value)}
      <AppText variant="segment" color={color}>
        {` ${format.getReadingUnit(reading)}`}
      </AppText>
    </AppText>
  );
}

interface ReadingChartProps {
  deviceId: string;
  trend: Trend;
  series: TrendSeries;
}

export function ReadingChart({ deviceId, trend, series }: ReadingChartProps): ReactElement {
  const { t, format } = useLocale();
  const { reading, columns, min, max } = series;
  const title = t(`common.reading.${reading}`);

  function describeTime(time: number, toleranceMs: number): string | null {
    const column = findIntervalAt(columns, time, toleranceMs);
    if (column === null) return null;
    const maxText = format.formatReading(reading, column.max);
    if (column.min === column.max) return maxText;
    return `${format.formatReadingValue(reading, column.min)} – ${maxText}`;
  }

  return (
    <ChartCard
      title={title}
      trend={trend}
      plotHeight={READING_PLOT_HEIGHT}
      value={<LatestValue deviceId={deviceId} reading={reading} />}
      describeTime={describeTime}
      renderPlot={(timeScale) => (
        <ReadingPlot series={series} gaps={trend.gaps} timeScale={timeScale} />
      )}
      spokenSummary={t("history.trends.chartSummary", {
        reading: title,
        start: format.formatTimestamp(trend.start),
        end: format.formatTimestamp(trend.end),
        min: format.formatSpokenReading(reading, min),
        max: format.formatSpokenReading(reading, max),
      })}
    >
      <AppText variant="caption">
        {t("history.trends.extremes", {
          min: format.formatReadingValue(reading, min),
          max: format.formatReadingValue(reading, max),
        })}
      </AppText>
    </ChartCard>
  );
}
