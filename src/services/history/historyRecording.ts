import type { Command, PendingCommand } from "@/domain/command";
import type { RecorderInput } from "@/domain/history/recorder";
import type { AppLifecycle, Unsubscribe } from "@/domain/ports/platform";
import type { CommandService } from "../commands/commandService";
import type { ConnectionService } from "../connection/connectionService";
import type { DeviceService } from "../devices/deviceService";
import { trackForgottenDevice } from "../devices/forgottenDevice";
import type { ToastService } from "../toastService";
import type { HistoryService } from "./historyService";

/** A save is one write, plus one removal when a page has expired. */
const SAVE_INTERVAL_MS = 60_000;
const FIRST_SAVE_DELAY_MS = 10_000;

interface RecordingDependencies {
  history: HistoryService;
  connection: ConnectionService;
  /** Its frame listener precedes this one, so an outcome is recorded before the frame with its ack. */
  commands: CommandService;
  devices: DeviceService;
  lifecycle: AppLifecycle;
  toasts: ToastService;
}

function getCommand({ seq, device, sentAt, ...command }: PendingCommand): Command {
  return command;
}

/** Feeds `history` and decides when it saves. Frames drive the saves, so no timer outlives a link. */
export function attachHistoryRecording({
  history,
  connection,
  commands,
  devices,
  lifecycle,
  toasts,
}: RecordingDependencies): Unsubscribe {
  /** On the monotonic clock. Null until a link has delivered a frame. */
  let nextSaveAtMs: number | null = null;
  const isForgotten = trackForgottenDevice(connection, devices);

  function recordInput(deviceId: string, input: RecorderInput): void {
    if (isForgotten(deviceId)) return;
    try {
      history.recordInput(deviceId, input);
    } catch {
      // The emitters are synchronous: an exception would abort the link's handling of the frame.
      history.store.setState({ hasSaveFailed: true });
    }
  }

  function recordCommand(
    pending: PendingCommand,
    outcome: Extract<RecorderInput, { kind: "command" }>["outcome"],
  ): void {
    const command = getCommand(pending);
    recordInput(pending.device.id, { kind: "command", at: Date.now(), command, outcome });
  }

  async function notifyOnFailure(deletion: Promise<boolean>): Promise<void> {
    if (!(await deletion)) toasts.showToast({ kind: "saveFailed" });
  }

  connection.events.on("frame", ({ device, frame }) => {
    recordInput(device.id, { kind: "frame", status: frame.status });
    const nowMs = performance.now();
    nextSaveAtMs ??= nowMs + FIRST_SAVE_DELAY_MS;
    if (nowMs < nextSaveAtMs) return;
    nextSaveAtMs = nowMs + SAVE_INTERVAL_MS;
    void history.syncHistory();
  });
  connection.events.on("linkClosed", ({ device }) => {
    if (nextSaveAtMs === null) return;
    nextSaveAtMs = null;
    recordInput(device.id, { kind: "linkClosed" });
    void history.syncHistory();
  });
  connection.events.on("shutDown", ({ device }) => {
    recordInput(device.id, { kind: "shutDown", at: Date.now() });
    void history.syncHistory();
  });
  commands.events.on("settled", ({ command, outcome }) => recordCommand(command, outcome));
  commands.events.on("lateAck", (command) => recordCommand(command, { state: "lateAck" }));
  devices.events.on("forgotten", ({ deviceId }) =>
    notifyOnFailure(history.deleteHistory(deviceId)),
  );
  devices.events.on("allForgotten", () => notifyOnFailure(history.deleteAllHistory()));

  return lifecycle.observeForeground((isForeground) => {
    if (!isForeground) void history.syncHistory();
  });
}
