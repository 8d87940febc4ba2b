import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { useColors } from "./theme";
import { useIsCompactLayout } from "./useIsCompactLayout";

interface RingIllustrationProps {
  icon: IconName;
  isEmphasized?: boolean;
  /** Absolutely positioned decorations on the outer ring. */
  children?: ReactNode;
}

/** The illustration of full-screen states: an icon inside radio rings. */
export function RingIllustration({
  icon,
  isEmphasized = false,
  children,
}: RingIllustrationProps): ReactElement {
  const colors = useColors();
  const size = useIsCompactLayout() ? 140 : 220;
  const center = size / 2;
  return (
    <View aria-hidden style={[styles.rings, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle
            cx={center}
            cy={center}
            r={center - 1}
            fill="none"
            stroke={colors.outline}
            strokeDasharray="3 3"
          />
          <Circle cx={center} cy={center} r={center * 0.71} fill={colors.surface} />
        </Svg>
      </View>
      <IconTile
        isRound
        icon={icon}
        size={Math.round(size * 0.42)}
        color={isEmphasized ? "onPrimary" : "secondaryText"}
        background={isEmphasized ? "primary" : "surfaceVariant"}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
});
