import type { ReactElement } from "react";
import { View } from "react-native";
import { useConnection } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { createThemedStyles } from "@/design-system/theme";
import { RADIUS, SPACE } from "@/design-system/tokens";
import type { DeviceIdentity } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { joinCaption } from "../common/captions";

export function DeviceDetails({ device }: { device: DeviceIdentity }): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const firmware = useConnection((state) => state.firmware);
  const details = [
    {
      label: t("device.menu.type"),
      value: joinCaption(device.type, t(`common.deviceType.${device.type}`)),
    },
    { label: t("device.menu.id"), value: device.id },
    { label: t("device.menu.firmware"), value: firmware ?? t("device.menu.notReported") },
  ];
  return (
    <View style={styles.details}>
      {details.map(({ label, value }) => (
        <View key={label} accessible style={styles.detail}>
          <AppText variant="detail" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="caption" selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: {
    gap: 8,
    padding: SPACE.card,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.background,
  },
  detail: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.card,
  },
  value: { flexShrink: 1 },
}));
