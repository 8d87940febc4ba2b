import { DEVICE_FLOWS } from "./deviceFlows";
import { RECORD_FLOWS } from "./recordFlows";
import { SCAN_FLOWS } from "./scanFlows";

export const FLOWS = { ...SCAN_FLOWS, ...DEVICE_FLOWS, ...RECORD_FLOWS };
