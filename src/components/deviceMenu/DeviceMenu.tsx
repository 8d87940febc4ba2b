import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useDisplayName, useIsRemembered } from "@/composition/selectors";
import { Button } from "@/design-system/Button";
import { RowList } from "@/design-system/Card";
import { ListRow } from "@/design-system/ListRow";
import { Sheet } from "@/design-system/Sheet";
import { SheetHeading } from "@/design-system/SheetHeading";
import type { DeviceIdentity } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { getDeviceCaption } from "../common/captions";
import { DeviceBadge } from "../common/DeviceBadge";
import { HISTORY_LINKS } from "../common/HistoryLinks";
import { DeviceDetails } from "./DeviceDetails";
import { LaunchConnectionSwitch } from "./LaunchConnectionSwitch";
import { RenameSheet } from "./RenameSheet";

interface DeviceMenuProps {
  device: DeviceIdentity;
  /** On the Device screen the menu shows the unit's details. Elsewhere it links to its history. */
  isCurrentDevice?: boolean;
  onClose(): void;
}

export function DeviceMenu({
  device,
  isCurrentDevice = false,
  onClose,
}: DeviceMenuProps): ReactElement {
  const { t } = useLocale();
  const { devices } = useServices();
  const navigation = useNavigation();
  const name = useDisplayName(device);
  const isRemembered = useIsRemembered(device.id);
  const [step, setStep] = useState<"menu" | "rename" | "forget">("menu");
  const caption = getDeviceCaption(t, device);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  if (step === "rename") return <RenameSheet device={device} onClose={onClose} />;
  if (step === "forget") {
    return (
      <ConfirmSheet
        icon="delete-outline"
        title={t("device.forget.title", { name })}
        caption={caption}
        body={t("device.forget.body")}
        actionLabel={t("device.menu.forget")}
        onConfirm={() => closeAndRun(() => devices.forgetDevice(device.id))}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet label={name} onClose={onClose}>
      <SheetHeading title={name} caption={caption} leading={<DeviceBadge type={device.type} />} />
      <RowList>
        {!isCurrentDevice &&
          HISTORY_LINKS.map(({ route, icon, titleKey }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(titleKey)}
              onPress={() => closeAndRun(() => navigation.navigate(route, { device }))}
            />
          ))}
        <ListRow icon="edit" title={t("device.menu.rename")} onPress={() => setStep("rename")} />
        <LaunchConnectionSwitch device={device} />
        {isRemembered ? (
          <ListRow
            isDestructive
            icon="delete-outline"
            title={t("device.menu.forget")}
            onPress={() => setStep("forget")}
          />
        ) : (
          <ListRow
            icon="star-outline"
            title={t("device.menu.remember")}
            onPress={() => closeAndRun(() => devices.rememberDevice(device))}
          />
        )}
      </RowList>
      {isCurrentDevice && <DeviceDetails device={device} />}
      <Button variant="outline" label={t("common.close")} onPress={onClose} />
    </Sheet>
  );
}
