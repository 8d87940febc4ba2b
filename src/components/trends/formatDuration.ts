import type { Translate } from "@/i18n/translator";

export function formatDuration(t: Translate, durationMs: number): string {
  const seconds = Math.max(Math.round(durationMs / 1000), 1);
  if (seconds < 60) return t("history.duration.seconds", { seconds });
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t("history.duration.minutes", { minutes });
  if (minutes === 0) return t("history.duration.hours", { hours });
  return t("history.duration.hoursAndMinutes", { hours, minutes });
}
