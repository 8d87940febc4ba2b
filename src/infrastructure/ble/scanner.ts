import { type BleManager, type Device, ScanMode } from "react-native-ble-plx";
import type { Advertisement, BleError, BleTransport } from "@/domain/ports/bleTransport";
import { SERVICE_UUID } from "@/domain/vendorProfile";
import { ignoreRejection } from "../ignoreRejection";
import { mapScanError } from "./nativeErrors";
import { decodeBase64, parseRssi } from "./nativeValues";

/** Without these, iOS reports a unit once per scan and Android listens a tenth of the time. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

interface ScanSubscriber {
  onAdvertisement(advertisement: Advertisement): void;
  onError(error: BleError): void;
}

function parseAdvertisement(device: Device): Advertisement {
  return {
    id: device.id,
    localName: device.localName,
    cachedName: device.name,
    manufacturerData: device.manufacturerData ? decodeBase64(device.manufacturerData) : null,
    rssi: parseRssi(device.rssi),
  };
}

/** Subscribers share one native scan, because a second start leaks the first on Android. */
export function createScanner(getManager: () => BleManager): BleTransport["startScan"] {
  const subscribers = new Set<ScanSubscriber>();

  function failScan(cause: unknown): void {
    const failedSubscribers = [...subscribers];
    subscribers.clear();
    // The library keeps its event listener after an error until the scan is stopped.
    ignoreRejection(getManager().stopDeviceScan());
    for (const subscriber of failedSubscribers) subscriber.onError(mapScanError(cause));
  }

  function handleScanEvent(error: unknown, device: Device | null): void {
    if (device === null) {
      failScan(error);
      return;
    }
    const advertisement = parseAdvertisement(device);
    for (const subscriber of subscribers) subscriber.onAdvertisement(advertisement);
  }

  // Start and stop reach the native module synchronously and run in order on its queue, so
  // neither has to await the other.
  return (onAdvertisement, onError) => {
    const subscriber = { onAdvertisement, onError };
    subscribers.add(subscriber);
    if (subscribers.size === 1) {
      getManager().startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, handleScanEvent).catch(failScan);
    }
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        ignoreRejection(getManager().stopDeviceScan());
      }
    };
  };
}
