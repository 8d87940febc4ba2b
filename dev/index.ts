import { registerRootComponent } from "expo";
import { prepareBrowser } from "./browser/prepareBrowser";
import { getUrlParameter } from "./browser/urlParameters";
import { DevelopmentRoot } from "./DevelopmentRoot";
import { SCENARIO_NAMES, type ScenarioName } from "./scenarios";
import { forwardAppLifecycle, startScenario } from "./session";

function getInitialScenarioName(): ScenarioName {
  const parameter = getUrlParameter("scenario") ?? "default";
  const scenarioName = SCENARIO_NAMES.find((name) => name === parameter);
  if (scenarioName === undefined) {
    console.warn(`scenario must be one of ${SCENARIO_NAMES.join(", ")}, received "${parameter}"`);
  }
  return scenarioName ?? "default";
}

forwardAppLifecycle();
registerRootComponent(DevelopmentRoot);
void prepareBrowser().then(() => startScenario(getInitialScenarioName()));
