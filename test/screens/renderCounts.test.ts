import { screen } from "@testing-library/react-native";
import { advanceAppTime, createTestApp, runInApp } from "../createTestApp";
import { AESB, SAC, SAPS } from "../createTestServices";
import { createDevice, expectText, getRadio, getRowNames, openDevice } from "./appHelpers";
import { CommitObserver, recordCommits } from "./renderCounter";

describe.each([SAC, AESB])("on the $type screen above Scan", (device) => {
  async function openMeasuredDevice() {
    const app = await openDevice(device, undefined, {
      devices: [SAC, AESB, SAPS],
      wrapper: CommitObserver,
    });
    await advanceAppTime(2000);
    expect(screen.getByTestId("device-list", { includeHiddenElements: true })).toBeOnTheScreen();
    return app;
  }

  test.each([
    [{ vin: 231.1, vout: 230.7, tempC: 42.3 }, "231.1 V"],
    [{ vout: 230.7, tempC: 42.3, batteryPct: 66 }, "66 %"],
  ])("at most 12 components render for a frame with %j", async (readings, expectedText) => {
    const { simulator } = await openMeasuredDevice();
    simulator.setReadings(device.id, readings);

    // One frame interval, so that work which a timer defers also counts.
    const renderedNames = (await recordCommits(() => advanceAppTime(1000))).flat();

    expectText(expectedText);
    expect(renderedNames.length).toBeGreaterThanOrEqual(3);
    expect(renderedNames.length).toBeLessThanOrEqual(12);
  });

  test("no component renders for 10 identical frames", async () => {
    const { services } = await openMeasuredDevice();
    const handleFrame = jest.fn();
    services.connection.events.on("frame", handleFrame);

    const commits = await recordCommits(async () => {
      for (let step = 0; step < 40; step += 1) await advanceAppTime(250);
    });

    expect(handleFrame).toHaveBeenCalledTimes(10);
    expect(commits.flat()).toEqual([]);
  });
});

describe("on Scan with 200 units", () => {
  const devices = Array.from({ length: 200 }, (_, index) => createDevice(`Unit ${index}`, index));

  test("10 advertisements a second from each cause at most 4 updates a second", async () => {
    const { simulator } = await createTestApp({ devices, wrapper: CommitObserver });
    for (const { id } of devices) simulator.removeDevice(id);
    await advanceAppTime(1000);

    // `act` batches the updates inside it, so each 10 ms step has its own.
    async function advertiseForOneSecond(second: number) {
      for (let step = 0; step < 100; step += 1) {
        await runInApp(() => {
          for (let index = step % 10; index < devices.length; index += 10) {
            const rssi = -40 - ((index * 7 + step * 3 + second * 11) % 50);
            simulator.sendAdvertisement({ id: devices[index].id, rssi });
          }
        }, 10);
      }
    }

    await advertiseForOneSecond(0);
    for (const second of [1, 2, 3]) {
      const commits = await recordCommits(() => advertiseForOneSecond(second));
      expect(commits.length).toBeGreaterThan(0);
      expect(commits.length).toBeLessThanOrEqual(4);
    }
  });

  test("the list is virtualized", async () => {
    await createTestApp({ devices });
    await advanceAppTime(1000);

    expect(getRadio("All")).toHaveTextContent(/200/);
    expect(getRowNames().length).toBeGreaterThan(0);
    expect(getRowNames().length).toBeLessThanOrEqual(20);
  });
});
