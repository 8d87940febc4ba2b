import { type ReactElement, useState } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useStorageProblem } from "@/composition/selectors";
import { Banner } from "@/design-system/Banner";
import { useLocale } from "@/i18n/LocaleProvider";
import { ConfirmSheet } from "../common/ConfirmSheet";

export function StorageProblemBanner(): ReactElement | null {
  const { t } = useLocale();
  const { devices, settings } = useServices();
  const problem = useStorageProblem();
  const [isConfirming, setIsConfirming] = useState(false);
  if (problem === null) return null;

  function eraseDamagedData(): void {
    setIsConfirming(false);
    void devices.eraseDamagedDevices();
    void settings.eraseDamagedSettings();
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="warning"
        title={t(`settings.storageProblem.${problem}.title`)}
        body={t(`settings.storageProblem.${problem}.body`)}
        action={
          problem === "damaged"
            ? { label: t("settings.erase"), onPress: () => setIsConfirming(true) }
            : undefined
        }
      />
      {isConfirming && (
        <ConfirmSheet
          icon="delete-outline"
          title={t("settings.eraseTitle")}
          body={t("settings.eraseBody")}
          actionLabel={t("settings.erase")}
          onConfirm={eraseDamagedData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
