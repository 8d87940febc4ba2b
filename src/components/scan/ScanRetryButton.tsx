import type { ReactElement } from "react";
import { useServices } from "@/composition/ServicesContext";
import { Button } from "@/design-system/Button";
import { useLocale } from "@/i18n/LocaleProvider";

export function ScanRetryButton(): ReactElement {
  const { t } = useLocale();
  const { scan } = useServices();
  return <Button icon="refresh" label={t("scan.scanAgain")} onPress={scan.refreshScan} />;
}
