import type { Command } from "../command";
import { isCommandApplied } from "../commandRules";
import { type DeviceStatus, getReading, getSource, getSwitchState, SWITCH_NAMES } from "../status";
import { ALERT_READINGS, type AlertLevels, getAlertLevel } from "./alerts";
import type { HistoryEvent } from "./events";
import type { LinkRecord } from "./unitHistory";

/** How long after its ack a command still explains a change: a generator takes time to start. */
const ATTRIBUTION_WINDOW_MS = 120_000;

export interface Transition {
  /** Null for a unit's first frame. */
  previous: DeviceStatus | null;
  status: DeviceStatus;
  /** The time of `previous` when a gap separates it from `status`. */
  foundSince: number | undefined;
}

function getObservation({ previous, status, foundSince }: Transition): {
  at: number;
  foundSince?: number;
  wasPresent?: boolean;
} {
  const at = status.receivedAt;
  return previous === null ? { at, wasPresent: true } : { at, foundSince };
}

/** Returns whether an accepted command explains the change of `op`. A command explains only one. */
function consumeAcceptedCommand(
  link: LinkRecord,
  op: Command["op"],
  status: DeviceStatus,
): boolean {
  const accepted = link.acceptedCommands.get(op);
  link.acceptedCommands.delete(op);
  return (
    accepted !== undefined &&
    isCommandApplied(accepted.command, status) &&
    Math.abs(status.receivedAt - accepted.at) <= ATTRIBUTION_WINDOW_MS
  );
}

/** Consumes the entries of `link.acceptedCommands` that explain a change. */
export function detectControlChanges(transition: Transition, link: LinkRecord): HistoryEvent[] {
  const { previous, status, foundSince } = transition;
  const at = status.receivedAt;
  const events: HistoryEvent[] = [];

  for (const name of SWITCH_NAMES) {
    const value = getSwitchState(status, name);
    if (value === null || getSwitchState(previous, name) !== !value) continue;
    const isFromPhone = consumeAcceptedCommand(link, name, status);
    events.push({ kind: "switch", at, foundSince, isFromPhone, name, value });
  }

  const value = getSource(status);
  const previousSource = getSource(previous);
  if (value !== null && previousSource !== null && value !== previousSource) {
    const isFromPhone = consumeAcceptedCommand(link, "source", status);
    events.push({ kind: "source", at, foundSince, isFromPhone, value, previous: previousSource });
  }
  return events;
}

/** Updates `link.faultRaisedAt`. */
export function detectFaultChanges(transition: Transition, link: LinkRecord): HistoryEvent[] {
  const { previous, status, foundSince } = transition;
  const { receivedAt: at, faultCode: code } = status;
  const previousCode = previous?.faultCode ?? 0;
  const events: HistoryEvent[] = [];
  if (code === previousCode) return events;

  if (previousCode !== 0) {
    const durationMs = link.faultRaisedAt === null ? null : at - link.faultRaisedAt;
    events.push({ kind: "faultCleared", at, foundSince, code: previousCode, durationMs });
  }
  if (code !== 0) {
    events.push({
      kind: "faultRaised",
      ...getObservation(transition),
      code,
      source: getSource(status),
    });
  }
  link.faultRaisedAt = previous !== null && foundSince === undefined ? at : null;
  return events;
}

/** Updates `levels`. */
export function detectThresholdCrossings(
  transition: Transition,
  levels: AlertLevels,
): HistoryEvent[] {
  const { status } = transition;
  const events: HistoryEvent[] = [];
  for (const reading of ALERT_READINGS) {
    const previous = levels[reading];
    const level = getAlertLevel(reading, status, previous);
    const value = getReading(status, reading);
    if (level === previous || value === null) continue;
    levels[reading] = level;
    events.push({
      kind: "threshold",
      ...getObservation(transition),
      reading,
      level,
      previous,
      value,
    });
  }
  return events;
}
