import type { Simulator } from "../simulator/createSimulator";
import type { DeviceSnapshot } from "../simulator/deviceControls";

export interface UnitSectionProps {
  simulator: Simulator;
  device: DeviceSnapshot;
}
