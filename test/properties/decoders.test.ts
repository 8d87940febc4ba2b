import fc from "fast-check";
import { z } from "zod/v3";
import { decodeDeviceType } from "@/domain/device";
import { parseNickname } from "@/domain/nickname";
import { decodeStatusFrame } from "@/domain/statusFrame";
import { parseDeviceRecords } from "@/services/devices/deviceRecords";
import { parseStoredValue } from "@/services/storage/storedValue";
import { getRunParameters } from "./runParameters";

const RUN_PARAMETERS = getRunParameters(2000);

const deviceType = fc.constantFrom("SAC", "AESB", "SAPS");
const anyBytes = fc.uint8Array({ maxLength: 20, size: "max" });
/** Uniform bytes almost never pass the version and range checks. */
const versionOneBytes = fc
  .array(fc.oneof(fc.nat(255), fc.constantFrom(0, 3, 4, 100, 101, 0x7f, 0xff)), {
    minLength: 12,
    maxLength: 14,
  })
  .map((bytes) => Uint8Array.of(1, ...bytes));

function isValidFrame(bytes: Uint8Array, type: string) {
  const getWord = (index: number) => bytes[index] + 256 * bytes[index + 1];
  if (bytes.length !== 14 || bytes[0] !== 1) return false;
  if (type !== "SAC") return bytes[7] <= 100 || bytes[7] === 0xff;
  const isReported = getWord(1) !== 0xffff && getWord(3) !== 0xffff && getWord(5) !== 0x7fff;
  return isReported && bytes[7] <= 100 && bytes[8] <= 3;
}

test("decodes any bytes without throwing, and accepts exactly the valid frames", () => {
  fc.assert(
    fc.property(fc.oneof(anyBytes, versionOneBytes), deviceType, (bytes, type) => {
      expect(decodeStatusFrame(bytes, type, 0).kind === "valid").toBe(isValidFrame(bytes, type));
    }),
    RUN_PARAMETERS,
  );
});

test("takes a device type from the first byte of any manufacturer data", () => {
  fc.assert(
    fc.property(anyBytes, (bytes) => {
      expect(decodeDeviceType(bytes)).toBe([null, "SAC", "AESB", "SAPS"][bytes[0]] ?? null);
    }),
    RUN_PARAMETERS,
  );
});

test("parses any stored text without throwing", () => {
  const envelope = fc.array(fc.jsonValue()).map((data) => JSON.stringify({ version: 1, data }));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), envelope), (text) => {
      const schema = z.array(z.unknown()).transform(parseDeviceRecords);
      expect(() => parseStoredValue(text, schema)).not.toThrow();
    }),
    RUN_PARAMETERS,
  );
});

test("leaves any saved nickname unchanged when it is saved again", () => {
  const character = fc.oneof(
    fc.string({ unit: "binary", maxLength: 1 }),
    fc.constantFrom(" ", "\n", "\0", "e", "\u0301", "\u200B", "\u200D", "\uFE0F"),
  );
  fc.assert(
    fc.property(fc.string({ unit: character }), (input) => {
      const parsed = parseNickname(input);
      expect(parseNickname(parsed.nickname ?? "")).toEqual(parsed);
    }),
    RUN_PARAMETERS,
  );
});
