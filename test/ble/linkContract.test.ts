import { IS_ANDROID } from "../platform";
import { SAMPLE_FRAME } from "../sampleFrame";
import { DRIVERS } from "./contractDrivers";
import {
  openLink,
  openMonitoredLink,
  SETTLE_MS,
  settlePromise,
  trackPromise,
  writeFanCommand,
} from "./transportHarness";

describe.each(DRIVERS)("BleLink contract: %s", (_name, createDriver) => {
  let driver: ReturnType<typeof createDriver>;
  beforeEach(() => {
    driver = createDriver();
  });

  test.each([true, false])("discovers isStatusReadable %s", async (isStatusReadable) => {
    if (!isStatusReadable) driver.disableStatusRead();
    const { link } = await openLink(driver.transport);

    expect((await settlePromise(link.discoverServices())).value).toEqual({ isStatusReadable });
  });

  test("rejects discovery with incompatibleDevice without the vendor service", async () => {
    driver.removeVendorService();
    const { link } = await openLink(driver.transport);

    expect((await settlePromise(link.discoverServices())).errorKind).toBe("incompatibleDevice");
  });

  test("reads the status frame", async () => {
    const { link } = await openLink(driver.transport);

    expect([...(await settlePromise(link.readStatus())).value]).toEqual(SAMPLE_FRAME);
  });

  test("reads the RSSI", async () => {
    const { link } = await openLink(driver.transport);

    expect((await settlePromise(link.readRssi())).value).toBe(-60);
  });

  test.each(["2.4.1", null])("reads the firmware revision %s", async (revision) => {
    driver.setFirmwareRevision(revision);
    const { link } = await openLink(driver.transport);

    expect((await settlePromise(link.readFirmware())).value).toBe(revision);
  });

  test("delivers a frame on subscribe and one each second", async () => {
    const { frames } = await openMonitoredLink(driver.transport);
    await jest.advanceTimersByTimeAsync(1000);

    expect(frames).toEqual([SAMPLE_FRAME, SAMPLE_FRAME]);
  });

  describe("when pairing is refused", () => {
    beforeEach(() => driver.refusePairing());

    test("ensureBond rejects with pairingRequired on Android only", async () => {
      const { link } = await openLink(driver.transport);

      expect(await settlePromise(link.ensureBond())).toEqual({
        isSettled: true,
        errorKind: IS_ANDROID ? "pairingRequired" : undefined,
      });
    });

    test("readStatus rejects with pairingRequired", async () => {
      const { link } = await openLink(driver.transport);

      expect((await settlePromise(link.readStatus())).errorKind).toBe("pairingRequired");
    });

    test("the monitor reports one pairingRequired error, and no link loss", async () => {
      const { onError, onLinkLoss } = await openMonitoredLink(driver.transport);

      expect(onError.mock.calls.map(([error]) => error.kind)).toEqual(["pairingRequired"]);
      expect(onLinkLoss).not.toHaveBeenCalled();
    });
  });

  describe("writeCommand", () => {
    test("writes the bytes once", async () => {
      const { link } = await openMonitoredLink(driver.transport);

      expect(await settlePromise(writeFanCommand(link))).toEqual({ isSettled: true });
      expect(driver.getWrittenFrames()).toEqual([[0x80, 0x13, 0x01]]);
    });

    test("is followed by a frame that echoes its seq", async () => {
      const { link, frames } = await openMonitoredLink(driver.transport);
      await settlePromise(writeFanCommand(link));

      expect(frames.at(-1)[11]).toBe(0x80);
    });

    test("writes nothing when the signal is already aborted", async () => {
      const { link } = await openLink(driver.transport);
      const controller = new AbortController();
      controller.abort();

      const outcome = await settlePromise(writeFanCommand(link, controller.signal));
      expect([outcome.errorKind, driver.getWrittenFrames()]).toEqual(["cancelled", []]);
    });

    test.each([
      ["an abort", "cancelled", ({ controller }) => controller.abort()],
      ["close", "cancelled", ({ link }) => link.close()],
      ["a link loss", "linkLost", () => driver.dropLink()],
    ])("pending at %s, rejects with %s", async (_cause, expectedKind, interruptWrite) => {
      const { link } = await openLink(driver.transport);
      const controller = new AbortController();
      driver.stallWrite();
      const outcome = trackPromise(writeFanCommand(link, controller.signal));
      await jest.advanceTimersByTimeAsync(SETTLE_MS);

      interruptWrite({ link, controller });
      await jest.advanceTimersByTimeAsync(SETTLE_MS);
      expect(outcome.errorKind).toBe(expectedKind);
    });

    test.each([
      ["closed", "cancelled", (link) => link.close()],
      ["lost", "linkLost", () => driver.dropLink()],
    ])(
      "on a %s link, rejects with %s and does not affect the next link",
      async (_state, kind, endLink) => {
        const { link: oldLink } = await openLink(driver.transport);
        endLink(oldLink);
        await openLink(driver.transport);

        const outcome = await settlePromise(writeFanCommand(oldLink));
        expect([outcome.errorKind, driver.getWrittenFrames()]).toEqual([kind, []]);
      },
    );
  });

  test.each(["dropLink", "disableBluetooth"])(
    "after %s, reports one link loss and no monitor error",
    async (control) => {
      const { onLinkLoss, onError } = await openMonitoredLink(driver.transport);
      driver[control]();
      await jest.advanceTimersByTimeAsync(SETTLE_MS);

      expect(onLinkLoss).toHaveBeenCalledTimes(1);
      expect(onError).not.toHaveBeenCalled();
    },
  );

  describe("close", () => {
    test("calls no callback afterwards", async () => {
      const { link, frames, onError, onLinkLoss } = await openMonitoredLink(driver.transport);
      link.close();
      await jest.advanceTimersByTimeAsync(2000);

      expect(frames).toHaveLength(1);
      expect([...onError.mock.calls, ...onLinkLoss.mock.calls]).toEqual([]);
    });

    test("leaves no link, listener or timer", async () => {
      (await openMonitoredLink(driver.transport)).link.close();
      await jest.advanceTimersByTimeAsync(SETTLE_MS);

      expect(driver.isConnected()).toBe(false);
      expect([driver.getListenerCount(), jest.getTimerCount()]).toEqual([0, 0]);
    });

    test("of a lost link leaves the next link open", async () => {
      const { link: oldLink } = await openMonitoredLink(driver.transport);
      driver.dropLink();
      const { frames } = await openMonitoredLink(driver.transport);
      oldLink.close();
      oldLink.close();
      await jest.advanceTimersByTimeAsync(1000);

      expect([driver.isConnected(), frames.length]).toEqual([true, 2]);
    });
  });
});
