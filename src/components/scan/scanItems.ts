import type { DeviceType, RememberedDevice } from "@/domain/device";

export type TypeFilter = DeviceType | "all";
type ScanSection = "remembered" | "nearby" | "notInRange";

export type ScanItem =
  | { key: string; kind: "section"; section: ScanSection }
  | { key: string; kind: "discovered"; deviceId: string }
  | { key: string; kind: "notInRange"; device: RememberedDevice };

function prependSectionLabel(section: ScanSection, items: ScanItem[]): ScanItem[] {
  return items.length === 0
    ? []
    : [{ key: `section:${section}`, kind: "section", section }, ...items];
}

function createDiscoveredItem(deviceId: string): ScanItem {
  return { key: `discovered:${deviceId}`, kind: "discovered", deviceId };
}

/** Remembered units come first, and each section keeps the order of `discoveredIds`. */
export function buildScanItems(
  discoveredIds: readonly string[],
  remembered: ReadonlyMap<string, RememberedDevice>,
  notInRangeDevices: readonly RememberedDevice[],
): ScanItem[] {
  return [
    ...prependSectionLabel(
      "remembered",
      discoveredIds.filter((id) => remembered.has(id)).map(createDiscoveredItem),
    ),
    ...prependSectionLabel(
      "nearby",
      discoveredIds.filter((id) => !remembered.has(id)).map(createDiscoveredItem),
    ),
    ...prependSectionLabel(
      "notInRange",
      notInRangeDevices.map((device) => ({
        key: `notInRange:${device.id}`,
        kind: "notInRange",
        device,
      })),
    ),
  ];
}

export function matchesFilter(filter: TypeFilter, type: DeviceType | undefined): boolean {
  return filter === "all" || filter === type;
}
