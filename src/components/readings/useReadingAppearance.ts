import { useStatus } from "@/composition/selectors";
import type { ColorName } from "@/design-system/palette";
import { getReading, type ReadingName } from "@/domain/status";
import { getReadingSeverity } from "@/domain/thresholds";
import { useLocale } from "@/i18n/LocaleProvider";
import { getSeverityText } from "../common/captions";

export const TILE_TONES = {
  normal: { background: "surface", label: "secondaryText", value: "text", level: "batteryAccent" },
  stale: {
    background: "surface",
    label: "secondaryText",
    value: "secondaryText",
    level: "outline",
  },
  warning: { background: "warningTint", label: "warning", value: "warning", level: "warning" },
  critical: { background: "criticalTint", label: "critical", value: "critical", level: "critical" },
} satisfies Record<string, Record<string, ColorName>>;

export type TileTone = keyof typeof TILE_TONES;

/** Returns a reading's tone and the word that says the same, such as "Hot" or "stale". */
export function useReadingAppearance(name: ReadingName): { tone: TileTone; tag: string | null } {
  const { t } = useLocale();
  const tone = useStatus(({ status, isStale }) =>
    isStale ? "stale" : getReadingSeverity(name, getReading(status, name)),
  );
  return { tone, tag: tone === "stale" ? t("device.stale") : getSeverityText(t, name, tone) };
}
