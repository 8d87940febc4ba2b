import type { ReactElement } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/composition/ServicesContext";
import { useDiscovery, useDisplayName, useIsRemembered } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Touchable } from "@/design-system/Touchable";
import { createThemedStyles } from "@/design-system/theme";
import { RADIUS } from "@/design-system/tokens";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";
import { type DeviceIdentity, getDeviceIdentity } from "@/domain/device";
import { GREY_OUT_AFTER_MS } from "@/domain/discovery";
import { getSignalBarCount } from "@/domain/signal";
import { roundAge } from "@/i18n/formatter";
import { useLocale } from "@/i18n/LocaleProvider";
import { getDeviceCaption } from "../common/captions";
import { DeviceSummary } from "../common/DeviceSummary";
import { SignalBars } from "./SignalBars";

function DiscoveredRowContent({ device }: { device: DeviceIdentity }): ReactElement {
  const styles = useStyles();
  const { t, format } = useLocale();
  const { connection } = useServices();
  const isCompact = useIsCompactLayout();
  const name = useDisplayName(device);
  const isRemembered = useIsRemembered(device.id);
  const rssi = useDiscovery(({ devices }) => devices.get(device.id)?.rssi ?? null);
  const ageSeconds = useDiscovery(({ devices, updatedAt }) =>
    roundAge((updatedAt - (devices.get(device.id)?.lastSeen ?? updatedAt)) / 1000),
  );

  const isGreyedOut = ageSeconds * 1000 >= GREY_OUT_AFTER_MS;
  const barCount = getSignalBarCount(rssi);
  const caption = getDeviceCaption(t, device);
  const rssiText = rssi === null ? null : format.formatRssi(rssi);
  const ageText = format.formatAge(ageSeconds);
  // The visible text comes first and in its order, so that voice control can address the row by it.
  const spokenParts = [
    device.type,
    name,
    caption,
    rssiText,
    ageText,
    isGreyedOut && t("scan.outOfDate"),
    t("scan.signalBars", { barCount }),
    isRemembered && t("scan.remembered"),
  ];

  const signal = (
    <View style={isCompact ? styles.compactSignal : styles.signal}>
      <View style={styles.strength}>
        <AppText variant="caption" color={isGreyedOut ? "secondaryText" : "text"}>
          {rssiText}
        </AppText>
        <SignalBars barCount={barCount} isMuted={isGreyedOut} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {ageText}
      </AppText>
    </View>
  );

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(", ")}
      onPress={() => connection.connect({ ...device, rssi })}
      style={styles.row}
    >
      <DeviceSummary device={device} isMuted={isGreyedOut} trailing={!isCompact && signal}>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
        {isCompact && signal}
      </DeviceSummary>
    </Touchable>
  );
}

export function DiscoveredRow({ deviceId }: { deviceId: string }): ReactElement | null {
  const device = useDiscovery(
    useShallow(({ devices }) => {
      const discovered = devices.get(deviceId);
      return discovered ? getDeviceIdentity(discovered) : null;
    }),
  );
  return device && <DiscoveredRowContent device={device} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  signal: { alignItems: "flex-end", gap: 2 },
  compactSignal: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  strength: { flexDirection: "row", alignItems: "center", gap: 6 },
}));
