import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import type { ColorName } from "@/design-system/palette";
import { Stripes } from "@/design-system/Stripes";
import { useColors } from "@/design-system/theme";
import { DURATION_MS, RADIUS, SPACE } from "@/design-system/tokens";

interface PrimaryCardProps {
  background: ColorName;
  isStale: boolean;
  children: ReactNode;
}

/** The large card at the top of a Device screen. */
export function PrimaryCard({ background, isStale, children }: PrimaryCardProps): ReactElement {
  const backgroundColor = useColors()[isStale ? "surface" : background];
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, { duration: DURATION_MS.transition }),
  }));
  return (
    <Animated.View style={[styles.card, colorStyle]}>
      {isStale && <Stripes borderRadius={RADIUS.sheet} />}
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet },
  content: { gap: SPACE.card, paddingHorizontal: SPACE.gutter, paddingTop: 15, paddingBottom: 11 },
});
