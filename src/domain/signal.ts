const RSSI_SAMPLE_COUNT = 3;

export function appendRssiSample(samples: readonly number[], rssi: number): number[] {
  return [...samples, rssi].slice(-RSSI_SAMPLE_COUNT);
}

/** Returns the rounded mean of `samples` in dBm, or null when there are none. */
export function getSmoothedRssi(samples: readonly number[]): number | null {
  if (samples.length === 0) return null;
  return Math.round(samples.reduce((sum, sample) => sum + sample) / samples.length);
}

export function getSignalBarCount(rssi: number | null): number {
  if (rssi === null) return 0;
  if (rssi >= -60) return 4;
  if (rssi >= -70) return 3;
  if (rssi >= -80) return 2;
  return 1;
}
