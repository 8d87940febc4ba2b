import type { ReactElement } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useIsBluetoothReady, useIsSearching, useIsSiteReadRunning } from "@/composition/selectors";
import { Button } from "@/design-system/Button";
import { useLocale } from "@/i18n/LocaleProvider";

/** Adds the units of the next room to the check. */
export function SiteScanButton(): ReactElement {
  const { t } = useLocale();
  const { scan } = useServices();
  const isSearching = useIsSearching();
  const isBluetoothReady = useIsBluetoothReady();
  const isRunning = useIsSiteReadRunning();
  return (
    <Button
      variant="outline"
      icon="bluetooth-searching"
      label={t(isSearching ? "scan.scanning" : "siteCheck.scanForMore")}
      isDisabled={isSearching || isRunning || !isBluetoothReady}
      onPress={scan.refreshScan}
    />
  );
}
