import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { Icon } from "@/design-system/Icon";
import { useColors } from "@/design-system/theme";
import { LIMITED_FONT_SCALE, RADIUS } from "@/design-system/tokens";
import type { DeviceType } from "@/domain/device";
import { DEVICE_APPEARANCE } from "./appearance";

export const DEVICE_BADGE_SIZE = 52;

export function DeviceBadge({
  type,
  isMuted = false,
}: {
  type: DeviceType;
  isMuted?: boolean;
}): ReactElement {
  const colors = useColors();
  const { icon, tint } = DEVICE_APPEARANCE[type];
  const color = isMuted ? "secondaryText" : "text";
  return (
    <View style={[styles.badge, { backgroundColor: colors[isMuted ? "surfaceVariant" : tint] }]}>
      <Icon name={icon} color={color} />
      <AppText variant="badge" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {type}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: DEVICE_BADGE_SIZE,
    minHeight: DEVICE_BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
    borderRadius: RADIUS.chip,
  },
});
