import { recordInput } from "../recorder";
import { createUnitHistory } from "../unitHistory";

/** A whole hour, so that bucket boundaries fall on round offsets. */
export const START_TIME = Date.UTC(2026, 2, 10, 12);

const SAC_STATUS = {
  type: "SAC",
  vin: 230,
  vout: 229,
  tempC: 40,
  batteryPct: 80,
  source: "GRID",
  inverterOn: false,
  generatorOn: false,
  fanOn: false,
  alarmOn: false,
  faultCode: 0,
};

/** Drives the recorder on its own clock. A field of the status keeps its value until changed. */
export function createTestRecorder(initialStatus = SAC_STATUS) {
  const history = createUnitHistory();
  let status = initialStatus;
  let now = START_TIME;

  /** Records a frame, then advances the clock by a second. */
  function recordFrame(changes = {}) {
    status = { ...status, ...changes, receivedAt: now };
    recordInput(history, { kind: "frame", status });
    now += 1000;
  }

  return {
    history,
    recordFrame,
    getNow: () => now,
    recordFrames(frameCount, changes = {}) {
      for (let index = 0; index < frameCount; index += 1) recordFrame(changes);
    },
    recordCommand: (command, outcome) =>
      recordInput(history, { kind: "command", at: now, command, outcome }),
    closeLink: () => recordInput(history, { kind: "linkClosed" }),
    shiftClock(offsetMs) {
      now += offsetMs;
    },
    getEvents: (kind) => history.events.filter((event) => event.kind === kind),
  };
}
