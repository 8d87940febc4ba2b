/** The example frames of docs/protocol.md, with the values that the page states for them. */

export const parseHex = (hex) =>
  Uint8Array.from(hex.split(" "), (byte) => Number.parseInt(byte, 16));

const SAMPLE_STATUS = {
  vin: 229.4,
  vout: 228.9,
  tempC: 41.2,
  batteryPct: 87,
  source: "SOLAR",
  inverterOn: true,
  generatorOn: false,
  fanOn: true,
  alarmOn: false,
  faultCode: 0,
};

export const SAMPLE_FRAME_HEX = "01 F6 08 F1 08 9C 01 57 01 05 00 00 00 00";
export const GRID_COMMAND_HEX = "80 10 00";
export const GRID_ACK_FRAME_HEX = "01 16 09 0E 09 9C 01 57 00 05 00 80 00 00";

export const STATUS_EXAMPLES = [
  { hex: SAMPLE_FRAME_HEX, type: "SAC", status: SAMPLE_STATUS, lastAckSeq: 0, ackResult: "ok" },
  {
    hex: GRID_ACK_FRAME_HEX,
    type: "SAC",
    status: { ...SAMPLE_STATUS, vin: 232.6, vout: 231.8, source: "GRID" },
    lastAckSeq: 128,
    ackResult: "ok",
  },
  {
    hex: "01 D4 08 C1 08 7B 02 12 02 0E 0C 81 02 00",
    type: "SAC",
    status: {
      vin: 226,
      vout: 224.1,
      tempC: 63.5,
      batteryPct: 18,
      source: "GEN",
      inverterOn: false,
      generatorOn: true,
      fanOn: true,
      alarmOn: true,
      faultCode: 12,
    },
    lastAckSeq: 129,
    ackResult: "busy",
  },
  {
    hex: "01 00 00 00 00 C9 FF 64 03 00 00 82 01 00",
    type: "SAC",
    status: {
      ...SAMPLE_STATUS,
      vin: 0,
      vout: 0,
      tempC: -5.5,
      batteryPct: 100,
      source: "HOUSE",
      inverterOn: false,
      fanOn: false,
    },
    lastAckSeq: 130,
    ackResult: "rejected",
  },
  {
    hex: "01 E1 08 FD 08 80 01 48 00 01 00 00 00 07",
    type: "AESB",
    status: {
      readings: { vin: 227.3, vout: 230.1, tempC: 38.4, batteryPct: 72, powerOn: true },
      capabilities: ["power", "reset", "shutdown"],
      faultCode: 0,
    },
    lastAckSeq: 0,
    ackResult: "ok",
  },
  {
    hex: "01 0C 09 FF FF FF 7F FF 00 01 00 00 00 01",
    type: "SAPS",
    status: { readings: { vin: 231.6, powerOn: true }, capabilities: ["power"], faultCode: 0 },
    lastAckSeq: 0,
    ackResult: "ok",
  },
];

export const INVALID_SAC_EXAMPLES = [
  { hex: "01 F6 08 F1 08 9C 01 57 01 05 00 00 00", kind: "invalid" },
  { hex: "02 F6 08 F1 08 9C 01 57 01 05 00 00 00 00", kind: "unsupportedVersion" },
  { hex: "01 F6 08 F1 08 9C 01 57 04 05 00 00 00 00", kind: "invalid" },
  { hex: "01 F6 08 F1 08 9C 01 65 01 05 00 00 00 00", kind: "invalid" },
  { hex: "01 FF FF F1 08 9C 01 57 01 05 00 00 00 00", kind: "invalid" },
];

export const COMMAND_EXAMPLES = [
  { hex: GRID_COMMAND_HEX, type: "SAC", seq: 128, command: { op: "source", value: "GRID" } },
  { hex: "81 11 00", type: "SAC", seq: 129, command: { op: "inverter", value: false } },
  { hex: "82 12 01", type: "SAC", seq: 130, command: { op: "generator", value: true } },
  { hex: "83 13 01", type: "SAC", seq: 131, command: { op: "fan", value: true } },
  { hex: "84 14 00", type: "SAC", seq: 132, command: { op: "alarm", value: false } },
  { hex: "85 11 01", type: "AESB", seq: 133, command: { op: "power", value: true } },
  { hex: "86 15 00", type: "SAPS", seq: 134, command: { op: "power", value: false } },
  { hex: "FF F0 00", type: "SAC", seq: 255, command: { op: "reset" } },
  { hex: "01 F1 A5", type: "SAC", seq: 1, command: { op: "shutdown" } },
];

/** Each advertising structure starts with its length and its type. */
export const ADVERTISING_EXAMPLE = {
  serviceListHex: "11 07 19 C9 5C 8F F6 DB CC 85 E4 42 DE 3D 01 00 43 58",
  manufacturerDataHex: "03 FF 01 00",
};
