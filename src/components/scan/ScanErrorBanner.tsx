import type { ReactElement } from "react";
import { Banner } from "@/design-system/Banner";
import { useScanErrorGuidance } from "./useScanErrorGuidance";

/** Shows a failed scan above the rows that an earlier scan found. */
export function ScanErrorBanner(): ReactElement | null {
  const guidance = useScanErrorGuidance();
  return guidance && <Banner tone="warning" {...guidance} />;
}
