import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { createThemedStyles } from "@/design-system/theme";
import type { DeviceIdentity } from "@/domain/device";
import type { ReadingName } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { joinCaption } from "../common/captions";
import { BatteryLevel } from "./BatteryLevel";
import { ReadingValue } from "./ReadingValue";
import { Tile } from "./Tile";
import { TrendsLink } from "./TrendsLink";
import { TILE_TONES, useReadingAppearance } from "./useReadingAppearance";

export function ReadingTile({
  device,
  name,
}: {
  device: DeviceIdentity;
  name: ReadingName;
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const { tone, tag } = useReadingAppearance(name);
  const { value: color, level } = TILE_TONES[tone];
  // The bar takes the space beside a battery reading, so its tag joins the label.
  const isBattery = name === "batteryPct";

  return (
    <TrendsLink device={device} reading={name} style={styles.link}>
      <Tile tone={tone} label={joinCaption(t(`common.reading.${name}`), isBattery && tag)}>
        <ReadingValue name={name} color={color} />
        {isBattery && (
          <View style={[styles.track, tone === "critical" && styles.criticalTrack]}>
            <BatteryLevel color={level} dimension="width" />
          </View>
        )}
        {!isBattery && tag !== null && (
          <AppText variant={tone === "stale" ? "caption" : "segment"} color={color}>
            {tag}
          </AppText>
        )}
      </Tile>
    </TrendsLink>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { flexGrow: 1 },
  track: {
    flex: 1,
    minWidth: 24,
    height: 18,
    marginLeft: 6,
    borderRadius: 6,
    overflow: "hidden",
    backgroundColor: colors.surfaceVariant,
  },
  criticalTrack: { backgroundColor: colors.background },
}));
