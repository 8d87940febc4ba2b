import { createTestRecorder, START_TIME } from "./testRecorder";

const START_GENERATOR = { op: "generator", value: true };
const PUMP_STATUS = { type: "SAPS", readings: { vout: 0, powerOn: false }, faultCode: 0 };

function createConnectedRecorder() {
  const recorder = createTestRecorder();
  recorder.recordFrame();
  return recorder;
}

test("logs only the connection while nothing changes", () => {
  const { history, recordFrames } = createTestRecorder();
  recordFrames(10);
  expect(history.events).toEqual([
    { kind: "connected", at: START_TIME, source: "GRID", isPowerOn: null, vout: 229 },
  ]);
});

test("keeps the newest 500 events", () => {
  const { history, recordFrame } = createConnectedRecorder();
  for (let index = 1; index <= 600; index += 1) recordFrame({ fanOn: index % 2 === 1 });
  expect(history.events).toHaveLength(500);
  expect(history.events[0].at).toBe(START_TIME + 101_000);
});

describe("origin of a change", () => {
  test("logs an applied command once, as a change from this phone", () => {
    const { history, recordCommand, recordFrame } = createConnectedRecorder();
    recordCommand({ op: "source", value: "SOLAR" }, { state: "acked", isApplied: true });
    recordFrame({ source: "SOLAR" });
    expect(history.events.slice(1)).toMatchObject([
      { kind: "source", value: "SOLAR", previous: "GRID", isFromPhone: true },
    ]);
  });

  test.each([
    [4, true],
    [120, true],
    [121, false],
  ])("marks a generator start %i s after its ack with isFromPhone %p", (seconds, isFromPhone) => {
    const { recordCommand, recordFrames, recordFrame, getEvents } = createConnectedRecorder();
    recordCommand(START_GENERATOR, { state: "acked", isApplied: false });
    recordFrames(seconds);
    recordFrame({ generatorOn: true });
    expect(getEvents("switch")).toMatchObject([{ name: "generator", value: true, isFromPhone }]);
  });

  test.each([
    ["rejected", false],
    ["timeout", false],
    ["lateAck", true],
  ])("marks a change after the outcome %s with isFromPhone %p", (state, isFromPhone) => {
    const { recordCommand, recordFrame, getEvents } = createConnectedRecorder();
    recordCommand(START_GENERATOR, { state });
    recordFrame({ generatorOn: true });
    expect(getEvents("switch")).toMatchObject([{ isFromPhone }]);
  });

  test("attributes only one change to a command", () => {
    const { recordCommand, recordFrame, getEvents } = createConnectedRecorder();
    recordCommand(START_GENERATOR, { state: "acked", isApplied: false });
    for (const generatorOn of [true, false, true]) recordFrame({ generatorOn });
    expect(getEvents("switch").map((event) => event.isFromPhone)).toEqual([true, false, false]);
  });

  test("does not attribute a switch to another source than the requested one", () => {
    const { recordCommand, recordFrame, getEvents } = createConnectedRecorder();
    recordCommand({ op: "source", value: "SOLAR" }, { state: "acked", isApplied: false });
    recordFrame({ source: "HOUSE" });
    expect(getEvents("source")).toMatchObject([{ isFromPhone: false }]);
  });
});

test.each([
  [{ state: "acked", isApplied: true }, "acked"],
  [{ state: "rejected", isBusy: false }, "rejected"],
  [{ state: "rejected", isBusy: true }, "busy"],
  [{ state: "timeout" }, "timeout"],
  [{ state: "unknown" }, "unknown"],
  [{ state: "insecure" }, "insecure"],
])("logs a command that changes nothing with outcome %j as %s", (outcome, expectedOutcome) => {
  const { recordCommand, getEvents } = createConnectedRecorder();
  recordCommand({ op: "fan", value: false }, outcome);
  expect(getEvents("command")).toMatchObject([{ outcome: expectedOutcome }]);
});

