import { type ReactElement, useState } from "react";
import { useServices } from "@/composition/ServicesContext";
import { IconButton } from "@/design-system/IconButton";
import { useLocale } from "@/i18n/LocaleProvider";
import { ConfirmSheet } from "../common/ConfirmSheet";

export function NewCheckButton(): ReactElement {
  const { t } = useLocale();
  const { scan, siteCheck } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function startNewCheck(): void {
    setIsConfirming(false);
    void siteCheck.clearCheck();
    scan.refreshScan();
  }

  return (
    <>
      <IconButton
        icon="playlist-add"
        label={t("siteCheck.newCheck")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="playlist-add"
          title={t("siteCheck.newCheckTitle")}
          body={t("siteCheck.newCheckBody")}
          actionLabel={t("siteCheck.newCheck")}
          onConfirm={startNewCheck}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
