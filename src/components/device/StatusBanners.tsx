import type { ReactElement } from "react";
import { useStatus } from "@/composition/selectors";
import { Banner } from "@/design-system/Banner";
import { getNotice } from "@/domain/notices";
import { useLocale } from "@/i18n/LocaleProvider";

export function FaultBanner(): ReactElement | null {
  const { t, format } = useLocale();
  const code = useStatus(({ status }) => status?.faultCode);
  const faultSeenAt = useStatus((state) => state.faultSeenAt);
  if (code === undefined || faultSeenAt === null) return null;
  return (
    <Banner
      tone="critical"
      icon="error"
      title={t("common.faultCode", { code })}
      body={t("device.faultBody", { time: format.formatTime(faultSeenAt) })}
    />
  );
}

const NOTICE_APPEARANCE = {
  noOutput: { tone: "critical", icon: "power-off" },
  generatorNotSupplying: { tone: "warning", icon: "local-gas-station" },
} as const;

/** A notice describes the present, so stale readings raise none. */
export function NoticeBanner(): ReactElement | null {
  const { t } = useLocale();
  const notice = useStatus(({ status, isStale }) => (isStale ? null : getNotice(status)));
  return (
    notice && (
      <Banner
        {...NOTICE_APPEARANCE[notice]}
        title={t(`device.notice.${notice}.title`)}
        body={t(`device.notice.${notice}.body`)}
      />
    )
  );
}
