import type { ReactElement } from "react";
import { BackHeader } from "@/components/common/BackHeader";
import { Screen } from "@/design-system/Screen";
import { useLocale } from "@/i18n/LocaleProvider";

export function ActivityScreen(): ReactElement {
  const { t } = useLocale();
  return <Screen header={<BackHeader title={t("common.activity")} />}>{null}</Screen>;
}
