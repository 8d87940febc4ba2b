import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useIsSearching, useScan } from "@/composition/selectors";
import { IconButton } from "@/design-system/IconButton";
import { HeaderCaption, ScreenHeader } from "@/design-system/ScreenHeader";
import { Spinner } from "@/design-system/Spinner";
import { useLocale } from "@/i18n/LocaleProvider";
import { useAgeSeconds } from "./useAgeSeconds";

function LastScanCaption({ endedAt }: { endedAt: number }): ReactElement {
  const { t, format } = useLocale();
  const age = format.formatAge(useAgeSeconds(endedAt));
  return <HeaderCaption text={t("scan.lastScan", { age })} />;
}

function ScanCaption(): ReactElement {
  const { t } = useLocale();
  const isSearching = useIsSearching();
  const endedAt = useScan((state) => (state.error === null ? state.endedAt : null));
  if (isSearching) {
    return (
      <HeaderCaption
        text={t("scan.scanning")}
        indicator={<Spinner label={t("scan.scanning")} size={13} color="secondaryText" />}
      />
    );
  }
  return endedAt === null ? (
    <HeaderCaption text={t("scan.stopped")} />
  ) : (
    <LastScanCaption endedAt={endedAt} />
  );
}

export function ScanHeader({ hasRetryButton }: { hasRetryButton: boolean }): ReactElement {
  const { t } = useLocale();
  const { scan } = useServices();
  const navigation = useNavigation();
  return (
    <ScreenHeader title={t("scan.title")} caption={<ScanCaption />}>
      {hasRetryButton && (
        <IconButton icon="refresh" label={t("scan.scanAgain")} onPress={scan.refreshScan} />
      )}
      <IconButton
        icon="fact-check"
        label={t("siteCheck.title")}
        onPress={() => navigation.navigate("SiteCheck")}
      />
      <IconButton
        icon="settings"
        label={t("settings.title")}
        onPress={() => navigation.navigate("Settings")}
      />
    </ScreenHeader>
  );
}
