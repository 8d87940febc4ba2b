import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useHistory } from "@/composition/historySelectors";
import { useServices } from "@/composition/ServicesContext";
import { Button } from "@/design-system/Button";
import { EmptyState } from "@/design-system/EmptyState";
import { Screen, ScreenScrollView } from "@/design-system/Screen";
import { Spinner } from "@/design-system/Spinner";
import { useLocale } from "@/i18n/LocaleProvider";
import { HistoryHeader, type HistoryHeaderProps } from "./HistoryHeader";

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

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: "center", justifyContent: "center" },
});
