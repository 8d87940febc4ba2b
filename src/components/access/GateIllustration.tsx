import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { IconName } from "@/design-system/Icon";
import { RingIllustration } from "@/design-system/RingIllustration";
import { DEVICE_TYPES, type DeviceType } from "@/domain/device";
import { DEVICE_BADGE_SIZE, DeviceBadge } from "../common/DeviceBadge";

/** Centres of the badges, on the outer ring. */
const BADGE_POSITIONS: Record<DeviceType, ViewStyle> = {
  SAC: { left: "6%", top: "25%" },
  AESB: { left: "93%", top: "22%" },
  SAPS: { left: "76%", top: "93%" },
};

export function GateIllustration({
  icon,
  isMuted,
}: {
  icon: IconName;
  isMuted: boolean;
}): ReactElement {
  return (
    <View style={styles.container}>
      <RingIllustration icon={icon} isEmphasized>
        {DEVICE_TYPES.map((type) => (
          <View key={type} style={[styles.badge, BADGE_POSITIONS[type]]}>
            <DeviceBadge type={type} isMuted={isMuted} />
          </View>
        ))}
      </RingIllustration>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", paddingVertical: 20 },
  badge: {
    position: "absolute",
    width: DEVICE_BADGE_SIZE,
    marginLeft: -DEVICE_BADGE_SIZE / 2,
    marginTop: -DEVICE_BADGE_SIZE / 2,
    alignItems: "center",
  },
});
