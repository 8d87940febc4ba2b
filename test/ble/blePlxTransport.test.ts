import { NativeModules, Platform } from "react-native";
import { STALLED } from "./fakes/fakeBlePlxModule";
import { GATT_133_ERROR } from "./fakes/nativeError";
import {
  createBlePlxHarness,
  DEVICE_ID,
  describeOnAndroid,
  describeOnIos,
  openLink,
  SETTLE_MS,
  startConnect,
} from "./transportHarness";

let { transport, radio, blePlx, peripheral } = {} as ReturnType<typeof createBlePlxHarness>;
beforeEach(() => {
  ({ transport, radio, blePlx, peripheral } = createBlePlxHarness());
});

test("creates the native client at the first use, and only once", () => {
  expect(blePlx.nativeModule.createClient).not.toHaveBeenCalled();

  transport.observeAdapterState(jest.fn());
  transport.startScan(jest.fn(), jest.fn());
  expect(blePlx.nativeModule.createClient).toHaveBeenCalledTimes(1);
});

describe("adapter state", () => {
  test.each([
    ["Unknown", "unknown"],
    ["Resetting", "off"],
    ["Unsupported", "unsupported"],
    ["Unauthorized", "unauthorized"],
  ])("reports %s as %s", async (nativeState, expectedState) => {
    const listener = jest.fn();
    radio.state = nativeState;
    transport.observeAdapterState(listener);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(listener.mock.calls).toEqual([[expectedState]]);
  });

  test("reports Resetting followed by PoweredOff once", () => {
    const listener = jest.fn();
    transport.observeAdapterState(listener);
    radio.setState("Resetting");
    radio.setState("PoweredOff");

    expect(listener.mock.calls).toEqual([["off"]]);
  });

  test("drops an initial state that arrives after a newer event", async () => {
    const listener = jest.fn();
    jest.spyOn(NativeModules.BlePlx, "state").mockResolvedValue("Unknown");
    transport.observeAdapterState(listener);
    radio.setState("PoweredOn");
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(listener.mock.calls).toEqual([["on"]]);
  });
});

describe("scan", () => {
  test("asks for duplicates at low latency", () => {
    transport.startScan(jest.fn(), jest.fn());

    const [{ args }] = blePlx.getCalls("startDeviceScan");
    expect(args[1]).toEqual({ allowDuplicates: true, scanMode: 2 });
  });

  test("runs one native scan for overlapping scans, until the last one stops", async () => {
    const stopFirstScan = transport.startScan(jest.fn(), jest.fn());
    transport.startScan(jest.fn(), jest.fn());
    stopFirstScan();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(blePlx.getCalls("startDeviceScan")).toHaveLength(1);
    expect(radio.scanTimers).toHaveLength(1);
  });

  test("reports missing fields and RSSI 127 as null", () => {
    const onAdvertisement = jest.fn();
    transport.startScan(onAdvertisement, jest.fn());
    radio.sendAdvertisement({ id: DEVICE_ID, name: "Old", rssi: 127 });

    expect(onAdvertisement.mock.calls).toEqual([
      [{ id: DEVICE_ID, localName: null, cachedName: "Old", manufacturerData: null, rssi: null }],
    ]);
  });

  test.each([
    [101, "unauthorized"],
    [104, "bluetoothOff"],
    [600, "scanFailed"],
    [0, "scanFailed"],
  ])("reports errorCode %i as %s", (errorCode, expectedKind) => {
    const onError = jest.fn();
    transport.startScan(jest.fn(), onError);
    radio.failScan({ errorCode });

    expect(onError.mock.calls[0][0].kind).toBe(expectedKind);
  });
});

