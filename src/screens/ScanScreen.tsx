import { type ReactElement, useState } from "react";
import { useDeviceScan } from "@/components/common/useDeviceScan";
import { DeviceList } from "@/components/scan/DeviceList";
import { ScanHeader } from "@/components/scan/ScanHeader";
import { ScanRetryButton } from "@/components/scan/ScanRetryButton";
import type { TypeFilter } from "@/components/scan/scanItems";
import { TypeFilterChips } from "@/components/scan/TypeFilterChips";
import { useDiscovery, useIsSearching } from "@/composition/selectors";
import { Screen } from "@/design-system/Screen";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";

export function ScanScreen(): ReactElement {
  const [filter, setFilter] = useState<TypeFilter>("all");
  const isSearching = useIsSearching();
  const isEmpty = useDiscovery(({ orderedIds }) => orderedIds.length === 0);
  // A compact header has no room for a third button.
  const isRetryInFooter = useIsCompactLayout() || isEmpty;
  useDeviceScan();

  return (
    <Screen
      header={
        <>
          <ScanHeader hasRetryButton={!isSearching && !isRetryInFooter} />
          <TypeFilterChips filter={filter} onSelect={setFilter} />
        </>
      }
      footer={!isSearching && isRetryInFooter && <ScanRetryButton />}
    >
      <DeviceList filter={filter} />
    </Screen>
  );
}
