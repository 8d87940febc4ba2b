import type { Simulator, SimulatorOptions } from "./simulator/createSimulator";
import type { Family } from "./simulator/firmware";

const TYPE_BYTES: Record<Family, number> = { SAC: 0x01, AESB: 0x02, SAPS: 0x03 };
const MODEL_NAMES: Record<Family, string> = { SAC: "SAC-100", AESB: "AESB-5K", SAPS: "SAPS-2HP" };

/** Long enough to see each connect stage. */
const RADIO_LATENCIES = { connectMs: 450, discoveryMs: 350, readMs: 80, disconnectMs: 200 };
const ACK_DELAY_MS = 350;

export interface Scenario {
  label: string;
  description: string;
  options: SimulatorOptions;
  /** Deletes the scenario's stored data each time that it starts. */
  isFreshInstall?: boolean;
  addDevices(simulator: Simulator): void;
}

interface UnitOptions {
  id: string;
  family: Family;
  rssi: number;
  name?: string;
}

/** Adds a unit whose readings and signal drift and whose acks take a visible time. */
export function addDriftingUnit(simulator: Simulator, unit: UnitOptions): void {
  const { id, family, rssi, name = MODEL_NAMES[family] } = unit;
  simulator.addDevice({ id, name, rssi, manufacturerData: [TYPE_BYTES[family], 0x00] });
  simulator.setDrift(id, true);
  simulator.setAckDelay(id, ACK_DELAY_MS);
}

/** Returns a MAC address whose last two bytes are unique for each `index` below 65536. */
export function createDeviceId(index: number): string {
  const suffix = ((0x1d07 + index * 0x9e37) % 0x10000).toString(16).toUpperCase().padStart(4, "0");
  return `C4:7F:51:B0:${suffix.slice(0, 2)}:${suffix.slice(2)}`;
}

function addSiteUnits(simulator: Simulator): void {
  const units: UnitOptions[] = [
    { id: "C4:7F:51:A2:4F:2A", family: "SAC", rssi: -58, name: "SAC-200" },
    { id: "C4:7F:51:A2:0B:3E", family: "SAC", rssi: -66 },
    { id: "C4:7F:51:A2:E5:18", family: "SAC", rssi: -86 },
    { id: "C4:7F:51:A2:91:C7", family: "AESB", rssi: -62 },
    { id: "C4:7F:51:A2:77:D0", family: "SAPS", rssi: -74 },
  ];
  for (const unit of units) addDriftingUnit(simulator, unit);
  simulator.setSource("C4:7F:51:A2:0B:3E", "GRID");
  simulator.setReadings("C4:7F:51:A2:0B:3E", { tempC: 36.8, batteryPct: 96 });
  simulator.setSwitch("C4:7F:51:A2:E5:18", "generator", true);
  simulator.setSource("C4:7F:51:A2:E5:18", "GEN");
  simulator.setReadings("C4:7F:51:A2:E5:18", { tempC: 63.5, batteryPct: 42 });
  simulator.addDevice({
    id: "58:FC:C6:10:8A:44",
    name: "Studio Headset",
    manufacturerData: [0x01, 0x4c],
    rssi: -48,
    advertisesService: false,
  });
}

function addInstallerUnits(simulator: Simulator): void {
  for (let index = 0; index < 12; index += 1) {
    addDriftingUnit(simulator, { id: createDeviceId(index), family: "SAC", rssi: -52 - index * 3 });
  }
  simulator.setFaultCode(createDeviceId(6), 12);
  simulator.setReadings(createDeviceId(9), { tempC: 66.5 });
}

function addCrowdedUnits(simulator: Simulator): void {
  const families = ["SAC", "SAC", "AESB", "SAPS"] as const;
  for (let index = 0; index < 200; index += 1) {
    const family = families[index % families.length] ?? "SAC";
    addDriftingUnit(simulator, { id: createDeviceId(index), family, rssi: -45 - (index % 53) });
  }
}

/** Each unit is named after the failure that connecting to it shows. */
function addFailingUnits(simulator: Simulator): void {
  const failures: Record<string, (id: string) => void> = {
    "Held by another phone": (id) => simulator.setHeldByAnotherPhone(id, true),
    "Refuses connections": (id) => simulator.setConnectionAllowed(id, false),
    "Waits for pairing": (id) => simulator.setPairingState(id, "pending"),
    "Refuses pairing": (id) => simulator.setPairingState(id, "refused"),
    "Lost its pairing": (id) => simulator.setPairingState(id, "lost"),
    "Unencrypted link": (id) => simulator.setLinkSecurity(id, false),
    "Newer firmware": (id) => simulator.setFrameVersion(id, 2),
    "Rejects commands": (id) => simulator.setAckMode(id, "rejected"),
    "Ignores commands": (id) => simulator.setAckMode(id, "silent"),
    "Drops on a command": (id) => simulator.setWriteMode(id, "dropLink"),
    "Stops reporting": (id) => simulator.setFrameStreaming(id, false),
  };
  for (const [index, [name, injectFailure]] of Object.entries(failures).entries()) {
    const id = createDeviceId(index);
    addDriftingUnit(simulator, { id, family: "SAC", name, rssi: -45 - index * 4 });
    injectFailure(id);
  }
}

function createFirstLaunchScenario(label: string, options: SimulatorOptions): Scenario {
  return {
    label: `First launch, ${label}`,
    description: "A fresh install that has not asked for permission yet.",
    options: { ...options, permissionStatus: "undetermined", latencies: RADIO_LATENCIES },
    isFreshInstall: true,
    addDevices: addSiteUnits,
  };
}

/** The keys are the values of the preview's `?scenario=` parameter. */
export const SCENARIOS = {
  default: {
    label: "Site",
    description: "Three changeovers, an inverter, a pump and a headset that the scan hides.",
    options: { latencies: RADIO_LATENCIES },
    addDevices: addSiteUnits,
  },
  empty: {
    label: "Empty",
    description: "Permission granted, Bluetooth on and no devices.",
    options: {},
    addDevices: () => {},
  },
  installer: {
    label: "Installer",
    description: "Twelve identical paired changeovers. One has a fault and one is hot.",
    options: { latencies: RADIO_LATENCIES },
    addDevices: addInstallerUnits,
  },
  crowded: {
    label: "Crowded",
    description: "200 units in range.",
    options: { latencies: RADIO_LATENCIES },
    addDevices: addCrowdedUnits,
  },
  failures: {
    label: "Failures",
    description: "Each unit is named after the way that it fails.",
    options: { latencies: RADIO_LATENCIES },
    addDevices: addFailingUnits,
  },
  "first-launch": createFirstLaunchScenario("Android 12+", { permissionKind: "nearbyDevices" }),
  "first-launch-android-11": createFirstLaunchScenario("Android 11", {
    permissionKind: "location",
  }),
  "first-launch-ios": createFirstLaunchScenario("iOS", { permissionKind: "bluetooth" }),
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
