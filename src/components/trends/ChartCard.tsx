import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { AppText } from "@/design-system/AppText";
import { Card } from "@/design-system/Card";
import { createThemedStyles } from "@/design-system/theme";
import { LIMITED_FONT_SCALE, SIZE, SPACE } from "@/design-system/tokens";
import type { Trend } from "@/domain/history/trend";
import { useLocale } from "@/i18n/LocaleProvider";
import { createTimeScale, type Scale } from "./chartGeometry";
import { TimeAxis } from "./TimeAxis";

/** Every card reserves this for value labels, so that all time axes line up. */
const VALUE_AXIS_WIDTH = 34;

/** A drag that moves this far vertically first belongs to the scroll view. */
const DRAG_THRESHOLD = 8;
/** How far from the finger, in points, a recorded interval still counts as touched. */
const CURSOR_TOLERANCE = 2;

interface ChartCardProps {
  title: string;
  spokenSummary: string;
  trend: Trend;
  /** Shown beside the title, unless a finger is on the plot. */
  value?: ReactNode;
  /** Returns what was recorded at `time`, or null. */
  describeTime(time: number, toleranceMs: number): string | null;
  renderPlot(timeScale: Scale): ReactNode;
  plotHeight: number;
  /** Shown below the time axis. */
  children: ReactNode;
}

/** A card with a time axis, whose plot can be read by dragging across it. */
export function ChartCard({
  title,
  spokenSummary,
  trend,
  value,
  describeTime,
  renderPlot,
  plotHeight,
  children,
}: ChartCardProps): ReactElement {
  const styles = useStyles();
  const { t, format } = useLocale();
  const [width, setWidth] = useState(0);
  const [cursorX, setCursorX] = useState<number | null>(null);

  const gesture = usePanGesture({
    testID: `chart-gesture-${title}`,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    disableReanimated: true,
    onBegin: ({ x }) => setCursorX(x),
    onUpdate: ({ x }) => setCursorX(x),
    onFinalize: () => setCursorX(null),
  });

  const { start, end, gaps } = trend;
  const plot = width > 0 && renderPlot(createTimeScale(trend, width));
  const msPerPoint = (end - start) / width;
  const cursorLeft = cursorX === null || width <= 0 ? null : Math.min(Math.max(cursorX, 0), width);
  const cursorTime = cursorLeft === null ? null : start + cursorLeft * msPerPoint;

  function describeCursor(time: number): string {
    const isInGap = gaps.some((gap) => gap.start < time && time < gap.end);
    const text = isInGap ? null : describeTime(time, CURSOR_TOLERANCE * msPerPoint);
    return text ?? t("history.trends.noReadings");
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="secondaryText" style={styles.title}>
          {cursorTime === null ? title : format.formatTime(cursorTime)}
        </AppText>
        {cursorTime === null ? (
          value
        ) : (
          <AppText variant="rowTitle" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {describeCursor(cursorTime)}
          </AppText>
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={spokenSummary}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - VALUE_AXIS_WIDTH)}
          style={styles.chart}
        >
          <View style={{ height: plotHeight }}>
            {plot}
            {cursorLeft !== null && <View style={[styles.cursor, { left: cursorLeft - 1 }]} />}
          </View>
          <View style={styles.timeAxis}>
            <TimeAxis window={trend} />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 8, paddingVertical: 12 },
  header: {
    minHeight: 26,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.gap,
  },
  title: { flexShrink: 1 },
  chart: { minHeight: SIZE.touchTarget, gap: 6 },
  cursor: { position: "absolute", top: -3, bottom: -3, width: 2, backgroundColor: colors.text },
  timeAxis: { marginRight: VALUE_AXIS_WIDTH },
}));
