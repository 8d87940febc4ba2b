import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { useServices } from "@/composition/ServicesContext";
import { useIsBluetoothReady, useSiteRead } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Button } from "@/design-system/Button";
import type { ColorName } from "@/design-system/palette";
import { createThemedStyles, useColors } from "@/design-system/theme";
import { LIMITED_FONT_SCALE, RADIUS, SPACE, TYPOGRAPHY } from "@/design-system/tokens";
import { useAnnouncement } from "@/design-system/useAnnouncement";
import { getProblems, isCriticalProblem, isUnitChecked, type SiteUnit } from "@/domain/siteCheck";
import { useLocale } from "@/i18n/LocaleProvider";
import { joinCaption } from "../common/captions";
import { ReadProgress } from "./ReadProgress";

/** Above this count the segments are too narrow for gaps. */
const MAX_SPACED_SEGMENT_COUNT = 24;

function getSegmentColor(unit: SiteUnit): ColorName {
  const problems = unit.result ? getProblems(unit.result) : [];
  if (problems.length > 0)
    return problems.some(isCriticalProblem) ? "critical" : "warningIndicator";
  return isUnitChecked(unit) ? "success" : "surfaceVariant";
}

export function SiteSummaryCard({ units }: { units: readonly SiteUnit[] }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocale();
  const { siteRead } = useServices();
  const progress = useSiteRead((state) => state.progress);
  const isBluetoothReady = useIsBluetoothReady();
  const includedUnits = units.filter(({ isExcluded }) => !isExcluded);
  const checkedCount = includedUnits.filter(isUnitChecked).length;
  const faultCount = includedUnits.filter(({ result }) => result && result.faultCode !== 0).length;
  const totalText = t("siteCheck.ofTotal", { total: includedUnits.length });
  const faultText = faultCount > 0 ? t("siteCheck.faults", { count: faultCount }) : null;
  useAnnouncement(
    checkedCount > 0
      ? joinCaption(t("siteCheck.unitsChecked"), `${checkedCount} ${totalText}`, faultText)
      : undefined,
  );

  return (
    <View style={styles.card}>
      <AppText variant="label" color="secondaryText">
        {t("siteCheck.unitsChecked")}
      </AppText>
      <View style={styles.countRow}>
        <AppText
          variant="primaryReading"
          style={styles.count}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {checkedCount}
          <Text style={TYPOGRAPHY.primaryUnit}>{` ${totalText}`}</Text>
        </AppText>
        {progress ? (
          <Button
            isSmall
            variant="outline"
            label={t("common.cancel")}
            onPress={siteRead.cancelReading}
            style={styles.button}
          />
        ) : (
          <Button
            isSmall
            label={t("siteCheck.readAll")}
            isDisabled={!isBluetoothReady || includedUnits.length === 0}
            onPress={siteRead.readAllUnits}
            style={styles.button}
          />
        )}
      </View>
      <View
        style={[
          styles.segments,
          includedUnits.length <= MAX_SPACED_SEGMENT_COUNT && styles.spacedSegments,
        ]}
      >
        {includedUnits.map((unit) => (
          <View
            key={unit.device.id}
            style={[styles.segment, { backgroundColor: colors[getSegmentColor(unit)] }]}
          />
        ))}
      </View>
      {progress ? (
        <ReadProgress {...progress} />
      ) : (
        <AppText variant="detail" color={faultCount > 0 ? "critical" : "secondaryText"}>
          {faultText ?? t("siteCheck.readOnly")}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACE.gap,
    padding: SPACE.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  countRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.gap,
    marginTop: -8,
  },
  count: { flexGrow: 100 },
  button: { flexGrow: 1 },
  segments: { height: 8, flexDirection: "row" },
  spacedSegments: { gap: 4 },
  segment: { flex: 1, borderRadius: 4 },
}));
