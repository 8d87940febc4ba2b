import type { HapticKind, Haptics } from "@/domain/ports/platform";
import type { ConnectionService } from "../connection/connectionService";
import type { SettingsService } from "../settingsService";
import type { ToastService } from "../toastService";
import type { CommandService } from "./commandService";

interface CommandFeedbackDependencies {
  commands: CommandService;
  connection: ConnectionService;
  haptics: Haptics;
  settings: SettingsService;
  toasts: ToastService;
}

/** Gives each command its haptics and its toast. */
export function attachCommandFeedback({
  commands,
  connection,
  haptics,
  settings,
  toasts,
}: CommandFeedbackDependencies): void {
  function playHaptic(kind: HapticKind): void {
    if (settings.store.getState().haptics) haptics.playHaptic(kind);
  }

  commands.events.on("sent", () => {
    // The previous command's success must not be read as this one's.
    toasts.hideToast();
    playHaptic("tap");
  });
  commands.events.on("settled", (result) => {
    playHaptic(result.outcome.state === "acked" ? "success" : "error");
    toasts.showToast({ kind: "commandResult", ...result });
  });
  commands.events.on("generatorStopped", () => {
    playHaptic("error");
    toasts.showToast({ kind: "generatorStopped" });
  });
  connection.events.on("shutDown", () => toasts.showToast({ kind: "deviceShutDown" }));
  connection.events.on("shutdownUnconfirmed", () => {
    playHaptic("error");
    toasts.showToast({ kind: "shutdownUnconfirmed" });
  });
}
