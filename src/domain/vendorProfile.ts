/** Constants that must match the firmware. docs/protocol.md describes each one. */

export const SERVICE_UUID = "58430001-3dde-42e4-85cc-dbf68f5cc919";
export const STATUS_CHARACTERISTIC_UUID = "58430002-3dde-42e4-85cc-dbf68f5cc919";
export const COMMAND_CHARACTERISTIC_UUID = "58430003-3dde-42e4-85cc-dbf68f5cc919";

export const DEVICE_INFORMATION_SERVICE_UUID = "0000180a-0000-1000-8000-00805f9b34fb";
export const FIRMWARE_REVISION_CHARACTERISTIC_UUID = "00002a26-0000-1000-8000-00805f9b34fb";

/** Set to 2 for firmware whose manufacturer data starts with a company identifier. */
export const TYPE_BYTE_INDEX = 0;
export const TYPE_BYTES = { SAC: 0x01, AESB: 0x02, SAPS: 0x03 } as const;

export const STATUS_FRAME_VERSION = 1;
export const STATUS_FRAME_LENGTH = 14;

export const SOURCE_CODES = { GRID: 0, SOLAR: 1, GEN: 2, HOUSE: 3 } as const;
export const FLAG_MASKS = {
  inverter: 0x01,
  generator: 0x02,
  fan: 0x04,
  alarm: 0x08,
  power: 0x01,
} as const;
export const CAPABILITY_MASKS = { power: 0x01, reset: 0x02, shutdown: 0x04 } as const;
export const ACK_RESULT_CODES = { ok: 0, busy: 2 } as const;

/** Raw values with which an AESB or SAPS marks a reading as not reported. */
export const NOT_REPORTED_VALUES = {
  vin: 0xffff,
  vout: 0xffff,
  tempC: 0x7fff,
  batteryPct: 0xff,
} as const;

export const OP_CODES = {
  source: 0x10,
  inverter: 0x11,
  generator: 0x12,
  fan: 0x13,
  alarm: 0x14,
  power: 0x15,
  reset: 0xf0,
  shutdown: 0xf1,
} as const;

export const RESET_VALUE = 0x00;
export const SHUTDOWN_VALUE = 0xa5;
