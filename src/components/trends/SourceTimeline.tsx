import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "@/design-system/AppText";
import { Icon } from "@/design-system/Icon";
import type { ColorName } from "@/design-system/palette";
import { createThemedStyles, useColors } from "@/design-system/theme";
import {
  findIntervalAt,
  getTotalDurationMs,
  type SourceSpan,
  type Trend,
} from "@/domain/history/trend";
import { POWER_SOURCES } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { SOURCE_APPEARANCE } from "../common/appearance";
import { joinCaption } from "../common/captions";
import { ChartCard } from "./ChartCard";
import { createBandPath, layOutIntervals, type Scale } from "./chartGeometry";
import { formatDuration } from "./formatDuration";

const BAR_HEIGHT = 32;
const ICON_SIZE = 16;
/** An upper estimate, in points at the default text size. */
const CHARACTER_WIDTH = 8;

/** One path for each source, because a day can have more than a hundred spans. */
function SourceBar({ spans, timeScale }: { spans: SourceSpan[]; timeScale: Scale }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocale();
  const extents = layOutIntervals(spans, timeScale);

  return (
    <View style={[styles.track, { width: timeScale.range()[1] }]}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {POWER_SOURCES.map((source) => (
          <Path
            key={source}
            d={createBandPath(
              extents.filter(({ interval }) => interval.source === source),
              BAR_HEIGHT,
            )}
            fill={colors[SOURCE_APPEARANCE[source].fill]}
          />
        ))}
      </Svg>
      {extents
        .filter(({ width }) => width > ICON_SIZE + 2)
        .map(({ interval: { source }, left, width }) => {
          const label = t(`common.source.${source}`);
          return (
            <View key={left} style={[styles.span, { left, width }]}>
              {width >= (label.length + 1) * CHARACTER_WIDTH ? (
                // The legend repeats this label at the user's text size.
                <AppText variant="segment" color="fillText" allowFontScaling={false}>
                  {label}
                </AppText>
              ) : (
                <Icon name={SOURCE_APPEARANCE[source].icon} size={ICON_SIZE} color="fillText" />
              )}
            </View>
          );
        })}
    </View>
  );
}

function LegendRow({
  label,
  color,
  durationMs,
}: {
  label: string;
  color: ColorName;
  durationMs: number;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocale();
  return (
    <View accessible style={styles.legendRow}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <AppText variant="segment" style={styles.legendLabel}>
        {label}
      </AppText>
      <AppText variant="caption">{formatDuration(t, durationMs)}</AppText>
    </View>
  );
}

/** Which source supplied when, and the total time on each. */
export function SourceTimeline({ trend }: { trend: Trend }): ReactElement {
  const styles = useStyles();
  const { t, format } = useLocale();
  const { sourceSpans, gaps } = trend;

  function describeTime(time: number, toleranceMs: number): string | null {
    const span = findIntervalAt(sourceSpans, time, toleranceMs);
    return (
      span &&
      joinCaption(t(`common.source.${span.source}`), formatDuration(t, span.end - span.start))
    );
  }

  return (
    <ChartCard
      title={t("history.trends.source")}
      trend={trend}
      plotHeight={BAR_HEIGHT}
      describeTime={describeTime}
      renderPlot={(timeScale) => <SourceBar spans={sourceSpans} timeScale={timeScale} />}
      spokenSummary={t("history.trends.timelineSummary", {
        start: format.formatTimestamp(trend.start),
        end: format.formatTimestamp(trend.end),
      })}
    >
      <View style={styles.legend}>
        {POWER_SOURCES.map((source) => {
          const spans = sourceSpans.filter((span) => span.source === source);
          return (
            spans.length > 0 && (
              <LegendRow
                key={source}
                label={t(`common.source.${source}`)}
                color={SOURCE_APPEARANCE[source].fill}
                durationMs={getTotalDurationMs(spans)}
              />
            )
          );
        })}
        {gaps.length > 0 && (
          <LegendRow
            label={t("history.trends.noReadings")}
            color="surfaceVariant"
            durationMs={getTotalDurationMs(gaps)}
          />
        )}
      </View>
    </ChartCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flex: 1, borderRadius: 6, overflow: "hidden", backgroundColor: colors.surfaceVariant },
  span: { position: "absolute", top: 0, bottom: 0, alignItems: "center", justifyContent: "center" },
  legend: { gap: 3 },
  legendRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  legendLabel: { flex: 1 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
}));
