import { advanceTime, createConnectedServices, SAC } from "../../../../test/createTestServices";

const SHUTDOWN = { op: "shutdown" };

async function createControlHarness() {
  const harness = await createConnectedServices();
  return {
    ...harness,
    controls: harness.services.controls,
    getConfirmation: () => harness.services.controls.store.getState().confirmation,
    getWrittenFrames: () => harness.simulator.getWrittenFrames(SAC.id),
  };
}

test.each([
  [{ op: "reset" }, "reset"],
  [SHUTDOWN, "shutdown"],
  [{ op: "inverter", value: false }, "inverterSupplying"],
])("asks before it writes %j", async (command, reason) => {
  const { controls, getConfirmation, getWrittenFrames } = await createControlHarness();
  controls.requestCommand(command);
  expect([getConfirmation(), getWrittenFrames()]).toEqual([
    { command, reason, step: "confirm" },
    [],
  ]);
});

test("writes once when Confirm is tapped again after the outcome", async () => {
  const { controls, getWrittenFrames } = await createControlHarness();
  controls.requestCommand({ op: "inverter", value: false });
  controls.confirmCommand();
  await advanceTime();
  controls.confirmCommand();
  expect(getWrittenFrames()).toEqual([[128, 0x11, 0]]);
});

test("stops the generator on a stale link after a confirmation", async () => {
  const { controls, simulator, getConfirmation, getWrittenFrames } = await createControlHarness();
  simulator.setFrameStreaming(SAC.id, false);
  await advanceTime(5000);
  controls.requestCommand({ op: "generator", value: false });
  expect(getConfirmation().reason).toBe("generatorStale");
  controls.confirmCommand();
  expect(getWrittenFrames()).toEqual([[128, 0x12, 0]]);
});

test("asks nothing while a command is pending", async () => {
  const { controls, getConfirmation } = await createControlHarness();
  controls.requestCommand({ op: "fan", value: false });
  controls.requestCommand(SHUTDOWN);
  expect(getConfirmation()).toBeNull();
});

test.each([
  [["confirmCommand", "completeShutdownHold"], [[128, 0xf1, 0xa5]]],
  [["confirmCommand", "confirmCommand"], []],
  [["completeShutdownHold", "confirmCommand"], []],
  [["confirmCommand", "cancelConfirmation", "completeShutdownHold"], []],
])("after a shutdown request and %j writes %j", async (methodNames, expectedFrames) => {
  const { controls, getWrittenFrames } = await createControlHarness();
  controls.requestCommand(SHUTDOWN);
  for (const methodName of methodNames) controls[methodName]();
  expect(getWrittenFrames()).toEqual(expectedFrames);
});

test.each([
  ["a link loss", ({ simulator }) => simulator.simulateLinkLoss(SAC.id)],
  ["a new connection", ({ services }) => services.connection.connect(SAC)],
  ["the background", ({ simulator }) => simulator.setForeground(false)],
])("ignores a hold that %s has interrupted", async (_, interruptHold) => {
  const harness = await createControlHarness();
  harness.controls.requestCommand(SHUTDOWN);
  harness.controls.confirmCommand();
  interruptHold(harness);
  await advanceTime(2000);
  harness.simulator.setForeground(true);
  harness.controls.completeShutdownHold();
  expect(harness.getWrittenFrames()).toEqual([]);
});
