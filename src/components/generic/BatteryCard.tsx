import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { useColors } from "@/design-system/theme";
import type { DeviceIdentity } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { joinCaption } from "../common/captions";
import { BatteryLevel } from "../readings/BatteryLevel";
import { PrimaryCard } from "../readings/PrimaryCard";
import { ReadingValue } from "../readings/ReadingValue";
import { TrendsLink } from "../readings/TrendsLink";
import { TILE_TONES, useReadingAppearance } from "../readings/useReadingAppearance";

/** The level has its own gauge beside the text, so that its edge never runs through the numerals. */
export function BatteryCard({ device }: { device: DeviceIdentity }): ReactElement {
  const colors = useColors();
  const { t } = useLocale();
  const { tone, tag } = useReadingAppearance("batteryPct");
  const { background, value: color, level } = TILE_TONES[tone];

  return (
    <TrendsLink device={device} reading="batteryPct">
      <PrimaryCard
        background={tone === "normal" ? "batteryTint" : background}
        isStale={tone === "stale"}
      >
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="label" color={color}>
              {joinCaption(t("common.reading.batteryPct"), tag)}
            </AppText>
            <ReadingValue isPrimary name="batteryPct" color={color} />
          </View>
          <View style={styles.gauge}>
            <View style={[styles.terminal, { backgroundColor: colors[level] }]} />
            <View style={[styles.cell, { borderColor: colors[level] }]}>
              <View style={styles.track}>
                <BatteryLevel color={level} dimension="height" />
              </View>
            </View>
          </View>
        </View>
      </PrimaryCard>
    </TrendsLink>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  text: { flex: 1 },
  gauge: { alignItems: "center", marginTop: 4, marginBottom: 10, marginRight: 4 },
  terminal: { width: 24, height: 7, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  cell: { width: 68, height: 128, padding: 4, borderWidth: 4, borderRadius: 18 },
  track: { flex: 1, justifyContent: "flex-end", borderRadius: 10, overflow: "hidden" },
});
