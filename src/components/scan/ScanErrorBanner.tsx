import type { ReactElement } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useScan } from "@/composition/selectors";
import { Banner } from "@/design-system/Banner";
import { useLocale } from "@/i18n/LocaleProvider";

export function ScanErrorBanner(): ReactElement | null {
  const { t } = useLocale();
  const { openLocationSettings } = useServices().systemSettings;
  const error = useScan((state) => state.error);

  if (error === null) return null;
  if (error === "scanFailed") {
    return (
      <Banner
        tone="warning"
        icon="warning"
        title={t("scan.failedTitle")}
        body={t("scan.failedBody")}
      />
    );
  }
  const action = openLocationSettings
    ? { label: t("scan.turnOnLocation"), onPress: openLocationSettings }
    : undefined;
  return (
    <Banner
      tone="warning"
      icon="location-off"
      title={t("scan.locationOffTitle")}
      body={t("scan.locationOffBody")}
      action={action}
    />
  );
}
