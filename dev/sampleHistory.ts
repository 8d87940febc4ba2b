import type { DeviceIdentity, RememberedDevice } from "@/domain/device";
import type { KeyValueStorage } from "@/domain/ports/storage";
import { DEVICES_KEY } from "@/services/devices/deviceService";
import { loadHistoryRepository } from "@/services/history/historyRepository";
import { serializeStoredValue } from "@/services/storage/storedValue";
import { generateChangeoverInputs, generatePumpInputs } from "./sampleHistoryInputs";

export const SHOP_UNIT: DeviceIdentity = {
  id: "C4:7F:51:A2:4F:2A",
  type: "SAC",
  advertisedName: "SAC-200",
};

/** No scenario has this unit in range. */
const BOREHOLE: DeviceIdentity = {
  id: "C4:7F:51:A2:3C:61",
  type: "SAPS",
  advertisedName: "SAPS-3HP",
};

const SAMPLE_UNITS = [
  { device: SHOP_UNIT, nickname: "Shop unit", generateInputs: generateChangeoverInputs },
  { device: BOREHOLE, nickname: "Borehole", generateInputs: generatePumpInputs },
];

/** Stores two remembered units and their history, through the app's recorder, if `storage` is empty. */
export async function seedSampleHistory(storage: KeyValueStorage): Promise<void> {
  if ((await storage.listKeys()).length > 0) return;

  const now = Date.now();
  const repository = await loadHistoryRepository(storage, () => true);
  for (const { device, generateInputs } of SAMPLE_UNITS) {
    for (const input of generateInputs(now)) repository.recordInput(device.id, input);
  }
  await repository.saveChanges();

  const devices = SAMPLE_UNITS.map(
    ({ device, nickname }): RememberedDevice => ({
      ...device,
      nickname,
      lastConnected: repository.getSavedStatuses().get(device.id)?.receivedAt ?? now,
      pairingKeyRef: null,
    }),
  );
  await storage.writeItems([[DEVICES_KEY, serializeStoredValue(devices)]]);
}