describe("connect", () => {
  // Only Android reports a disconnect reason as an ATT status.
  const KEY_FAILURE_KIND = Platform.OS === "android" ? "pairingLost" : "connectFailed";

  test.each([
    [{ errorCode: 200, attErrorCode: 14 }, "pairingLost"],
    [{ errorCode: 201, attErrorCode: 8 }, "connectFailed"],
    [{ errorCode: 201, attErrorCode: 5 }, KEY_FAILURE_KIND],
    [{ errorCode: 201, attErrorCode: 6 }, KEY_FAILURE_KIND],
    [{ errorCode: 204 }, "connectFailed"],
    [{ errorCode: 101 }, "unauthorized"],
  ])("maps %j to %s without a retry", async (error, expectedKind) => {
    blePlx.scriptOutcomes("connectToDevice", error);
    const { outcome } = startConnect(transport);
    await jest.advanceTimersByTimeAsync(1000);

    expect(outcome.errorKind).toBe(expectedKind);
    expect(blePlx.getCalls("connectToDevice")).toHaveLength(1);
  });

  test("passes an integer timeout when the clock is fractional", async () => {
    jest.spyOn(performance, "now").mockReturnValueOnce(0).mockReturnValue(0.25);
    startConnect(transport);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(blePlx.getCalls("connectToDevice")[0].args[1]).toEqual({ timeout: 10_000 });
  });

  test("cancels an attempt on an unreachable unit at once, however early the abort", async () => {
    peripheral.isConnectable = false;
    const { controller } = startConnect(transport);
    await jest.advanceTimersByTimeAsync(0);
    controller.abort();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(radio.pendingConnects.size).toBe(0);
  });

  test("proceeds after 3 s when the previous disconnect is never confirmed", async () => {
    blePlx.scriptOutcomes("cancelDeviceConnection", STALLED);
    (await openLink(transport)).link.close();
    const { outcome } = startConnect(transport);

    await jest.advanceTimersByTimeAsync(2999);
    expect(outcome.isSettled).toBe(false);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(outcome.value).toBeDefined();
  });
});

describeOnIos("connect on iOS", () => {
  test("waits for a slow disconnect, so that it cannot end the new link", async () => {
    radio.disconnectLatencyMs = 2000;
    (await openLink(transport)).link.close();
    const { onLinkLoss } = startConnect(transport);
    await jest.advanceTimersByTimeAsync(2500);

    expect(radio.connectedIds.has(DEVICE_ID)).toBe(true);
    expect(onLinkLoss).not.toHaveBeenCalled();
  });
});

describeOnAndroid("connect on Android", () => {
  test("rejects with connectFailed after a second status 133", async () => {
    blePlx.scriptOutcomes("connectToDevice", GATT_133_ERROR, GATT_133_ERROR);
    const { outcome } = startConnect(transport);
    await jest.advanceTimersByTimeAsync(2000);

    expect(outcome.errorKind).toBe("connectFailed");
  });

  test("keeps the retry after status 133 inside the 10 s", async () => {
    peripheral.isConnectable = false;
    const { outcome } = startConnect(transport);
    await jest.advanceTimersByTimeAsync(5000);
    radio.pendingConnects.get(DEVICE_ID)(GATT_133_ERROR);
    await jest.advanceTimersByTimeAsync(5000 + SETTLE_MS);

    expect(outcome.errorKind).toBe("timeout");
  });

  test("makes no retry when aborted during the retry delay", async () => {
    blePlx.scriptOutcomes("connectToDevice", GATT_133_ERROR);
    const { controller } = startConnect(transport);
    await jest.advanceTimersByTimeAsync(100);
    controller.abort();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect([blePlx.getCalls("connectToDevice").length, jest.getTimerCount()]).toEqual([1, 0]);
  });

  test.each([
    [203, () => blePlx.scriptOutcomes("connectToDevice", { errorCode: 203 })],
    [205, () => radio.staleConnectedIds.add(DEVICE_ID)],
  ])("retries after %i from an unfinished teardown", async (_errorCode, delayTeardown) => {
    delayTeardown();
    const { outcome } = startConnect(transport);
    await jest.advanceTimersByTimeAsync(100);
    radio.staleConnectedIds.clear();
    await jest.advanceTimersByTimeAsync(500);

    expect(outcome.value).toBeDefined();
  });
});
