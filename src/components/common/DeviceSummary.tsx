import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDisplayName, useIsRemembered } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Icon } from "@/design-system/Icon";
import { SPACE } from "@/design-system/tokens";
import type { DeviceIdentity } from "@/domain/device";
import { DeviceBadge } from "./DeviceBadge";

interface DeviceSummaryProps {
  device: DeviceIdentity;
  isMuted?: boolean;
  /** A short caption beside the name. */
  nameSuffix?: string;
  /** Caption lines under the name. */
  children: ReactNode;
  trailing?: ReactNode;
}

/** The content of a device row: badge, name, star and captions. */
export function DeviceSummary({
  device,
  isMuted = false,
  nameSuffix,
  children,
  trailing,
}: DeviceSummaryProps): ReactElement {
  const name = useDisplayName(device);
  const isRemembered = useIsRemembered(device.id);
  return (
    <View style={styles.row}>
      <DeviceBadge type={device.type} isMuted={isMuted} />
      <View style={styles.text}>
        <View style={[styles.name, nameSuffix !== undefined && styles.nameWithSuffix]}>
          <AppText
            variant="rowTitle"
            color={isMuted ? "secondaryText" : "text"}
            style={styles.nameText}
          >
            {name}
          </AppText>
          {isRemembered && <Icon name="star" size={18} color="solarAccent" />}
          {nameSuffix !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {nameSuffix}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.compactCard,
    padding: SPACE.compactCard,
  },
  text: { flex: 1, gap: 1 },
  name: { flexDirection: "row", alignItems: "center", gap: 4 },
  nameWithSuffix: { flexWrap: "wrap", rowGap: 0, columnGap: 6 },
  nameText: { flexShrink: 1 },
});
