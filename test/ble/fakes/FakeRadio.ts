import { DeviceEventEmitter } from "react-native";
import { IS_ANDROID } from "../../platform";
import { FakePeripheral } from "./FakePeripheral";
import {
  createNativeError,
  LINK_LOSS_ERROR,
  type NativeErrorFields,
  serializeNativeError,
} from "./nativeError";

const ADVERTISING_INTERVAL_MS = 200;
const FRAME_INTERVAL_MS = 1000;
const CONNECT_LATENCY_MS = 10;

export interface Transaction {
  deviceId: string;
  isMonitor: boolean;
  timer?: ReturnType<typeof setInterval>;
  reject(error: Error): void;
}

export function encodeBase64(value: number[] | string) {
  return Buffer.from(value).toString("base64");
}

/** The state behind the fake native module, and the events that a test can cause in it. */
export class FakeRadio {
  state = "PoweredOn";
  readonly peripherals = new Map<string, FakePeripheral>();
  readonly connectedIds = new Set<string>();
  readonly pendingConnects = new Map<string, (error: NativeErrorFields) => void>();
  readonly transactions = new Map<string, Transaction>();
  /** One entry for each running scan. Android stops only the last one. */
  readonly scanTimers: ReturnType<typeof setInterval>[] = [];
  /** How long iOS takes to confirm a disconnect. */
  disconnectLatencyMs = 5;
  /** Ids for which Android's `isDeviceConnected` is still true although the link is down. */
  readonly staleConnectedIds = new Set<string>();

  addPeripheral(id: string, fields: Partial<FakePeripheral> = {}) {
    const peripheral = Object.assign(new FakePeripheral(id), fields);
    this.peripherals.set(id, peripheral);
    return peripheral;
  }

  setState(state: string) {
    this.state = state;
    DeviceEventEmitter.emit("StateChangeEvent", state);
    if (state === "PoweredOn") return;
    const error = { errorCode: IS_ANDROID ? 201 : 102 };
    if (this.scanTimers.length > 0) this.failScan({ errorCode: 102 });
    for (const failConnect of this.pendingConnects.values()) failConnect(error);
    for (const id of this.connectedIds) this.dropLink(id, error);
  }

  startScan(isFiltered: boolean) {
    const sendAdvertisements = () => {
      for (const peripheral of this.peripherals.values()) {
        const { id, localName, manufacturerData, rssi } = peripheral;
        const isListed = peripheral.advertisesService || !isFiltered;
        if (!isListed || !peripheral.isAdvertising || this.connectedIds.has(id)) continue;
        this.sendAdvertisement({ id, localName, manufacturerData, rssi });
      }
    };
    this.scanTimers.push(setInterval(sendAdvertisements, ADVERTISING_INTERVAL_MS));
  }

  stopScan() {
    clearInterval(this.scanTimers.pop());
  }

  failScan(error: NativeErrorFields) {
    this.stopScan();
    DeviceEventEmitter.emit("ScanEvent", [serializeNativeError(error), null]);
  }

  sendAdvertisement({ id, name = null, localName = null, manufacturerData = null, rssi = -60 }) {
    const encodedData = manufacturerData && encodeBase64(manufacturerData);
    const device = { id, name, localName, rssi, manufacturerData: encodedData };
    DeviceEventEmitter.emit("ScanEvent", [null, device]);
  }

  connect(id: string, timeoutMs: number) {
    return new Promise((resolve, reject) => {
      const finishAttempt = () => {
        clearInterval(pollTimer);
        clearTimeout(timeoutTimer);
        this.pendingConnects.delete(id);
      };
      const failAttempt = (error: NativeErrorFields) => {
        finishAttempt();
        reject(createNativeError(error));
        this.sendDisconnectEvent(id);
      };
      const pollTimer = setInterval(() => {
        if (!this.peripherals.get(id)?.isConnectable) return;
        finishAttempt();
        this.connectedIds.add(id);
        resolve({ id });
      }, CONNECT_LATENCY_MS);
      const hasTimeout = IS_ANDROID || Number.isInteger(timeoutMs);
      const timeoutTimer = hasTimeout
        ? setTimeout(failAttempt, timeoutMs, { errorCode: IS_ANDROID ? 2 : 3 })
        : undefined;
      this.pendingConnects.set(id, failAttempt);
    });
  }

  startMonitor(transactionId: string, transaction: Transaction) {
    const peripheral = this.peripherals.get(transaction.deviceId);
    transaction.timer = setInterval(() => {
      if (peripheral.isStreaming)
        this.sendNotification(transactionId, peripheral.createStatusFrame());
    }, FRAME_INTERVAL_MS);
    this.sendNotification(transactionId, peripheral.createStatusFrame());
  }

  getMonitorIds(deviceId: string) {
    return [...this.transactions]
      .filter(([, transaction]) => transaction.isMonitor && transaction.deviceId === deviceId)
      .map(([transactionId]) => transactionId);
  }

  sendFrame(deviceId: string, bytes = this.peripherals.get(deviceId).createStatusFrame()) {
    for (const id of this.getMonitorIds(deviceId)) this.sendNotification(id, bytes);
  }

  sendNotification(transactionId: string, bytes: number[]) {
    DeviceEventEmitter.emit("ReadEvent", [null, { value: encodeBase64(bytes) }, transactionId]);
  }

  sendMonitorErrorEvent(transactionId: string, error: NativeErrorFields) {
    DeviceEventEmitter.emit("ReadEvent", [serializeNativeError(error), null, transactionId]);
  }

  sendDisconnectEvent(id: string) {
    DeviceEventEmitter.emit("DisconnectionEvent", [null, { id }]);
  }

  /** iOS sends a monitor's error as an event, and then rejects its promise as cancelled. */
  failTransaction(transactionId: string, error: NativeErrorFields) {
    const transaction = this.transactions.get(transactionId);
    if (!transaction) return;
    this.transactions.delete(transactionId);
    clearInterval(transaction.timer);
    const isEvent = transaction.isMonitor && !IS_ANDROID && error.errorCode !== 2;
    if (isEvent) this.sendMonitorErrorEvent(transactionId, error);
    transaction.reject(createNativeError(isEvent ? { errorCode: 2 } : error));
  }

  dropLink(id: string, error: NativeErrorFields = LINK_LOSS_ERROR) {
    if (!this.connectedIds.delete(id)) return;
    for (const [transactionId, { deviceId }] of this.transactions) {
      if (deviceId === id) this.failTransaction(transactionId, error);
    }
    this.sendDisconnectEvent(id);
  }
}
