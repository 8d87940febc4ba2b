import { test } from "@playwright/test";
import { Preview, UNIT_IDS } from "../Preview";
import { VARIANTS, type Variant } from "../variants";

export interface FlowContext {
  app: Preview;
  text: Variant["text"];
  /** Hands the current screen to the running spec, which saves or audits it. */
  captureState(stateName: string): Promise<void>;
  /** Opens the default scenario's remembered changeover, under the variant's nickname. */
  openShopUnit(): Promise<void>;
}

/** A sequence of related states of the app. */
export type Flow = (context: FlowContext) => Promise<void>;

/** Longer than every transition in the design tokens. */
const ANIMATION_MS = 400;
const START_TIME = "2027-01-11T14:30:00";

/** Declares one test for each flow in each variant. */
export function defineFlowTests(
  flows: Record<string, Flow>,
  inspectState: (app: Preview, variantName: string, stateName: string) => Promise<void>,
) {
  for (const { name, text, nickname, options } of VARIANTS) {
    test.describe(name, () => {
      test.use(options);
      for (const [flowName, runFlow] of Object.entries(flows)) {
        test(flowName, async ({ page }) => {
          const app = new Preview(page, text);
          await page.clock.install({ time: START_TIME });

          /** The app's clock stands still meanwhile, so that a short-lived state outlasts a slow audit. */
          async function captureState(stateName: string) {
            await app.pauseClock();
            await app.advanceTime(ANIMATION_MS);
            await inspectState(app, name, stateName);
            await page.clock.resume();
          }

          async function openShopUnit() {
            await app.openScenario("default");
            await app.connectUnit(UNIT_IDS.shop);
            if (nickname) await app.renameUnit(nickname);
            // Playwright scrolls the screen when it retries a tap that the touch guard covers.
            await app.advanceTime(1000);
          }

          await runFlow({ app, text, captureState, openShopUnit });
        });
      }
    });
  }
}
