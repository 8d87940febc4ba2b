import { UNIT_IDS } from "../Preview";
import type { Flow } from "./flow";

const SCAN_DURATION_MS = 10_000;

export const SCAN_FLOWS: Record<string, Flow> = {
  async "permission gate"({ app, text, captureState }) {
    await app.openScenario("first-launch-android-11");
    await captureState("gate-location");
    await app.openScenario("first-launch");
    await captureState("gate");
    await app.callSimulator("setPermissionAnswer", "denied");
    await app.pressControl(text.access.allow);
    await captureState("gate-denied");
    await app.callSimulator("setPermissionAnswer", "blocked");
    await app.pressControl(text.access.allow);
    await captureState("gate-blocked");
    await app.openScenario("empty");
    await app.callSimulator("setAdapterState", "off");
    await captureState("gate-bluetooth-off");
    await app.callSimulator("setAdapterState", "unsupported");
    await captureState("gate-unsupported");
    await app.openScenario("first-launch-ios");
    await app.pressControl(text.access.allow);
    await app.callSimulator("setAdapterState", "off");
    await captureState("gate-bluetooth-off-ios");
  },

  async "empty scan"({ app, text, captureState }) {
    await app.openScenario("empty");
    await captureState("scan-searching");
    await app.advanceTime(SCAN_DURATION_MS);
    await captureState("scan-empty");
    await app.callSimulator("setLocationEnabled", false);
    await app.pressControl(text.scan.scanAgain);
    await captureState("scan-location-off");
    await app.pressControl(text.siteCheck.title);
    await captureState("site-check-empty");
  },

  async "device list"({ app, text, captureState, openShopUnit }) {
    await openShopUnit();
    await app.pressControl(text.connection.disconnect);
    await app.advanceTime(SCAN_DURATION_MS);
    await captureState("scan");
    await app.pressControl(/Borehole/);
    await captureState("not-in-range-menu");
    await app.pressControl(text.common.close);
    await app.scrollTo("top");
    await app.callSimulator("setScanFailure", true);
    await app.advanceTime(16_000);
    await app.pressControl(text.scan.scanAgain);
    await captureState("scan-failed-greyed-out");
    await app.openScenario("installer");
    await app.pressControl("SAPS", "radio");
    await captureState("scan-filter-empty");
  },

  async "connecting overlay"({ app, text, captureState }) {
    await app.openScenario("default");
    await app.callSimulator("setHeldByAnotherPhone", UNIT_IDS.shop, true);
    await app.pressUnit(UNIT_IDS.shop);
    await captureState("connect");
    await app.advanceTime(10_000);
    await captureState("connect-timeout");
    await app.callSimulator("setHeldByAnotherPhone", UNIT_IDS.shop, false);
    await app.callSimulator("setPairingState", UNIT_IDS.shop, "lost");
    await app.pressControl(text.connection.retry);
    await app.waitForText(text.connection.error.pairingLost.title);
    await captureState("connect-pairing-lost");
    await app.callSimulator("setPairingState", UNIT_IDS.shop, "pending");
    await app.pressControl(text.connection.retry);
    await app.waitForText(text.connection.pairingPending);
    await captureState("connect-pairing");
    await app.callSimulator("setFrameVersion", UNIT_IDS.shop, 2);
    await app.callSimulator("setPairingState", UNIT_IDS.shop, "paired");
    await app.advanceTime(11_000);
    await captureState("connect-unsupported-firmware");
  },

  async "site check"({ app, text, captureState }) {
    await app.openScenario("installer");
    const ids = await app.callSimulator("getDeviceIds");
    await app.callSimulator("setPairingState", ids[2], "pending");
    await app.pressControl(text.siteCheck.title);
    await app.pressControl(new RegExp(`^${text.siteCheck.exclude.split(" ")[0]} `));
    await captureState("site-check-new");
    await app.pressControl(text.siteCheck.readAll);
    await app.waitForText(text.siteCheck.pairing);
    await captureState("site-check-pairing");
    await app.pressControl(text.siteCheck.skip);
    await app.advanceTime(12_000);
    await app.getControl(text.siteCheck.readAll).waitFor();
    await captureState("site-check");
    await app.pressControl(text.siteCheck.newCheck);
    await captureState("site-check-confirm");
    await app.callSimulator("setStorageFailure", "write");
    await app.page
      .getByRole("dialog")
      .getByRole("button", { name: text.siteCheck.newCheck })
      .click();
    await app.waitForText(text.siteCheck.notSavedTitle);
    await captureState("site-check-save-failed");
  },
};
