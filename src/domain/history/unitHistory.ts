import type { Command } from "../command";
import type { DeviceStatus } from "../status";
import { type AlertLevels, NORMAL_ALERT_LEVELS } from "./alerts";
import type { HistoryEvent } from "./events";
import type { Sample } from "./samples";

/** What is known about the open link. It is never stored, so a relaunch always follows a gap. */
export interface LinkRecord {
  /** Acked commands whose effect no frame has shown yet. */
  acceptedCommands: Map<Command["op"], { command: Command; at: number }>;
  /** Null unless the current fault has been observed since its start. */
  faultRaisedAt: number | null;
}

/** One unit's history. The recorder mutates it; only `events` is replaced on change. */
export interface UnitHistory {
  lastStatus: DeviceStatus | null;
  alertLevels: AlertLevels;
  /** In recording order. */
  events: readonly HistoryEvent[];
  minuteSamples: Sample[];
  /** The last five minutes, in memory only. */
  secondSamples: Sample[];
  link: LinkRecord | null;
}

export function createUnitHistory(): UnitHistory {
  return {
    lastStatus: null,
    alertLevels: { ...NORMAL_ALERT_LEVELS },
    events: [],
    minuteSamples: [],
    secondSamples: [],
    link: null,
  };
}
