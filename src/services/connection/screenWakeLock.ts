import type { WakeLock } from "@/domain/ports/platform";
import type { SettingsService } from "../settingsService";
import type { ConnectionService } from "./connectionService";

interface WakeLockDependencies {
  connection: ConnectionService;
  settings: SettingsService;
  wakeLock: WakeLock;
}

/** Applies the `keepScreenOn` setting while a link is up or being restored. */
export function keepScreenOnWhileConnected({
  connection,
  settings,
  wakeLock,
}: WakeLockDependencies): void {
  let isAwake = false;

  function updateWakeLock(): void {
    const { state } = connection.store.getState();
    const shouldBeAwake =
      settings.store.getState().keepScreenOn && (state === "ready" || state === "reconnecting");
    if (shouldBeAwake === isAwake) return;
    isAwake = shouldBeAwake;
    wakeLock.setScreenAwake(isAwake);
  }

  connection.store.subscribe(updateWakeLock);
  settings.store.subscribe(updateWakeLock);
}
