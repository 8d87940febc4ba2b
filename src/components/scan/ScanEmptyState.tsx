import type { ReactElement } from "react";
import { useIsSearching, useScan } from "@/composition/selectors";
import { EmptyState } from "@/design-system/EmptyState";
import { useLocale } from "@/i18n/LocaleProvider";
import { useAccessGuidance } from "../access/useAccessGuidance";
import { useScanErrorGuidance } from "./useScanErrorGuidance";

/** Explains why no unit is listed. Only a completed scan can say that none is there. */
export function ScanEmptyState(): ReactElement {
  const { t } = useLocale();
  const isSearching = useIsSearching();
  const hasCompletedScan = useScan((state) => state.hasCompletedScan);
  const accessGuidance = useAccessGuidance();
  const scanGuidance = useScanErrorGuidance();
  const guidance = accessGuidance ?? scanGuidance;

  if (guidance) return <EmptyState {...guidance} />;
  const stage = hasCompletedScan && !isSearching ? "empty" : "searching";
  return (
    <EmptyState
      icon="bluetooth-searching"
      title={t(`scan.${stage}Title`)}
      body={t(`scan.${stage}Body`)}
    />
  );
}
