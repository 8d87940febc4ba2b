import { expect } from "@playwright/test";
import axe from "axe-core";
import { FLOWS } from "./flows";
import { defineFlowTests } from "./flows/flow";
import { findOverflowingTexts, findSmallControls } from "./layoutChecks";
import type { Preview } from "./Preview";

const MIN_TOUCH_TARGET = 48;

async function findAxeViolations({ page }: Preview) {
  await page.evaluate(axe.source);
  const violations = page.evaluate(async () => {
    const results = await globalThis.axe.run({ resultTypes: ["violations"] });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
  });

  // axe yields through zero-delay timers, which the paused clock fires only when asked.
  let isDone = false;
  const result = violations.finally(() => {
    isDone = true;
  });
  while (!isDone) await page.clock.runFor(1);
  return result;
}

defineFlowTests(FLOWS, async (app, _variantName, stateName) => {
  const { page } = app;
  await app.waitForAnimations();
  const findings = {
    axeViolations: await findAxeViolations(app),
    smallControls: await page.evaluate(findSmallControls, MIN_TOUCH_TARGET),
    clippedTexts: await page.evaluate(findOverflowingTexts, 1),
    textsInFixedBoxes: await page.evaluate(findOverflowingTexts, 2),
  };
  expect
    .soft(findings, stateName)
    .toEqual({ axeViolations: [], smallControls: [], clippedTexts: [], textsInFixedBoxes: [] });
});
