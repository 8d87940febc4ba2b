import { z } from "zod/v3";
import { DEVICE_TYPES, type RememberedDevice } from "@/domain/device";
import { timestampSchema } from "@/domain/timestamp";

/** Stored records stay unparsed, so that a save writes a damaged one back unchanged. */
export type DeviceRecords = unknown[];

const deviceSchema = z
  .object({
    id: z.string().min(1),
    type: z.enum(DEVICE_TYPES),
    advertisedName: z.string(),
    nickname: z.string().nullable(),
    lastConnected: timestampSchema,
    pairingKeyRef: z.string().nullable(),
  })
  .passthrough();

function parseDeviceRecord(record: unknown): RememberedDevice | undefined {
  return deviceSchema.safeParse(record).data;
}

export function parseDeviceRecords(records: DeviceRecords): Map<string, RememberedDevice> {
  const devices = records.flatMap((record) => parseDeviceRecord(record) ?? []);
  return new Map(devices.map((device) => [device.id, device]));
}

/** Receives undefined for a device that is not remembered. Returning undefined removes the record. */
export type DeviceUpdate = (device: RememberedDevice | undefined) => RememberedDevice | undefined;

export function updateDeviceRecord(
  records: DeviceRecords,
  deviceId: string,
  update: DeviceUpdate,
): DeviceRecords {
  const otherRecords = records.filter((record) => parseDeviceRecord(record)?.id !== deviceId);
  const device = update(parseDeviceRecords(records).get(deviceId));
  return device ? [...otherRecords, device] : otherRecords;
}
