import type { Command, CommandOutcome } from "../command";
import { isCommandApplied } from "../commandRules";
import { type DeviceStatus, getReading, getSource, getSwitchState } from "../status";
import {
  detectControlChanges,
  detectFaultChanges,
  detectThresholdCrossings,
  type Transition,
} from "./changeDetection";
import { type HistoryEvent, MAX_EVENT_COUNT } from "./events";
import { addStatusToSamples, MAX_SAMPLE_INTERVAL_MS, MINUTE_MS } from "./samples";
import type { LinkRecord, UnitHistory } from "./unitHistory";

const SECOND_SAMPLE_COUNT = 310;
/** A longer silence on an open link is logged. It happens while the OS suspends the app. */
const MAX_UNLOGGED_SILENCE_MS = 15_000;

/** A command's input must precede the input of the frame that acked it. */
export type RecorderInput =
  | { kind: "frame"; status: DeviceStatus }
  | {
      kind: "command";
      at: number;
      command: Command;
      outcome: CommandOutcome | { state: "lateAck" };
    }
  | { kind: "linkClosed" }
  | { kind: "shutDown"; at: number };

function appendEvents(history: UnitHistory, events: readonly HistoryEvent[]): void {
  if (events.length > 0) history.events = [...history.events, ...events].slice(-MAX_EVENT_COUNT);
}

function createConnectedEvent(status: DeviceStatus): HistoryEvent {
  return {
    kind: "connected",
    at: status.receivedAt,
    source: getSource(status),
    isPowerOn: getSwitchState(status, "power"),
    vout: getReading(status, "vout"),
  };
}

function recordFrame(history: UnitHistory, status: DeviceStatus): void {
  const previous = history.lastStatus;
  const wasLinkOpen = history.link !== null;
  const link: LinkRecord = history.link ?? { acceptedCommands: new Map(), faultRaisedAt: null };
  // Negative after the clock was set back.
  const elapsedMs = status.receivedAt - (previous?.receivedAt ?? status.receivedAt);
  const isContinuous = wasLinkOpen && Math.abs(elapsedMs) <= MAX_SAMPLE_INTERVAL_MS;
  const followsGap = !wasLinkOpen || elapsedMs > MAX_UNLOGGED_SILENCE_MS;
  const foundSince = followsGap ? previous?.receivedAt : undefined;
  const transition: Transition = { previous, status, foundSince };

  if (!isContinuous) link.faultRaisedAt = null;
  if (foundSince !== undefined) {
    appendEvents(history, [{ kind: "gap", at: status.receivedAt, since: foundSince, wasLinkOpen }]);
  }
  const controlChanges = detectControlChanges(transition, link);
  // After a gap, a found change already marks the start of the connection.
  if (!wasLinkOpen && controlChanges.length === 0) {
    appendEvents(history, [createConnectedEvent(status)]);
  }
  appendEvents(history, controlChanges);
  appendEvents(history, detectFaultChanges(transition, link));
  appendEvents(history, detectThresholdCrossings(transition, history.alertLevels));

  addStatusToSamples(history.minuteSamples, status, MINUTE_MS, isContinuous);
  addStatusToSamples(history.secondSamples, status, 1000, isContinuous);
  if (history.secondSamples.length > SECOND_SAMPLE_COUNT) history.secondSamples.shift();
  history.lastStatus = status;
  history.link = link;
}

function recordCommand(
  history: UnitHistory,
  { at, command, outcome }: Extract<RecorderInput, { kind: "command" }>,
): void {
  if (outcome.state === "acked" || outcome.state === "lateAck") {
    history.link?.acceptedCommands.set(command.op, { command, at });
  }
  // The ack's frame logs this command as a change from this phone, so one row tells both.
  const isLoggedAsChange =
    outcome.state === "acked" &&
    outcome.isApplied &&
    history.lastStatus !== null &&
    !isCommandApplied(command, history.lastStatus);
  if (isLoggedAsChange) return;

  const isBusy = outcome.state === "rejected" && outcome.isBusy;
  appendEvents(history, [
    { kind: "command", at, command, outcome: isBusy ? "busy" : outcome.state },
  ]);
}

/** Applies `input` to `history` in place. */
export function recordInput(history: UnitHistory, input: RecorderInput): void {
  switch (input.kind) {
    case "frame":
      recordFrame(history, input.status);
      break;
    case "command":
      recordCommand(history, input);
      break;
    case "linkClosed":
      history.link = null;
      break;
    case "shutDown":
      appendEvents(history, [input]);
      break;
  }
}
