import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { LIMITED_FONT_SCALE } from "@/design-system/tokens";
import { getDayStart } from "@/domain/history/activity";
import { HOUR_MS, type Interval, MINUTE_MS } from "@/domain/history/samples";
import { useLocale } from "@/i18n/LocaleProvider";

/** At most three labels, so that a 12-hour time fits on a narrow phone. */
const MAX_LABEL_COUNT = 3;
const STEPS_MS = [2 * MINUTE_MS, 20 * MINUTE_MS, 8 * HOUR_MS];
/** A label centred closer to the start than this share of the axis would leave its card. */
const START_MARGIN = 0.07;

/** Labels the round local times in `window`. */
export function TimeAxis({ window: { start, end } }: { window: Interval }): ReactElement {
  const { format } = useLocale();
  const durationMs = end - start;
  const stepMs = STEPS_MS.find((step) => step * MAX_LABEL_COUNT >= durationMs) ?? durationMs;
  const origin = getDayStart(end);
  const firstTime =
    origin + Math.ceil((start + START_MARGIN * durationMs - origin) / stepMs) * stepMs;
  const labelCount = Math.floor((end - firstTime) / stepMs) + 1;
  const times = Array.from({ length: labelCount }, (_, index) => firstTime + index * stepMs);
  const getPercentage = (spanMs: number): `${number}%` => `${(100 * spanMs) / durationMs}%`;

  // Each label is one step wide and centred on its time, so the row takes its height from the text.
  return (
    <View style={[styles.axis, { left: getPercentage(firstTime - stepMs / 2 - start) }]}>
      {times.map((time) => (
        <AppText
          key={time}
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={[styles.label, { width: getPercentage(stepMs) }]}
        >
          {format.formatTime(time)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row" },
  label: { flexShrink: 0, textAlign: "center" },
});
