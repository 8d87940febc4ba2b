import path from "node:path";
import { test } from "@playwright/test";
import { FLOWS } from "./flows";
import { defineFlowTests } from "./flows/flow";

test.use({ deviceScaleFactor: 2 });

defineFlowTests(FLOWS, async ({ page }, variantName, stateName) => {
  const file = path.join(__dirname, "output/screenshots", variantName, `${stateName}.png`);
  await page.screenshot({ path: file, animations: "disabled" });
});
