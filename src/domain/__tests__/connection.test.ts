import {
  canAcceptCommand,
  canResumeConnection,
  getReconnectDelayMs,
  INITIAL_CONNECTION_STATE,
  reduceConnection,
} from "../connection";

const DEVICE = { id: "A", type: "SAC", advertisedName: "SAC-200" };
const CONNECT = { type: "connectRequested", device: DEVICE, mode: "control", rssi: -60 };
const RECONNECT = { type: "reconnectRequested" };
const LINK_UP = { type: "linkEstablished" };
const VERIFIED = { type: "securityChanged", security: "verified" };
const SECURITY_FAILED = { type: "securityChanged", security: "failed" };
const FRAME = { type: "firstFrameReceived" };
const LOSS = { type: "linkEnded", error: "linkLost" };
const RESET_ACK = { type: "systemOpAcked", op: "reset" };
const SHUTDOWN_ACK = { type: "systemOpAcked", op: "shutdown" };
const READY = [CONNECT, LINK_UP, VERIFIED, FRAME];
const READ_ONLY = [{ ...CONNECT, mode: "readOnly" }, LINK_UP, VERIFIED, FRAME];

const reduceEvents = (events) => events.reduce(reduceConnection, INITIAL_CONNECTION_STATE);

test.each([
  ["a request", [CONNECT], { state: "connecting", device: DEVICE, rssi: -60 }],
  ["the link", [CONNECT, LINK_UP], { state: "discovering" }],
  ["verification without a frame", [CONNECT, LINK_UP, VERIFIED], { state: "discovering" }],
  ["the first frame", READY, { state: "ready", security: "verified" }],
  ["a failed first attempt", [CONNECT, LINK_UP, LOSS], { state: "failed", error: "linkLost" }],
  ["Retry", [CONNECT, LOSS, RECONNECT], { state: "connecting", error: null }],
  ["a second Retry tap", [CONNECT, LOSS, RECONNECT, RECONNECT], { state: "connecting" }],
  ["a link loss", [...READY, LOSS], { state: "reconnecting", security: "unknown", rssi: null }],
  ["a new link without a frame", [...READY, LOSS, LINK_UP, VERIFIED, LOSS], { attempts: 2 }],
  ["a new link with a frame", [...READY, LOSS, LOSS, FRAME], { state: "ready", attempts: 0 }],
  ["three failed attempts", [...READY, LOSS, LOSS, LOSS, LOSS], { state: "disconnected" }],
  [
    "Reconnect",
    [...READY, LOSS, LOSS, LOSS, LOSS, RECONNECT],
    { state: "reconnecting", attempts: 0 },
  ],
  ["a read-only link's loss", [...READ_ONLY, LOSS], { state: "disconnected" }],
  ["Disconnect", [...READY, { type: "disconnectRequested" }], { state: "idle", device: DEVICE }],
  [
    "a security failure",
    [CONNECT, LINK_UP, SECURITY_FAILED],
    { state: "ready", security: "failed" },
  ],
  [
    "an insecure link's loss",
    [...READY, SECURITY_FAILED, LOSS],
    { state: "disconnected", security: "failed" },
  ],
  ["Pair", [...READY, SECURITY_FAILED, RECONNECT], { state: "reconnecting", security: "unknown" }],
  ["a shutdown ack", [...READY, SHUTDOWN_ACK], { state: "ready", expectedDisconnect: "shutdown" }],
  ["a shutdown", [...READY, SHUTDOWN_ACK, LOSS], { state: "idle" }],
  ["a shutdown ack after the loss", [...READY, LOSS, SHUTDOWN_ACK], { state: "idle" }],
  [
    "a security error during a shutdown",
    [...READY, SHUTDOWN_ACK, SECURITY_FAILED, LOSS],
    { state: "idle" },
  ],
  ["a reset", [...READY, RESET_ACK, LOSS], { state: "reconnecting", error: null }],
  ["a reset's failed attempt", [...READY, RESET_ACK, LOSS, LOSS], { state: "disconnected" }],
  ["a reset's new link", [...READY, RESET_ACK, LOSS, FRAME], { expectedDisconnect: null }],
  [
    "a reset's refused pairing",
    [...READY, RESET_ACK, LOSS, SECURITY_FAILED],
    { expectedDisconnect: null },
  ],
  [
    "a reset on an insecure link",
    [...READY, SECURITY_FAILED, RESET_ACK, LOSS],
    { state: "disconnected" },
  ],
])("reaches the expected state after %s", (_, events, expectedFields) => {
  expect(reduceEvents(events)).toMatchObject(expectedFields);
});

test("carries nothing over to another connection", () => {
  const events = [...READY, { type: "firmwareRead", firmware: "1.4.2" }, SHUTDOWN_ACK, CONNECT];
  expect(reduceEvents(events)).toEqual(reduceEvents([CONNECT]));
});

test.each([
  ["timeout", "reconnecting", true],
  ["connectFailed", "reconnecting", true],
  ["noStatus", "reconnecting", true],
  ["bluetoothOff", "disconnected", true],
  ["unauthorized", "disconnected", true],
  ["pairingLost", "disconnected", false],
  ["unsupportedFirmware", "disconnected", false],
])("after error %s is %s, and resumable: %p", (error, expectedState, canResume) => {
  const connection = reduceEvents([...READY, { type: "linkEnded", error }]);
  expect([connection.state, canResumeConnection(connection)]).toEqual([expectedState, canResume]);
});

test.each([
  [1000, "a loss", [LOSS]],
  [2000, "one failed attempt", [LOSS, LOSS]],
  [4000, "two failed attempts", [LOSS, LOSS, LOSS]],
  [5000, "a reset", [RESET_ACK, LOSS]],
  [5000, "a reset acked after the loss", [LOSS, RESET_ACK]],
])("waits %i ms after %s", (expectedDelayMs, _, events) => {
  expect(getReconnectDelayMs(reduceEvents([...READY, ...events]))).toBe(expectedDelayMs);
});

test.each([
  [true, "when ready and verified", READY],
  [false, "before the first frame", [CONNECT, LINK_UP, VERIFIED]],
  [false, "before verification", [CONNECT, LINK_UP, FRAME]],
  [false, "before a new link's first frame", [...READY, LOSS, LINK_UP, VERIFIED]],
  [false, "after a security failure", [...READY, SECURITY_FAILED]],
  [false, "after a reset ack", [...READY, RESET_ACK]],
  [false, "on a read-only link", READ_ONLY],
])("canAcceptCommand is %p %s", (canAccept, _, events) => {
  expect(canAcceptCommand(reduceEvents(events))).toBe(canAccept);
});
