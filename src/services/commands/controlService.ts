import { createStore, type StoreApi } from "zustand/vanilla";
import type { Command } from "@/domain/command";
import { type ConfirmationReason, getConfirmationReason } from "@/domain/commandRules";
import { canAcceptCommand } from "@/domain/connection";
import type { AppLifecycle } from "@/domain/ports/platform";
import type { ConnectionService } from "../connection/connectionService";
import type { StatusService } from "../connection/statusService";
import type { CommandService } from "./commandService";

export interface Confirmation {
  command: Command;
  reason: ConfirmationReason;
  /** Only a shutdown reaches `hold`. */
  step: "confirm" | "hold";
}

export interface ControlState {
  confirmation: Confirmation | null;
}

/** Turns taps into commands, with a confirmation before each one that may cut power. */
export interface ControlService {
  store: StoreApi<ControlState>;
  requestCommand(command: Command): void;
  confirmCommand(): void;
  completeShutdownHold(): void;
  cancelConfirmation(): void;
  dispose(): void;
}

interface ControlDependencies {
  commands: CommandService;
  connection: ConnectionService;
  status: StatusService;
  lifecycle: AppLifecycle;
}

export function createControlService({
  commands,
  connection,
  status,
  lifecycle,
}: ControlDependencies): ControlService {
  const store = createStore<ControlState>(() => ({ confirmation: null }));

  function cancelConfirmation(): void {
    store.setState({ confirmation: null });
  }

  function sendCommand(command: Command): void {
    commands.sendCommand(command);
    cancelConfirmation();
  }

  // A confirmation holds for one uninterrupted link and foreground period only.
  connection.store.subscribe((state) => {
    if (!canAcceptCommand(state)) cancelConfirmation();
  });
  const unsubscribeFromLifecycle = lifecycle.observeForeground(cancelConfirmation);

  return {
    store,
    cancelConfirmation,
    dispose: unsubscribeFromLifecycle,
    requestCommand(command) {
      const { status: deviceStatus, isStale } = status.store.getState();
      if (deviceStatus === null || !commands.canSendCommand(command)) return;
      const reason = getConfirmationReason(command, deviceStatus, isStale);
      if (reason === null) sendCommand(command);
      else store.setState({ confirmation: { command, reason, step: "confirm" } });
    },
    confirmCommand() {
      const { confirmation } = store.getState();
      if (confirmation === null) return;
      if (confirmation.command.op === "shutdown")
        store.setState({ confirmation: { ...confirmation, step: "hold" } });
      else sendCommand(confirmation.command);
    },
    completeShutdownHold() {
      const { confirmation } = store.getState();
      if (confirmation?.step === "hold") sendCommand(confirmation.command);
    },
  };
}
