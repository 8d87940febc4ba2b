import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import type { RouteParams } from "@/components/common/routes";
import { HistoryHeader } from "@/components/history/HistoryHeader";
import { HistoryProblemBanner } from "@/components/history/HistoryProblemBanner";
import { HistoryUnavailable } from "@/components/history/HistoryUnavailable";
import { TrendCharts } from "@/components/trends/TrendCharts";
import { useHistory } from "@/composition/historySelectors";
import { useTrend } from "@/composition/useTrend";
import { OptionGroup } from "@/design-system/OptionGroup";
import { Screen, ScreenScrollView } from "@/design-system/Screen";
import { TREND_RANGES } from "@/domain/history/trend";
import { useLocale } from "@/i18n/LocaleProvider";

function LoadedTrends({ device, reading }: RouteParams["Trends"]): ReactElement {
  const { t } = useLocale();
  const { range, trend, selectRange } = useTrend(device.id);
  const header = (
    <>
      <HistoryHeader title={t("common.trends")} device={device} />
      <OptionGroup
        appearance="segments"
        label={t("history.trends.period")}
        options={TREND_RANGES.map((value) => ({
          value,
          label: t(`history.trends.range.${value}`),
        }))}
        selectedValue={range}
        onSelect={selectRange}
      />
    </>
  );
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <HistoryProblemBanner deviceId={device.id} />
        <TrendCharts deviceId={device.id} trend={trend} firstReading={reading} />
      </ScreenScrollView>
    </Screen>
  );
}

export function TrendsScreen({
  route,
}: NativeStackScreenProps<RouteParams, "Trends">): ReactElement {
  const { t } = useLocale();
  const { device, reading } = route.params;
  const isLoaded = useHistory(({ loadState }) => loadState === "ready");

  if (!isLoaded) return <HistoryUnavailable title={t("common.trends")} device={device} />;
  return <LoadedTrends key={device.id} device={device} reading={reading} />;
}
