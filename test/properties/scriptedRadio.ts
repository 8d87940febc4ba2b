import {
  type AdapterState,
  BleError,
  type BleErrorKind,
  type BleLink,
  type BleTransport,
  type ConnectOptions,
} from "@/domain/ports/bleTransport";
import type { FrameDefect, ScriptedUnit } from "./scriptedUnit";

export const STAGES = ["connect", "discovery", "bond", "read", "subscribe", "firstFrame"] as const;
export type Stage = (typeof STAGES)[number];
export type Outcome = "ok" | "pending" | BleErrorKind;

/**
 * `queued`: the write stays in the platform's queue, even after an abort, until its link ends.
 * `unanswered` and `operationFailed`: the unit has the bytes, but the write never resolves.
 */
export type WriteMode = "ok" | "queued" | "unanswered" | "operationFailed" | "pairingRequired";

export interface ScriptedWrite {
  link: ScriptedLink;
  bytes: number[];
  state: "queued" | "received" | "executed" | "refused";
}

export interface ScriptedLink {
  unit: ScriptedUnit;
  state: "connecting" | "open" | "lost" | "closed";
  isStatusReadable: boolean;
  isBonded: boolean;
  hasPassedProtectedOperation: boolean;
  hasSecurityError: boolean;
  options: ConnectOptions;
  monitor?: { onFrame(bytes: Uint8Array): void; onError(error: BleError): void };
}

/** Each method is called before the app learns of the event. */
export interface RadioObserver {
  handleConnect(link: ScriptedLink): void;
  handleWrite(write: ScriptedWrite): void;
  handleValidFrame(link: ScriptedLink): void;
}

interface Operation {
  link: ScriptedLink;
  stage: Stage | "write";
  settle(outcome: Exclude<Outcome, "pending">): void;
}

/**
 * A transport without timers, in which an action decides when and how each operation ends. Unlike
 * the simulator it delivers frames after a disconnect and executes writes after their abort.
 */
export class ScriptedRadio implements BleTransport {
  readonly links: ScriptedLink[] = [];
  readonly writes: ScriptedWrite[] = [];
  readonly adapterListeners = new Set<(state: AdapterState) => void>();
  outcomes: Partial<Record<Stage, Outcome>> = {};
  writeMode: WriteMode = "ok";
  isStatusReadable = true;
  isAdapterOn = true;
  scanCount = 0;
  observer?: RadioObserver;
  private readonly operations = new Set<Operation>();

  constructor(readonly units: ScriptedUnit[]) {}

  observeAdapterState(listener: (state: AdapterState) => void) {
    this.adapterListeners.add(listener);
    listener("on");
    return () => void this.adapterListeners.delete(listener);
  }

  startScan() {
    this.scanCount += 1;
    return () => {
      this.scanCount -= 1;
    };
  }

  async connect(deviceId: string, options: ConnectOptions) {
    const link: ScriptedLink = {
      unit: this.units.find(({ device }) => device.id === deviceId),
      state: "connecting",
      isStatusReadable: this.isStatusReadable,
      isBonded: false,
      hasPassedProtectedOperation: false,
      hasSecurityError: false,
      options,
    };
    this.observer?.handleConnect(link);
    this.links.push(link);
    options.signal.addEventListener("abort", () => {
      if (link.state === "connecting") this.endLink(link, "closed");
    });
    try {
      if (!this.isAdapterOn) throw new BleError("bluetoothOff");
      await this.runStage(link, "connect", { state: "open" });
    } catch (error) {
      link.state = "closed";
      throw error;
    }
    return this.createBleLink(link);
  }

  /** Also settles the operations that are pending in `stage`. */
  setOutcome(stage: Stage, outcome: Outcome) {
    this.outcomes[stage] = outcome;
    if (outcome === "pending") return;
    for (const operation of [...this.operations]) {
      if (operation.stage === stage) operation.settle(outcome);
    }
  }

  /** A frame that was already on its way still reaches the monitor of a lost or closed link. */
  sendFrame(link: ScriptedLink | undefined, defect: FrameDefect | null = null) {
    if (!link?.monitor) return;
    const bytes = link.unit.createFrame(defect);
    if (!link.isStatusReadable) link.hasPassedProtectedOperation = true;
    if (defect === null && link.state !== "closed") this.observer?.handleValidFrame(link);
    link.monitor.onFrame(bytes);
  }

  failMonitor(link: ScriptedLink | undefined, kind: BleErrorKind) {
    if (link?.state !== "open" || !link.monitor) return;
    link.hasSecurityError ||= kind === "pairingRequired";
    link.monitor.onError(new BleError(kind));
  }

  dropLink(link: ScriptedLink | undefined) {
    if (link?.state !== "open") return;
    this.endLink(link, "lost");
    link.options.onLinkLoss();
  }

  private endLink(link: ScriptedLink, state: "lost" | "closed") {
    link.state = state;
    for (const operation of [...this.operations]) {
      if (operation.link === link) operation.settle(state === "lost" ? "linkLost" : "cancelled");
    }
  }

  private runOperation(
    link: ScriptedLink,
    stage: Operation["stage"],
    outcome: Outcome,
    changes = {},
  ) {
    return new Promise<void>((resolve, reject) => {
      const operation: Operation = {
        link,
        stage,
        settle: (result) => {
          this.operations.delete(operation);
          link.hasSecurityError ||= result === "pairingRequired";
          if (result !== "ok") return reject(new BleError(result));
          Object.assign(link, changes);
          resolve();
        },
      };
      this.operations.add(operation);
      if (link.state === "lost" || link.state === "closed") operation.settle("linkLost");
      else if (outcome !== "pending") operation.settle(outcome);
    });
  }

  /** Applies `changes` to `link` when the stage succeeds. */
  private runStage(link: ScriptedLink, stage: Stage, changes: Partial<ScriptedLink> = {}) {
    return this.runOperation(link, stage, this.outcomes[stage] ?? "ok", changes);
  }

  private writeCommand(link: ScriptedLink, bytes: Uint8Array) {
    const mode = this.writeMode;
    const write: ScriptedWrite = { link, bytes: [...bytes], state: "received" };
    if (mode === "queued") write.state = "queued";
    if (mode === "pairingRequired") write.state = "refused";
    this.observer?.handleWrite(write);
    this.writes.push(write);
    link.unit.lastWrittenSeq = bytes[0];
    return this.runOperation(
      link,
      "write",
      mode === "queued" || mode === "unanswered" ? "pending" : mode,
    );
  }

  private createBleLink(link: ScriptedLink): BleLink {
    return {
      discoverServices: () =>
        this.runStage(link, "discovery").then(() => ({ isStatusReadable: link.isStatusReadable })),
      ensureBond: () => this.runStage(link, "bond", { isBonded: true }),
      readStatus: () =>
        this.runStage(link, "read", { hasPassedProtectedOperation: true }).then(() =>
          link.unit.createFrame(null),
        ),
      monitorStatus: (onFrame, onError) => {
        this.runStage(link, "subscribe", { monitor: { onFrame, onError } })
          .then(() => this.runStage(link, "firstFrame"))
          .then(
            () => this.sendFrame(link),
            (error) => link.state === "open" && onError(error),
          );
      },
      writeCommand: (bytes) => this.writeCommand(link, bytes),
      readRssi: async () => -60,
      readFirmware: async () => null,
      close: () => this.endLink(link, "closed"),
    };
  }
}
