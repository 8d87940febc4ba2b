import type { DeviceStatus } from "./status";

/** A dead output reads a few volts of induced or measurement noise, not exactly 0. */
const MIN_OUTPUT_VOLTS = 10;

export type Notice = "noOutput" | "generatorNotSupplying";

export function isOutputMissing(vout: number): boolean {
  return vout < MIN_OUTPUT_VOLTS;
}

/** Returns the most severe notice that a changeover's frame supports. */
export function getNotice(status: DeviceStatus | null): Notice | null {
  if (status?.type !== "SAC") return null;
  if (isOutputMissing(status.vout)) return "noOutput";
  if (status.generatorOn && status.source !== "GEN") return "generatorNotSupplying";
  return null;
}
