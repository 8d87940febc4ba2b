import type { ReactElement } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useConnection, useDisplayName } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Banner } from "@/design-system/Banner";
import { type DeviceIdentity, getIdSuffix } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { joinCaption } from "../common/captions";

interface ReadProgressProps {
  device: DeviceIdentity;
  index: number;
  unitCount: number;
}

export function ReadProgress({ device, index, unitCount }: ReadProgressProps): ReactElement {
  const { t } = useLocale();
  const { siteRead } = useServices();
  const isPairing = useConnection(({ security }) => security === "pairing");
  const unitName = joinCaption(useDisplayName(device), getIdSuffix(device.id));
  return (
    <>
      <AppText variant="caption" color="secondaryText">
        {joinCaption(t("siteCheck.progress", { position: index + 1, total: unitCount }), unitName)}
      </AppText>
      {isPairing && (
        <Banner
          tone="warning"
          icon="lock"
          title={t("siteCheck.pairing")}
          body={t("connection.pairingHint")}
          action={{ label: t("siteCheck.skip"), onPress: siteRead.skipCurrentUnit }}
        />
      )}
    </>
  );
}
