import {
  AESB,
  advanceTime,
  createConnectedServices,
  SAC,
} from "../../../../test/createTestServices";
import { createStatusFrame } from "../../../../test/sampleFrame";

async function createSilentHarness(options) {
  const harness = await createConnectedServices(options);
  harness.simulator.setFrameStreaming(SAC.id, false);
  return { ...harness, getStatusState: harness.services.status.store.getState };
}

test.each([
  [1999, 0, false],
  [2000, 2, false],
  [4999, 4, false],
  [5000, 5, true],
])("%i ms after a frame has age %i and isStale %p", async (elapsedMs, ageSeconds, isStale) => {
  const { getStatusState } = await createSilentHarness();
  await advanceTime(elapsedMs);
  expect(getStatusState()).toMatchObject({ ageSeconds, isStale });
});

test("is fresh again after a valid frame", async () => {
  const { simulator, getStatusState } = await createSilentHarness();
  await advanceTime(5000);
  simulator.sendStatusFrame(SAC.id);
  expect(getStatusState()).toMatchObject({ ageSeconds: 0, isStale: false });
});

test.each([
  ["length", createStatusFrame().slice(1)],
  ["version", createStatusFrame().with(0, 2)],
  ["battery", createStatusFrame().with(7, 101)],
  ["source", createStatusFrame().with(8, 4)],
])("changes nothing for a frame with an invalid %s", async (_, bytes) => {
  const { simulator, getStatusState } = await createSilentHarness();
  await advanceTime(5000);
  const expectedState = getStatusState();
  simulator.sendFrame(SAC.id, bytes);
  expect(getStatusState()).toBe(expectedState);
});

test("becomes stale although the wall clock was set back", async () => {
  const { getStatusState } = await createSilentHarness();
  jest.setSystemTime(Date.now() - 3_600_000);
  await advanceTime(5000);
  expect(getStatusState().isStale).toBe(true);
});

test("is stale at once after a sleep that stopped the monotonic clock", async () => {
  const { simulator, getStatusState } = await createSilentHarness();
  simulator.setForeground(false);
  jest.setSystemTime(Date.now() + 60_000);
  simulator.setForeground(true);
  expect(getStatusState()).toMatchObject({ ageSeconds: 60, isStale: true });
});

test("keeps the last reading after the link is lost", async () => {
  const { simulator, getStatusState } = await createSilentHarness();
  simulator.setConnectionAllowed(SAC.id, false);
  simulator.simulateLinkLoss(SAC.id);
  await advanceTime(20_000);
  expect(getStatusState()).toMatchObject({ status: { vin: 229.4 }, ageSeconds: 20 });
});

test("holds no reading of the previous unit", async () => {
  const { services, getStatusState } = await createSilentHarness({ devices: [SAC, AESB] });
  services.connection.connect(AESB);
  expect(getStatusState().status).toBeNull();
});

test.each([
  [[7, 7, 7], 1000],
  [[7, 9, 9], 2000],
  [[7, 0, 7], 3000],
  [[7, 7, 0], null],
])("dates fault codes %j, one a second, at %p ms", async (faultCodes, expectedSeenAt) => {
  jest.setSystemTime(0);
  const { services, simulator } = await createConnectedServices();
  for (const faultCode of faultCodes) {
    simulator.setFaultCode(SAC.id, faultCode);
    await advanceTime(1000);
  }
  expect(services.status.store.getState().faultSeenAt).toBe(expectedSeenAt);
});
