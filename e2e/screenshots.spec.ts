import path from "node:path";
import { test } from "@playwright/test";
import { TOURS } from "./tours";
import { defineTourTests } from "./tours/tour";

test.use({ deviceScaleFactor: 2 });

defineTourTests(TOURS, async ({ page }, variantName, stateName) => {
  const file = path.join(__dirname, "output/screenshots", variantName, `${stateName}.png`);
  await page.screenshot({ path: file, animations: "disabled" });
});
