import {
  CAPABILITY_BITS,
  type Capability,
  type Readings,
  SOURCES,
  type Source,
  type SwitchName,
  type UnitStatus,
} from "./frameEncoder";

const GENERATOR_START_MS = 4000;

export type Family = "SAC" | "AESB" | "SAPS";

/** `reset` and `shutdown` are accepted commands after which the unit drops the link. */
export type CommandEffect = "accepted" | "rejected" | "reset" | "shutdown";

const INITIAL_READINGS: Record<Family, Readings> = {
  SAC: { vin: 229.4, vout: 228.9, tempC: 41.2, batteryPct: 87 },
  AESB: { vin: 227.3, vout: 230.1, tempC: 38.4, batteryPct: 72 },
  SAPS: { vin: 231.6, vout: null, tempC: null, batteryPct: null },
};

const SOURCE_VOLTAGES: Record<Source, { vin: number; vout: number }> = {
  GRID: { vin: 232.6, vout: 231.8 },
  SOLAR: { vin: 229.4, vout: 228.9 },
  GEN: { vin: 226.0, vout: 224.1 },
  HOUSE: { vin: 221.5, vout: 220.7 },
};

const SWITCH_OPS: Record<Family, Map<number, SwitchName>> = {
  SAC: new Map([
    [0x11, "inverter"],
    [0x12, "generator"],
    [0x13, "fan"],
    [0x14, "alarm"],
  ]),
  AESB: new Map([[0x11, "power"]]),
  SAPS: new Map([[0x15, "power"]]),
};

/** The electrical state of one unit and its command interpreter. It knows nothing of the radio. */
export class Firmware {
  readonly family: Family;
  readonly status: UnitStatus;
  private generatorTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(family: Family) {
    const isSac = family === "SAC";
    this.family = family;
    this.status = {
      version: 1,
      readings: { ...INITIAL_READINGS[family] },
      source: isSac ? "SOLAR" : "GRID",
      switches: { inverter: isSac, generator: false, fan: isSac, alarm: false, power: !isSac },
      faultCode: 0,
      lastAckSeq: 0,
      ackResult: 0,
      capabilities: isSac ? [] : CAPABILITY_BITS,
    };
  }

  setSource(source: Source): void {
    this.status.source = source;
    this.updateVoltages();
  }

  setSwitch(name: SwitchName, isOn: boolean): void {
    const { switches, source } = this.status;
    switches[name] = isOn;
    if (name === "generator") this.cancelGeneratorStart();
    const isSupplySwitch =
      name === "power" ||
      (name === "generator" && source === "GEN") ||
      (name === "inverter" && source === "SOLAR");
    if (isSupplySwitch) this.updateVoltages();
  }

  executeCommand(op: number, value: number): CommandEffect {
    if (op === 0xf0) return this.isSupported("reset") && value === 0x00 ? "reset" : "rejected";
    if (op === 0xf1)
      return this.isSupported("shutdown") && value === 0xa5 ? "shutdown" : "rejected";
    if (op === 0x10) return this.executeSourceCommand(value);
    return this.executeSwitchCommand(op, value);
  }

  /** The source and the switches are latched, so they survive a restart. */
  clearVolatileState(): void {
    this.cancelGeneratorStart();
    Object.assign(this.status, { faultCode: 0, lastAckSeq: 0, ackResult: 0 });
  }

  private isSupported(capability: Capability): boolean {
    return this.family === "SAC" || this.status.capabilities.includes(capability);
  }

  private executeSourceCommand(value: number): CommandEffect {
    const source = SOURCES[value];
    if (this.family !== "SAC" || source === undefined) return "rejected";
    if (source === "GEN" && !this.status.switches.generator) return "rejected";
    this.setSource(source);
    return "accepted";
  }

  private executeSwitchCommand(op: number, value: number): CommandEffect {
    const name = SWITCH_OPS[this.family].get(op);
    if (name === undefined || value > 1 || !this.isSupported("power")) return "rejected";
    if (name === "generator" && value === 1 && !this.status.switches.generator) {
      this.generatorTimer ??= setTimeout(() => this.setSwitch(name, true), GENERATOR_START_MS);
    } else {
      this.setSwitch(name, value === 1);
    }
    return "accepted";
  }

  private cancelGeneratorStart(): void {
    clearTimeout(this.generatorTimer);
    this.generatorTimer = undefined;
  }

  private updateVoltages(): void {
    const { readings, source, switches } = this.status;
    if (this.family !== "SAC") {
      if (readings.vout !== null) readings.vout = switches.power ? 230.1 : 0;
      return;
    }
    const isSourceStopped =
      (source === "GEN" && !switches.generator) || (source === "SOLAR" && !switches.inverter);
    Object.assign(readings, isSourceStopped ? { vin: 0, vout: 0 } : SOURCE_VOLTAGES[source]);
  }
}
