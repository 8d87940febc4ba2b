import { type ReactElement, useState } from "react";
import { useLastStatus } from "@/composition/historySelectors";
import { useDiscovery } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Stripes } from "@/design-system/Stripes";
import { Touchable } from "@/design-system/Touchable";
import { getDeviceIdentity, type RememberedDevice } from "@/domain/device";
import type { DeviceStatus } from "@/domain/status";
import { type Locale, useLocale } from "@/i18n/LocaleProvider";
import { getPowerStateText, joinCaption } from "../common/captions";
import { DeviceSummary } from "../common/DeviceSummary";
import { DeviceMenu } from "../deviceMenu/DeviceMenu";
import { useAgeSeconds } from "./useAgeSeconds";

function summarizeStatus({ t, format }: Locale, status: DeviceStatus): string {
  if (status.type === "SAC")
    return joinCaption(
      t(`common.source.${status.source}`),
      format.formatReading("vout", status.vout),
    );
  const { powerOn, batteryPct } = status.readings;
  return joinCaption(
    getPowerStateText(t, status.type, powerOn),
    batteryPct !== undefined && format.formatReading("batteryPct", batteryPct),
  );
}

export function NotInRangeRow({ device }: { device: RememberedDevice }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const lastStatus = useLastStatus(device.id);
  const lastSeenAt = lastStatus?.receivedAt ?? device.lastConnected;
  const ageSeconds = useAgeSeconds(lastSeenAt);
  // After the clock was set back, the age is unknown.
  const isInFuture = useDiscovery(({ updatedAt }) => lastSeenAt > updatedAt);
  const age = isInFuture ? format.formatTimestamp(lastSeenAt) : format.formatAge(ageSeconds);

  return (
    <>
      <Touchable onPress={() => setIsMenuOpen(true)}>
        <Stripes />
        <DeviceSummary device={device} isMuted>
          <AppText variant="caption" color="secondaryText">
            {lastStatus
              ? joinCaption(t("scan.lastReading", { age }), summarizeStatus(locale, lastStatus))
              : t("scan.lastConnected", { age })}
          </AppText>
        </DeviceSummary>
      </Touchable>
      {isMenuOpen && (
        <DeviceMenu device={getDeviceIdentity(device)} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
