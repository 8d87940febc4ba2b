import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/design-system/theme";

const BAR_HEIGHTS = [5, 8, 12, 16];

export function SignalBars({
  barCount,
  isMuted,
}: {
  barCount: number;
  isMuted: boolean;
}): ReactElement {
  const colors = useColors();
  const filledColor = isMuted ? colors.outline : colors.text;
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: index < barCount ? filledColor : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  bar: { width: 4, borderRadius: 2 },
});
