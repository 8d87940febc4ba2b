import { getReadOrder, getUnitGroup, mergeFoundDevices, type SiteUnit } from "../siteCheck";

const createDevice = (id: string, advertisedName = "Board") =>
  ({ id, type: "SAC", advertisedName }) as const;

function createUnit(id: string, changes: Partial<SiteUnit> = {}): SiteUnit {
  const emptyFields = { isExcluded: false, result: null, failure: null, lastResetAt: null };
  return { device: createDevice(id), ...emptyFields, ...changes };
}

const createResult = (readings = {}, faultCode = 0) => ({
  checkedAt: 0,
  faultCode,
  source: "GRID",
  isPowerOn: null,
  readings,
});

test.each<[Partial<SiteUnit>, string]>([
  [{}, "toCheck"],
  [{ result: createResult(), failure: "timeout" }, "toCheck"],
  [{ result: createResult() }, "checked"],
  [{ result: createResult({ tempC: 59.9, batteryPct: 21 }) }, "checked"],
  [{ result: createResult({ tempC: 60 }) }, "attention"],
  [{ result: createResult({ batteryPct: 20 }) }, "attention"],
  [{ result: createResult({}, 1) }, "attention"],
  [{ result: createResult({}, 1), failure: "timeout" }, "attention"],
  [{ result: createResult({ vout: 9.9 }) }, "attention"],
  [{ result: { ...createResult({ vout: 0 }), source: null, isPowerOn: false } }, "checked"],
  [{ result: createResult({}, 1), isExcluded: true }, "excluded"],
])("a unit with %j is in the group %s", (changes, expectedGroup) => {
  expect(getUnitGroup(createUnit("a", changes))).toBe(expectedGroup);
});

test("the read order has the unchecked units first and no excluded unit", () => {
  const units = [
    createUnit("checked", { result: createResult() }),
    createUnit("excluded", { isExcluded: true }),
    createUnit("failed", { failure: "timeout" }),
    createUnit("new"),
  ];

  expect(getReadOrder(units).map(({ device }) => device.id)).toEqual(["failed", "new", "checked"]);
});

describe("mergeFoundDevices", () => {
  const excludedUnit = createUnit("a", { isExcluded: true });

  test("appends a new unit", () => {
    expect(mergeFoundDevices([excludedUnit], [createDevice("b"), createDevice("a")])).toEqual([
      excludedUnit,
      createUnit("b"),
    ]);
  });

  test("changes only the name of a known unit", () => {
    expect(mergeFoundDevices([excludedUnit], [createDevice("a", "Barn")])).toEqual([
      { ...excludedUnit, device: createDevice("a", "Barn") },
    ]);
  });

  test.each(["Board", ""])("returns null for a known unit that advertises %j", (name) => {
    expect(mergeFoundDevices([excludedUnit], [createDevice("a", name)])).toBeNull();
  });
});
