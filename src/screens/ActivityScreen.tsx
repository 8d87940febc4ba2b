import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";
import { ActivityList } from "@/components/activity/ActivityList";
import type { RouteParams } from "@/components/common/routes";
import { HistoryHeader } from "@/components/history/HistoryHeader";
import { HistoryUnavailable } from "@/components/history/HistoryUnavailable";
import { useHistory } from "@/composition/historySelectors";
import { OptionGroup } from "@/design-system/OptionGroup";
import { Screen } from "@/design-system/Screen";
import { ACTIVITY_FILTERS, type ActivityFilter } from "@/domain/history/activity";
import { useLocale } from "@/i18n/LocaleProvider";

export function ActivityScreen({
  route,
}: NativeStackScreenProps<RouteParams, "Activity">): ReactElement {
  const { t } = useLocale();
  const { device } = route.params;
  const [filter, setFilter] = useState<ActivityFilter>("all");
  const isLoaded = useHistory(({ loadState }) => loadState === "ready");
  if (!isLoaded) return <HistoryUnavailable title={t("common.activity")} device={device} />;

  const options = ACTIVITY_FILTERS.map((value) => {
    // Only a changeover has sources.
    const labelKey = value === "source" && device.type !== "SAC" ? "power" : value;
    return { value, label: t(`history.activity.filter.${labelKey}`) };
  });
  const header = (
    <>
      <HistoryHeader title={t("common.activity")} device={device} />
      <OptionGroup<ActivityFilter>
        appearance="chips"
        label={t("history.activity.filterLabel")}
        options={options}
        selectedValue={filter}
        onSelect={setFilter}
      />
    </>
  );
  return (
    <Screen header={header}>
      <ActivityList deviceId={device.id} filter={filter} />
    </Screen>
  );
}
