import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStatus } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Icon } from "@/design-system/Icon";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";
import type { DeviceType } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { DEVICE_APPEARANCE } from "../common/appearance";
import { getPowerStateText, joinCaption } from "../common/captions";
import { PrimaryCard } from "../readings/PrimaryCard";

export function PowerStateCard({ type, isOn }: { type: DeviceType; isOn: boolean }): ReactElement {
  const { t } = useLocale();
  const isStale = useStatus((state) => state.isStale);
  const isCompact = useIsCompactLayout();
  const { icon, tint, accent } = DEVICE_APPEARANCE[type];
  const color = isStale ? "secondaryText" : "text";

  return (
    <PrimaryCard background={isOn ? tint : "surface"} isStale={isStale}>
      <View accessible>
        <View style={styles.icon}>
          <Icon name={icon} size={56} color={isOn && !isStale ? accent : "outline"} />
        </View>
        <AppText variant="label" color={color}>
          {joinCaption(t(`common.deviceType.${type}`), isStale && t("device.stale"))}
        </AppText>
        <AppText
          variant="primaryReading"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isCompact ? styles.compactState : styles.state}
        >
          {getPowerStateText(t, type, isOn)}
        </AppText>
      </View>
    </PrimaryCard>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: "flex-end", marginBottom: 12 },
  state: { fontSize: 54 },
  compactState: { fontSize: 44 },
});
