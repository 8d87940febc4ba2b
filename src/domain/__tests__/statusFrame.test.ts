import { decodeStatusFrame } from "../statusFrame";

const SAMPLE_FRAME = [0x01, 0xf6, 0x08, 0xf1, 0x08, 0x9c, 0x01, 0x57, 0x01, 0x05, 0, 0, 0, 0];

const NOT_REPORTED_FIELDS = [
  ["vin", { 1: 0xff, 2: 0xff }],
  ["vout", { 3: 0xff, 4: 0xff }],
  ["tempC", { 5: 0xff, 6: 0x7f }],
  ["batteryPct", { 7: 0xff }],
];

/** Decodes the sample frame with `bytesByIndex` replaced. */
function decodeSample(type, bytesByIndex = {}) {
  const bytes = Uint8Array.from(Object.assign([...SAMPLE_FRAME], bytesByIndex));
  return decodeStatusFrame(bytes, type, 1234);
}

const decodeStatus = (type, bytesByIndex) => decodeSample(type, bytesByIndex).frame.status;

describe.each(["SAC", "AESB", "SAPS"])("any %s frame", (type) => {
  test.each([0, 1, 13, 15, 20])("is invalid with %i bytes", (length) => {
    const bytes = Uint8Array.from({ length }, (_, index) => SAMPLE_FRAME[index] ?? 0);
    expect(decodeStatusFrame(bytes, type, 0)).toEqual({ kind: "invalid" });
  });

  test.each([0, 2, 255])("is unsupported with version %i", (version) => {
    expect(decodeSample(type, { 0: version })).toEqual({ kind: "unsupportedVersion" });
  });

  test("is unsupported with another version and another length", () => {
    expect(decodeSample(type, { 0: 2, 14: 0 })).toEqual({ kind: "unsupportedVersion" });
  });

  test.each([
    [0, "valid"],
    [100, "valid"],
    [101, "invalid"],
    [254, "invalid"],
  ])("with battery %i is %s", (batteryPct, expectedKind) => {
    expect(decodeSample(type, { 7: batteryPct }).kind).toBe(expectedKind);
  });

  test.each([
    [0, "ok"],
    [1, "rejected"],
    [2, "busy"],
    [3, "rejected"],
    [255, "rejected"],
  ])("reports ackResult %i as %s", (code, ackResult) => {
    expect(decodeSample(type, { 11: 200, 12: code }).frame).toMatchObject({
      lastAckSeq: 200,
      ackResult,
    });
  });

  test("reports its fault code", () => {
    expect(decodeStatus(type, { 10: 255 }).faultCode).toBe(255);
  });
});

describe("a SAC frame", () => {
  test("decodes the sample", () => {
    expect(decodeStatus("SAC")).toEqual({
      type: "SAC",
      vin: 229.4,
      vout: 228.9,
      tempC: 41.2,
      batteryPct: 87,
      source: "SOLAR",
      inverterOn: true,
      generatorOn: false,
      fanOn: true,
      alarmOn: false,
      faultCode: 0,
      receivedAt: 1234,
    });
  });

  test("decodes from a view into a larger buffer", () => {
    const bytes = Uint8Array.of(0xee, ...SAMPLE_FRAME, 0xee).subarray(1, 15);
    expect(decodeStatusFrame(bytes, "SAC", 0).frame.status.vin).toBe(229.4);
  });

  test.each([
    [{ 1: 0x00, 2: 0x00 }, { vin: 0 }],
    [{ 1: 0xfe, 2: 0xff }, { vin: 6553.4 }],
    [{ 5: 0xff, 6: 0xff }, { tempC: -0.1 }],
    [{ 5: 0x00, 6: 0x80 }, { tempC: -3276.8 }],
    [{ 8: 0 }, { source: "GRID" }],
    [{ 8: 2 }, { source: "GEN" }],
    [{ 8: 3 }, { source: "HOUSE" }],
  ])("decodes bytes %j as %j", (bytesByIndex, expectedFields) => {
    expect(decodeStatus("SAC", bytesByIndex)).toMatchObject(expectedFields);
  });

  test.each([
    [0x01, ["inverterOn"]],
    [0x02, ["generatorOn"]],
    [0x04, ["fanOn"]],
    [0x08, ["alarmOn"]],
    [0xf0, []],
  ])("with flags %i turns on %j", (flags, expectedNames) => {
    const status = decodeStatus("SAC", { 9: flags });
    expect(Object.keys(status).filter((name) => status[name] === true)).toEqual(expectedNames);
  });

  test("is invalid with a source above 3", () => {
    expect(decodeSample("SAC", { 8: 4 }).kind).toBe("invalid");
  });

  test.each(NOT_REPORTED_FIELDS)("is invalid when %s is not reported", (_, bytesByIndex) => {
    expect(decodeSample("SAC", bytesByIndex).kind).toBe("invalid");
  });
});

describe.each(["AESB", "SAPS"])("an %s frame", (type) => {
  test("decodes the sample", () => {
    expect(decodeStatus(type)).toEqual({
      type,
      readings: { vin: 229.4, vout: 228.9, tempC: 41.2, batteryPct: 87, powerOn: true },
      capabilities: [],
      faultCode: 0,
      receivedAt: 1234,
    });
  });

  test.each(NOT_REPORTED_FIELDS)("omits %s when it is not reported", (name, bytesByIndex) => {
    expect(decodeStatus(type, bytesByIndex).readings).not.toHaveProperty(name);
  });

  test("keeps zero as a reading", () => {
    const { readings } = decodeStatus(type, [1, 0, 0, 0, 0, 0, 0, 0]);
    expect(readings).toMatchObject({ vin: 0, vout: 0, tempC: 0, batteryPct: 0 });
  });

  test("ignores the source byte", () => {
    expect(decodeSample(type, { 8: 0xff }).kind).toBe("valid");
  });

  test("takes the power state from flag bit 0 alone", () => {
    expect(decodeStatus(type, { 9: 0xfe }).readings.powerOn).toBe(false);
  });

  test.each([
    [0x01, ["power"]],
    [0x02, ["reset"]],
    [0x04, ["shutdown"]],
    [0xf8, []],
  ])("with spare byte %i supports %j", (bits, expectedCapabilities) => {
    expect(decodeStatus(type, { 13: bits }).capabilities).toEqual(expectedCapabilities);
  });
});
