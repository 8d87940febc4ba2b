import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStatus } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Icon } from "@/design-system/Icon";
import type { DeviceIdentity } from "@/domain/device";
import type { PowerSource } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { SOURCE_APPEARANCE } from "../common/appearance";
import { joinCaption } from "../common/captions";
import { PrimaryCard } from "../readings/PrimaryCard";
import { ReadingValue } from "../readings/ReadingValue";
import { TrendsLink } from "../readings/TrendsLink";

export function OutputCard({
  device,
  source,
}: {
  device: DeviceIdentity;
  source: PowerSource;
}): ReactElement {
  const { t } = useLocale();
  const isStale = useStatus((state) => state.isStale);
  const { icon, fill } = SOURCE_APPEARANCE[source];
  const sourceText = t(isStale ? `common.wasOnSource.${source}` : `common.onSource.${source}`);

  return (
    <TrendsLink device={device} reading="vout">
      <PrimaryCard background={fill} isStale={isStale}>
        <AppText variant="label" color={isStale ? "text" : "fillText"}>
          {joinCaption(sourceText, t("common.reading.vout"))}
        </AppText>
        <View style={styles.valueRow}>
          <ReadingValue isPrimary name="vout" color={isStale ? "secondaryText" : "fillText"} />
          <View style={styles.marker}>
            {isStale ? (
              <AppText variant="caption" color="secondaryText">
                {t("device.stale")}
              </AppText>
            ) : (
              <Icon name={icon} size={42} color="fillText" />
            )}
          </View>
        </View>
      </PrimaryCard>
    </TrendsLink>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  marker: { paddingBottom: 6 },
});
