import { createSimulator } from "../createSimulator";

export const DEVICE_ID = "C4:7F:51:00:4F:2A";
export const SAMPLE_FRAME = [1, 0xf6, 8, 0xf1, 8, 0x9c, 1, 0x57, 1, 5, 0, 0, 0, 0];

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Returns a simulator with one unit, and functions that use its transport as the app would. */
export function createTestHarness({ typeByte = 0x01, ...options } = {}) {
  const { simulator, adapters } = createSimulator(options);
  simulator.addDevice({ id: DEVICE_ID, name: "Unit", manufacturerData: [typeByte, 0], rssi: -60 });
  const onLinkLoss = jest.fn();

  function connectUnit(signal = new AbortController().signal) {
    return adapters.transport.connect(DEVICE_ID, { signal, onLinkLoss });
  }

  async function startScan() {
    const onAdvertisement = jest.fn();
    const onError = jest.fn();
    const stopScan = adapters.transport.startScan(onAdvertisement, onError);
    await advanceTime();
    return { onAdvertisement, onError, stopScan };
  }

  async function monitorUnit() {
    const link = await connectUnit();
    const frames = [];
    const onError = jest.fn();
    link.monitorStatus((bytes) => frames.push([...bytes]), onError);
    await advanceTime();

    async function writeCommand(bytes, signal = new AbortController().signal) {
      const outcome = { state: "pending" };
      link.writeCommand(Uint8Array.from(bytes), signal).then(
        () => Object.assign(outcome, { state: "resolved" }),
        (error) => Object.assign(outcome, { state: error.kind }),
      );
      await advanceTime();
      return outcome;
    }
    return { link, frames, onError, writeCommand };
  }

  return { simulator, adapters, onLinkLoss, connectUnit, startScan, monitorUnit };
}
