import type { ReactElement } from "react";
import { View } from "react-native";
import { useConnection, useStatus } from "@/composition/selectors";
import { ListCard } from "@/design-system/Card";
import { createThemedStyles } from "@/design-system/theme";
import { OPACITY, RADIUS } from "@/design-system/tokens";
import { canAcceptCommand } from "@/domain/connection";
import type { DeviceIdentity } from "@/domain/device";
import { getSource, POWER_SOURCES, type ReadingName, SAC_SWITCH_NAMES } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { CommandSwitch } from "../controls/CommandSwitch";
import { ReadingTiles } from "../readings/ReadingTiles";
import { OutputCard } from "./OutputCard";
import { PowerLine, SELECTOR_PADDING } from "./PowerLine";
import { SourceSegment } from "./SourceSegment";

const TILE_READINGS: readonly ReadingName[] = ["vin", "tempC", "batteryPct"];

/** The output card, the line and the source selector, which together form the power diagram. */
function PowerDiagram({ device }: { device: DeviceIdentity }): ReactElement | null {
  const styles = useStyles();
  const { t } = useLocale();
  const activeSource = useStatus(({ status }) => getSource(status));
  const isStale = useStatus((state) => state.isStale);
  const isLinkUsable = useConnection(canAcceptCommand);
  if (activeSource === null) return null;

  return (
    <View>
      <OutputCard device={device} source={activeSource} />
      <PowerLine source={activeSource} isStale={isStale} />
      <View
        role="radiogroup"
        aria-label={t("device.sourceSelector")}
        style={[styles.selector, !isLinkUsable && styles.disabled]}
      >
        {POWER_SOURCES.map((source) => (
          <SourceSegment key={source} source={source} isActive={source === activeSource} />
        ))}
      </View>
    </View>
  );
}

export function SacPanel({ device }: { device: DeviceIdentity }): ReactElement {
  return (
    <>
      <PowerDiagram device={device} />
      <ReadingTiles device={device} names={TILE_READINGS} />
      <ListCard>
        {SAC_SWITCH_NAMES.map((name) => (
          <CommandSwitch key={name} name={name} />
        ))}
      </ListCard>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selector: {
    flexDirection: "row",
    padding: SELECTOR_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: OPACITY.disabled },
}));
