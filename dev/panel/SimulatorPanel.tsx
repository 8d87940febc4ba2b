import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { IconButton } from "@/design-system/IconButton";
import { OptionGroup } from "@/design-system/OptionGroup";
import { SPACE } from "@/design-system/tokens";
import { SCENARIOS } from "../scenarios";
import type { Session } from "../session";
import { AppTab } from "./AppTab";
import { PhoneTab } from "./PhoneTab";
import { ScenarioTab } from "./ScenarioTab";
import { UnitTab } from "./UnitTab";

const TAB_NAMES = ["Unit", "Phone", "App", "Scenario"] as const;
export type TabName = (typeof TAB_NAMES)[number];

interface SimulatorPanelProps {
  session: Session;
  tabName: TabName;
  onTabChange(tabName: TabName): void;
  /** Omitted when the panel stays beside the app. */
  onClose?(): void;
}

export function SimulatorPanel({
  session,
  tabName,
  onTabChange,
  onClose,
}: SimulatorPanelProps): ReactElement {
  const { simulator, scenarioName } = session;
  return (
    <View role="complementary" aria-label="Simulator" style={styles.panel}>
      <View style={styles.header}>
        <View>
          <AppText role="heading" variant="screenTitle">
            Simulator
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {SCENARIOS[scenarioName].label} · no real Bluetooth
          </AppText>
        </View>
        {onClose && <IconButton icon="close" label="Close simulator" onPress={onClose} />}
      </View>
      <OptionGroup
        appearance="segments"
        label="Simulator section"
        options={TAB_NAMES.map((name) => ({ value: name, label: name }))}
        selectedValue={tabName}
        onSelect={onTabChange}
      />
      <ScrollView key={tabName} contentContainerStyle={styles.content}>
        {tabName === "Unit" && <UnitTab simulator={simulator} />}
        {tabName === "Phone" && <PhoneTab simulator={simulator} />}
        {tabName === "App" && <AppTab session={session} />}
        {tabName === "Scenario" && <ScenarioTab scenarioName={scenarioName} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACE.gap },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  content: { gap: SPACE.gap, paddingBottom: SPACE.gutter },
});
