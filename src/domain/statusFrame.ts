import { z } from "zod/v3";
import type { DeviceType } from "./device";
import {
  CAPABILITIES,
  type DeviceStatus,
  type GenericStatus,
  POWER_SOURCES,
  READING_NAMES,
  type ReadingName,
  type SacStatus,
} from "./status";
import {
  ACK_RESULT_CODES,
  CAPABILITY_MASKS,
  FLAG_MASKS,
  NOT_REPORTED_VALUES,
  SOURCE_CODES,
  STATUS_FRAME_LENGTH,
  STATUS_FRAME_VERSION,
} from "./vendorProfile";

export type AckResult = "ok" | "rejected" | "busy";

export interface StatusFrame {
  status: DeviceStatus;
  lastAckSeq: number;
  ackResult: AckResult;
}

export type FrameDecodeResult =
  { kind: "valid"; frame: StatusFrame } | { kind: "unsupportedVersion" } | { kind: "invalid" };

/** Readings in volts, °C and percent; undefined where the frame holds the not-reported value. */
type FrameReadings = Partial<Record<ReadingName, number>>;

interface FrameFields extends FrameReadings {
  sourceCode: number;
  flags: number;
  faultCode: number;
  capabilityBits: number;
}

const batterySchema = z.number().max(100);

const sacSchema = z.object({
  vin: z.number(),
  vout: z.number(),
  tempC: z.number(),
  batteryPct: batterySchema,
  source: z.enum(POWER_SOURCES),
});

const genericSchema = z.object({ batteryPct: batterySchema.optional() });

function scaleReading(name: ReadingName, rawValue: number, divisor: number): number | undefined {
  return rawValue === NOT_REPORTED_VALUES[name] ? undefined : rawValue / divisor;
}

function readFrameFields(view: DataView): FrameFields {
  return {
    vin: scaleReading("vin", view.getUint16(1, true), 10),
    vout: scaleReading("vout", view.getUint16(3, true), 10),
    tempC: scaleReading("tempC", view.getInt16(5, true), 10),
    batteryPct: scaleReading("batteryPct", view.getUint8(7), 1),
    sourceCode: view.getUint8(8),
    flags: view.getUint8(9),
    faultCode: view.getUint8(10),
    capabilityBits: view.getUint8(13),
  };
}

function isBitSet(bits: number, mask: number): boolean {
  return (bits & mask) !== 0;
}

function parseSacStatus(fields: FrameFields, receivedAt: number): SacStatus | null {
  const source = POWER_SOURCES.find((name) => SOURCE_CODES[name] === fields.sourceCode);
  const result = sacSchema.safeParse({ ...fields, source });
  if (!result.success) return null;
  return {
    type: "SAC",
    ...result.data,
    inverterOn: isBitSet(fields.flags, FLAG_MASKS.inverter),
    generatorOn: isBitSet(fields.flags, FLAG_MASKS.generator),
    fanOn: isBitSet(fields.flags, FLAG_MASKS.fan),
    alarmOn: isBitSet(fields.flags, FLAG_MASKS.alarm),
    faultCode: fields.faultCode,
    receivedAt,
  };
}

function parseGenericStatus(
  type: GenericStatus["type"],
  fields: FrameFields,
  receivedAt: number,
): GenericStatus | null {
  if (!genericSchema.safeParse(fields).success) return null;
  const readings: GenericStatus["readings"] = { powerOn: isBitSet(fields.flags, FLAG_MASKS.power) };
  for (const name of READING_NAMES) {
    if (fields[name] !== undefined) readings[name] = fields[name];
  }
  return {
    type,
    readings,
    capabilities: CAPABILITIES.filter((name) =>
      isBitSet(fields.capabilityBits, CAPABILITY_MASKS[name]),
    ),
    faultCode: fields.faultCode,
    receivedAt,
  };
}

/** An unknown `code` is a refusal, so that it can never be shown as a success. */
function decodeAckResult(code: number): AckResult {
  if (code === ACK_RESULT_CODES.ok) return "ok";
  return code === ACK_RESULT_CODES.busy ? "busy" : "rejected";
}

/** Decodes a status notification from a unit of `type`. Never throws. */
export function decodeStatusFrame(
  bytes: Uint8Array,
  type: DeviceType,
  receivedAt: number,
): FrameDecodeResult {
  // The version is checked before the length, because another version may have another length.
  if (bytes.length > 0 && bytes[0] !== STATUS_FRAME_VERSION) return { kind: "unsupportedVersion" };
  if (bytes.length !== STATUS_FRAME_LENGTH) return { kind: "invalid" };

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const fields = readFrameFields(view);
  const status =
    type === "SAC"
      ? parseSacStatus(fields, receivedAt)
      : parseGenericStatus(type, fields, receivedAt);
  if (status === null) return { kind: "invalid" };

  return {
    kind: "valid",
    frame: { status, lastAckSeq: view.getUint8(11), ackResult: decodeAckResult(view.getUint8(12)) },
  };
}
