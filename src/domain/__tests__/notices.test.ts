import { getNotice } from "../notices";
import type { DeviceStatus } from "../status";

const createSacStatus = (changes: object) =>
  ({ type: "SAC", vout: 228.9, source: "SOLAR", generatorOn: false, ...changes }) as DeviceStatus;

test.each([
  [{}, null],
  [{ vout: 10 }, null],
  [{ vout: 9.9 }, "noOutput"],
  [{ vout: 0 }, "noOutput"],
  [{ generatorOn: true }, "generatorNotSupplying"],
  [{ generatorOn: true, source: "GEN" }, null],
  [{ generatorOn: true, vout: 0 }, "noOutput"],
])("a SAC with %j has the notice %s", (changes, expectedNotice) => {
  expect(getNotice(createSacStatus(changes))).toBe(expectedNotice);
});

test("an AESB without output has no notice", () => {
  expect(getNotice({ type: "AESB", readings: { vout: 0 } } as DeviceStatus)).toBeNull();
});

test("there is no notice before the first frame", () => {
  expect(getNotice(null)).toBeNull();
});
