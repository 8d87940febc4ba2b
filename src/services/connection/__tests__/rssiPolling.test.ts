import {
  advanceTime,
  createConnectedServices,
  createTestServices,
  SAC,
} from "../../../../test/createTestServices";
import { overrideLink } from "../../../../test/linkHelpers";

test.each([
  ["a new value", async () => -72, -72],
  ["an unavailable value", async () => null, -55],
  ["an error", () => Promise.reject(new Error("read failed")), -55],
])("after a poll that yields %s shows the last known RSSI", async (_, readRssi, expectedRssi) => {
  const { services, connectDevice } = await createTestServices(overrideLink({ readRssi }));
  await connectDevice({ ...SAC, rssi: -55 });
  await advanceTime(3000);
  expect(services.connection.store.getState().rssi).toBe(expectedRssi);
});

test.each([
  [1, "on an idle link", () => {}],
  [0, "in the background", ({ simulator }) => simulator.setForeground(false)],
  [
    0,
    "beside a command",
    ({ services }) => services.commands.sendCommand({ op: "fan", value: false }),
  ],
  [0, "after Disconnect", ({ services }) => services.connection.disconnect()],
])("polls %i times at 3 s %s", async (expectedCount, _, changeState) => {
  const readRssi = jest.fn(async () => -60);
  const harness = await createConnectedServices(overrideLink({ readRssi }));
  harness.simulator.setAckMode(SAC.id, "silent");
  await advanceTime(1000);
  readRssi.mockClear();
  changeState(harness);
  await advanceTime(2000);
  expect(readRssi).toHaveBeenCalledTimes(expectedCount);
});

test("starts no poll while the previous one is pending", async () => {
  const readRssi = jest.fn(() => new Promise(() => {}));
  await createConnectedServices(overrideLink({ readRssi }));
  await advanceTime(10_000);
  expect(readRssi).toHaveBeenCalledTimes(1);
});

test("reads the RSSI at once when no advertisement has supplied one", async () => {
  const { services } = await createConnectedServices(overrideLink({ readRssi: async () => -72 }));
  expect(services.connection.store.getState().rssi).toBe(-72);
});
