import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useHistory, useUnitHistory } from "@/composition/historySelectors";
import { useServices } from "@/composition/ServicesContext";
import { useDisplayName } from "@/composition/selectors";
import { Banner } from "@/design-system/Banner";
import { Button } from "@/design-system/Button";
import { EmptyState } from "@/design-system/EmptyState";
import { Screen, ScreenScrollView } from "@/design-system/Screen";
import { Spinner } from "@/design-system/Spinner";
import { type DeviceIdentity, getIdSuffix } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { BackHeader } from "../common/BackHeader";
import { joinCaption } from "../common/captions";

interface HistoryHeaderProps {
  title: string;
  device: DeviceIdentity;
}

export function HistoryHeader({ title, device }: HistoryHeaderProps): ReactElement {
  const caption = joinCaption(useDisplayName(device), getIdSuffix(device.id));
  return <BackHeader title={title} caption={caption} />;
}

/** A history screen while the history is loading, or after its load has failed. */
export function HistoryUnavailable(headerProps: HistoryHeaderProps): ReactElement {
  const { t } = useLocale();
  const { history } = useServices();
  const hasFailed = useHistory(({ loadState }) => loadState === "failed");

  return (
    <Screen
      header={<HistoryHeader {...headerProps} />}
      footer={
        hasFailed && <Button label={t("history.loadFailed.action")} onPress={history.syncHistory} />
      }
    >
      {hasFailed ? (
        <ScreenScrollView>
          <EmptyState
            icon="error-outline"
            title={t("history.loadFailed.title")}
            body={t("history.loadFailed.body")}
          />
        </ScreenScrollView>
      ) : (
        <View style={styles.loading}>
          <Spinner label={t("history.loading")} size={32} />
        </View>
      )}
    </Screen>
  );
}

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

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: "center", justifyContent: "center" },
});
