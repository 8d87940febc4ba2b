import mitt, { type Emitter } from "mitt";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  allocateSeq,
  COMMAND_TIMEOUT_MS,
  type Command,
  type CommandOutcome,
  type CommandResult,
  encodeCommandFrame,
  getInitialSeq,
  type PendingCommand,
} from "@/domain/command";
import {
  isBlockedByStoppedGenerator,
  isCommandApplied,
  isOpSupported,
} from "@/domain/commandRules";
import { canAcceptCommand } from "@/domain/connection";
import { getBleErrorKind } from "@/domain/ports/bleTransport";
import type { StatusFrame } from "@/domain/statusFrame";
import type { ConnectionService } from "../connection/connectionService";
import type { StatusService } from "../connection/statusService";

export interface CommandState {
  pending: PendingCommand | null;
}

type CommandEvents = {
  sent: PendingCommand;
  /** Exactly one for each `sent`. */
  settled: CommandResult;
  /** The unit accepted a command after its `timeout` outcome. */
  lateAck: PendingCommand;
  generatorStopped: undefined;
};

/** Runs the command lifecycle. Screens go through the control service, which adds confirmations. */
export interface CommandService {
  store: StoreApi<CommandState>;
  events: Emitter<CommandEvents>;
  /** Returns whether the link, the unit and the single-command rule allow `command` now. */
  canSendCommand(command: Command): boolean;
  /** The only function that writes a command. A refused command is dropped, never queued. */
  sendCommand(command: Command): void;
}

interface Sequence {
  counter: number;
  lastAckSeq: number;
}

export function createCommandService({
  connection,
  status,
}: {
  connection: ConnectionService;
  status: StatusService;
}): CommandService {
  const store = createStore<CommandState>(() => ({ pending: null }));
  const events = mitt<CommandEvents>();
  const sequencesByDeviceId = new Map<string, Sequence>();
  /** Commands of the current link that timed out and can still be acked. */
  const timedOutCommandsBySeq = new Map<number, PendingCommand>();
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  /** The first outcome wins. */
  function settleCommand(command: PendingCommand, outcome: CommandOutcome): void {
    if (store.getState().pending !== command) return;
    clearTimeout(timeoutTimer);
    store.setState({ pending: null });
    events.emit("settled", { command, outcome });
  }

  function expectDisconnectAfter({ op }: Command): void {
    if (op === "reset" || op === "shutdown") connection.expectDisconnect(op);
  }

  function handleAck(command: PendingCommand, frame: StatusFrame): void {
    if (frame.ackResult === "ok") {
      settleCommand(command, {
        state: "acked",
        isApplied: isCommandApplied(command, frame.status),
      });
      expectDisconnectAfter(command);
    } else {
      settleCommand(command, { state: "rejected", isBusy: frame.ackResult === "busy" });
    }
  }

  function handleLateAck({ lastAckSeq, ackResult }: StatusFrame): void {
    const command = timedOutCommandsBySeq.get(lastAckSeq);
    timedOutCommandsBySeq.delete(lastAckSeq);
    if (command && ackResult === "ok") {
      events.emit("lateAck", command);
      expectDisconnectAfter(command);
    }
  }

  function writePendingCommand(command: PendingCommand): void {
    const abortController = new AbortController();
    let isWriteSettled = false;

    // The timer starts before the write, because the ack can arrive before the write resolves.
    timeoutTimer = setTimeout(() => {
      const isLinkUp = connection.store.getState().state === "ready";
      timedOutCommandsBySeq.set(command.seq, command);
      settleCommand(command, { state: isLinkUp ? "timeout" : "unknown" });
      if (isWriteSettled) return;
      // A write that is still queued could execute at any later time, unless its link ends.
      abortController.abort();
      connection.dropLink();
    }, COMMAND_TIMEOUT_MS);

    connection
      .writeCommand(
        encodeCommandFrame(command, command.seq, command.device.type),
        abortController.signal,
      )
      .catch((error: unknown) => {
        // After any other error the unit may have the bytes: its ack, the link or the timer decides.
        if (getBleErrorKind(error) === "pairingRequired")
          settleCommand(command, { state: "insecure" });
      })
      .finally(() => {
        isWriteSettled = true;
      });
  }

  function canSendCommand(command: Command): boolean {
    return (
      canAcceptCommand(connection.store.getState()) &&
      store.getState().pending === null &&
      isOpSupported(status.store.getState().status, command.op)
    );
  }

  function sendCommand(command: Command): void {
    const { device } = connection.store.getState();
    const sequence = device && sequencesByDeviceId.get(device.id);
    if (!sequence || !canSendCommand(command)) return;
    if (isBlockedByStoppedGenerator(command, status.store.getState().status)) {
      events.emit("generatorStopped");
      return;
    }

    const { seq, nextCounter } = allocateSeq(sequence.counter, sequence.lastAckSeq);
    sequence.counter = nextCounter;
    timedOutCommandsBySeq.delete(seq);

    const pending: PendingCommand = { ...command, seq, device, sentAt: Date.now() };
    store.setState({ pending });
    writePendingCommand(pending);
    events.emit("sent", pending);
  }

  connection.events.on("frame", ({ device, frame }) => {
    const counter = sequencesByDeviceId.get(device.id)?.counter ?? getInitialSeq(frame.lastAckSeq);
    sequencesByDeviceId.set(device.id, { counter, lastAckSeq: frame.lastAckSeq });
    const { pending } = store.getState();
    if (pending?.seq === frame.lastAckSeq) handleAck(pending, frame);
    else handleLateAck(frame);
  });
  connection.events.on("linkClosed", () => {
    timedOutCommandsBySeq.clear();
    const { pending } = store.getState();
    if (pending) settleCommand(pending, { state: "unknown" });
  });

  return { store, events, canSendCommand, sendCommand };
}
