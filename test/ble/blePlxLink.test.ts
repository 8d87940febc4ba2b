import { COMMAND_CHARACTERISTIC_UUID, SERVICE_UUID } from "@/domain/vendorProfile";
import { createDeferred } from "../../dev/createDeferred";
import { SAMPLE_FRAME } from "../sampleFrame";
import { STALLED } from "./fakes/fakeBlePlxModule";
import {
  createBlePlxHarness,
  DEVICE_ID,
  describeOnAndroid,
  openLink,
  openMonitoredLink,
  SETTLE_MS,
  settlePromise,
  writeFanCommand,
} from "./transportHarness";

let harness: ReturnType<typeof createBlePlxHarness>;
beforeEach(() => {
  harness = createBlePlxHarness();
});

test.each([
  [{ errorCode: 402, attErrorCode: 5 }, "pairingRequired"],
  [{ errorCode: 402, attErrorCode: 8 }, "pairingRequired"],
  [{ errorCode: 402, attErrorCode: 12 }, "pairingRequired"],
  [{ errorCode: 401, attErrorCode: 15 }, "pairingRequired"],
  [{ errorCode: 401, androidErrorCode: 137 }, "pairingRequired"],
  [{ errorCode: 402, iosErrorCode: 14 }, "pairingLost"],
  [{ errorCode: 402, attErrorCode: 14 }, "operationFailed"],
  [{ errorCode: 401, androidErrorCode: 133 }, "operationFailed"],
  [{ errorCode: 3 }, "operationFailed"],
  [{ errorCode: 201, attErrorCode: 8 }, "linkLost"],
  [{ errorCode: 201, iosErrorCode: 7 }, "linkLost"],
  [{ errorCode: 205 }, "linkLost"],
])("maps the operation error %j to %s", async (error, expectedKind) => {
  const { link, onLinkLoss } = await openLink(harness.transport);
  harness.blePlx.scriptOutcomes("readCharacteristicForDevice", error);

  expect((await settlePromise(link.readStatus())).errorKind).toBe(expectedKind);
  expect(onLinkLoss).toHaveBeenCalledTimes(expectedKind === "linkLost" ? 1 : 0);
});

test("rejects discovery when the status characteristic cannot notify", async () => {
  harness.peripheral.isStatusNotifiable = false;
  const { link } = await openLink(harness.transport);

  expect((await settlePromise(link.discoverServices())).errorKind).toBe("incompatibleDevice");
});

test("starts a write with response on the command characteristic in the caller's turn", async () => {
  const { link } = await openLink(harness.transport);
  const write = writeFanCommand(link);

  expect(harness.blePlx.getCalls("writeCharacteristicForDevice")[0].args).toEqual([
    DEVICE_ID,
    SERVICE_UUID,
    COMMAND_CHARACTERISTIC_UUID,
    "gBMB",
    true,
    expect.any(String),
  ]);
  await settlePromise(write);
});

test("an aborted write never executes, and the monitor continues", async () => {
  const { link, frames } = await openMonitoredLink(harness.transport);
  const queue = createDeferred();
  const controller = new AbortController();
  harness.blePlx.scriptOutcomes("writeCharacteristicForDevice", queue.promise);
  await settlePromise(writeFanCommand(link, controller.signal));

  controller.abort();
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  queue.resolve();
  await jest.advanceTimersByTimeAsync(1000);

  expect([harness.peripheral.writtenFrames, frames.length]).toEqual([[], 2]);
});

test("reads RSSI 127 as null", async () => {
  harness.peripheral.rssi = 127;
  const { link } = await openLink(harness.transport);

  expect((await settlePromise(link.readRssi())).value).toBeNull();
});

test.each([
  ["2.4.1\0\0\0", "2.4.1"],
  ["2.4-β", "2.4-β"],
  ["\0", null],
])("reads the firmware bytes %j as %j", async (revision, expectedRevision) => {
  harness.peripheral.firmwareRevision = revision;
  const { link } = await openLink(harness.transport);

  expect((await settlePromise(link.readFirmware())).value).toBe(expectedRevision);
});

test("delivers a frame that arrives after the disconnect event", async () => {
  const { frames, onLinkLoss } = await openMonitoredLink(harness.transport);
  harness.radio.connectedIds.clear();
  harness.radio.sendDisconnectEvent(DEVICE_ID);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  harness.radio.sendFrame(DEVICE_ID);

  expect(onLinkLoss).toHaveBeenCalledTimes(1);
  expect(frames).toEqual([SAMPLE_FRAME, SAMPLE_FRAME]);
});

test("drops a frame that arrives after close", async () => {
  const { link, frames } = await openMonitoredLink(harness.transport);
  link.close();
  harness.radio.sendFrame(DEVICE_ID);

  expect(frames).toHaveLength(1);
});

test("reports a subscription that a disconnect interrupted as a link loss", async () => {
  harness.blePlx.scriptOutcomes("monitorCharacteristicForDevice", STALLED);
  const { onError, onLinkLoss } = await openMonitoredLink(harness.transport);
  harness.radio.dropLink(DEVICE_ID, { errorCode: 403 });
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(onLinkLoss).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});

describeOnAndroid("on Android", () => {
  test("reports a link loss while isDeviceConnected is still true", async () => {
    const { onLinkLoss } = await openLink(harness.transport);
    harness.radio.staleConnectedIds.add(DEVICE_ID);
    harness.radio.dropLink(DEVICE_ID);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(onLinkLoss).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["bonded", []],
    ["bonding", [[DEVICE_ID]]],
    ["none", [[DEVICE_ID]]],
  ])("ensureBond in bond state %s calls createBond with %j", async (bondState, expectedCalls) => {
    const { link } = await openLink(harness.transport);
    harness.bondModule.getBondState.mockResolvedValue(bondState);

    expect(await settlePromise(link.ensureBond())).toEqual({ isSettled: true });
    expect(harness.bondModule.createBond.mock.calls).toEqual(expectedCalls);
  });

  test("ensureBond rejects with pairingRequired when the bond module fails", async () => {
    const { link } = await openLink(harness.transport);
    harness.bondModule.getBondState.mockRejectedValue(new Error("SecurityException"));

    expect((await settlePromise(link.ensureBond())).errorKind).toBe("pairingRequired");
  });

  test("a pending ensureBond rejects with linkLost when the link drops", async () => {
    const { link } = await openLink(harness.transport);
    harness.bondModule.getBondState.mockResolvedValue("none");
    harness.bondModule.createBond.mockReturnValue(STALLED);
    const bond = link.ensureBond();
    harness.radio.dropLink(DEVICE_ID);

    expect((await settlePromise(bond)).errorKind).toBe("linkLost");
  });
});
