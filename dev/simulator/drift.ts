import type { Readings } from "./frameEncoder";

/** Returns a value in -1..1 that is continuous in time and differs between units. */
function sampleWave(deviceId: string, periodSeconds: number): number {
  const phase = [...deviceId].reduce((sum, character) => sum * 7 + character.charCodeAt(0), 0) % 97;
  const angle = (2 * Math.PI * Date.now()) / (periodSeconds * 1000) + phase;
  return 0.7 * Math.sin(angle) + 0.3 * Math.sin(angle * 4.3);
}

/** Zero stays zero, because a stopped source has no ripple. */
function scaleReading(value: number | null, ratio: number): number | null {
  return value === null ? null : value * (1 + ratio);
}

export function applyReadingDrift(deviceId: string, readings: Readings): Readings {
  const voltageRatio = 0.005 * sampleWave(deviceId, 37);
  const batteryPct = scaleReading(readings.batteryPct, 0.02 * sampleWave(deviceId, 900));
  return {
    vin: scaleReading(readings.vin, voltageRatio),
    vout: scaleReading(readings.vout, voltageRatio),
    tempC: scaleReading(readings.tempC, 0.015 * sampleWave(deviceId, 170)),
    batteryPct: batteryPct === null ? null : Math.min(100, Math.round(batteryPct)),
  };
}

export function applyRssiDrift(deviceId: string, rssi: number): number {
  return Math.round(rssi + 1.5 * sampleWave(deviceId, 23));
}
