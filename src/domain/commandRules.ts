import type { Command } from "./command";
import { type DeviceStatus, getSource, getSwitchState } from "./status";

export function isOpSupported(status: DeviceStatus | null, op: Command["op"]): boolean {
  if (status === null) return false;
  if (status.type === "SAC") return op !== "power";
  return status.capabilities.some((capability) => capability === op);
}

export function isBlockedByStoppedGenerator(
  command: Command,
  status: DeviceStatus | null,
): boolean {
  return command.op === "source" && command.value === "GEN" && !getSwitchState(status, "generator");
}

/** Returns whether `status` shows the state that `command` requests. */
export function isCommandApplied(command: Command, status: DeviceStatus): boolean {
  switch (command.op) {
    case "source":
      return getSource(status) === command.value;
    case "reset":
    case "shutdown":
      return false;
    default:
      return getSwitchState(status, command.op) === command.value;
  }
}

export type ConfirmationReason =
  | "reset"
  | "shutdown"
  | "generatorSupplying"
  | "inverterSupplying"
  | "generatorStale"
  | "inverterStale";

/** Returns why `command` may cut power and must be confirmed, or null when one tap sends it. */
export function getConfirmationReason(
  command: Command,
  status: DeviceStatus,
  isStale: boolean,
): ConfirmationReason | null {
  if (command.op === "reset" || command.op === "shutdown") return command.op;
  if (command.op === "generator" && !command.value) {
    if (isStale) return "generatorStale";
    if (getSource(status) === "GEN") return "generatorSupplying";
  }
  if (command.op === "inverter" && !command.value) {
    if (isStale) return "inverterStale";
    if (getSource(status) === "SOLAR") return "inverterSupplying";
  }
  return null;
}
