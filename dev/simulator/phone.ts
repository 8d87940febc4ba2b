import type { AdapterState } from "@/domain/ports/bleTransport";
import type {
  AppLifecycle,
  BluetoothPermissions,
  PermissionKind,
  PermissionStatus,
  SystemSettings,
  Unsubscribe,
} from "@/domain/ports/platform";

export type PermissionAnswer = "granted" | "denied" | "blocked";
export type SystemPage =
  "appSettings" | "bluetoothEnable" | "bluetoothSettings" | "locationSettings";

export interface PhoneState {
  /** Also selects the platform: `bluetooth` is iOS, and the other kinds are Android. */
  readonly permissionKind: PermissionKind;
  /** `undetermined` means not asked yet. While it is `blocked`, no request prompts. */
  permissionStatus: PermissionAnswer | "undetermined";
  /** What the user answers to each following permission prompt. */
  permissionAnswer: PermissionAnswer;
  adapterState: AdapterState;
  /** Whether the user accepts Android's prompt to turn Bluetooth on. */
  isEnableRequestAccepted: boolean;
  isLocationOn: boolean;
  isScanFailing: boolean;
  isForeground: boolean;
}

export const INITIAL_PHONE_STATE: PhoneState = {
  permissionKind: "nearbyDevices",
  permissionStatus: "granted",
  permissionAnswer: "granted",
  adapterState: "on",
  isEnableRequestAccepted: false,
  isLocationOn: true,
  isScanFailing: false,
  isForeground: true,
};

/** The operating system's side: permissions, the Bluetooth switch and the app lifecycle. */
export class Phone {
  state: Readonly<PhoneState>;
  permissionPromptCount = 0;
  readonly openedPages: SystemPage[] = [];
  readonly listeners = new Set<() => void>();

  constructor(state: PhoneState) {
    this.state = state;
  }

  updateState(changes: Partial<PhoneState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of [...this.listeners]) if (this.listeners.has(listener)) listener();
  }

  /** Calls `listener` each time that a state update changes the result of `getValue`. */
  observeValue<T>(getValue: () => T, listener: (value: T) => void): Unsubscribe {
    let lastValue = getValue();
    const handleUpdate = (): void => {
      if (getValue() === lastValue) return;
      lastValue = getValue();
      listener(lastValue);
    };
    this.listeners.add(handleUpdate);
    return () => void this.listeners.delete(handleUpdate);
  }

  isIos(): boolean {
    return this.state.permissionKind === "bluetooth";
  }

  /** Only iOS reports a missing permission as an adapter state. */
  getAdapterState(): AdapterState {
    const { permissionStatus, adapterState } = this.state;
    if (!this.isIos() || permissionStatus === "granted") return adapterState;
    return permissionStatus === "undetermined" ? "unknown" : "unauthorized";
  }

  /** iOS prompts once, at the first use of Bluetooth. */
  promptOnFirstUse(): void {
    if (this.isIos() && this.state.permissionStatus === "undetermined") this.promptForPermission();
  }

  createPermissions(): BluetoothPermissions {
    return {
      kind: this.state.permissionKind,
      checkPermission: async () => {
        if (this.isIos()) return "deferred";
        return this.state.permissionStatus === "granted" ? "granted" : "denied";
      },
      requestPermission: async () => {
        if (this.isIos()) return "deferred";
        const { permissionStatus } = this.state;
        const isFinal = permissionStatus === "granted" || permissionStatus === "blocked";
        return isFinal ? permissionStatus : this.promptForPermission();
      },
    };
  }

  createSystemSettings(): SystemSettings {
    const createAndroidAction = (page: SystemPage): (() => void) | null =>
      this.isIos() ? null : () => this.openPage(page);
    return {
      openAppSettings: () => this.openPage("appSettings"),
      requestBluetoothEnable: createAndroidAction("bluetoothEnable"),
      openBluetoothSettings: createAndroidAction("bluetoothSettings"),
      openLocationSettings: createAndroidAction("locationSettings"),
    };
  }

  createLifecycle(): AppLifecycle {
    const isForeground = (): boolean => this.state.isForeground;
    return {
      isForeground,
      observeForeground: (listener) => this.observeValue(isForeground, listener),
    };
  }

  /** A `blocked` answer is not stored, because Android also gives it for a dismissed dialog. */
  private promptForPermission(): PermissionStatus {
    const answer = this.state.permissionAnswer;
    this.permissionPromptCount += 1;
    this.updateState({ permissionStatus: answer === "granted" ? "granted" : "denied" });
    return answer;
  }

  private openPage(page: SystemPage): void {
    this.openedPages.push(page);
    if (page === "bluetoothEnable" && this.state.isEnableRequestAccepted) {
      this.updateState({ adapterState: "on" });
    }
  }
}
