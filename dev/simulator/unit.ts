import type { Advertisement } from "@/domain/ports/bleTransport";
import { applyReadingDrift, applyRssiDrift } from "./drift";
import { type CommandEffect, type Family, Firmware } from "./firmware";
import { encodeStatusFrame } from "./frameEncoder";

const RESTART_MS = 3000;
const FAMILIES_BY_TYPE_BYTE: Record<number, Family> = { 1: "SAC", 2: "AESB", 3: "SAPS" };

export interface DeviceOptions {
  id: string;
  name: string | null;
  manufacturerData: number[] | null;
  rssi: number;
  /** False for an unrelated device, which the scan's service filter hides. Defaults to true. */
  advertisesService?: boolean;
}

/** `silent` ignores commands while periodic frames continue. */
export type AckMode = "ok" | "rejected" | "busy" | "silent";

/**
 * `stalled`: a write neither reaches the unit nor settles until it is aborted or the link ends.
 * `dropLink`: the next write ends the link without an ack, then the mode returns to `normal`.
 */
export type WriteMode = "normal" | "stalled" | "dropLink";

/**
 * `pending`: protected operations wait until the state becomes `paired` or `refused`.
 * `lost`: the unit has erased its bond, so a connect attempt fails with `pairingLost`.
 */
export type PairingState = "paired" | "pending" | "refused" | "lost";

export interface UnitBehaviour {
  rssi: number;
  ackMode: AckMode;
  ackDelayMs: number;
  writeMode: WriteMode;
  pairingState: PairingState;
  firmwareRevision: string | null;
  isStreaming: boolean;
  isSecure: boolean;
  isConnectionAllowed: boolean;
  isHeldByAnotherPhone: boolean;
  isStatusReadable: boolean;
  hasVendorService: boolean;
  isDrifting: boolean;
}

/** One peripheral: its firmware, its power state and the failures injected into it. */
export class Unit {
  readonly device: DeviceOptions;
  readonly firmware: Firmware;
  readonly behaviour: UnitBehaviour;
  isPowered = true;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(device: DeviceOptions) {
    this.device = device;
    this.firmware = new Firmware(FAMILIES_BY_TYPE_BYTE[device.manufacturerData?.[0] ?? 0] ?? "SAC");
    this.behaviour = {
      rssi: device.rssi,
      ackMode: "ok",
      ackDelayMs: 0,
      writeMode: "normal",
      pairingState: "paired",
      firmwareRevision: "1.4.2",
      isStreaming: true,
      isSecure: true,
      isConnectionAllowed: true,
      isHeldByAnotherPhone: false,
      isStatusReadable: true,
      hasVendorService: true,
      isDrifting: false,
    };
  }

  getRssi(): number {
    const { rssi, isDrifting } = this.behaviour;
    return isDrifting ? applyRssiDrift(this.device.id, rssi) : rssi;
  }

  createAdvertisement(): Advertisement {
    const { id, name, manufacturerData } = this.device;
    return {
      id,
      localName: name,
      cachedName: name,
      manufacturerData: manufacturerData && Uint8Array.from(manufacturerData),
      rssi: this.getRssi(),
    };
  }

  createStatusFrame(): Uint8Array {
    const { status } = this.firmware;
    if (!this.behaviour.isDrifting) return encodeStatusFrame(status);
    const readings = applyReadingDrift(this.device.id, status.readings);
    return encodeStatusFrame({ ...status, readings });
  }

  /** Executes `bytes` and records the ack. Returns null when the unit ignores the command. */
  handleCommand(bytes: Uint8Array): CommandEffect | null {
    const { ackMode } = this.behaviour;
    if (ackMode === "silent" || bytes.length !== 3) return null;
    const [seq = 0, op = 0, value = 0] = bytes;
    const effect = ackMode === "ok" ? this.firmware.executeCommand(op, value) : "rejected";
    const refusalCode = ackMode === "busy" ? 2 : 1;
    this.firmware.status.lastAckSeq = seq;
    this.firmware.status.ackResult = effect === "rejected" ? refusalCode : 0;
    return effect;
  }

  setPowered(isPowered: boolean): void {
    clearTimeout(this.restartTimer);
    this.isPowered = isPowered;
    if (!isPowered) this.firmware.clearVolatileState();
  }

  restartFirmware(): void {
    this.setPowered(false);
    this.restartTimer = setTimeout(() => this.setPowered(true), RESTART_MS);
  }
}
