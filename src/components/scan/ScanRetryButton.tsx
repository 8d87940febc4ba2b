import type { ReactElement } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useIsBluetoothReady } from "@/composition/selectors";
import { Button } from "@/design-system/Button";
import { useLocale } from "@/i18n/LocaleProvider";

export function ScanRetryButton(): ReactElement {
  const { t } = useLocale();
  const { scan } = useServices();
  const isBluetoothReady = useIsBluetoothReady();
  return (
    <Button
      isDisabled={!isBluetoothReady}
      icon="refresh"
      label={t("scan.scanAgain")}
      onPress={scan.refreshScan}
    />
  );
}
