import { expect, test } from "@playwright/test";
import { en } from "@/i18n/en";
import { Preview, UNIT_IDS } from "./Preview";

const { secondSac } = UNIT_IDS;
const SHUTDOWN_OP = 0xf1;

async function openSecondSac(page) {
  const app = new Preview(page, en);
  await app.openScenario("default");
  await app.connectUnit(secondSac);
  return app;
}

test("switches the source", async ({ page }) => {
  const app = await openSecondSac(page);
  await app.pressControl("Solar", "radio");
  await expect(app.getControl("Solar", "radio")).toBeChecked();
});

test("starts the generator", async ({ page }) => {
  const app = await openSecondSac(page);
  await app.pressControl("Generator", "switch");
  await expect(app.getControl("Generator", "switch")).toContainText("Running");
});

test("keeps a nickname across a reload", async ({ page }) => {
  const app = await openSecondSac(page);
  await app.renameUnit("Cold room");
  await page.reload();
  await expect(app.getControl(/Cold room.*remembered/)).toBeVisible();
});

test("shuts down after a real hold", async ({ page }) => {
  const app = await openSecondSac(page);
  await app.startShutdownHold();
  await expect(page.getByText("Device shut down")).toBeVisible();
  expect(await app.callSimulator("getWrittenFrames", secondSac)).toEqual([
    [128, SHUTDOWN_OP, 0xa5],
  ]);
});

test("writes nothing when the hold is released early", async ({ page }) => {
  await page.clock.install();
  const app = await openSecondSac(page);
  await app.startShutdownHold();
  await page.mouse.up();
  await app.advanceTime(3000);
  expect(await app.callSimulator("getWrittenFrames", secondSac)).toEqual([]);
});

test("requests nothing from another origin", async ({ page, baseURL }) => {
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  await openSecondSac(page);
  expect([...origins]).toEqual([baseURL]);
});
