import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@/design-system/theme";
import { DURATION_MS } from "@/design-system/tokens";
import { POWER_SOURCES, type PowerSource } from "@/domain/status";
import { SOURCE_APPEARANCE } from "../common/appearance";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The padding of the selector around its segments. The lit line crosses it to touch its segment. */
export const SELECTOR_PADDING = 5;
const GAP_HEIGHT = 26;
const LINE_HEIGHT = GAP_HEIGHT + SELECTOR_PADDING;
const CORNER_RADIUS = 7;

/** Returns the path from the top centre down to the segment at `segmentIndex`, which may be fractional. */
function buildLinePath(width: number, segmentIndex: number, endY: number): string {
  "worklet";
  const startX = width / 2;
  const endX =
    SELECTOR_PADDING +
    ((width - 2 * SELECTOR_PADDING) * (segmentIndex + 0.5)) / POWER_SOURCES.length;
  const busY = GAP_HEIGHT / 2;
  const radius = Math.min(CORNER_RADIUS, Math.abs(endX - startX) / 2);
  const step = endX < startX ? -radius : radius;
  return (
    `M${startX} 0V${busY - radius}Q${startX} ${busY} ${startX + step} ${busY}` +
    `H${endX - step}Q${endX} ${busY} ${endX} ${busY + radius}V${endY}`
  );
}

function ActiveSourceLine({ width, source }: { width: number; source: PowerSource }): ReactElement {
  const colors = useColors();
  const sourceIndex = POWER_SOURCES.indexOf(source);
  const segmentIndex = useSharedValue(sourceIndex);
  useEffect(() => {
    segmentIndex.set(withTiming(sourceIndex, { duration: DURATION_MS.transition }));
  }, [segmentIndex, sourceIndex]);
  const pathProps = useAnimatedProps(() => ({
    d: buildLinePath(width, segmentIndex.get(), LINE_HEIGHT),
  }));
  return (
    <AnimatedPath
      animatedProps={pathProps}
      fill="none"
      stroke={colors[SOURCE_APPEARANCE[source].accent]}
      strokeWidth={4}
    />
  );
}

/** Joins the output card to the source that the unit reports. Stale readings light no line. */
export function PowerLine({
  source,
  isStale,
}: {
  source: PowerSource;
  isStale: boolean;
}): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const lastIndex = POWER_SOURCES.length - 1;
  const busPath = [0, lastIndex].map((index) => buildLinePath(width, index, GAP_HEIGHT)).join("");
  const segmentWidth = (width - 2 * SELECTOR_PADDING) / POWER_SOURCES.length;
  const innerPath = [-0.5, 0.5]
    .map((offset) => `M${width / 2 + offset * segmentWidth} ${GAP_HEIGHT / 2}V${GAP_HEIGHT}`)
    .join("");

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.container}
    >
      {width > 0 && (
        <Svg width={width} height={LINE_HEIGHT}>
          <Path
            d={busPath + innerPath}
            fill="none"
            stroke={colors.outline}
            strokeWidth={1.5}
            strokeDasharray="2 4"
          />
          {!isStale && <ActiveSourceLine width={width} source={source} />}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    height: LINE_HEIGHT,
    marginBottom: -SELECTOR_PADDING,
    zIndex: 1,
    pointerEvents: "none",
  },
});
