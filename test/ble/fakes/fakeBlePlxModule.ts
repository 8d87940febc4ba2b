import { DeviceEventEmitter } from "react-native";
import {
  COMMAND_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  STATUS_CHARACTERISTIC_UUID,
} from "@/domain/vendorProfile";
import { IS_ANDROID } from "../../platform";
import { encodeBase64, type FakeRadio } from "./FakeRadio";
import { createNativeError, type NativeErrorFields } from "./nativeError";

/** Calls run in order after this delay, as on a native module's serial queue. */
const BRIDGE_LATENCY_MS = 1;
const IOS_VOID_METHODS = ["startDeviceScan", "stopDeviceScan", "cancelTransaction"];
const ANDROID_SCAN_LIMIT = { startCount: 5, windowMs: 30_000 };

/** An error, or a promise that delays the normal result until it resolves. */
type Outcome = NativeErrorFields | Promise<void>;

export const STALLED = new Promise<void>(() => {});

/**
 * Fakes `NativeModules.BlePlx` after ble-plx 3.5.1's Java and MultiplatformBleAdapter 0.2.0's
 * Swift, so that the library's published JavaScript runs unchanged on top of it.
 */
export function createFakeBlePlxModule(radio: FakeRadio) {
  const calls: { method: string; args: unknown[]; atMs: number }[] = [];
  const scriptedOutcomes = new Map<string, Outcome[]>();
  const scanStartsMs: number[] = [];

  const takeOutcome = (method: string) => scriptedOutcomes.get(method)?.shift();

  function getConnectedPeripheral(id: string) {
    if (!radio.connectedIds.has(id)) throw createNativeError({ errorCode: 205 });
    return radio.peripherals.get(id);
  }

  function runTransaction(method: string, deviceId: string, transactionId: string, execute) {
    const peripheral = getConnectedPeripheral(deviceId);
    const outcome = takeOutcome(method) ?? Promise.resolve();
    // Reusing an id cancels the transaction that had it.
    radio.failTransaction(transactionId, { errorCode: 2 });

    return new Promise((resolve, reject) => {
      const isMonitor = method === "monitorCharacteristicForDevice";
      const transaction = { deviceId, isMonitor, reject };
      radio.transactions.set(transactionId, transaction);
      if ("errorCode" in outcome) return radio.failTransaction(transactionId, outcome);
      void outcome.then(() => {
        if (radio.transactions.get(transactionId) !== transaction) return;
        const result = execute(peripheral, transaction);
        if (isMonitor) return;
        radio.transactions.delete(transactionId);
        resolve(result);
      });
    });
  }

  function getScanError() {
    if (radio.state !== "PoweredOn") return { errorCode: 102 };
    const limitingStartMs = scanStartsMs.at(-ANDROID_SCAN_LIMIT.startCount);
    if (IS_ANDROID && Date.now() - limitingStartMs < ANDROID_SCAN_LIMIT.windowMs) {
      return { errorCode: 600 };
    }
    return takeOutcome("startDeviceScan");
  }

  const methods = {
    state: () => radio.state,

    startDeviceScan(serviceUuids) {
      const error = getScanError();
      if (!IS_ANDROID) radio.stopScan();
      radio.startScan(serviceUuids?.includes(SERVICE_UUID));
      if (error) radio.failScan(error);
      else scanStartsMs.push(Date.now());
    },

    stopDeviceScan: () => radio.stopScan(),

    connectToDevice(id, { timeout }) {
      const hasAttempt = radio.connectedIds.has(id) || radio.pendingConnects.has(id);
      if (!IS_ANDROID && radio.connectedIds.has(id)) return { id };
      // A second attempt replaces the first, and on Android fails as well.
      radio.pendingConnects.get(id)?.({ errorCode: 2 });
      let error = takeOutcome("connectToDevice");
      if (IS_ANDROID && hasAttempt) error = { errorCode: 203 };
      if (radio.state !== "PoweredOn") error = { errorCode: IS_ANDROID ? 201 : 102 };

      const result = radio.connect(id, timeout);
      if (error) radio.pendingConnects.get(id)(error);
      return result;
    },

    async cancelDeviceConnection(id) {
      const outcome = takeOutcome("cancelDeviceConnection");
      if (outcome && "errorCode" in outcome) throw createNativeError(outcome);
      if (outcome) await outcome;
      if (radio.connectedIds.has(id)) {
        if (!IS_ANDROID) await new Promise((done) => setTimeout(done, radio.disconnectLatencyMs));
        radio.dropLink(id, { errorCode: 201 });
        return { id };
      }
      const failConnect = radio.pendingConnects.get(id);
      failConnect?.({ errorCode: 2 });
      if (IS_ANDROID && failConnect) return { id };
      throw createNativeError({ errorCode: IS_ANDROID ? 205 : 2 });
    },

    isDeviceConnected: (id) => radio.connectedIds.has(id) || radio.staleConnectedIds.has(id),

    discoverAllServicesAndCharacteristicsForDevice: (id, transactionId) =>
      runTransaction("discoverAllServicesAndCharacteristicsForDevice", id, transactionId, () => ({
        id,
      })),

    servicesForDevice: (id) =>
      getConnectedPeripheral(id).hasVendorService ? [{ uuid: SERVICE_UUID }] : [],

    characteristicsForDevice(id, serviceUuid) {
      const { hasVendorService, isStatusReadable, isStatusNotifiable } = getConnectedPeripheral(id);
      if (!hasVendorService || serviceUuid !== SERVICE_UUID) {
        throw createNativeError({ errorCode: 302 });
      }
      return [
        {
          uuid: STATUS_CHARACTERISTIC_UUID,
          isReadable: isStatusReadable,
          isNotifiable: isStatusNotifiable,
        },
        { uuid: COMMAND_CHARACTERISTIC_UUID, isWritableWithResponse: true },
      ];
    },

    readCharacteristicForDevice(id, _serviceUuid, characteristicUuid, transactionId) {
      const isStatus = characteristicUuid === STATUS_CHARACTERISTIC_UUID;
      if (!isStatus && getConnectedPeripheral(id).firmwareRevision === null) {
        throw createNativeError({ errorCode: IS_ANDROID ? 302 : 404 });
      }
      return runTransaction("readCharacteristicForDevice", id, transactionId, (peripheral) => ({
        value: encodeBase64(
          isStatus ? peripheral.createStatusFrame() : peripheral.firmwareRevision,
        ),
      }));
    },

    writeCharacteristicForDevice: (
      id,
      _service,
      _characteristic,
      value,
      _response,
      transactionId,
    ) =>
      runTransaction("writeCharacteristicForDevice", id, transactionId, (peripheral) => {
        peripheral.writtenFrames.push([...Buffer.from(value, "base64")]);
        radio.sendFrame(id);
        return { value };
      }),

    monitorCharacteristicForDevice: (id, _serviceUuid, _characteristicUuid, transactionId) =>
      runTransaction("monitorCharacteristicForDevice", id, transactionId, (_, transaction) =>
        radio.startMonitor(transactionId, transaction),
      ),

    readRSSIForDevice: (id, transactionId) =>
      runTransaction("readRSSIForDevice", id, transactionId, ({ rssi }) => ({ id, rssi })),

    cancelTransaction: (transactionId) => radio.failTransaction(transactionId, { errorCode: 2 }),
  };

  function createBridgeMethod(method: string) {
    return (...args: unknown[]) => {
      calls.push({ method, args, atMs: Date.now() });
      const result = new Promise((resolve) => setTimeout(resolve, BRIDGE_LATENCY_MS)).then(() =>
        methods[method](...args),
      );
      return !IS_ANDROID && IOS_VOID_METHODS.includes(method) ? undefined : result;
    };
  }

  const eventNames = ["ScanEvent", "ReadEvent", "StateChangeEvent", "DisconnectionEvent"];

  return {
    nativeModule: {
      ...Object.fromEntries(eventNames.map((name) => [name, name])),
      ...Object.fromEntries(Object.keys(methods).map((name) => [name, createBridgeMethod(name)])),
      createClient: jest.fn(),
      destroyClient() {},
      addListener() {},
      removeListeners() {},
    },
    getCalls: (method: keyof typeof methods) => calls.filter((call) => call.method === method),
    /** Sets the outcomes of the next calls of `method`. Later calls behave normally. */
    scriptOutcomes(method: keyof typeof methods, ...outcomes: Outcome[]) {
      scriptedOutcomes.set(method, outcomes);
    },
    getListenerCount: () =>
      eventNames.reduce((count, name) => count + DeviceEventEmitter.listenerCount(name), 0),
  };
}
