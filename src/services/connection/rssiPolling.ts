import type { AppLifecycle } from "@/domain/ports/platform";
import type { CommandService } from "../commands/commandService";
import type { ConnectionService } from "./connectionService";

const RSSI_POLL_INTERVAL_MS = 3000;

interface RssiPollingDependencies {
  connection: ConnectionService;
  commands: CommandService;
  lifecycle: AppLifecycle;
}

/** Android queues RSSI reads with writes, so a poll never runs beside a command or another poll. */
export function pollRssiWhileReady({
  connection,
  commands,
  lifecycle,
}: RssiPollingDependencies): void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function startPolling(): void {
    let isReading = false;

    async function pollRssi(): Promise<void> {
      if (isReading || !lifecycle.isForeground() || commands.store.getState().pending) return;
      isReading = true;
      await connection.refreshRssi();
      isReading = false;
    }

    timer = setInterval(pollRssi, RSSI_POLL_INTERVAL_MS);
    // After a reconnect, or at launch, no advertisement has supplied a value.
    if (connection.store.getState().rssi === null) void pollRssi();
  }

  connection.store.subscribe(({ state }, previous) => {
    if (state === previous.state) return;
    clearInterval(timer);
    if (state === "ready") startPolling();
  });
}
