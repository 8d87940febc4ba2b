import { DRIVERS } from "./contractDrivers";
import { DEVICE_ID, openLink, SETTLE_MS, startConnect } from "./transportHarness";

describe.each(DRIVERS)("BleTransport contract: %s", (_name, createDriver) => {
  let driver: ReturnType<typeof createDriver>;
  beforeEach(() => {
    driver = createDriver();
  });

  describe("observeAdapterState", () => {
    test("reports the current state, then each change", async () => {
      const listener = jest.fn();
      driver.transport.observeAdapterState(listener);
      await jest.advanceTimersByTimeAsync(SETTLE_MS);
      driver.disableBluetooth();

      expect(listener.mock.calls).toEqual([["on"], ["off"]]);
    });

    test("reports nothing after an immediate unsubscribe", async () => {
      const listener = jest.fn();
      driver.transport.observeAdapterState(listener)();
      await jest.advanceTimersByTimeAsync(SETTLE_MS);
      driver.disableBluetooth();

      expect(listener).not.toHaveBeenCalled();
    });
  });

  describe("startScan", () => {
    test("repeatedly reports the units that advertise the vendor service, and no others", async () => {
      const advertisements = [];
      driver.transport.startScan((packet) => advertisements.push(packet), jest.fn());
      await jest.advanceTimersByTimeAsync(1000);

      expect(advertisements.length).toBeGreaterThan(1);
      expect(new Set(advertisements.map(({ id }) => id))).toEqual(new Set([DEVICE_ID]));
      expect(advertisements[0]).toMatchObject({
        localName: "SAC-100",
        manufacturerData: Uint8Array.of(0x01, 0x00),
        rssi: -60,
      });
    });

    test("reports nothing once stopped", async () => {
      const onAdvertisement = jest.fn();
      driver.transport.startScan(onAdvertisement, jest.fn())();
      await jest.advanceTimersByTimeAsync(1000);

      expect(onAdvertisement).not.toHaveBeenCalled();
      expect(driver.getActiveScanCount()).toBe(0);
    });

    test("keeps a new scan when an earlier one is stopped again", async () => {
      const stopFirstScan = driver.transport.startScan(jest.fn(), jest.fn());
      stopFirstScan();
      driver.transport.startScan(jest.fn(), jest.fn());
      stopFirstScan();
      await jest.advanceTimersByTimeAsync(SETTLE_MS);

      expect(driver.getActiveScanCount()).toBe(1);
    });

    test.each([
      ["disableBluetooth", "bluetoothOff"],
      ["disableLocation", "locationOff"],
    ])("after %s, ends with one %s error", async (control, expectedKind) => {
      const onError = jest.fn();
      driver[control]();
      driver.transport.startScan(jest.fn(), onError);
      await jest.advanceTimersByTimeAsync(1000);

      expect(onError.mock.calls.map(([error]) => error.kind)).toEqual([expectedKind]);
      expect([driver.getActiveScanCount(), driver.getListenerCount()]).toEqual([0, 0]);
    });
  });

  describe("connect", () => {
    test.each([
      ["refuseConnect", "connectFailed"],
      ["disableBluetooth", "bluetoothOff"],
      ["eraseUnitBond", "pairingLost"],
    ])("after %s, rejects with %s and reports no link loss", async (control, expectedKind) => {
      driver[control]();
      const { outcome, onLinkLoss } = startConnect(driver.transport);
      await jest.advanceTimersByTimeAsync(SETTLE_MS);

      expect(outcome.errorKind).toBe(expectedKind);
      expect(onLinkLoss).not.toHaveBeenCalled();
    });

    test("rejects with timeout after 10 s", async () => {
      driver.connectOtherPhone();
      const { outcome } = startConnect(driver.transport);

      await jest.advanceTimersByTimeAsync(9999);
      expect(outcome.isSettled).toBe(false);
      await jest.advanceTimersByTimeAsync(SETTLE_MS);
      expect(outcome.errorKind).toBe("timeout");
    });

    test.each([0, 1, 2, 5, 9])(
      "aborted after %i ms, rejects with cancelled and leaves no link",
      async (delayMs) => {
        const { controller, outcome } = startConnect(driver.transport);
        await jest.advanceTimersByTimeAsync(delayMs);
        controller.abort();
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(outcome.errorKind).toBe("cancelled");
        expect([driver.isConnected(), jest.getTimerCount()]).toEqual([false, 0]);
      },
    );

    test("keeps the link when the signal aborts after it resolved", async () => {
      const { controller } = await openLink(driver.transport);
      controller.abort();
      await jest.advanceTimersByTimeAsync(SETTLE_MS);

      expect(driver.isConnected()).toBe(true);
    });

    test("succeeds directly after an abort", async () => {
      const { controller } = startConnect(driver.transport);
      await jest.advanceTimersByTimeAsync(0);
      controller.abort();
      const { onLinkLoss } = await openLink(driver.transport);

      expect(driver.isConnected()).toBe(true);
      expect(onLinkLoss).not.toHaveBeenCalled();
    });

    test("succeeds directly after close", async () => {
      (await openLink(driver.transport)).link.close();
      const { onLinkLoss } = await openLink(driver.transport);

      expect(driver.isConnected()).toBe(true);
      expect(onLinkLoss).not.toHaveBeenCalled();
    });
  });
});
