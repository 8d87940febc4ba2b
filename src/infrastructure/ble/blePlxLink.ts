import {
  type BleManager,
  type Characteristic,
  fullUUID,
  type Subscription,
} from "react-native-ble-plx";
import { BleError, type BleLink, getBleErrorKind } from "@/domain/ports/bleTransport";
import {
  COMMAND_CHARACTERISTIC_UUID,
  DEVICE_INFORMATION_SERVICE_UUID,
  FIRMWARE_REVISION_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  STATUS_CHARACTERISTIC_UUID,
} from "@/domain/vendorProfile";
import { ensureBond } from "./bond";
import type { LinkLifetime } from "./linkLifetime";
import { mapLinkError } from "./nativeErrors";
import { decodeBase64, encodeBase64, parseRssi } from "./nativeValues";

function getValueBytes(characteristic: Characteristic): Uint8Array {
  return decodeBase64(characteristic.value ?? "");
}

export function createBlePlxLink(
  manager: BleManager,
  deviceId: string,
  lifetime: LinkLifetime,
): BleLink {
  const monitors: Subscription[] = [];

  async function readBytes(serviceUuid: string, characteristicUuid: string): Promise<Uint8Array> {
    const characteristic = await lifetime.runOperation((transactionId) =>
      manager.readCharacteristicForDevice(deviceId, serviceUuid, characteristicUuid, transactionId),
    );
    return getValueBytes(characteristic);
  }

  return {
    async discoverServices() {
      await lifetime.runOperation((transactionId) =>
        manager.discoverAllServicesAndCharacteristicsForDevice(deviceId, transactionId),
      );
      const characteristics = await lifetime.runOperation(() =>
        manager.characteristicsForDevice(deviceId, SERVICE_UUID),
      );
      const findCharacteristic = (uuid: string): Characteristic | undefined =>
        characteristics.find((characteristic) => characteristic.uuid === fullUUID(uuid));
      const status = findCharacteristic(STATUS_CHARACTERISTIC_UUID);
      const command = findCharacteristic(COMMAND_CHARACTERISTIC_UUID);
      if (!status?.isNotifiable || !command?.isWritableWithResponse) {
        throw new BleError("incompatibleDevice");
      }
      return { isStatusReadable: status.isReadable };
    },

    ensureBond: () => lifetime.runOperation(() => ensureBond(deviceId)),

    readStatus: () => readBytes(SERVICE_UUID, STATUS_CHARACTERISTIC_UUID),

    monitorStatus(onFrame, onError) {
      if (lifetime.getState() !== "open") return;
      let hasFailed = false;

      async function handleError(cause: unknown): Promise<void> {
        const error = mapLinkError(cause);
        if (error.kind === "linkLost") lifetime.reportLinkLoss();
        // iOS follows every monitor error with a cancel (2), and so does `remove` on both platforms.
        if (hasFailed || lifetime.getState() !== "open") return;
        hasFailed = true;
        // A link loss can also surface first as 2, or on Android as a failed subscription (403).
        await lifetime.verifyLink();
        if (lifetime.getState() === "open") onError(error);
      }

      const monitor = manager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        STATUS_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (characteristic === null) void handleError(error);
          else if (lifetime.getState() !== "closed") onFrame(getValueBytes(characteristic));
        },
      );
      monitors.push(monitor);
    },

    async writeCommand(bytes, signal) {
      await lifetime.runOperation(
        (transactionId) =>
          manager.writeCharacteristicWithResponseForDevice(
            deviceId,
            SERVICE_UUID,
            COMMAND_CHARACTERISTIC_UUID,
            encodeBase64(bytes),
            transactionId,
          ),
        signal,
      );
    },

    async readRssi() {
      const device = await lifetime.runOperation((transactionId) =>
        manager.readRSSIForDevice(deviceId, transactionId),
      );
      return parseRssi(device.rssi);
    },

    async readFirmware() {
      try {
        const bytes = await readBytes(
          DEVICE_INFORMATION_SERVICE_UUID,
          FIRMWARE_REVISION_CHARACTERISTIC_UUID,
        );
        // Firmware often pads the string with NUL bytes to a fixed length.
        return new TextDecoder().decode(bytes).replaceAll("\0", "").trim() || null;
      } catch (error) {
        if (getBleErrorKind(error) === "incompatibleDevice") return null;
        throw error;
      }
    },

    close() {
      lifetime.close();
      for (const monitor of monitors.splice(0)) monitor.remove();
    },
  };
}
