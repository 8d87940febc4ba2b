import { BleError, type BleLink } from "@/domain/ports/bleTransport";
import type { Unit } from "./unit";
import { WaitScope } from "./waitScope";

const FRAME_INTERVAL_MS = 1000;

export interface Latencies {
  connectMs: number;
  discoveryMs: number;
  readMs: number;
  /** Until a write's promise resolves. The ack is independent of it and can arrive first. */
  writeMs: number;
  /** From the ack of a reset or shutdown until the unit drops the link. */
  disconnectMs: number;
}

interface LinkContext {
  unit: Unit;
  latencies: Latencies;
  /** iOS pairs at the first protected operation instead of in `ensureBond`. */
  pairsImplicitly: boolean;
  onWrite(bytes: Uint8Array): void;
  /** `isLoss` is false when the app closed the link. */
  onEnd(isLoss: boolean): void;
}

interface Monitor {
  onFrame(bytes: Uint8Array): void;
  onError(error: BleError): void;
}

/** One connection: the app's `BleLink`, plus the methods that the unit's side calls. */
export class Link implements BleLink {
  private readonly context: LinkContext;
  private readonly scope = new WaitScope();
  private readonly pairingWaiters: (() => void)[] = [];
  private monitor: Monitor | null = null;
  private frameTimer: ReturnType<typeof setInterval> | undefined;
  private isOpen = true;

  constructor(context: LinkContext) {
    this.context = context;
  }

  async discoverServices(): Promise<{ isStatusReadable: boolean }> {
    await this.scope.waitForDelay(this.context.latencies.discoveryMs);
    const { hasVendorService, isStatusReadable } = this.context.unit.behaviour;
    if (!hasVendorService) throw new BleError("incompatibleDevice");
    return { isStatusReadable };
  }

  async ensureBond(): Promise<void> {
    if (!this.context.pairsImplicitly) await this.waitForPairing();
  }

  async readStatus(): Promise<Uint8Array> {
    const { unit, latencies } = this.context;
    await this.scope.waitForDelay(latencies.readMs);
    if (!unit.behaviour.isStatusReadable) throw new BleError("operationFailed");
    await this.waitForPairing();
    if (!unit.behaviour.isSecure) throw new BleError("pairingRequired");
    return unit.createStatusFrame();
  }

  monitorStatus(onFrame: Monitor["onFrame"], onError: Monitor["onError"]): void {
    this.startMonitor({ onFrame, onError }).catch((error: BleError) => {
      if (this.isOpen) onError(error);
    });
  }

  async writeCommand(bytes: Uint8Array, signal: AbortSignal): Promise<void> {
    if (signal.aborted) throw new BleError("cancelled");
    const { behaviour } = this.context.unit;
    const { writeMode } = behaviour;
    if (this.isOpen) this.context.onWrite(bytes);
    await this.scope.waitForDelay(0);

    if (!behaviour.isSecure || behaviour.pairingState !== "paired") {
      throw new BleError("pairingRequired");
    }
    if (writeMode === "dropLink") {
      behaviour.writeMode = "normal";
      this.dropLink();
    }
    if (writeMode === "normal") {
      // A rejection means that the link ended first, which discards the command.
      this.deliverCommand(bytes).catch(() => {});
    }
    await this.waitForWriteResponse(writeMode === "stalled", signal);
  }

  async readRssi(): Promise<number | null> {
    await this.scope.waitForDelay(0);
    return this.context.unit.getRssi();
  }

  async readFirmware(): Promise<string | null> {
    await this.scope.waitForDelay(this.context.latencies.readMs);
    return this.context.unit.behaviour.firmwareRevision;
  }

  close(): void {
    this.endLink(false);
  }

  dropLink(): void {
    this.endLink(true);
  }

  isMonitored(): boolean {
    return this.monitor !== null;
  }

  sendFrame(bytes: Uint8Array = this.context.unit.createStatusFrame()): void {
    this.monitor?.onFrame(bytes);
  }

  reportSecurityError(): void {
    this.monitor?.onError(new BleError("pairingRequired"));
  }

  resumePairingWaiters(): void {
    for (const resume of this.pairingWaiters.splice(0)) resume();
  }

  private async waitForPairing(): Promise<void> {
    const { behaviour } = this.context.unit;
    await this.scope.waitForDelay(0);
    while (behaviour.pairingState === "pending") {
      await this.scope.waitForCallback((resume) => void this.pairingWaiters.push(resume));
    }
    if (behaviour.pairingState !== "paired") throw new BleError("pairingRequired");
  }

  private async waitForWriteResponse(isStalled: boolean, signal: AbortSignal): Promise<void> {
    const { writeMs } = this.context.latencies;
    await this.scope.waitForCallback((resolve) => {
      if (signal.aborted || (!isStalled && writeMs === 0)) return void resolve();
      const timer = isStalled ? undefined : setTimeout(resolve, writeMs);
      signal.addEventListener("abort", () => {
        clearTimeout(timer);
        resolve();
      });
      return () => clearTimeout(timer);
    });
    if (signal.aborted) throw new BleError("cancelled");
  }

  private async startMonitor(monitor: Monitor): Promise<void> {
    const { behaviour } = this.context.unit;
    await this.waitForPairing();
    if (!this.isOpen) return;
    // Without a readable characteristic, the subscription is the only protected operation.
    if (!behaviour.isSecure && !behaviour.isStatusReadable) throw new BleError("pairingRequired");
    this.monitor = monitor;
    this.frameTimer ??= setInterval(() => {
      if (behaviour.isStreaming) this.sendFrame();
    }, FRAME_INTERVAL_MS);
    this.sendFrame();
  }

  private async deliverCommand(bytes: Uint8Array): Promise<void> {
    const { unit, latencies } = this.context;
    await this.scope.waitForDelay(unit.behaviour.ackDelayMs);
    const effect = unit.handleCommand(bytes);
    if (effect === null) return;
    this.sendFrame();
    if (effect !== "reset" && effect !== "shutdown") return;
    try {
      await this.scope.waitForDelay(latencies.disconnectMs);
    } finally {
      // An acked operation takes effect even when the app disconnects first.
      if (effect === "reset") unit.restartFirmware();
      else unit.setPowered(false);
      this.dropLink();
    }
  }

  private endLink(isLoss: boolean): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.monitor = null;
    clearInterval(this.frameTimer);
    this.scope.cancelWaits(isLoss ? "linkLost" : "cancelled");
    this.context.onEnd(isLoss);
  }
}
