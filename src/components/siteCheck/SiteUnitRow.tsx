import type { ReactElement } from "react";
import { View } from "react-native";
import { useServices } from "@/composition/ServicesContext";
import {
  useDiscovery,
  useDisplayName,
  useIsSiteReadRunning,
  useSiteRead,
} from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Icon } from "@/design-system/Icon";
import { IconButton } from "@/design-system/IconButton";
import { Spinner } from "@/design-system/Spinner";
import { Touchable } from "@/design-system/Touchable";
import { createThemedStyles } from "@/design-system/theme";
import { RADIUS, SIZE } from "@/design-system/tokens";
import { getIdSuffix } from "@/domain/device";
import type { SiteUnit } from "@/domain/siteCheck";
import { useLocale } from "@/i18n/LocaleProvider";
import { joinCaption } from "../common/captions";
import { DeviceSummary } from "../common/DeviceSummary";
import { getNameSuffix, getReadingsCaption, getStatusLines, type StatusLine } from "./unitStatus";

function ExclusionButton({ unit: { device, isExcluded } }: { unit: SiteUnit }): ReactElement {
  const { t } = useLocale();
  const { siteCheck } = useServices();
  const name = `${useDisplayName(device)} ${getIdSuffix(device.id)}`;
  return (
    <IconButton
      icon={isExcluded ? "add-circle-outline" : "remove-circle-outline"}
      color="secondaryText"
      label={t(isExcluded ? "siteCheck.include" : "siteCheck.exclude", { name })}
      onPress={() => siteCheck.updateUnit(device.id, { isExcluded: !isExcluded })}
    />
  );
}

export function SiteUnitRow({ unit }: { unit: SiteUnit }): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { t, format } = locale;
  const { connection } = useServices();
  const { device, isExcluded, result } = unit;
  const isRunning = useIsSiteReadRunning();
  const isBeingRead = useSiteRead(({ progress }) => progress?.device.id === device.id);
  const rssi = useDiscovery(({ devices }) =>
    result ? null : (devices.get(device.id)?.rssi ?? null),
  );

  function getVisibleLines(): StatusLine[] {
    if (isExcluded) return [];
    if (isBeingRead) return [{ text: t("siteCheck.reading"), color: "text" }];
    const lines = getStatusLines(locale, unit);
    if (lines.length > 0) return lines;
    return [
      {
        text: t(isRunning ? "siteCheck.queued" : "siteCheck.tapToConnect"),
        color: "secondaryText",
      },
    ];
  }

  return (
    <View style={styles.row}>
      <Touchable
        disabled={isRunning}
        onPress={() => connection.connect({ ...device, rssi })}
        style={styles.summary}
      >
        <DeviceSummary device={device} isMuted={isExcluded} nameSuffix={getNameSuffix(t, unit)}>
          <AppText variant="caption" color="secondaryText">
            {result
              ? getReadingsCaption(locale, result)
              : joinCaption(
                  t(`common.deviceType.${device.type}`),
                  rssi !== null && format.formatRssi(rssi),
                )}
          </AppText>
          {getVisibleLines().map(({ text, color, icon }) => (
            <View key={text} style={styles.status}>
              {icon && <Icon name={icon} size={18} color={color} />}
              <AppText variant="caption" color={color} style={styles.statusText}>
                {text}
              </AppText>
            </View>
          ))}
        </DeviceSummary>
      </Touchable>
      <View style={styles.trailing}>
        {isBeingRead && <Spinner label={t("siteCheck.reading")} />}
        {!isRunning && <ExclusionButton unit={unit} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, marginRight: -12 },
  status: { flexDirection: "row", gap: 4 },
  statusText: { flex: 1 },
  trailing: { width: SIZE.touchTarget, marginRight: 4, alignItems: "center" },
}));
