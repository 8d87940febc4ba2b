import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSiteCheck } from "@/composition/selectors";
import { Banner } from "@/design-system/Banner";
import { ScreenList } from "@/design-system/ScreenList";
import { SectionLabel } from "@/design-system/SectionLabel";
import { SPACE } from "@/design-system/tokens";
import { getUnitGroup, type SiteUnit, UNIT_GROUPS, type UnitGroup } from "@/domain/siteCheck";
import { useLocale } from "@/i18n/LocaleProvider";
import { AccessBanner } from "../access/AccessBanner";
import { ScanErrorBanner } from "../scan/ScanErrorBanner";
import { useScanRefreshControl } from "../scan/useScanRefreshControl";
import { SiteScanButton } from "./SiteScanButton";
import { SiteSummaryCard } from "./SiteSummaryCard";
import { SiteUnitRow } from "./SiteUnitRow";

type SiteItem = { key: string; group: UnitGroup } | { key: string; unit: SiteUnit };

function buildSiteItems(units: readonly SiteUnit[]): SiteItem[] {
  return UNIT_GROUPS.flatMap((group) => {
    const rows = units
      .filter((unit) => getUnitGroup(unit) === group)
      .map((unit) => ({ key: `unit:${unit.device.id}`, unit }));
    return rows.length === 0 ? [] : [{ key: `group:${group}`, group }, ...rows];
  });
}

export function SiteUnitList({ units }: { units: readonly SiteUnit[] }): ReactElement {
  const { t } = useLocale();
  const refreshControl = useScanRefreshControl();
  const hasSaveFailed = useSiteCheck((state) => state.hasSaveFailed);
  return (
    <ScreenList
      data={buildSiteItems(units)}
      renderItem={({ item }) =>
        "unit" in item ? (
          <SiteUnitRow unit={item.unit} />
        ) : (
          <SectionLabel>{t(`siteCheck.section.${item.group}`)}</SectionLabel>
        )
      }
      refreshControl={refreshControl}
      ListFooterComponent={<SiteScanButton />}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <AccessBanner />
          <ScanErrorBanner />
          {hasSaveFailed && (
            <Banner
              tone="warning"
              icon="warning"
              title={t("siteCheck.notSavedTitle")}
              body={t("siteCheck.notSavedBody")}
            />
          )}
          <SiteSummaryCard units={units} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.gap } });
