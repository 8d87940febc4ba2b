import { readFileSync } from "node:fs";
import path from "node:path";
import { encodeCommandFrame } from "@/domain/command";
import { decodeDeviceType } from "@/domain/device";
import { decodeStatusFrame } from "@/domain/statusFrame";
import {
  COMMAND_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  STATUS_CHARACTERISTIC_UUID,
} from "@/domain/vendorProfile";
import { createTestHarness } from "../../dev/simulator/__tests__/testHarness";
import {
  ADVERTISING_EXAMPLE,
  COMMAND_EXAMPLES,
  GRID_ACK_FRAME_HEX,
  GRID_COMMAND_HEX,
  INVALID_SAC_EXAMPLES,
  parseHex,
  SAMPLE_FRAME_HEX,
  STATUS_EXAMPLES,
} from "./exampleFrames";

const RECEIVED_AT = 1_700_000_000_000;
const TYPE_BYTES = { SAC: 0x01, AESB: 0x02, SAPS: 0x03 };

describe("the app's codec", () => {
  test.each(STATUS_EXAMPLES)("decodes $hex from $type", ({ hex, type, status, ...ack }) => {
    expect(decodeStatusFrame(parseHex(hex), type, RECEIVED_AT)).toEqual({
      kind: "valid",
      frame: { status: { type, ...status, receivedAt: RECEIVED_AT }, ...ack },
    });
  });

  test.each(INVALID_SAC_EXAMPLES)("classifies $hex as $kind", ({ hex, kind }) => {
    expect(decodeStatusFrame(parseHex(hex), "SAC", RECEIVED_AT)).toEqual({ kind });
  });

  test.each(COMMAND_EXAMPLES)("encodes $command.op for $type as $hex", (example) => {
    const { hex, type, seq, command } = example;
    expect([...encodeCommandFrame(command, seq, type)]).toEqual([...parseHex(hex)]);
  });

  test("identifies the advertising example as a SAC", () => {
    const manufacturerData = parseHex(ADVERTISING_EXAMPLE.manufacturerDataHex).slice(2);
    expect(decodeDeviceType(manufacturerData)).toBe("SAC");
  });

  test("scans for the service in the advertising example", () => {
    const uuidBytes = ADVERTISING_EXAMPLE.serviceListHex.split(" ").slice(2).reverse();
    expect(SERVICE_UUID.replaceAll("-", "")).toBe(uuidBytes.join("").toLowerCase());
  });
});

describe("the simulator", () => {
  test("answers the Grid command with the documented frames", async () => {
    const { frames, writeCommand } = await createTestHarness().monitorUnit();
    await writeCommand(parseHex(GRID_COMMAND_HEX));
    expect(frames).toEqual([[...parseHex(SAMPLE_FRAME_HEX)], [...parseHex(GRID_ACK_FRAME_HEX)]]);
  });

  test.each(COMMAND_EXAMPLES)("accepts $hex as $type", async ({ hex, type, seq }) => {
    const harness = createTestHarness({ typeByte: TYPE_BYTES[type] });
    const { frames, writeCommand } = await harness.monitorUnit();
    await writeCommand(parseHex(hex));
    expect(frames.at(-1).slice(11, 13)).toEqual([seq, 0]);
  });
});

describe("docs/protocol.md", () => {
  const page = readFileSync(path.join(__dirname, "../../docs/protocol.md"), "utf8");
  const frameExamples = [...STATUS_EXAMPLES, ...INVALID_SAC_EXAMPLES, ...COMMAND_EXAMPLES];

  test.each([
    ...frameExamples.map(({ hex }) => hex),
    ...Object.values(ADVERTISING_EXAMPLE),
    SERVICE_UUID,
    STATUS_CHARACTERISTIC_UUID,
    COMMAND_CHARACTERISTIC_UUID,
  ])("contains %s", (text) => {
    expect(page).toContain(`\`${text}\``);
  });
});