describe("gaps", () => {
  test("logs the gap and then the change that was found after it", () => {
    const { history, closeLink, shiftClock, recordFrame } = createConnectedRecorder();
    closeLink();
    shiftClock(59_000);
    recordFrame({ source: "GEN" });
    expect(history.events.slice(1)).toMatchObject([
      { kind: "gap", since: START_TIME, at: START_TIME + 60_000, wasLinkOpen: false },
      { kind: "source", value: "GEN", previous: "GRID", foundSince: START_TIME },
    ]);
  });

  test.each([
    [15_000, []],
    [15_001, [{ wasLinkOpen: true }]],
    [-3_600_000, []],
  ])("logs for %i ms between frames of one link the gaps %j", (intervalMs, expectedGaps) => {
    const { shiftClock, recordFrame, getEvents } = createConnectedRecorder();
    shiftClock(intervalMs - 1000);
    recordFrame();
    expect(getEvents("gap")).toMatchObject(expectedGaps);
  });
});

describe("faults", () => {
  test("logs the duration of a fault that was observed throughout", () => {
    const { recordFrames, recordFrame, getEvents } = createConnectedRecorder();
    recordFrames(7, { faultCode: 12 });
    recordFrame({ faultCode: 0 });
    expect(getEvents("faultCleared")).toMatchObject([{ code: 12, durationMs: 7000 }]);
  });

  test("logs no duration for a fault that was present on connecting", () => {
    const { recordFrame, getEvents } = createTestRecorder();
    for (const faultCode of [12, 0]) recordFrame({ faultCode });
    expect(getEvents("faultCleared")).toMatchObject([{ durationMs: null }]);
  });

  test("logs no duration for a fault that spans a gap", () => {
    const { recordFrame, closeLink, getEvents } = createConnectedRecorder();
    recordFrame({ faultCode: 12 });
    closeLink();
    for (const faultCode of [12, 0]) recordFrame({ faultCode });
    expect(getEvents("faultCleared")).toMatchObject([{ durationMs: null }]);
  });

  test("clears one code and raises the other when the code changes", () => {
    const { history, recordFrame } = createConnectedRecorder();
    for (const faultCode of [12, 7]) recordFrame({ faultCode });
    expect(history.events.slice(2)).toMatchObject([
      { kind: "faultCleared", code: 12 },
      { kind: "faultRaised", code: 7 },
    ]);
  });
});

describe("thresholds", () => {
  test.each([
    ["tempC", [59.9], []],
    ["tempC", [60, 59.9, 60, 57, 60], ["warning"]],
    ["tempC", [60, 56.9], ["warning", "normal"]],
    ["tempC", [75, 72, 75], ["critical"]],
    ["tempC", [75, 71.9], ["critical", "warning"]],
    ["tempC", [75, 40], ["critical", "normal"]],
    ["batteryPct", [21], []],
    ["batteryPct", [20, 23, 20], ["critical"]],
    ["batteryPct", [20, 24], ["critical", "normal"]],
    ["vout", [10], []],
    ["vout", [9.9, 19.9, 0], ["critical"]],
    ["vout", [0, 20], ["critical", "normal"]],
  ])("logs for %s values %j the levels %j", (reading, values, expectedLevels) => {
    const { recordFrame, getEvents } = createConnectedRecorder();
    for (const value of values) recordFrame({ [reading]: value });
    expect(getEvents("threshold").map((event) => event.level)).toEqual(expectedLevels);
  });

  test("does not log the missing output of a stopped pump", () => {
    const { recordFrames, getEvents } = createTestRecorder(PUMP_STATUS);
    recordFrames(2);
    expect(getEvents("threshold")).toEqual([]);
  });
});

test("marks a fault in a unit's first frame as already present", () => {
  const recorder = createTestRecorder();
  recorder.recordFrame({ faultCode: 7 });
  expect(recorder.getEvents("faultRaised")).toMatchObject([{ code: 7, wasPresent: true }]);
});
