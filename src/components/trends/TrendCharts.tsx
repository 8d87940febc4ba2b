import type { ReactElement } from "react";
import { EmptyState } from "@/design-system/EmptyState";
import type { Trend } from "@/domain/history/trend";
import type { ReadingName } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { GapStrip } from "../history/GapStrip";
import { ReadingChart } from "./ReadingChart";
import { SourceTimeline } from "./SourceTimeline";

const CHART_ORDER: readonly ReadingName[] = ["vout", "vin", "batteryPct", "tempC"];

interface TrendChartsProps {
  deviceId: string;
  trend: Trend | null;
  /** Shown before all other charts. */
  firstReading: ReadingName | undefined;
}

export function TrendCharts({ deviceId, trend, firstReading }: TrendChartsProps): ReactElement {
  const { t, format } = useLocale();
  if (trend === null || trend.series.length === 0) {
    const body = t(trend ? "history.trends.noMeasurementsBody" : "history.trends.emptyBody");
    return <EmptyState icon="show-chart" title={t("history.trends.emptyTitle")} body={body} />;
  }

  const renderChart = (reading: ReadingName): ReactElement | undefined => {
    const series = trend.series.find((each) => each.reading === reading);
    return (
      series && <ReadingChart key={reading} deviceId={deviceId} trend={trend} series={series} />
    );
  };

  return (
    <>
      {trend.endsAtLastReading && (
        <GapStrip
          text={t("history.trends.endsAtLastReading", { time: format.formatTimestamp(trend.end) })}
        />
      )}
      {firstReading && renderChart(firstReading)}
      {trend.sourceSpans.length > 0 && <SourceTimeline trend={trend} />}
      {CHART_ORDER.filter((reading) => reading !== firstReading).map(renderChart)}
    </>
  );
}
