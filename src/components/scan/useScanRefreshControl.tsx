import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useServices } from "@/composition/ServicesContext";
import { useColors } from "@/design-system/theme";

/** The screen shows its own spinner: a pinned refresh control would move every row when the scan ends. */
export function useScanRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { scan } = useServices();
  return (
    <RefreshControl
      refreshing={false}
      onRefresh={scan.refreshScan}
      tintColor={colors.text}
      colors={[colors.text]}
      progressBackgroundColor={colors.surface}
    />
  );
}
