import type { ReactElement } from "react";
import { BackHeader } from "@/components/common/BackHeader";
import { Screen } from "@/design-system/Screen";
import { useLocale } from "@/i18n/LocaleProvider";

export function TrendsScreen(): ReactElement {
  const { t } = useLocale();
  return <Screen header={<BackHeader title={t("common.trends")} />}>{null}</Screen>;
}
