import type { ReactElement } from "react";
import { useHistory, useUnitHistory } from "@/composition/historySelectors";
import { useServices } from "@/composition/ServicesContext";
import { Banner } from "@/design-system/Banner";
import { useLocale } from "@/i18n/LocaleProvider";

/** Says why a loaded history is incomplete or is not being saved. */
export function HistoryProblemBanner({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t } = useLocale();
  const { history } = useServices();
  const hasSaveFailed = useHistory((state) => state.hasSaveFailed);
  const entryProblem = useUnitHistory(({ getEntryProblem }) => getEntryProblem(deviceId));
  const problem = hasSaveFailed ? "saveFailed" : entryProblem;
  if (problem === null) return null;

  const eraseAction = {
    label: t("history.damaged.action"),
    onPress: () => history.eraseDamagedHistory(deviceId),
  };
  return (
    <Banner
      tone="warning"
      icon="storage"
      title={t(`history.${problem}.title`)}
      body={t(`history.${problem}.body`)}
      action={problem === "damaged" ? eraseAction : undefined}
    />
  );
}
