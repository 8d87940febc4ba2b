import { Platform } from "react-native";
import { BleError } from "@/domain/ports/bleTransport";
import { getBluetoothBondModule } from "../../../modules/bluetooth-bond";

async function requestBond(deviceId: string): Promise<boolean> {
  const bondModule = getBluetoothBondModule();
  return (await bondModule.getBondState(deviceId)) === "bonded" || bondModule.createBond(deviceId);
}

/** A bond that cannot be confirmed, for any reason, counts as refused. */
export async function ensureBond(deviceId: string): Promise<void> {
  if (Platform.OS !== "android") return;
  const isBonded = await requestBond(deviceId).catch((cause: unknown) => {
    throw new BleError("pairingRequired", { cause });
  });
  if (!isBonded) throw new BleError("pairingRequired");
}
