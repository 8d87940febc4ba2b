import { advanceTime, createConnectedServices, SAC } from "../../../../test/createTestServices";

async function createLaunchHarness() {
  const harness = await createConnectedServices();
  await harness.services.launchConnection.enableLaunchConnection(SAC);
  await advanceTime();
  return harness;
}

test("is off by default for a paired unit", async () => {
  const { services, relaunchApp } = await createConnectedServices();
  await services.devices.rememberDevice(SAC);
  await advanceTime();
  expect((await relaunchApp()).simulator.getConnectAttemptCount(SAC.id)).toBe(0);
});

test("goes from launch to readings", async () => {
  const { services } = await (await createLaunchHarness()).relaunchApp();
  expect(services.status.store.getState().status.vin).toBe(229.4);
});

test.each([
  ["it is turned off", ({ services }) => services.launchConnection.disableLaunchConnection()],
  ["the pairing record is missing", ({ simulator }) => simulator.secureValues.clear()],
])("does not connect when %s", async (_, changeData) => {
  const harness = await createLaunchHarness();
  await changeData(harness);
  expect((await harness.relaunchApp()).simulator.getConnectAttemptCount(SAC.id)).toBe(0);
});

test("is turned off when the unit is forgotten", async () => {
  const { services } = await createLaunchHarness();
  await services.devices.forgetDevice(SAC.id);
  expect(services.settings.store.getState().launchDeviceId).toBeNull();
});

test("waits for Bluetooth", async () => {
  const { simulator } = await (await createLaunchHarness()).relaunchApp({ adapterState: "off" });
  simulator.setAdapterState("on");
  await advanceTime();
  expect([simulator.isConnected(SAC.id), simulator.getConnectAttemptCount(SAC.id)]).toEqual([
    true,
    1,
  ]);
});

test("does not connect again after Cancel", async () => {
  const { services, simulator } = await (await createLaunchHarness()).relaunchApp({
    adapterState: "off",
  });
  simulator.setAdapterState("on");
  services.connection.disconnect();
  simulator.setAdapterState("off");
  simulator.setAdapterState("on");
  await advanceTime();
  expect(simulator.getConnectAttemptCount(SAC.id)).toBe(1);
});
