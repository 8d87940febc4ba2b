import type { ReactElement } from "react";
import { useAccessGuidance } from "@/components/access/useAccessGuidance";
import { PermissionGateScreen } from "./PermissionGateScreen";
import { ScanScreen } from "./ScanScreen";

/** The gate and Scan share the root route, so that losing Bluetooth closes no screen above it. */
export function HomeScreen(): ReactElement {
  const guidance = useAccessGuidance();
  return guidance ? <PermissionGateScreen guidance={guidance} /> : <ScanScreen />;
}
