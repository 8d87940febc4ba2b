import type { DeviceIdentity } from "@/domain/device";
import { Firmware } from "../../dev/simulator/firmware";
import { encodeStatusFrame, type UnitStatus } from "../../dev/simulator/frameEncoder";
import type { ScriptedWrite } from "./scriptedRadio";

const FRAME_DEFECTS = {
  short: (bytes: Uint8Array) => bytes.slice(0, 13),
  long: (bytes: Uint8Array) => Uint8Array.of(...bytes, 0),
  version: (bytes: Uint8Array) => bytes.with(0, 2),
  battery: (bytes: Uint8Array) => bytes.with(7, 101),
};

export type FrameDefect = keyof typeof FRAME_DEFECTS;

/** A unit whose state changes only when an action says so. */
export class ScriptedUnit {
  status: UnitStatus;
  /** The write that `status.lastAckSeq` answers, or null when another phone sent that command. */
  ackedWrite: ScriptedWrite | null = null;
  lastWrittenSeq = 0;

  constructor(
    readonly device: DeviceIdentity,
    lastAckSeq: number,
  ) {
    this.status = { ...new Firmware(device.type).status, lastAckSeq };
  }

  /** `status` is replaced, never mutated, so that the oracle can keep the one that a frame held. */
  updateStatus(changes: Partial<UnitStatus>) {
    this.status = { ...this.status, ...changes };
  }

  recordAck(lastAckSeq: number, ackResult: number, write: ScriptedWrite | null) {
    this.updateStatus({ lastAckSeq, ackResult });
    this.ackedWrite = write;
  }

  /** `vin` changes in every frame, so that no two frames look alike. */
  createFrame(defect: FrameDefect | null) {
    const { readings } = this.status;
    this.updateStatus({ readings: { ...readings, vin: Math.floor(readings.vin ?? 0) + 1 } });
    const bytes = encodeStatusFrame(this.status);
    return defect ? FRAME_DEFECTS[defect](bytes) : bytes;
  }
}
