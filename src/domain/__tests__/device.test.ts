import { decodeDeviceType, getDisplayName, getIdSuffix } from "../device";

test.each([
  [[0x01, 0x00], "SAC"],
  [[0x02, 0x00], "AESB"],
  [[0x03], "SAPS"],
  [[0x00, 0x01], null],
  [[0x04, 0x00], null],
  [[0x4c, 0x00, 0x01], null],
  [[], null],
])("decodes manufacturer data %j as %p", (bytes, expectedType) => {
  expect(decodeDeviceType(Uint8Array.from(bytes))).toBe(expectedType);
});

test.each([
  ["C4:7F:51:00:4F:2A", "4F2A"],
  ["68753A44-4D6F-1226-9C60-0050E4C00067", "0067"],
  ["A1", "A1"],
])("takes the suffix of %s as %s", (deviceId, expectedSuffix) => {
  expect(getIdSuffix(deviceId)).toBe(expectedSuffix);
});

test.each([
  ["Shop unit", "SAC-200", "Shop unit"],
  [null, "SAC-200", "SAC-200"],
  [null, "", "SAC"],
])(
  "displays nickname %p and advertised name %p as %p",
  (nickname, advertisedName, expectedName) => {
    expect(getDisplayName({ id: "A", type: "SAC", advertisedName }, nickname)).toBe(expectedName);
  },
);
