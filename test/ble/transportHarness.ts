import type { BleTransport } from "@/domain/ports/bleTransport";
import { IS_ANDROID } from "../platform";
import { installFakeNativeModules } from "./fakes/fakeNativeModules";

export const DEVICE_ID = IS_ANDROID ? "C4:DE:E2:19:4F:2A" : "6F1B2C3D-1A2B-4C5D-8E9F-0A1B2C3D4F2A";

/** Long enough for a chain of native calls, and shorter than any timer of the app. */
export const SETTLE_MS = 50;

/** Each platform's tests are registered only in that platform's Jest project. */
export const describeOnAndroid = IS_ANDROID ? describe : () => {};
export const describeOnIos = IS_ANDROID ? () => {} : describe;

/** Returns the real transport on fake native modules, with one unit in range. */
export function createBlePlxHarness(options?: Parameters<typeof installFakeNativeModules>[0]) {
  const fakes = installFakeNativeModules(options);
  // Loaded here, because ble-plx reads `NativeModules.BlePlx` on import.
  const { createBlePlxTransport } = require("@/infrastructure/ble/blePlxTransport");
  const transport: BleTransport = createBlePlxTransport();
  return { ...fakes, transport, peripheral: fakes.radio.addPeripheral(DEVICE_ID) };
}

/** Returns a record of the promise's outcome, which updates when it settles. */
export function trackPromise<T>(promise: Promise<T>) {
  const outcome: { value?: T; errorKind?: string; isSettled: boolean } = { isSettled: false };
  promise.then(
    (value) => Object.assign(outcome, { value, isSettled: true }),
    (error) => Object.assign(outcome, { errorKind: error.kind ?? String(error), isSettled: true }),
  );
  return outcome;
}

export async function settlePromise<T>(promise: Promise<T>) {
  const outcome = trackPromise(promise);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return outcome;
}

export function startConnect(transport: BleTransport) {
  const controller = new AbortController();
  const onLinkLoss = jest.fn();
  const outcome = trackPromise(
    transport.connect(DEVICE_ID, { signal: controller.signal, onLinkLoss }),
  );
  return { controller, onLinkLoss, outcome };
}

export async function openLink(transport: BleTransport) {
  const { controller, onLinkLoss, outcome } = startConnect(transport);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  await settlePromise(outcome.value.discoverServices());
  return { link: outcome.value, controller, onLinkLoss };
}

export async function openMonitoredLink(transport: BleTransport) {
  const connection = await openLink(transport);
  const frames: number[][] = [];
  const onError = jest.fn();
  connection.link.monitorStatus((bytes) => frames.push([...bytes]), onError);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return { ...connection, frames, onError };
}

export function writeFanCommand(link, signal = new AbortController().signal) {
  return link.writeCommand(Uint8Array.of(0x80, 0x13, 0x01), signal);
}
