import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import { useDiscovery } from "@/composition/selectors";
import { OptionGroup } from "@/design-system/OptionGroup";
import { DEVICE_TYPES } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { matchesFilter, type TypeFilter } from "./scanItems";

const FILTERS: readonly TypeFilter[] = ["all", ...DEVICE_TYPES];

interface TypeFilterChipsProps {
  filter: TypeFilter;
  onSelect(filter: TypeFilter): void;
}

export function TypeFilterChips({ filter, onSelect }: TypeFilterChipsProps): ReactElement {
  const { t } = useLocale();
  const counts = useDiscovery(
    useShallow(({ orderedIds, devices }) =>
      FILTERS.map(
        (value) => orderedIds.filter((id) => matchesFilter(value, devices.get(id)?.type)).length,
      ),
    ),
  );
  const hasDevices = counts.some((count) => count > 0);
  const options = FILTERS.map((value, index) => ({
    value,
    label: value === "all" ? t("scan.all") : value,
    count: hasDevices ? counts[index] : undefined,
  }));
  return (
    <OptionGroup
      appearance="chips"
      label={t("scan.filter")}
      options={options}
      selectedValue={filter}
      onSelect={onSelect}
    />
  );
}
