import {
  type AdapterState,
  type Advertisement,
  BleError,
  type BleErrorKind,
  type BleLink,
  type BleTransport,
  type ConnectOptions,
  LINK_TIMEOUT_MS,
} from "@/domain/ports/bleTransport";
import type { Unsubscribe } from "@/domain/ports/platform";
import { type Latencies, Link } from "./link";
import type { Phone } from "./phone";
import type { Unit } from "./unit";
import { WaitScope } from "./waitScope";

const ADVERTISING_INTERVAL_MS = 200;

interface Scan {
  onAdvertisement(advertisement: Advertisement): void;
  onError(error: BleError): void;
  stopScan(): void;
}

interface DeviceLog {
  connectAttemptCount: number;
  writtenFrames: number[][];
}

/** The radio between the simulated phone and its units. */
export class Transport implements BleTransport {
  readonly units = new Map<string, Unit>();
  readonly links = new Map<string, Link>();
  readonly scans = new Set<Scan>();
  readonly pendingConnects = new Set<WaitScope>();
  readonly latencies: Latencies;
  scanStartCount = 0;
  private readonly logs = new Map<string, DeviceLog>();
  private readonly phone: Phone;

  constructor(phone: Phone, latencies: Latencies) {
    this.phone = phone;
    this.latencies = latencies;
  }

  observeAdapterState(listener: (state: AdapterState) => void): Unsubscribe {
    this.phone.promptOnFirstUse();
    let shouldReportInitialState = true;
    const unsubscribe = this.phone.observeValue(
      () => this.phone.getAdapterState(),
      (state) => {
        shouldReportInitialState = false;
        listener(state);
      },
    );
    void Promise.resolve().then(() => {
      if (shouldReportInitialState) listener(this.phone.getAdapterState());
    });
    return () => {
      shouldReportInitialState = false;
      unsubscribe();
    };
  }

  startScan(onAdvertisement: Scan["onAdvertisement"], onError: Scan["onError"]): Unsubscribe {
    this.phone.promptOnFirstUse();
    const stopScan = (): void => {
      clearInterval(timer);
      this.scans.delete(scan);
    };
    const scan = { onAdvertisement, onError, stopScan };
    const timer = setInterval(() => this.deliverAdvertisements(scan), ADVERTISING_INTERVAL_MS);
    this.scans.add(scan);
    this.scanStartCount += 1;
    void Promise.resolve().then(() => this.deliverAdvertisements(scan));
    return stopScan;
  }

  async connect(deviceId: string, { signal, onLinkLoss }: ConnectOptions): Promise<BleLink> {
    if (signal.aborted) throw new BleError("cancelled");
    this.phone.promptOnFirstUse();
    this.getLog(deviceId).connectAttemptCount += 1;
    const radioError = this.getRadioError();
    if (radioError) throw new BleError(radioError);

    const scope = new WaitScope();
    const handleAbort = (): void => scope.cancelWaits("cancelled");
    const timer = setTimeout(() => scope.cancelWaits("timeout"), LINK_TIMEOUT_MS);
    signal.addEventListener("abort", handleAbort);
    this.pendingConnects.add(scope);
    try {
      if (this.units.get(deviceId)?.behaviour.isConnectionAllowed === false) {
        throw new BleError("connectFailed");
      }
      await scope.waitForDelay(this.latencies.connectMs);
      // Like a real central, the attempt stays pending and succeeds when the unit comes back.
      for (;;) {
        const unit = this.units.get(deviceId);
        if (unit && this.isAdvertising(unit) && !unit.behaviour.isHeldByAnotherPhone) {
          return this.openLink(unit, onLinkLoss);
        }
        await scope.waitForDelay(ADVERTISING_INTERVAL_MS);
      }
    } finally {
      clearTimeout(timer);
      signal.removeEventListener("abort", handleAbort);
      this.pendingConnects.delete(scope);
    }
  }

  /** A log outlives its unit, so that it stays readable after `removeDevice`. */
  getLog(deviceId: string): DeviceLog {
    const log = this.logs.get(deviceId) ?? { connectAttemptCount: 0, writtenFrames: [] };
    this.logs.set(deviceId, log);
    return log;
  }

  /** Ends the scans, connect attempts and links that the phone's state no longer allows. */
  applyPhoneState(): void {
    for (const scan of [...this.scans]) this.failScanIfBlocked(scan);
    const radioError = this.getRadioError();
    if (radioError === null) return;
    for (const scope of this.pendingConnects) scope.cancelWaits(radioError);
    for (const link of [...this.links.values()]) link.dropLink();
  }

  private isAdvertising(unit: Unit): boolean {
    return unit.isPowered && !this.links.has(unit.device.id);
  }

  private getRadioError(): BleErrorKind | null {
    const { permissionStatus, adapterState } = this.phone.state;
    if (permissionStatus !== "granted" || adapterState === "unauthorized") return "unauthorized";
    return adapterState === "on" ? null : "bluetoothOff";
  }

  private getScanError(): BleErrorKind | null {
    const { isLocationOn, isScanFailing } = this.phone.state;
    if (isScanFailing) return "scanFailed";
    return isLocationOn ? null : "locationOff";
  }

  private failScanIfBlocked(scan: Scan): void {
    const kind = this.getRadioError() ?? this.getScanError();
    if (kind === null || !this.scans.has(scan)) return;
    scan.stopScan();
    scan.onError(new BleError(kind));
  }

  private deliverAdvertisements(scan: Scan): void {
    this.failScanIfBlocked(scan);
    for (const unit of this.units.values()) {
      if (!this.scans.has(scan)) return;
      if (this.isAdvertising(unit) && unit.device.advertisesService !== false) {
        scan.onAdvertisement(unit.createAdvertisement());
      }
    }
  }

  private openLink(unit: Unit, onLinkLoss: () => void): Link {
    if (unit.behaviour.pairingState === "lost") throw new BleError("pairingLost");
    const { id } = unit.device;
    const link = new Link({
      unit,
      latencies: this.latencies,
      pairsImplicitly: this.phone.isIos(),
      onWrite: (bytes) => this.getLog(id).writtenFrames.push([...bytes]),
      onEnd: (isLoss) => {
        this.links.delete(id);
        if (isLoss) onLinkLoss();
      },
    });
    this.links.set(id, link);
    return link;
  }
}
