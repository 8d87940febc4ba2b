import { DEVICE_TOURS } from "./deviceTours";
import { RECORD_TOURS } from "./recordTours";
import { SCAN_TOURS } from "./scanTours";

export const TOURS = { ...SCAN_TOURS, ...DEVICE_TOURS, ...RECORD_TOURS };
