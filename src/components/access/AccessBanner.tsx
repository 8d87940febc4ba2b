import type { ReactElement } from "react";
import { Banner } from "@/design-system/Banner";
import { useAccessGuidance } from "./useAccessGuidance";

/** The permission gate's message, for screens that stay open when Bluetooth becomes unusable. */
export function AccessBanner(): ReactElement | null {
  const guidance = useAccessGuidance();
  return guidance && <Banner tone="warning" {...guidance} />;
}
