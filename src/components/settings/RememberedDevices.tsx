import { type ReactElement, useState } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useDevices, useSettings } from "@/composition/selectors";
import { ListCard } from "@/design-system/Card";
import { Icon } from "@/design-system/Icon";
import { ListRow } from "@/design-system/ListRow";
import {
  type DeviceIdentity,
  getDeviceIdentity,
  getDisplayName,
  getIdSuffix,
} from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { DeviceMenu } from "../deviceMenu/DeviceMenu";

export function RememberedDevices(): ReactElement {
  const { t } = useLocale();
  const { devices } = useServices();
  const remembered = useDevices((state) => state.remembered);
  const launchDeviceId = useSettings((state) => state.launchDeviceId);
  const [menuDevice, setMenuDevice] = useState<DeviceIdentity | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const rows = [...remembered.values()]
    .map((device) => ({ device, name: getDisplayName(device, device.nickname) }))
    .sort((left, right) => left.name.localeCompare(right.name));

  function forgetAllDevices(): void {
    setIsConfirming(false);
    void devices.forgetAllDevices();
  }

  return (
    <>
      <ListCard>
        {rows.length === 0 && (
          <ListRow
            title={t("settings.noneRemembered")}
            detail={t("settings.noneRememberedDetail")}
          />
        )}
        {rows.map(({ device, name }) => (
          <ListRow
            key={device.id}
            title={name}
            detail={device.id === launchDeviceId ? t("settings.connectsAtLaunch") : undefined}
            value={getIdSuffix(device.id)}
            onPress={() => setMenuDevice(getDeviceIdentity(device))}
          >
            <Icon name="chevron-right" color="secondaryText" />
          </ListRow>
        ))}
        {/* Always offered, because it also deletes the history of units that are not remembered. */}
        <ListRow
          isDestructive
          title={t("settings.forgetAll")}
          onPress={() => setIsConfirming(true)}
        >
          <Icon name="delete-outline" color="critical" />
        </ListRow>
      </ListCard>
      {menuDevice && <DeviceMenu device={menuDevice} onClose={() => setMenuDevice(null)} />}
      {isConfirming && (
        <ConfirmSheet
          icon="delete-outline"
          title={t("settings.forgetAllTitle")}
          body={t("settings.forgetAllBody")}
          actionLabel={t("settings.forgetAllAction")}
          onConfirm={forgetAllDevices}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
