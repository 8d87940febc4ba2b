import { decode, encode } from "base-64";

/** The Bluetooth specification's value for "RSSI is not available". */
const RSSI_UNAVAILABLE = 127;

export function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(decode(text), (character) => character.charCodeAt(0));
}

export function encodeBase64(bytes: Uint8Array): string {
  return encode(String.fromCharCode(...bytes));
}

export function parseRssi(rssi: number | null): number | null {
  return rssi === RSSI_UNAVAILABLE ? null : rssi;
}
