import { createSimulator } from "../../dev/simulator/createSimulator";
import { IS_ANDROID } from "../platform";
import { STALLED } from "./fakes/fakeBlePlxModule";
import {
  CONNECT_ERROR,
  PROTECTED_READ_ERROR,
  PROTECTED_SUBSCRIBE_ERROR,
} from "./fakes/nativeError";
import { createBlePlxHarness, DEVICE_ID } from "./transportHarness";

// Both drivers offer the same controls over one SAC, so that one suite runs on either transport.

const UNRELATED_DEVICE_ID = "headset";

function createBlePlxDriver() {
  const { transport, radio, blePlx, bondModule, peripheral } = createBlePlxHarness();
  radio.addPeripheral(UNRELATED_DEVICE_ID, { advertisesService: false });
  const updatePeripheral = (fields) => void Object.assign(peripheral, fields);

  return {
    transport,
    disableBluetooth: () => radio.setState("PoweredOff"),
    disableLocation: () => blePlx.scriptOutcomes("startDeviceScan", { errorCode: 601 }),
    refuseConnect: () => blePlx.scriptOutcomes("connectToDevice", CONNECT_ERROR),
    connectOtherPhone: () => updatePeripheral({ isConnectable: false }),
    eraseUnitBond: () =>
      blePlx.scriptOutcomes("connectToDevice", { errorCode: 200, iosErrorCode: 14 }),
    removeVendorService: () => updatePeripheral({ hasVendorService: false }),
    disableStatusRead: () => updatePeripheral({ isStatusReadable: false }),
    setFirmwareRevision: (firmwareRevision) => updatePeripheral({ firmwareRevision }),
    refusePairing() {
      bondModule.getBondState.mockResolvedValue("none");
      bondModule.createBond.mockResolvedValue(false);
      blePlx.scriptOutcomes("readCharacteristicForDevice", PROTECTED_READ_ERROR);
      blePlx.scriptOutcomes("monitorCharacteristicForDevice", PROTECTED_SUBSCRIBE_ERROR);
    },
    stallWrite: () => blePlx.scriptOutcomes("writeCharacteristicForDevice", STALLED),
    dropLink: () => radio.dropLink(DEVICE_ID),
    isConnected: () => radio.connectedIds.has(DEVICE_ID),
    getWrittenFrames: () => peripheral.writtenFrames,
    getActiveScanCount: () => radio.scanTimers.length,
    getListenerCount: blePlx.getListenerCount,
  };
}

function createSimulatorDriver(): ReturnType<typeof createBlePlxDriver> {
  const { simulator, adapters } = createSimulator({
    permissionKind: IS_ANDROID ? "nearbyDevices" : "bluetooth",
    latencies: { connectMs: 10 },
  });
  const device = { name: "SAC-100", manufacturerData: [0x01, 0x00], rssi: -60 };
  simulator.addDevice({ ...device, id: DEVICE_ID });
  simulator.addDevice({ ...device, id: UNRELATED_DEVICE_ID, advertisesService: false });

  return {
    transport: adapters.transport,
    disableBluetooth: () => simulator.setAdapterState("off"),
    disableLocation: () => simulator.setLocationEnabled(false),
    refuseConnect: () => simulator.setConnectionAllowed(DEVICE_ID, false),
    connectOtherPhone: () => simulator.setHeldByAnotherPhone(DEVICE_ID, true),
    eraseUnitBond: () => simulator.setPairingState(DEVICE_ID, "lost"),
    removeVendorService: () => simulator.setVendorService(DEVICE_ID, false),
    disableStatusRead: () => simulator.setStatusReadable(DEVICE_ID, false),
    setFirmwareRevision: (revision) => simulator.setFirmwareRevision(DEVICE_ID, revision),
    refusePairing: () => simulator.setPairingState(DEVICE_ID, "refused"),
    stallWrite: () => simulator.setWriteMode(DEVICE_ID, "stalled"),
    dropLink: () => simulator.simulateLinkLoss(DEVICE_ID),
    isConnected: () => simulator.isConnected(DEVICE_ID),
    getWrittenFrames: () => simulator.getWrittenFrames(DEVICE_ID),
    getActiveScanCount: simulator.getActiveScanCount,
    getListenerCount: simulator.getListenerCount,
  };
}

export const DRIVERS = [
  ["ble-plx transport", createBlePlxDriver],
  ["simulator", createSimulatorDriver],
] as const;
