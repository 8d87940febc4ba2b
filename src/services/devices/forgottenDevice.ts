import type { ConnectionService } from "../connection/connectionService";
import type { DeviceService } from "./deviceService";

/**
 * Returns a function that tells whether the user has forgotten `deviceId` since opening it. Its
 * next frame would otherwise store again what Forget has just deleted.
 */
export function trackForgottenDevice(
  connection: ConnectionService,
  devices: DeviceService,
): (deviceId: string) => boolean {
  let forgottenDeviceId: string | null = null;

  devices.events.on("forgotten", ({ deviceId }) => {
    if (connection.store.getState().device?.id === deviceId) forgottenDeviceId = deviceId;
  });
  devices.events.on("remembered", ({ deviceId }) => {
    if (deviceId === forgottenDeviceId) forgottenDeviceId = null;
  });
  connection.store.subscribe(({ state }) => {
    if (state === "connecting") forgottenDeviceId = null;
  });

  return (deviceId) => deviceId === forgottenDeviceId;
}
