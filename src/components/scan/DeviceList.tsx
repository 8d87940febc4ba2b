import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/composition/ServicesContext";
import { useDevices, useDiscovery, useScan, useStorageProblem } from "@/composition/selectors";
import { ScreenList } from "@/design-system/ScreenList";
import { SectionLabel } from "@/design-system/SectionLabel";
import { SPACE } from "@/design-system/tokens";
import { useLocale } from "@/i18n/LocaleProvider";
import { DeviceListHeader } from "./DeviceListHeader";
import { DiscoveredRow } from "./DiscoveredRow";
import { NotInRangeRow } from "./NotInRangeRow";
import { buildScanItems, matchesFilter, type ScanItem, type TypeFilter } from "./scanItems";
import { useScanRefreshControl } from "./useScanRefreshControl";

export function DeviceList({ filter }: { filter: TypeFilter }): ReactElement {
  const { t } = useLocale();
  const refreshControl = useScanRefreshControl();
  const { discovery } = useServices();
  const remembered = useDevices((state) => state.remembered);
  const hasCompletedScan = useScan((state) => state.hasCompletedScan);
  const hasError = useScan(({ error }) => error !== null);
  const hasStorageProblem = useStorageProblem() !== null;
  const discoveredIds = useDiscovery(
    useShallow(({ orderedIds, devices }) =>
      orderedIds.filter((id) => matchesFilter(filter, devices.get(id)?.type)),
    ),
  );
  const notInRangeDevices = [...remembered.values()].filter(
    ({ id, type }) =>
      hasCompletedScan && matchesFilter(filter, type) && !discoveredIds.includes(id),
  );
  const isEmpty = discoveredIds.length === 0;

  function renderItem({ item }: { item: ScanItem }): ReactElement {
    switch (item.kind) {
      case "section":
        return <SectionLabel>{t(`scan.section.${item.section}`)}</SectionLabel>;
      case "discovered":
        return <DiscoveredRow deviceId={item.deviceId} />;
      case "notInRange":
        return <NotInRangeRow device={item.device} />;
    }
  }

  const freezeRowOrder = (): void => discovery.setListTouched(true);
  const unfreezeRowOrder = (): void => discovery.setListTouched(false);

  return (
    <ScreenList
      testID="device-list"
      data={buildScanItems(discoveredIds, remembered, notInRangeDevices)}
      renderItem={renderItem}
      ListHeaderComponent={
        hasError || hasStorageProblem || isEmpty ? (
          <DeviceListHeader filter={filter} hasRows={!isEmpty} />
        ) : undefined
      }
      ListHeaderComponentStyle={[styles.header, isEmpty && styles.emptyHeader]}
      refreshControl={refreshControl}
      // A scroll cancels the touch, so its drag events take over.
      onTouchStart={freezeRowOrder}
      onTouchEnd={unfreezeRowOrder}
      onTouchCancel={unfreezeRowOrder}
      onScrollBeginDrag={freezeRowOrder}
      onScrollEndDrag={unfreezeRowOrder}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.gap }, emptyHeader: { flexGrow: 1 } });
