import { Platform } from "react-native";
import { BleErrorCode, BleError as NativeError } from "react-native-ble-plx";
import { BleError, type BleErrorKind } from "@/domain/ports/bleTransport";

// Errors are classified by `errorCode` first, because a status has a different meaning under each
// code: ATT 8 is "insufficient authorization" under 402 and "supervision timeout" under 201.

/** Insufficient authentication, authorization, encryption key size and encryption. */
const ATT_SECURITY_STATUSES: readonly unknown[] = [5, 8, 12, 15];
const ANDROID_GATT_ERROR: number = 133;
const ANDROID_AUTHENTICATION_FAILURE: number = 137;
/** `CBError.peerRemovedPairingInformation`, which some iOS versions report as an ATT status. */
const IOS_PEER_REMOVED_PAIRING: number = 14;
/** The disconnect reasons "authentication failure" and "key missing", which Android reports as ATT statuses. */
const ANDROID_KEY_FAILURE_REASONS: readonly unknown[] = [5, 6];

type KindsByCode = Partial<Record<BleErrorCode, BleErrorKind>>;

const ADAPTER_ERROR_KINDS: KindsByCode = {
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.BluetoothResetting]: "bluetoothOff",
  [BleErrorCode.BluetoothUnauthorized]: "unauthorized",
};

const SCAN_ERROR_KINDS: KindsByCode = {
  ...ADAPTER_ERROR_KINDS,
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

const CONNECT_ERROR_KINDS: KindsByCode = {
  ...ADAPTER_ERROR_KINDS,
  [BleErrorCode.OperationTimedOut]: "timeout",
  // Android reports its timeout as a cancel. A real cancel has already rejected by its signal.
  [BleErrorCode.OperationCancelled]: "timeout",
};

const LINK_ERROR_KINDS: KindsByCode = {
  [BleErrorCode.BluetoothPoweredOff]: "linkLost",
  [BleErrorCode.BluetoothResetting]: "linkLost",
  [BleErrorCode.DeviceDisconnected]: "linkLost",
  [BleErrorCode.DeviceNotConnected]: "linkLost",
  [BleErrorCode.BluetoothUnauthorized]: "unauthorized",
  [BleErrorCode.ServiceNotFound]: "incompatibleDevice",
  [BleErrorCode.CharacteristicNotFound]: "incompatibleDevice",
};

const PROTECTED_OPERATION_CODES = [
  BleErrorCode.CharacteristicWriteFailed,
  BleErrorCode.CharacteristicReadFailed,
  BleErrorCode.CharacteristicNotifyChangeFailed,
];

function isPairingLost({ errorCode, iosErrorCode, attErrorCode }: NativeError): boolean {
  if (iosErrorCode === IOS_PEER_REMOVED_PAIRING) return true;
  if (errorCode === BleErrorCode.DeviceDisconnected) {
    return Platform.OS === "android" && ANDROID_KEY_FAILURE_REASONS.includes(attErrorCode);
  }
  return (
    errorCode === BleErrorCode.DeviceConnectionFailed && attErrorCode === IOS_PEER_REMOVED_PAIRING
  );
}

function isPairingRequired({ errorCode, attErrorCode, androidErrorCode }: NativeError): boolean {
  // Android drops the cause of a failed subscription, so a lack of security cannot be ruled out.
  if (Platform.OS === "android" && errorCode === BleErrorCode.CharacteristicNotifyChangeFailed) {
    return true;
  }
  return (
    PROTECTED_OPERATION_CODES.includes(errorCode) &&
    (ATT_SECURITY_STATUSES.includes(attErrorCode) ||
      androidErrorCode === ANDROID_AUTHENTICATION_FAILURE)
  );
}

function mapError(cause: unknown, kinds: KindsByCode, defaultKind: BleErrorKind): BleError {
  if (cause instanceof BleError) return cause;
  if (!(cause instanceof NativeError)) return new BleError(defaultKind, { cause });
  if (isPairingLost(cause)) return new BleError("pairingLost", { cause });
  if (isPairingRequired(cause)) return new BleError("pairingRequired", { cause });
  return new BleError(kinds[cause.errorCode] ?? defaultKind, { cause });
}

export function mapScanError(cause: unknown): BleError {
  return mapError(cause, SCAN_ERROR_KINDS, "scanFailed");
}

export function mapConnectError(cause: unknown): BleError {
  return mapError(cause, CONNECT_ERROR_KINDS, "connectFailed");
}

export function mapLinkError(cause: unknown): BleError {
  return mapError(cause, LINK_ERROR_KINDS, "operationFailed");
}

/** Returns why a failed Android connect is worth a retry, or null when it is not. */
export function getTransientCause(error: unknown): "gattError" | "teardownPending" | null {
  if (!(error instanceof NativeError)) return null;
  if (error.androidErrorCode === ANDROID_GATT_ERROR) return "gattError";
  // Android confirms a disconnect before performing it. Until then a connect fails with 203, or
  // with 205 from the `cancelDeviceConnection` call that `connectToDevice` makes first.
  const isTeardownPending =
    error.errorCode === BleErrorCode.DeviceAlreadyConnected ||
    error.errorCode === BleErrorCode.DeviceNotConnected;
  return isTeardownPending ? "teardownPending" : null;
}
