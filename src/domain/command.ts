import type { DeviceIdentity, DeviceType } from "./device";
import type { PowerSource, SwitchName } from "./status";
import { OP_CODES, RESET_VALUE, SHUTDOWN_VALUE, SOURCE_CODES } from "./vendorProfile";

export const COMMAND_TIMEOUT_MS = 3000;
export const SHUTDOWN_HOLD_MS = 2000;

const MAX_SEQ = 255;
const INITIAL_SEQ_OFFSET = 128;

/** Operations after which the unit drops the link. */
export type SystemOp = "reset" | "shutdown";

/** `value` is the requested state, never a toggle. */
export type Command =
  | { op: "source"; value: PowerSource }
  | { op: SwitchName; value: boolean }
  | { op: "reset" }
  | { op: "shutdown" };

export type PendingCommand = Command & {
  seq: number;
  device: DeviceIdentity;
  /** Epoch milliseconds. */
  sentAt: number;
};

export type CommandOutcome =
  /** `isApplied` is false when the ack's frame does not show the requested state yet. */
  | { state: "acked"; isApplied: boolean }
  | { state: "rejected"; isBusy: boolean }
  | { state: "timeout" }
  /** The link ended before an ack: the unit may or may not have executed the command. */
  | { state: "unknown" }
  /** The platform refused the write with a security error. */
  | { state: "insecure" };

export interface CommandResult {
  command: PendingCommand;
  outcome: CommandOutcome;
}

function encodeCommandValue(command: Command): number {
  switch (command.op) {
    case "source":
      return SOURCE_CODES[command.value];
    case "reset":
      return RESET_VALUE;
    case "shutdown":
      return SHUTDOWN_VALUE;
    default:
      return command.value ? 1 : 0;
  }
}

export function encodeCommandFrame(command: Command, seq: number, type: DeviceType): Uint8Array {
  // The power switch of an AESB is its inverter.
  const op = command.op === "power" && type === "AESB" ? "inverter" : command.op;
  return Uint8Array.of(seq, OP_CODES[op], encodeCommandValue(command));
}

function addToSeq(seq: number, offset: number): number {
  return ((seq + offset - 1) % MAX_SEQ) + 1;
}

/** Returns a device's first seq, far from the acks of commands that another phone sent earlier. */
export function getInitialSeq(firstLastAckSeq: number): number {
  return (firstLastAckSeq + INITIAL_SEQ_OFFSET) % (MAX_SEQ + 1) || 1;
}

/**
 * Takes a seq in 1..255 from `counter`. Every frame repeats `lastAckSeq`, so that value is skipped:
 * the next periodic frame would otherwise look like the ack.
 */
export function allocateSeq(
  counter: number,
  lastAckSeq: number,
): { seq: number; nextCounter: number } {
  const seq = counter === lastAckSeq ? addToSeq(counter, 1) : counter;
  return { seq, nextCounter: addToSeq(seq, 1) };
}
