import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { Icon } from "@/design-system/Icon";
import { Spinner } from "@/design-system/Spinner";
import { useLocale } from "@/i18n/LocaleProvider";

const STAGES = ["connecting", "reading", "ready"] as const;

function getStageState(index: number, activeIndex: number): "done" | "active" | "waiting" {
  if (index === activeIndex) return "active";
  return index < activeIndex ? "done" : "waiting";
}

export function ConnectStages({
  completedStageCount,
}: {
  completedStageCount: number;
}): ReactElement {
  const { t } = useLocale();
  return (
    <View role="list" style={styles.stages}>
      {STAGES.map((stage, index) => {
        const state = getStageState(index, completedStageCount);
        const name = t(`connection.stage.${stage}`);
        const stateText = t(`connection.stageState.${state}`);
        return (
          <View
            key={stage}
            accessible
            role="listitem"
            aria-label={`${name}, ${stateText}`}
            style={styles.stage}
          >
            <View style={styles.indicator}>
              {state === "done" && <Icon name="check-circle" size={24} color="success" />}
              {state === "active" && <Spinner label={stateText} />}
              {state === "waiting" && (
                <Icon name="radio-button-unchecked" size={24} color="secondaryText" />
              )}
            </View>
            <AppText
              variant="rowTitle"
              color={state === "waiting" ? "secondaryText" : "text"}
              style={styles.name}
            >
              {name}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { gap: 12, paddingVertical: 4 },
  stage: { flexDirection: "row", alignItems: "center", gap: 14 },
  indicator: { width: 24, height: 24, alignItems: "center", justifyContent: "center" },
  name: { flex: 1 },
});
