import type { ReactElement } from "react";
import { useDiscovery } from "@/composition/selectors";
import { EmptyState } from "@/design-system/EmptyState";
import { useLocale } from "@/i18n/LocaleProvider";
import { StorageProblemBanner } from "../settings/StorageProblemBanner";
import { ScanEmptyState } from "./ScanEmptyState";
import { ScanErrorBanner } from "./ScanErrorBanner";
import type { TypeFilter } from "./scanItems";

export function DeviceListHeader({
  filter,
  hasRows,
}: {
  filter: TypeFilter;
  hasRows: boolean;
}): ReactElement {
  const { t } = useLocale();
  const hasDevices = useDiscovery(({ orderedIds }) => orderedIds.length > 0);
  return (
    <>
      <StorageProblemBanner />
      {hasDevices ? <ScanErrorBanner /> : <ScanEmptyState />}
      {hasDevices && !hasRows && (
        <EmptyState
          icon="filter-list"
          title={t("scan.filterEmptyTitle", { type: filter })}
          body={t("scan.filterEmptyBody")}
        />
      )}
    </>
  );
}
