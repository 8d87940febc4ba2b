import { UNIT_IDS } from "../Preview";
import type { Tour } from "./tour";

const STORAGE_PREFIX = "simulator/default/app/";

export const RECORD_TOURS: Record<string, Tour> = {
  async "trends and activity"({ app, text, capture, openShopUnit }) {
    await openShopUnit();
    await app.press(text.common.trends);
    await app.press(text.history.trends.range.hour, "radio");
    await capture("trends-hour");
    await app.press(text.history.trends.range.day, "radio");
    await capture("trends");
    await app.press(text.common.back);
    await app.press(text.common.activity);
    await capture("activity");
    await app.press(text.history.activity.filter.alerts, "radio");
    await capture("activity-alerts");
    await app.press(text.common.back);
    await app.press(text.connection.disconnect);
    await app.advanceTime(10_000);
    await app.press(/Borehole/);
    await app.press(text.common.trends);
    await capture("trends-not-in-range");
  },

  async "empty history"({ app, text, capture }) {
    await app.openScenario("default");
    await app.simulate("setPairingState", UNIT_IDS.spare, "refused");
    await app.connectUnit(UNIT_IDS.spare);
    await app.press(text.common.trends);
    await capture("trends-empty");
    await app.press(text.common.back);
    await app.press(text.common.activity);
    await capture("activity-empty");
  },

  async "history errors"({ app, text, capture, openShopUnit }) {
    await openShopUnit();
    await app.simulate("setStorageFailure", "write");
    await app.advanceTime(11_000);
    await app.press(text.common.activity);
    await app.waitForText(text.history.saveFailed.title);
    await capture("activity-save-failed");

    await app.page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key.includes("busbar.history/")) throw new Error(`read of key "${key}" failed`);
        return getItem.call(this, key);
      };
    });
    await openShopUnit();
    await app.press(text.common.trends);
    await app.waitForText(text.history.loadFailed.title);
    await capture("trends-load-failed");
  },

  async settings({ app, text, capture, openShopUnit }) {
    await openShopUnit();
    await app.press(text.connection.disconnect);
    await app.press(text.settings.title);
    await capture("settings");
    await app.scrollTo("bottom");
    await capture("settings-bottom");
    await app.press(text.settings.forgetAll);
    await capture("confirm-forget-all");
    await app.page.evaluate(
      (key) => localStorage.setItem(key, "{"),
      `${STORAGE_PREFIX}busbar.settings`,
    );
    await app.openScenario("default");
    await app.press(text.settings.title);
    await app.press("°F", "radio");
    await capture("settings-damaged-storage");
  },

  async "recovery screen"({ app, text, capture }) {
    await app.page.goto("/?scenario=empty");
    await app.press("Open simulator");
    await app.press("App", "radio");
    await app.press(/Throw a render error/);
    await app.press("Close simulator");
    await app.getControl("Open simulator").evaluate((tab) => tab.remove());
    await app.waitForText(text.common.recovery.title);
    await capture("recovery");
  },
};
