import { UNIT_IDS } from "../Preview";
import type { Tour } from "./tour";

const SCAN_DURATION_MS = 10_000;

export const SCAN_TOURS: Record<string, Tour> = {
  async "permission gate"({ app, text, capture }) {
    await app.openScenario("first-launch-android-11");
    await capture("gate-location");
    await app.openScenario("first-launch");
    await capture("gate");
    await app.simulate("setPermissionAnswer", "denied");
    await app.press(text.access.allow);
    await capture("gate-denied");
    await app.simulate("setPermissionAnswer", "blocked");
    await app.press(text.access.allow);
    await capture("gate-blocked");
    await app.openScenario("empty");
    await app.simulate("setAdapterState", "off");
    await capture("gate-bluetooth-off");
    await app.simulate("setAdapterState", "unsupported");
    await capture("gate-unsupported");
    await app.openScenario("first-launch-ios");
    await app.press(text.access.allow);
    await app.simulate("setAdapterState", "off");
    await capture("gate-bluetooth-off-ios");
  },

  async "empty scan"({ app, text, capture }) {
    await app.openScenario("empty");
    await capture("scan-searching");
    await app.advanceTime(SCAN_DURATION_MS);
    await capture("scan-empty");
    await app.simulate("setLocationEnabled", false);
    await app.press(text.scan.scanAgain);
    await capture("scan-location-off");
    await app.press(text.siteCheck.title);
    await capture("site-check-empty");
  },

  async "device list"({ app, text, capture, openShopUnit }) {
    await openShopUnit();
    await app.press(text.connection.disconnect);
    await app.advanceTime(SCAN_DURATION_MS);
    await capture("scan");
    await app.press(/Borehole/);
    await capture("not-in-range-menu");
    await app.press(text.common.close);
    await app.scrollTo("top");
    await app.simulate("setScanFailure", true);
    await app.advanceTime(16_000);
    await app.press(text.scan.scanAgain);
    await capture("scan-failed-greyed-out");
    await app.openScenario("installer");
    await app.press("SAPS", "radio");
    await capture("scan-filter-empty");
  },

  async "connecting overlay"({ app, text, capture }) {
    await app.openScenario("default");
    await app.simulate("setHeldByAnotherPhone", UNIT_IDS.shop, true);
    await app.pressUnit(UNIT_IDS.shop);
    await capture("connect");
    await app.advanceTime(10_000);
    await capture("connect-timeout");
    await app.simulate("setHeldByAnotherPhone", UNIT_IDS.shop, false);
    await app.simulate("setPairingState", UNIT_IDS.shop, "lost");
    await app.press(text.connection.retry);
    await app.waitForText(text.connection.error.pairingLost.title);
    await capture("connect-pairing-lost");
    await app.simulate("setPairingState", UNIT_IDS.shop, "pending");
    await app.press(text.connection.retry);
    await app.waitForText(text.connection.pairingPending);
    await capture("connect-pairing");
    await app.simulate("setFrameVersion", UNIT_IDS.shop, 2);
    await app.simulate("setPairingState", UNIT_IDS.shop, "paired");
    await app.advanceTime(11_000);
    await capture("connect-unsupported-firmware");
  },

  async "site check"({ app, text, capture }) {
    await app.openScenario("installer");
    const ids = await app.simulate("getDeviceIds");
    await app.simulate("setPairingState", ids[2], "pending");
    await app.press(text.siteCheck.title);
    await app.press(new RegExp(`^${text.siteCheck.exclude.split(" ")[0]} `));
    await capture("site-check-new");
    await app.press(text.siteCheck.readAll);
    await app.waitForText(text.siteCheck.pairing);
    await capture("site-check-pairing");
    await app.press(text.siteCheck.skip);
    await app.advanceTime(12_000);
    await app.getControl(text.siteCheck.readAll).waitFor();
    await capture("site-check");
    await app.press(text.siteCheck.newCheck);
    await capture("site-check-confirm");
    await app.simulate("setStorageFailure", "write");
    await app.page
      .getByRole("dialog")
      .getByRole("button", { name: text.siteCheck.newCheck })
      .click();
    await app.waitForText(text.siteCheck.notSavedTitle);
    await capture("site-check-save-failed");
  },
};
