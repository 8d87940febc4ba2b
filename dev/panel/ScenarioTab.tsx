import type { ReactElement } from "react";
import { Icon } from "@/design-system/Icon";
import { ListRow } from "@/design-system/ListRow";
import { setUrlParameter } from "../browser/urlParameters";
import { SCENARIO_NAMES, SCENARIOS, type ScenarioName } from "../scenarios";
import { startScenario } from "../session";
import { Section } from "./rows";

function selectScenario(name: ScenarioName): void {
  setUrlParameter("scenario", name);
  void startScenario(name);
}

export function ScenarioTab({ scenarioName }: { scenarioName: ScenarioName }): ReactElement {
  return (
    <Section title="Restart in a scenario">
      {SCENARIO_NAMES.map((name) => (
        <ListRow
          key={name}
          title={SCENARIOS[name].label}
          detail={SCENARIOS[name].description}
          value={name === scenarioName ? "current" : undefined}
          onPress={() => selectScenario(name)}
        >
          <Icon name={name === scenarioName ? "replay" : "chevron-right"} color="secondaryText" />
        </ListRow>
      ))}
    </Section>
  );
}
