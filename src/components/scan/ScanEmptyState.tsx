import type { ReactElement } from "react";
import { useDiscovery, useIsSearching, useScan } from "@/composition/selectors";
import { EmptyState } from "@/design-system/EmptyState";
import { useLocale } from "@/i18n/LocaleProvider";
import type { TypeFilter } from "./scanItems";

/** Explains a list without rows. Only a scan that ran without an error can say that nothing is there. */
export function ScanEmptyState({ filter }: { filter: TypeFilter }): ReactElement {
  const { t } = useLocale();
  const isSearching = useIsSearching();
  const isInconclusive = useScan(
    ({ error, hasCompletedScan }) => error !== null || !hasCompletedScan,
  );
  const hasOtherDevices = useDiscovery(({ orderedIds }) => orderedIds.length > 0);

  if (hasOtherDevices) {
    return (
      <EmptyState
        icon="filter-list"
        title={t("scan.filterEmptyTitle", { type: filter })}
        body={t("scan.filterEmptyBody")}
      />
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        icon="bluetooth-searching"
        title={t("scan.searchingTitle")}
        body={t("scan.searchingBody")}
      />
    );
  }
  if (isInconclusive) {
    return (
      <EmptyState
        icon="bluetooth-disabled"
        title={t("scan.notScanningTitle")}
        body={t("scan.searchingBody")}
      />
    );
  }
  return (
    <EmptyState
      icon="bluetooth-searching"
      title={t("scan.emptyTitle")}
      body={t("scan.emptyBody")}
    />
  );
}
