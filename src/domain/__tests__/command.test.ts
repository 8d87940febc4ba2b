import { allocateSeq, encodeCommandFrame, getInitialSeq } from "../command";

test.each([
  ["SAC", { op: "source", value: "GRID" }, [7, 0x10, 0]],
  ["SAC", { op: "source", value: "SOLAR" }, [7, 0x10, 1]],
  ["SAC", { op: "source", value: "GEN" }, [7, 0x10, 2]],
  ["SAC", { op: "source", value: "HOUSE" }, [7, 0x10, 3]],
  ["SAC", { op: "inverter", value: true }, [7, 0x11, 1]],
  ["SAC", { op: "generator", value: false }, [7, 0x12, 0]],
  ["SAC", { op: "fan", value: true }, [7, 0x13, 1]],
  ["SAC", { op: "alarm", value: false }, [7, 0x14, 0]],
  ["SAC", { op: "reset" }, [7, 0xf0, 0x00]],
  ["SAC", { op: "shutdown" }, [7, 0xf1, 0xa5]],
  ["AESB", { op: "power", value: true }, [7, 0x11, 1]],
  ["SAPS", { op: "power", value: false }, [7, 0x15, 0]],
])("encodes a %s command %j as %j", (type, command, expectedBytes) => {
  expect([...encodeCommandFrame(command, 7, type)]).toEqual(expectedBytes);
});

test.each([
  [0, 128],
  [127, 255],
  [128, 1],
  [129, 1],
  [255, 127],
])("starts after lastAckSeq %i at seq %i", (lastAckSeq, expectedSeq) => {
  expect(getInitialSeq(lastAckSeq)).toBe(expectedSeq);
});

test.each([
  [10, 9, { seq: 10, nextCounter: 11 }],
  [10, 10, { seq: 11, nextCounter: 12 }],
  [255, 0, { seq: 255, nextCounter: 1 }],
  [254, 254, { seq: 255, nextCounter: 1 }],
  [255, 255, { seq: 1, nextCounter: 2 }],
])("allocates from counter %i and lastAckSeq %i: %j", (counter, lastAckSeq, expectedAllocation) => {
  expect(allocateSeq(counter, lastAckSeq)).toEqual(expectedAllocation);
});
