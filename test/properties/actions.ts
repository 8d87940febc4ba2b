import fc from "fast-check";
import type { Command } from "@/domain/command";
import { CAPABILITY_BITS, SOURCES } from "../../dev/simulator/frameEncoder";
import { STAGES } from "./scriptedRadio";

export interface Tap {
  command: Command;
  /** The op and value bytes that the protocol requires. An AESB's power op is 0x11 instead. */
  bytes: [op: number, value: number];
}

const RESET_TAP: Tap = { command: { op: "reset" }, bytes: [0xf0, 0x00] };
const SHUTDOWN_TAP: Tap = { command: { op: "shutdown" }, bytes: [0xf1, 0xa5] };
const SWITCH_OPS = { inverter: 0x11, generator: 0x12, fan: 0x13, alarm: 0x14, power: 0x15 };
const TAPS: Tap[] = [
  ...SOURCES.map((value, index) => ({ command: { op: "source", value }, bytes: [0x10, index] })),
  ...Object.entries(SWITCH_OPS).flatMap(([op, opByte]) => [
    { command: { op, value: false }, bytes: [opByte, 0] },
    { command: { op, value: true }, bytes: [opByte, 1] },
  ]),
  RESET_TAP,
  SHUTDOWN_TAP,
];

/** Includes both sides of the 300 ms, 3 s and 5 s limits. */
const DURATIONS_MS = [
  1, 299, 300, 1000, 1000, 2000, 2999, 3000, 4999, 5000, 10_000, 15_000, 35_000,
];

function createAction(type: string, fields = {}) {
  return fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });
}

/** Takes `[weight, arbitrary]` pairs. */
function chooseByWeight(...entries) {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

const defect = chooseByWeight(
  [4, fc.constant(null)],
  [1, fc.constantFrom("short", "long", "version", "battery")],
);
const createTap = (...taps: Tap[]) => createAction("tap", { tap: fc.constantFrom(...taps) });
const confirm = createAction("confirm");
const hold = createAction("hold");
const wait = createAction("wait", { durationMs: fc.constantFrom(...DURATIONS_MS) });
const dropLink = createAction("dropLink");
const setForeground = (isForeground) =>
  createAction("setForeground", { isForeground: fc.constant(isForeground) });
const setBluetooth = (isOn) =>
  createAction("setBluetooth", { isOn: fc.constant(isOn), isLossFirst: fc.boolean() });
const connect = createAction("connect", {
  unitIndex: fc.constantFrom(0, 0, 0, 1, 2, 3),
  mode: chooseByWeight([9, fc.constant("control")], [1, fc.constant("readOnly")]),
});
const createAck = (...ackResults: number[]) =>
  createAction("ack", {
    ackResult: fc.constantFrom(...ackResults),
    isOldestFirst: fc.boolean(),
    defect,
  });
const ack = createAck(0, 0, 0, 0, 0, 1, 2, 9);
const failMonitor = createAction("failMonitor", {
  kind: fc.constantFrom("pairingRequired", "operationFailed"),
});
const waitForTimeout = createAction("wait", { durationMs: fc.constant(3000) });
const setOutcome = createAction("setOutcome", {
  stage: fc.constantFrom(...STAGES),
  outcome: fc.constantFrom(
    "pending",
    "pending",
    "pending",
    "pairingRequired",
    "pairingRequired",
    "operationFailed",
    "pairingLost",
  ),
});
const setWriteMode = createAction("setWriteMode", {
  mode: fc.constantFrom("ok", "queued", "unanswered", "operationFailed", "pairingRequired"),
});
const ackForeignCommand = createAction("ackForeignCommand", {
  seqOffset: fc.constantFrom(0, 1, 1, 2),
});
const frame = createAction("frame", { defect, linkAge: fc.constantFrom(0, 0, 0, 0, 1) });
const restoreRadio = createAction("restoreRadio");

const anyAction = chooseByWeight(
  [10, createTap(...TAPS)],
  [3, confirm],
  [2, hold],
  [1, createAction("cancel")],
  [8, ack],
  [8, frame],
  [10, wait],
  [3, dropLink],
  [2, setOutcome],
  [2, setWriteMode],
  [4, restoreRadio],
  [1, ackForeignCommand],
  [3, connect],
  [3, createAction("reconnect")],
  [1, createAction("leave")],
  [1, createAction("connectAndLeave")],
  [1, setForeground(false)],
  [3, setForeground(true)],
  [1, setBluetooth(false)],
  [3, setBluetooth(true)],
  [1, createAction("deliverQueuedWrites")],
  [1, createAction("setStatusReadable", { isReadable: fc.boolean() })],
  [1, failMonitor],
  [
    3,
    createAction("changeUnit", {
      source: fc.constantFrom(...SOURCES),
      isOn: fc.boolean(),
      capabilities: fc.subarray([...CAPABILITY_BITS]),
    }),
  ],
);

/** Generates a recovery and then `steps`. Each can be missing, or be followed by any other action. */
function createScenario(...steps) {
  const interleavedSteps = [createAction("recover"), ...steps].map((step) =>
    chooseByWeight([6, fc.tuple(step)], [2, fc.tuple(step, anyAction)], [1, fc.tuple()]),
  );
  return fc.tuple(...interleavedSteps).map((groups) => groups.flat());
}

const anyTap = createTap(...TAPS);
const shutdownTap = createTap(SHUTDOWN_TAP);

/** Uniform choices rarely complete a command, so scenarios lead into the deeper states. */
const actionGroup = chooseByWeight(
  [12, fc.tuple(anyAction)],
  [6, createScenario(anyTap, confirm, ack)],
  [1, createScenario(anyTap, confirm, wait, ack)],
  [1, createScenario(setWriteMode, anyTap, wait, restoreRadio)],
  [1, createScenario(createTap(RESET_TAP), confirm, ack, dropLink, wait)],
  [1, createScenario(shutdownTap, confirm, hold, ack, dropLink, wait, connect)],
  [1, createScenario(shutdownTap, confirm, hold, dropLink, ack, connect)],
  [1, createScenario(shutdownTap, confirm, hold, waitForTimeout, createAck(0, 1), dropLink)],
  [1, createScenario(createTap(RESET_TAP), confirm, failMonitor, ack, dropLink, wait, wait)],
  [1, createScenario(shutdownTap, confirm, dropLink, wait, hold)],
  [1, createScenario(shutdownTap, confirm, setForeground(false), setForeground(true), hold)],
  [1, createScenario(dropLink, wait, ackForeignCommand, wait, anyTap, frame)],
  [2, createScenario(setOutcome, connect, frame, anyTap, restoreRadio)],
  [1, createScenario(setOutcome, dropLink, wait, frame, anyTap, restoreRadio)],
  [
    1,
    createScenario(setForeground(false), dropLink, setForeground(true), setOutcome, wait, anyTap),
  ],
);

export const sequenceArbitrary = fc.record(
  {
    /** 126 and 127 put the first seq just before its wrap. */
    lastAckSeq: fc.constantFrom(0, 126, 127, 128, 255),
    actions: fc.array(actionGroup, { maxLength: 30, size: "max" }).map((groups) => groups.flat()),
  },
  { noNullPrototype: true },
);
