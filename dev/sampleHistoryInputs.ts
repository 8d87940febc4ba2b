import { scaleLinear } from "d3-scale";
import type { Command, CommandOutcome } from "@/domain/command";
import type { RecorderInput } from "@/domain/history/recorder";
import { DAY_MS, MINUTE_MS } from "@/domain/history/samples";
import type { PowerSource, SacStatus } from "@/domain/status";

/** The longest interval that a chart does not show as a gap. */
const FRAME_INTERVAL_MS = 5000;

interface Step {
  changes?: Partial<SacStatus>;
  command?: [Command, CommandOutcome];
  isConnected?: boolean;
  /** The input voltage of one frame. */
  dipVoltage?: number;
  isSupplyLost?: boolean;
}

const APPLIED: CommandOutcome = { state: "acked", isApplied: true };

/** By minutes before now. The last state is the one in which the simulated unit starts. */
const STEPS = new Map<number, Step>([
  [1425, { isConnected: true }],
  [1270, { isConnected: false }],
  [1160, { isConnected: true, changes: { source: "GRID", inverterOn: false } }],
  [610, { dipVoltage: 196.4 }],
  [265, { dipVoltage: 203.1 }],
  [260, { isSupplyLost: true }],
  [257, { isSupplyLost: false, changes: { source: "HOUSE" } }],
  [
    148,
    {
      command: [
        { op: "generator", value: true },
        { state: "acked", isApplied: false },
      ],
    },
  ],
  [147.75, { changes: { generatorOn: true } }],
  [146, { command: [{ op: "source", value: "GEN" }, APPLIED], changes: { source: "GEN" } }],
  [
    70,
    {
      command: [
        { op: "fan", value: true },
        { state: "rejected", isBusy: true },
      ],
    },
  ],
  [69, { command: [{ op: "fan", value: true }, APPLIED], changes: { fanOn: true } }],
  [52, { isConnected: false }],
  [45, { isConnected: true }],
  [38, { changes: { faultCode: 12 } }],
  [36, { dipVoltage: 211.8 }],
  [31, { changes: { faultCode: 0 } }],
  [25, { command: [{ op: "inverter", value: true }, APPLIED], changes: { inverterOn: true } }],
  [24, { command: [{ op: "source", value: "SOLAR" }, APPLIED], changes: { source: "SOLAR" } }],
  [23, { command: [{ op: "generator", value: false }, APPLIED], changes: { generatorOn: false } }],
  [2, { isConnected: false }],
]);

const SOURCE_VOLTAGES: Record<PowerSource, number> = {
  GRID: 232.6,
  SOLAR: 229.4,
  GEN: 226,
  HOUSE: 221.5,
};

const getBatteryPct = scaleLinear([1425, 1270, 257, 146, 60, 0], [88, 97, 100, 18, 69, 87]);
const getTempC = scaleLinear(
  [1425, 1160, 700, 257, 146, 69, 35, 0],
  [42, 37, 31, 36, 46, 63.5, 49, 41.2],
);

/** Deterministic noise in about −1..1, with a slow and a fast component. */
function getNoise(minutesAgo: number): number {
  return (
    0.6 * Math.sin(minutesAgo / 47) +
    0.3 * Math.sin(minutesAgo / 3.1) +
    0.1 * Math.sin(minutesAgo * 9)
  );
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** A changeover's last day: grid, an outage, house supply, the generator with a fault, then solar. */
export function* generateChangeoverInputs(now: number): Generator<RecorderInput> {
  let state: Omit<SacStatus, "vin" | "vout" | "tempC" | "batteryPct" | "receivedAt"> = {
    type: "SAC",
    source: "SOLAR",
    inverterOn: true,
    generatorOn: false,
    fanOn: false,
    alarmOn: false,
    faultCode: 0,
  };
  let isConnected = false;
  let isSupplyLost = false;

  for (let ageMs = DAY_MS; ageMs > 0; ageMs -= FRAME_INTERVAL_MS) {
    const minutesAgo = ageMs / MINUTE_MS;
    const at = now - ageMs;
    const step = STEPS.get(minutesAgo) ?? {};
    state = { ...state, ...step.changes };
    isConnected = step.isConnected ?? isConnected;
    isSupplyLost = step.isSupplyLost ?? isSupplyLost;
    if (step.isConnected === false) yield { kind: "linkClosed" };
    if (step.command)
      yield { kind: "command", at, command: step.command[0], outcome: step.command[1] };
    if (!isConnected) continue;

    const noise = getNoise(minutesAgo);
    const vin = isSupplyLost ? 0 : (step.dipVoltage ?? SOURCE_VOLTAGES[state.source] + 2 * noise);
    const status: SacStatus = {
      ...state,
      vin: roundToTenth(vin),
      vout: roundToTenth(Math.max(vin - 0.7, 0)),
      tempC: roundToTenth(getTempC(minutesAgo) + 0.6 * noise),
      batteryPct: Math.round(getBatteryPct(minutesAgo)),
      receivedAt: at,
    };
    yield { kind: "frame", status };
  }
}

/** A 40-minute visit to a pump two days ago, during which this phone started it. */
export function* generatePumpInputs(now: number): Generator<RecorderInput> {
  const endTime = now - 2 * DAY_MS - 90 * MINUTE_MS;
  for (let ageMs = 40 * MINUTE_MS; ageMs >= 0; ageMs -= FRAME_INTERVAL_MS) {
    const minutesAgo = ageMs / MINUTE_MS;
    const at = endTime - ageMs;
    const powerOn = minutesAgo <= 34;
    if (minutesAgo === 34) {
      yield { kind: "command", at, command: { op: "power", value: true }, outcome: APPLIED };
    }
    const vin = roundToTenth((powerOn ? 227.8 : 232) + 2 * getNoise(minutesAgo));
    yield {
      kind: "frame",
      status: {
        type: "SAPS",
        readings: { vin, powerOn },
        capabilities: ["power", "reset", "shutdown"],
        faultCode: 0,
        receivedAt: at,
      },
    };
  }
  yield { kind: "linkClosed" };
}
