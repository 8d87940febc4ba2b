import type { ReactElement } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useConnection, useDevices, useSettings } from "@/composition/selectors";
import { SwitchRow } from "@/design-system/SwitchRow";
import { isLinkSecure } from "@/domain/connection";
import type { DeviceIdentity } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";

export function LaunchConnectionSwitch({ device }: { device: DeviceIdentity }): ReactElement {
  const { t } = useLocale();
  const { launchConnection } = useServices();
  const isOn = useSettings(({ launchDeviceId }) => launchDeviceId === device.id);
  const isVerifiedNow = useConnection(
    (state) => state.device?.id === device.id && isLinkSecure(state),
  );
  const hasPairingRecord = useDevices(({ remembered }) =>
    Boolean(remembered.get(device.id)?.pairingKeyRef),
  );
  const isPaired = isVerifiedNow || hasPairingRecord;

  return (
    <SwitchRow
      icon="rocket-launch"
      title={t("device.menu.connectAtLaunch")}
      detail={t(
        isPaired ? "device.menu.connectAtLaunchDetail" : "device.menu.connectAtLaunchUnpaired",
      )}
      isOn={isOn}
      isDisabled={!isPaired && !isOn}
      onChange={(shouldConnect) =>
        shouldConnect
          ? launchConnection.enableLaunchConnection(device)
          : launchConnection.disableLaunchConnection()
      }
    />
  );
}
