export type Unsubscribe = () => void;

/** What the OS asks for: Android 12+, older Android and iOS, in that order. */
export type PermissionKind = "nearbyDevices" | "location" | "bluetooth";

/** `deferred` (iOS): the first use of the transport prompts, and its adapter state is the answer. */
export type PermissionStatus = "granted" | "denied" | "blocked" | "deferred";

export interface BluetoothPermissions {
  kind: PermissionKind;
  /** Never prompts. Only a request can tell `blocked` from `denied`. */
  checkPermission(): Promise<Exclude<PermissionStatus, "blocked">>;
  requestPermission(): Promise<PermissionStatus>;
}

/** These calls report no outcome: it arrives as an adapter state or a return to the foreground. */
export interface SystemSettings {
  openAppSettings(): void;
  /** Null on iOS, which offers no such prompt or page to an app. */
  requestBluetoothEnable: (() => void) | null;
  openBluetoothSettings: (() => void) | null;
  openLocationSettings: (() => void) | null;
}

export interface AppLifecycle {
  /** The transient iOS `inactive` state counts as foreground. */
  isForeground(): boolean;
  /** Reports changes only. */
  observeForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type HapticKind = "tap" | "success" | "error";

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}

export interface WakeLock {
  setScreenAwake(isAwake: boolean): void;
}
