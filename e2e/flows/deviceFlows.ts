import { UNIT_IDS } from "../Preview";
import type { Flow } from "./flow";

const { shop, secondSac, inverter, pump } = UNIT_IDS;

export const DEVICE_FLOWS: Record<string, Flow> = {
  async "changeover commands"({ app, text, captureState, openShopUnit }) {
    await openShopUnit();
    await captureState("sac");
    await app.pressControl(text.common.source.GEN, "radio");
    await captureState("sac-generator-hint");
    await app.pressControl(text.common.source.GRID, "radio");
    await app.waitForText(text.command.applied.source.split("{")[0]);
    await captureState("sac-switched");
    await app.callSimulator("setSwitch", shop, "generator", true);
    await app.advanceTime(4000);
    await captureState("sac-generator-not-supplying");
    await app.callSimulator("setSource", shop, "GEN");
    await app.callSimulator("setFaultCode", shop, 12);
    await app.callSimulator("setReadings", shop, { tempC: 63.5, batteryPct: 18 });
    await app.callSimulator("setAckMode", shop, "silent");
    await app.advanceTime(1000);
    await app.pressControl(text.common.source.GRID, "radio");
    await captureState("sac-fault-pending");
    await app.waitForText(text.command.timeout);
    await captureState("sac-no-response");
    await app.advanceTime(6000);
    await app.pressControl(text.common.switch.generator, "switch");
    await captureState("confirm-generator-stop");
    await app.pressControl(text.common.cancel);
    await app.callSimulator("setFaultCode", shop, 0);
    await app.callSimulator("setDrift", shop, false);
    await app.callSimulator("setSource", shop, "HOUSE");
    await app.callSimulator("setReadings", shop, { vout: 0, tempC: 78.2 });
    await app.advanceTime(1000);
    await app.scrollTo("top");
    await captureState("sac-no-output");
  },

  async "reset and shutdown"({ app, text, captureState, openShopUnit }) {
    await openShopUnit();
    await app.scrollTo("bottom");
    await captureState("sac-bottom");
    await app.pressControl(text.device.reset);
    await captureState("confirm-reset");
    await app.pressControl(text.command.confirm.reset.action);
    await app.waitForText(text.connection.resetTitle);
    await app.scrollTo("top");
    await captureState("sac-restarting");
    await app.advanceTime(7000);
    await app.pressControl(text.device.shutdown);
    await captureState("confirm-shutdown");
    await app.pressControl(text.common.cancel);
    await app.startShutdownHold();
    await captureState("shutdown-hold");
    await app.waitForText(text.command.deviceShutDown);
    await captureState("scan-after-shutdown");
  },

  async "unconfirmed shutdown"({ app, text, captureState, openShopUnit }) {
    await openShopUnit();
    await app.callSimulator("setLatencies", { disconnectMs: 60_000 });
    await app.startShutdownHold();
    await app.waitForText(text.connection.shutdownTitle);
    await app.scrollTo("top");
    await captureState("sac-shutting-down");
    await app.waitForText(text.command.shutdownUnconfirmed);
    await captureState("scan-shutdown-unconfirmed");
  },

  async "lost link"({ app, text, captureState, openShopUnit }) {
    await openShopUnit();
    await app.callSimulator("setWriteMode", shop, "dropLink");
    await app.callSimulator("setConnectionAllowed", shop, false);
    await app.pressControl(text.common.source.GRID, "radio");
    await app.waitForText(text.command.unknown);
    await captureState("sac-outcome-unknown");
    await app.advanceTime(8000);
    await captureState("sac-disconnected");
    await app.pressControl(text.connection.reconnect);
    await app.advanceTime(1000);
    await captureState("sac-reconnecting");
    await app.callSimulator("setAdapterState", "off");
    await captureState("sac-bluetooth-off");
    await app.callSimulator("setConnectionAllowed", shop, true);
    await app.callSimulator("setLinkSecurity", shop, false);
    await app.callSimulator("setAdapterState", "on");
    await app.waitForText(text.connection.pairingRequired);
    await captureState("sac-pairing-lost");
    await app.pressControl(text.connection.disconnect);
    await app.callSimulator("setPairingState", secondSac, "refused");
    await app.connectUnit(secondSac);
    await captureState("sac-pairing-refused");
  },

  async "inverter and pump"({ app, text, captureState }) {
    await app.openScenario("default");
    await app.connectUnit(inverter);
    await captureState("aesb");
    await app.callSimulator("setReadings", inverter, { batteryPct: 14 });
    await app.callSimulator("setCapabilities", inverter, []);
    await app.advanceTime(1000);
    await captureState("aesb-low-monitor-only");
    await app.callSimulator("setFrameStreaming", inverter, false);
    await app.advanceTime(6000);
    await captureState("aesb-stale");
    await app.callSimulator("setReadings", inverter, {
      vin: null,
      vout: null,
      tempC: null,
      batteryPct: null,
    });
    await app.callSimulator("sendStatusFrame", inverter);
    await captureState("aesb-nothing-reported");
    await app.pressControl(text.connection.disconnect);
    await app.connectUnit(pump);
    await captureState("saps");
    await app.pressControl(text.common.switch.power, "switch");
    await app.advanceTime(5000);
    await app.callSimulator("setLinkSecurity", pump, false);
    await app.scrollTo("top");
    await captureState("saps-stopped-not-secure");
  },

  async "menu and rename"({ app, text, captureState, openShopUnit }) {
    await openShopUnit();
    await app.pressControl(text.device.menu.title);
    await captureState("device-menu");
    await app.pressControl(text.device.menu.forget);
    await captureState("confirm-forget");
    await app.pressControl(text.common.cancel);
    await app.openRenameSheet();
    await captureState("rename");
    await app.page.getByRole("textbox").fill("The changeover behind the bakery");
    await captureState("rename-too-long");
  },
};
