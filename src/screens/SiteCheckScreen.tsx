import { type ReactElement, useEffect } from "react";
import { BackHeader } from "@/components/common/BackHeader";
import { useDeviceScan } from "@/components/common/useDeviceScan";
import { ScanEmptyState } from "@/components/scan/ScanEmptyState";
import { ScanRetryButton } from "@/components/scan/ScanRetryButton";
import { NewCheckButton } from "@/components/siteCheck/NewCheckButton";
import { SiteUnitList } from "@/components/siteCheck/SiteUnitList";
import { useServices } from "@/composition/ServicesContext";
import { useIsSearching, useIsSiteReadRunning, useSiteCheck } from "@/composition/selectors";
import { Screen, ScreenScrollView } from "@/design-system/Screen";
import { useLocale } from "@/i18n/LocaleProvider";

export function SiteCheckScreen(): ReactElement {
  const { t, format } = useLocale();
  const { siteCheck, siteRead } = useServices();
  const check = useSiteCheck((state) => state.check);
  const isRunning = useIsSiteReadRunning();
  const isSearching = useIsSearching();
  useDeviceScan();
  useEffect(() => siteCheck.collectFoundUnits(), [siteCheck]);
  useEffect(() => siteRead.cancelReading, [siteRead]);

  const header = (
    <BackHeader
      title={t("siteCheck.title")}
      caption={
        check
          ? t("siteCheck.started", { time: format.formatTimestamp(check.startedAt) })
          : undefined
      }
    >
      {check && !isRunning && <NewCheckButton />}
    </BackHeader>
  );

  if (check) {
    return (
      <Screen header={header}>
        <SiteUnitList units={check.units} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={!isSearching && <ScanRetryButton />}>
      <ScreenScrollView>
        <ScanEmptyState />
      </ScreenScrollView>
    </Screen>
  );
}
