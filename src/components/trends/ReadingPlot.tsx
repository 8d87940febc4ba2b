import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useSettings } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import type { ColorName } from "@/design-system/palette";
import { useColors } from "@/design-system/theme";
import { LIMITED_FONT_SCALE } from "@/design-system/tokens";
import type { Interval, ValueRange } from "@/domain/history/samples";
import type { TrendSeries } from "@/domain/history/trend";
import { convertTemperature } from "@/domain/settings";
import type { ReadingName } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import {
  createBandPath,
  createSeriesPaths,
  getValueBounds,
  layOutIntervals,
  type Scale,
} from "./chartGeometry";

export const READING_PLOT_HEIGHT = 84;
/** Keeps the stroke of a value on a bound inside the drawing. */
const PLOT_INSET = 2;
const STROKE_WIDTH = 1.8;

const VOLTAGE_LIMITS = { min: 0, max: Infinity };

const READING_STYLES: Record<ReadingName, { color: ColorName; limits: ValueRange }> = {
  vout: { color: "gridAccent", limits: VOLTAGE_LIMITS },
  vin: { color: "houseAccent", limits: VOLTAGE_LIMITS },
  batteryPct: { color: "batteryAccent", limits: { min: 0, max: 100 } },
  tempC: { color: "generatorAccent", limits: { min: -Infinity, max: Infinity } },
};

interface ReadingPlotProps {
  series: TrendSeries;
  gaps: readonly Interval[];
  timeScale: Scale;
}

export function ReadingPlot({ series, gaps, timeScale }: ReadingPlotProps): ReactElement {
  const colors = useColors();
  const { format } = useLocale();
  const tempUnit = useSettings((settings) => settings.tempUnit);
  const { reading, columns, min, max } = series;
  const { color, limits } = READING_STYLES[reading];

  // The axis is in the displayed unit, so that its labels are round in °F too.
  const convertValue = (value: number): number =>
    reading === "tempC" ? convertTemperature(value, tempUnit) : value;
  const bounds = getValueBounds({ min: convertValue(min), max: convertValue(max) }, limits);
  const baselineY = READING_PLOT_HEIGHT - PLOT_INSET;
  const valueScale = scaleLinear([bounds.min, bounds.max], [baselineY, PLOT_INSET]);
  const ticks = [bounds.min, (bounds.min + bounds.max) / 2, bounds.max];

  const [, plotWidth] = timeScale.range();
  const paths = createSeriesPaths(
    columns,
    timeScale,
    (value) => valueScale(convertValue(value)),
    baselineY,
  );
  const gridPath = ticks.map((tick) => `M0,${valueScale(tick)}H${plotWidth}`).join("");
  const gapPath = createBandPath(layOutIntervals(gaps, timeScale), READING_PLOT_HEIGHT);

  return (
    <>
      <Svg width="100%" height={READING_PLOT_HEIGHT}>
        <Path d={gridPath} stroke={colors.divider} />
        <Path d={paths.fill} fill={colors[color]} fillOpacity={0.2} />
        <Path
          d={paths.envelope}
          fill={colors[color]}
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {/* Above the line, whose stroke would close a narrow gap. */}
        <Path d={gapPath} fill={colors.surfaceVariant} />
        <Path
          d={paths.edgeMarks}
          strokeLinecap="round"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
      {ticks.map((tick) => (
        <AppText
          key={tick}
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={[styles.tick, { top: valueScale(tick) }]}
        >
          {format.formatNumber(tick, 0)}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tick: { position: "absolute", right: 0, transform: [{ translateY: "-50%" }] },
});
