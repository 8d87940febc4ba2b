import { createConnectedServices, SAC } from "../../../../test/createTestServices";

test("lets the screen sleep by default", async () => {
  const { simulator } = await createConnectedServices();
  expect(simulator.isScreenAwake()).toBe(false);
});

test.each([
  [true, "while ready", () => {}],
  [true, "while reconnecting", ({ simulator }) => simulator.simulateLinkLoss(SAC.id)],
  [false, "while disconnected", ({ simulator }) => simulator.setAdapterState("off")],
  [false, "after Disconnect", ({ services }) => services.connection.disconnect()],
  [
    false,
    "after it is turned off",
    ({ services }) => services.settings.updateSettings({ keepScreenOn: false }),
  ],
])("with keepScreenOn holds the lock: %p %s", async (isAwake, _, changeState) => {
  const harness = await createConnectedServices();
  await harness.services.settings.updateSettings({ keepScreenOn: true });
  await changeState(harness);
  expect(harness.simulator.isScreenAwake()).toBe(isAwake);
});
