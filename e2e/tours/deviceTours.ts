import { UNIT_IDS } from "../Preview";
import type { Tour } from "./tour";

const { shop, spare, inverter, pump } = UNIT_IDS;

export const DEVICE_TOURS: Record<string, Tour> = {
  async "changeover commands"({ app, text, capture, openShopUnit }) {
    await openShopUnit();
    await capture("sac");
    await app.press(text.common.source.GEN, "radio");
    await capture("sac-generator-hint");
    await app.press(text.common.source.GRID, "radio");
    await app.waitForText(text.command.applied.source.split("{")[0]);
    await capture("sac-switched");
    await app.simulate("setSwitch", shop, "generator", true);
    await app.advanceTime(4000);
    await capture("sac-generator-not-supplying");
    await app.simulate("setSource", shop, "GEN");
    await app.simulate("setFaultCode", shop, 12);
    await app.simulate("setReadings", shop, { tempC: 63.5, batteryPct: 18 });
    await app.simulate("setAckMode", shop, "silent");
    await app.advanceTime(1000);
    await app.press(text.common.source.GRID, "radio");
    await capture("sac-fault-pending");
    await app.waitForText(text.command.timeout);
    await capture("sac-no-response");
    await app.advanceTime(6000);
    await app.press(text.common.switch.generator, "switch");
    await capture("confirm-generator-stop");
    await app.press(text.common.cancel);
    await app.simulate("setFaultCode", shop, 0);
    await app.simulate("setDrift", shop, false);
    await app.simulate("setSource", shop, "HOUSE");
    await app.simulate("setReadings", shop, { vout: 0, tempC: 78.2 });
    await app.advanceTime(1000);
    await app.scrollTo("top");
    await capture("sac-no-output");
  },

  async "reset and shutdown"({ app, text, capture, openShopUnit }) {
    await openShopUnit();
    await app.scrollTo("bottom");
    await capture("sac-bottom");
    await app.press(text.device.reset);
    await capture("confirm-reset");
    await app.press(text.command.confirm.reset.action);
    await app.waitForText(text.connection.resetTitle);
    await app.scrollTo("top");
    await capture("sac-restarting");
    await app.advanceTime(7000);
    await app.press(text.device.shutdown);
    await capture("confirm-shutdown");
    await app.press(text.common.cancel);
    await app.startShutdownHold();
    await capture("shutdown-hold");
    await app.waitForText(text.command.deviceShutDown);
    await capture("scan-after-shutdown");
  },

  async "unconfirmed shutdown"({ app, text, capture, openShopUnit }) {
    await openShopUnit();
    await app.simulate("setLatencies", { disconnectMs: 60_000 });
    await app.startShutdownHold();
    await app.waitForText(text.connection.shutdownTitle);
    await app.scrollTo("top");
    await capture("sac-shutting-down");
    await app.waitForText(text.command.shutdownUnconfirmed);
    await capture("scan-shutdown-unconfirmed");
  },

  async "lost link"({ app, text, capture, openShopUnit }) {
    await openShopUnit();
    await app.simulate("setWriteMode", shop, "dropLink");
    await app.simulate("setConnectionAllowed", shop, false);
    await app.press(text.common.source.GRID, "radio");
    await app.waitForText(text.command.unknown);
    await capture("sac-outcome-unknown");
    await app.advanceTime(8000);
    await capture("sac-disconnected");
    await app.press(text.connection.reconnect);
    await app.advanceTime(1000);
    await capture("sac-reconnecting");
    await app.simulate("setAdapterState", "off");
    await capture("sac-bluetooth-off");
    await app.simulate("setConnectionAllowed", shop, true);
    await app.simulate("setLinkSecurity", shop, false);
    await app.simulate("setAdapterState", "on");
    await app.waitForText(text.connection.pairingRequired);
    await capture("sac-pairing-lost");
    await app.press(text.connection.disconnect);
    await app.simulate("setPairingState", spare, "refused");
    await app.connectUnit(spare);
    await capture("sac-pairing-refused");
  },

  async "inverter and pump"({ app, text, capture }) {
    await app.openScenario("default");
    await app.connectUnit(inverter);
    await capture("aesb");
    await app.simulate("setReadings", inverter, { batteryPct: 14 });
    await app.simulate("setCapabilities", inverter, []);
    await app.advanceTime(1000);
    await capture("aesb-low-monitor-only");
    await app.simulate("setFrameStreaming", inverter, false);
    await app.advanceTime(6000);
    await capture("aesb-stale");
    await app.simulate("setReadings", inverter, {
      vin: null,
      vout: null,
      tempC: null,
      batteryPct: null,
    });
    await app.simulate("sendStatusFrame", inverter);
    await capture("aesb-nothing-reported");
    await app.press(text.connection.disconnect);
    await app.connectUnit(pump);
    await capture("saps");
    await app.press(text.common.switch.power, "switch");
    await app.advanceTime(5000);
    await app.simulate("setLinkSecurity", pump, false);
    await app.scrollTo("top");
    await capture("saps-stopped-not-secure");
  },

  async "menu and rename"({ app, text, capture, openShopUnit }) {
    await openShopUnit();
    await app.press(text.device.menu.title);
    await capture("device-menu");
    await app.press(text.device.menu.forget);
    await capture("confirm-forget");
    await app.press(text.common.cancel);
    await app.openRenameSheet();
    await capture("rename");
    await app.page.getByRole("textbox").fill("The changeover behind the bakery");
    await capture("rename-too-long");
  },
};
