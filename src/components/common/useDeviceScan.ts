import { useFocusEffect } from "@react-navigation/native";
import { useServices } from "@/composition/ServicesContext";

/** Scans on entry, and stops when the calling screen loses focus. */
export function useDeviceScan(): void {
  useFocusEffect(useServices().scan.observeDevices);
}
