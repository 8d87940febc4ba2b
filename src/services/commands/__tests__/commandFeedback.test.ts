import { advanceTime, createConnectedServices, SAC } from "../../../../test/createTestServices";

test.each([
  [true, "ok", ["tap", "success"]],
  [true, "rejected", ["tap", "error"]],
  [true, "silent", ["tap", "error"]],
  [false, "ok", []],
  [false, "rejected", []],
])("with haptics %p and ack mode %s plays %j", async (haptics, ackMode, expectedHaptics) => {
  const { services, simulator } = await createConnectedServices();
  await services.settings.updateSettings({ haptics });
  simulator.setAckMode(SAC.id, ackMode);
  services.controls.requestCommand({ op: "fan", value: false });
  await advanceTime(3000);
  expect(simulator.getPlayedHaptics()).toEqual(expectedHaptics);
});

test("hides the previous success when the next command is sent", async () => {
  const { services } = await createConnectedServices();
  services.controls.requestCommand({ op: "fan", value: false });
  await advanceTime();
  services.controls.requestCommand({ op: "fan", value: true });
  expect(services.toasts.store.getState().message).toBeNull();
});
