import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import { useStatus } from "@/composition/selectors";
import { ListCard } from "@/design-system/Card";
import { ListRow } from "@/design-system/ListRow";
import { isOpSupported } from "@/domain/commandRules";
import type { DeviceIdentity } from "@/domain/device";
import { getReading, getSwitchState, READING_NAMES } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { OP_ICONS } from "../common/appearance";
import { getPowerStateText } from "../common/captions";
import { CommandSwitch } from "../controls/CommandSwitch";
import { ReadingTiles } from "../readings/ReadingTiles";
import { BatteryCard } from "./BatteryCard";
import { PowerStateCard } from "./PowerStateCard";

/** The body of an AESB or SAPS screen: only what the unit reports and supports. */
export function GenericPanel({ device }: { device: DeviceIdentity }): ReactElement {
  const { t } = useLocale();
  const reportedNames = useStatus(
    useShallow(({ status }) => READING_NAMES.filter((name) => getReading(status, name) !== null)),
  );
  const isOn = useStatus(({ status }) => getSwitchState(status, "power") === true);
  const hasPowerControl = useStatus(({ status }) => isOpSupported(status, "power"));
  const isBatteryPrimary = device.type === "AESB" && reportedNames.includes("batteryPct");
  const tileNames = reportedNames.filter((name) => !(isBatteryPrimary && name === "batteryPct"));

  return (
    <>
      {isBatteryPrimary ? (
        <BatteryCard device={device} />
      ) : (
        <PowerStateCard type={device.type} isOn={isOn} />
      )}
      <ReadingTiles device={device} names={tileNames} />
      <ListCard>
        {hasPowerControl ? (
          <CommandSwitch name="power" />
        ) : (
          <ListRow
            icon={OP_ICONS.power}
            title={t("common.switch.power")}
            detail={t("device.monitorOnly")}
            value={getPowerStateText(t, device.type, isOn)}
          />
        )}
      </ListCard>
    </>
  );
}
