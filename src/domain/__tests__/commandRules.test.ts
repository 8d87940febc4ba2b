import {
  getConfirmationReason,
  isBlockedByStoppedGenerator,
  isCommandApplied,
  isOpSupported,
} from "../commandRules";

const STATUSES = {
  sac: {
    type: "SAC",
    source: "SOLAR",
    inverterOn: true,
    generatorOn: false,
    fanOn: true,
    alarmOn: false,
  },
  pump: { type: "SAPS", readings: { powerOn: true }, capabilities: ["power", "reset"] },
  none: null,
};

test.each([
  ["sac", "source", true],
  ["sac", "shutdown", true],
  ["sac", "power", false],
  ["pump", "power", true],
  ["pump", "reset", true],
  ["pump", "shutdown", false],
  ["pump", "inverter", false],
  ["none", "fan", false],
])("reports for status %s that support of %s is %p", (statusName, op, isSupported) => {
  expect(isOpSupported(STATUSES[statusName], op)).toBe(isSupported);
});

test.each([
  ["GEN", false, true],
  ["GEN", true, false],
  ["GRID", false, false],
])("reports that source %s with generatorOn %p is blocked: %p", (value, generatorOn, isBlocked) => {
  const status = { ...STATUSES.sac, generatorOn };
  expect(isBlockedByStoppedGenerator({ op: "source", value }, status)).toBe(isBlocked);
});

test.each([
  ["sac", { op: "source", value: "SOLAR" }, true],
  ["sac", { op: "source", value: "GRID" }, false],
  ["sac", { op: "generator", value: true }, false],
  ["sac", { op: "alarm", value: false }, true],
  ["sac", { op: "shutdown" }, false],
  ["pump", { op: "power", value: true }, true],
  ["pump", { op: "power", value: false }, false],
])("reports that status %s shows %j: %p", (statusName, command, isApplied) => {
  expect(isCommandApplied(command, STATUSES[statusName])).toBe(isApplied);
});

test.each([
  [{ op: "reset" }, "GRID", false, "reset"],
  [{ op: "shutdown" }, "GRID", false, "shutdown"],
  [{ op: "generator", value: false }, "GEN", false, "generatorSupplying"],
  [{ op: "generator", value: false }, "SOLAR", false, null],
  [{ op: "generator", value: false }, "GRID", true, "generatorStale"],
  [{ op: "generator", value: true }, "GEN", true, null],
  [{ op: "inverter", value: false }, "SOLAR", false, "inverterSupplying"],
  [{ op: "inverter", value: false }, "GEN", false, null],
  [{ op: "inverter", value: false }, "GRID", true, "inverterStale"],
  [{ op: "inverter", value: true }, "SOLAR", true, null],
  [{ op: "source", value: "HOUSE" }, "GEN", true, null],
  [{ op: "fan", value: false }, "GEN", true, null],
])(
  "confirms %j on %s with isStale %p for reason %p",
  (command, source, isStale, expectedReason) => {
    expect(getConfirmationReason(command, { ...STATUSES.sac, source }, isStale)).toBe(
      expectedReason,
    );
  },
);
