import {
  compareBySignal,
  keepPreviousOrder,
  mergeAdvertisement,
  toDiscoveredDevice,
} from "../discovery";

const EMPTY_PACKET = {
  id: "A",
  localName: null,
  cachedName: null,
  manufacturerData: null,
  rssi: null,
};
const SAC_PACKET = { manufacturerData: Uint8Array.of(0x01, 0x00) };

/** Each packet arrives at its index in `packets`. */
function mergePackets(...packets) {
  return toDiscoveredDevice(
    packets.reduce(
      (record, packet, index) => mergeAdvertisement(record, { ...EMPTY_PACKET, ...packet }, index),
      undefined,
    ),
  );
}

test("lists no device before a type byte arrives", () => {
  expect(mergePackets({ localName: "SAC-200", rssi: -50 })).toBeNull();
});

test("drops a device whose latest type byte is unknown", () => {
  expect(mergePackets(SAC_PACKET, { manufacturerData: Uint8Array.of(0x07, 0x00) })).toBeNull();
});

test("keeps the fields that a later packet lacks", () => {
  expect(mergePackets({ localName: "SAC-200", rssi: -50 }, SAC_PACKET, {})).toEqual({
    id: "A",
    type: "SAC",
    advertisedName: "SAC-200",
    rssi: -50,
    lastSeen: 2,
  });
});

test.each([
  [[{ cachedName: "Old" }], "Old"],
  [[{ cachedName: "Old", localName: "New" }, { cachedName: "Old" }], "New"],
  [[{ localName: "New" }, { localName: "" }], "New"],
  [[{ localName: "New\0\0" }], "New"],
  [[], ""],
])("names a device that sent %j %p", (packets, expectedName) => {
  expect(mergePackets(SAC_PACKET, ...packets).advertisedName).toBe(expectedName);
});

test("averages the last three available RSSI values", () => {
  const packets = [-90, -60, null, -63, -66].map((rssi) => ({ rssi }));
  expect(mergePackets(SAC_PACKET, ...packets).rssi).toBe(-63);
});

test("sorts the strongest signal first and an unavailable one last", () => {
  const devices = [-80, null, -50, -127].map((rssi) => ({ rssi }));
  expect(devices.sort(compareBySignal).map(({ rssi }) => rssi)).toEqual([-50, -80, -127, null]);
});

test("keeps the previous order, without removed ids and with new ids last", () => {
  expect(keepPreviousOrder(["A", "B", "C"], ["D", "C", "A"])).toEqual(["A", "C", "D"]);
});
