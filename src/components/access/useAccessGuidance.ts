import { useServices } from "@/composition/ServicesContext";
import { useAccess } from "@/composition/selectors";
import type { Action, Guidance } from "@/design-system/Banner";
import { useLocale } from "@/i18n/LocaleProvider";

export interface AccessGuidance extends Guidance {
  secondaryAction?: Action;
}

/** Returns what keeps the app from using Bluetooth and how to resolve it, or null when nothing does. */
export function useAccessGuidance(): AccessGuidance | null {
  const { t } = useLocale();
  const { access, systemSettings } = useServices();
  const status = useAccess((state) => state.status);
  const kind = useAccess((state) => state.permissionKind);

  switch (status) {
    case "checking":
    case "ready":
      return null;
    case "permissionMissing":
    case "permissionDenied":
      return {
        icon: "bluetooth",
        title: t(status === "permissionDenied" ? "access.deniedTitle" : "access.title"),
        body: t(`access.reason.${kind}`),
        action: { label: t("access.allow"), onPress: access.requestAccess },
      };
    case "permissionBlocked":
      return {
        icon: "lock",
        title: t("access.blockedTitle"),
        body: t(`access.blockedRemedy.${kind}`),
        action: { label: t("common.openSettings"), onPress: systemSettings.openAppSettings },
        // Android also reports a dismissed dialog as blocked. iOS never asks twice.
        secondaryAction:
          kind === "bluetooth"
            ? undefined
            : { label: t("access.askAgain"), onPress: access.requestAccess },
      };
    case "bluetoothOff":
      if (systemSettings.requestBluetoothEnable === null) {
        return {
          icon: "bluetooth-disabled",
          title: t("access.turnOnBluetooth"),
          body: t("access.controlCentre"),
        };
      }
      return {
        icon: "bluetooth-disabled",
        title: t("access.bluetoothOff"),
        body: t("access.bluetoothOffBody"),
        action: {
          label: t("access.turnOnBluetooth"),
          onPress: systemSettings.requestBluetoothEnable,
        },
      };
    case "unsupported":
      return {
        icon: "phonelink-erase",
        title: t("access.unsupportedTitle"),
        body: t("access.unsupportedBody"),
      };
  }
}
