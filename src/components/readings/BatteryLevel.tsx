import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStatus } from "@/composition/selectors";
import type { ColorName } from "@/design-system/palette";
import { useColors } from "@/design-system/theme";
import { getReading } from "@/domain/status";

interface BatteryLevelProps {
  color: ColorName;
  /** The dimension of the parent track that the level fills. */
  dimension: "width" | "height";
}

export function BatteryLevel({ color, dimension }: BatteryLevelProps): ReactElement {
  const colors = useColors();
  const batteryPct = useStatus(({ status }) => getReading(status, "batteryPct") ?? 0);
  return (
    <View
      style={[styles.level, { backgroundColor: colors[color], [dimension]: `${batteryPct}%` }]}
    />
  );
}

const styles = StyleSheet.create({ level: { width: "100%", height: "100%" } });
