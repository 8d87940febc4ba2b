import { defineConfig } from "@playwright/test";
import { getChromiumPath } from "./chromium";
import { PREVIEW_PORT } from "./globalSetup";

export default defineConfig({
  testMatch: "*.spec.ts",
  globalSetup: "./globalSetup.ts",
  outputDir: "output/results",
  fullyParallel: true,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  // Some flows catch a toast in real time, which a stalled machine can miss.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    locale: "en-GB",
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: getChromiumPath() },
  },
});
