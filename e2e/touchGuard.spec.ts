import { expect, test } from "@playwright/test";
import { en } from "@/i18n/en";
import { Preview, UNIT_IDS } from "./Preview";

const { shop } = UNIT_IDS;
/** After every sheet animation, and within a double tap. */
const SECOND_TAP_MS = 300;
const STEP_MS = 50;

// On this phone the switches lie under a sheet's buttons and under a toast.
test.use({ viewport: { width: 375, height: 667 } });

async function openShopUnit(page) {
  const app = new Preview(page, en);
  await page.clock.install();
  await app.openScenario("default");
  await app.connectUnit(shop);
  await app.pauseClock();
  await advanceTimeWithLayout(app, 1000);
  return app;
}

/** Advances the paused clock in steps, with a browser layout before each, as a running page has. */
async function advanceTimeWithLayout(app: Preview, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await app.page.evaluate(
      () =>
        new Promise<void>((resolve) => new ResizeObserver(() => resolve()).observe(document.body)),
    );
    await app.advanceTime(STEP_MS);
  }
}

/** Taps the control's position, whatever covers it. */
async function tapPosition(app: Preview, name: string, role: "button" | "switch" | "radio") {
  await app.waitForAnimations();
  const { x, y, width, height } = await app.getControl(name, role).boundingBox();
  await app.page.mouse.click(x + width / 2, y + height / 2);
}

const getWrittenOps = async (app: Preview) =>
  (await app.callSimulator("getWrittenFrames", shop)).map(([, op]) => op);

test("sends a tap on a settled screen", async ({ page }) => {
  const app = await openShopUnit(page);
  await tapPosition(app, "Generator", "switch");
  expect(await getWrittenOps(app)).toEqual([0x12]);
});

test("ignores a tap on a confirm button that has just appeared", async ({ page }) => {
  const app = await openShopUnit(page);
  await tapPosition(app, "Inverter", "switch");
  await advanceTimeWithLayout(app, SECOND_TAP_MS);
  await tapPosition(app, "Turn off inverter", "button");
  expect(await getWrittenOps(app)).toEqual([]);
});

test("ignores a tap on a switch that a sheet has just uncovered", async ({ page }) => {
  const app = await openShopUnit(page);
  await tapPosition(app, "Device menu", "button");
  await advanceTimeWithLayout(app, 1000);
  await tapPosition(app, "Close", "button");
  await advanceTimeWithLayout(app, SECOND_TAP_MS);
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await tapPosition(app, "Generator", "switch");
  expect(await getWrittenOps(app)).toEqual([]);
});

test("ignores a tap on a control that a banner has just moved", async ({ page }) => {
  const app = await openShopUnit(page);
  await app.callSimulator("setFaultCode", shop, 12);
  await app.callSimulator("sendStatusFrame", shop);
  await app.waitForText("Fault code 12");
  await advanceTimeWithLayout(app, SECOND_TAP_MS);
  await tapPosition(app, "Grid", "radio");
  expect(await getWrittenOps(app)).toEqual([]);
});

test("ignores a tap on a switch that a toast has just uncovered", async ({ page }) => {
  const app = await openShopUnit(page);
  await tapPosition(app, "Generator", "radio");
  await advanceTimeWithLayout(app, 1000);
  await page.getByRole("alert").click();
  await page.getByRole("alert").waitFor({ state: "detached" });
  await advanceTimeWithLayout(app, SECOND_TAP_MS);
  await tapPosition(app, "Generator", "switch");
  expect(await getWrittenOps(app)).toEqual([]);
});
