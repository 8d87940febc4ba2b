import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { useColors } from "./theme";
import { RADIUS } from "./tokens";

const STRIPE_PERIOD = 16;
/** The diagonal is drawn in the tile, because iOS ignores `patternTransform`. */
const STRIPE_PATH = "M0 0H8L0 8ZM16 0V8L8 16H0Z";

/** Fills its parent with the "no live data" background. Render it before the parent's content. */
export function Stripes({ borderRadius = RADIUS.card }: { borderRadius?: number }): ReactElement {
  const colors = useColors();
  const patternId = useId();
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.frame,
        { borderRadius, borderColor: colors.divider, backgroundColor: colors.surface },
      ]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={STRIPE_PERIOD}
            height={STRIPE_PERIOD}
            patternUnits="userSpaceOnUse"
          >
            <Path d={STRIPE_PATH} fill={colors.background} opacity={0.7} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, overflow: "hidden", pointerEvents: "none" },
});
