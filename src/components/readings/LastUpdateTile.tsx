import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useStatus } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { TYPOGRAPHY } from "@/design-system/tokens";
import { roundAge, splitAge } from "@/i18n/formatter";
import { useLocale } from "@/i18n/LocaleProvider";
import { Tile } from "./Tile";
import { TILE_TONES } from "./useReadingAppearance";

export function LastUpdateTile(): ReactElement {
  const { t, format } = useLocale();
  const ageSeconds = useStatus((state) => roundAge(state.ageSeconds));
  const tone = useStatus(({ isStale }) => (isStale ? "warning" : "normal"));
  const { count, unit } = splitAge(ageSeconds);
  const label = t("device.lastUpdate");

  return (
    <View
      accessible
      role="timer"
      aria-label={`${label}, ${format.formatAge(ageSeconds)}`}
      style={styles.container}
    >
      <Tile tone={tone} label={label}>
        <AppText variant="reading" color={TILE_TONES[tone].value}>
          {ageSeconds === 0 ? t("device.now") : count}
          <Text style={TYPOGRAPHY.unit}>{ageSeconds > 0 && ` ${t(`device.ageUnit.${unit}`)}`}</Text>
        </AppText>
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
