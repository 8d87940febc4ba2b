import { UNIT_IDS } from "../Preview";
import type { Flow } from "./flow";

const STORAGE_PREFIX = "simulator/default/app/";

export const RECORD_FLOWS: Record<string, Flow> = {
  async "trends and activity"({ app, text, captureState, openShopUnit }) {
    await openShopUnit();
    await app.pressControl(text.common.trends);
    await app.pressControl(text.history.trends.range.hour, "radio");
    await captureState("trends-hour");
    await app.pressControl(text.history.trends.range.day, "radio");
    await captureState("trends");
    await app.pressControl(text.common.back);
    await app.pressControl(text.common.activity);
    await captureState("activity");
    await app.pressControl(text.history.activity.filter.alerts, "radio");
    await captureState("activity-alerts");
    await app.pressControl(text.common.back);
    await app.pressControl(text.connection.disconnect);
    await app.advanceTime(10_000);
    await app.pressControl(/Borehole/);
    await app.pressControl(text.common.trends);
    await captureState("trends-not-in-range");
  },

  async "empty history"({ app, text, captureState }) {
    await app.openScenario("default");
    await app.callSimulator("setPairingState", UNIT_IDS.secondSac, "refused");
    await app.connectUnit(UNIT_IDS.secondSac);
    await app.pressControl(text.common.trends);
    await captureState("trends-empty");
    await app.pressControl(text.common.back);
    await app.pressControl(text.common.activity);
    await captureState("activity-empty");
  },

  async "history errors"({ app, text, captureState, openShopUnit }) {
    await openShopUnit();
    await app.callSimulator("setStorageFailure", "write");
    await app.advanceTime(11_000);
    await app.pressControl(text.common.activity);
    await app.waitForText(text.history.saveFailed.title);
    await captureState("activity-save-failed");

    await app.page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key.includes("busbar.history/")) throw new Error(`read of key "${key}" failed`);
        return getItem.call(this, key);
      };
    });
    await openShopUnit();
    await app.pressControl(text.common.trends);
    await app.waitForText(text.history.loadFailed.title);
    await captureState("trends-load-failed");
  },

  async settings({ app, text, captureState, openShopUnit }) {
    await openShopUnit();
    await app.pressControl(text.connection.disconnect);
    await app.pressControl(text.settings.title);
    await captureState("settings");
    await app.scrollTo("bottom");
    await captureState("settings-bottom");
    await app.pressControl(text.settings.forgetAll);
    await captureState("confirm-forget-all");
    await app.page.evaluate(
      (key) => localStorage.setItem(key, "{"),
      `${STORAGE_PREFIX}busbar.settings`,
    );
    await app.openScenario("default");
    await app.pressControl(text.settings.title);
    await app.pressControl("°F", "radio");
    await captureState("settings-damaged-storage");
  },

  async "recovery screen"({ app, text, captureState }) {
    await app.page.goto("/?scenario=empty");
    await app.pressControl("Open simulator");
    await app.pressControl("App", "radio");
    await app.pressControl(/Throw a render error/);
    await app.pressControl("Close simulator");
    await app.getControl("Open simulator").evaluate((tab) => tab.remove());
    await app.waitForText(text.common.recovery.title);
    await captureState("recovery");
  },
};
