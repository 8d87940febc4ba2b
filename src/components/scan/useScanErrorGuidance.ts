import { useServices } from "@/composition/ServicesContext";
import { useScan } from "@/composition/selectors";
import type { Guidance } from "@/design-system/Banner";
import { useLocale } from "@/i18n/LocaleProvider";

/** Returns the cause and the remedy of a failed scan, or null. */
export function useScanErrorGuidance(): Guidance | null {
  const { t } = useLocale();
  const { openLocationSettings } = useServices().systemSettings;
  const error = useScan((state) => state.error);

  if (error === null) return null;
  if (error === "scanFailed")
    return { icon: "warning", title: t("scan.failedTitle"), body: t("scan.failedBody") };
  return {
    icon: "location-off",
    title: t("scan.locationOffTitle"),
    body: t("scan.locationOffBody"),
    action: openLocationSettings
      ? { label: t("scan.turnOnLocation"), onPress: openLocationSettings }
      : undefined,
  };
}
