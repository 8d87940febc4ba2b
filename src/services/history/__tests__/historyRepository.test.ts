import { createMemoryStorage } from "../../../../dev/simulator/storage";
import { loadHistoryRepository } from "../historyRepository";

const MINUTE_MS = 60_000;
const NEWER_ENTRY = '{"version":2,"data":[]}';

function loadRepository(values, rememberedIds = []) {
  return loadHistoryRepository(createMemoryStorage(values), (id) => rememberedIds.includes(id));
}

function recordMinutes(repository, deviceId, startMinute, minuteCount) {
  const readings = { vin: 229.4, vout: 228.9, tempC: 41.2, batteryPct: 87, powerOn: true };
  for (let offsetMs = 0; offsetMs < minuteCount * MINUTE_MS; offsetMs += 5000) {
    const receivedAt = startMinute * MINUTE_MS + offsetMs;
    const status = { type: "AESB", readings, capabilities: [], faultCode: 0, receivedAt };
    repository.recordInput(deviceId, { kind: "frame", status });
  }
}

async function saveConnection(repository, deviceId, startMinute, minuteCount) {
  recordMinutes(repository, deviceId, startMinute, minuteCount);
  repository.recordInput(deviceId, { kind: "linkClosed" });
  await repository.saveChanges();
}

const getByteCount = (values) => [...values].flat().join("").length;

test("restores the samples that several launches have saved", async () => {
  const values = new Map();
  await saveConnection(await loadRepository(values), "a", 0, 70);
  const repository = await loadRepository(values);
  await saveConnection(repository, "a", 100, 70);
  const { minuteSamples } = (await loadRepository(values)).getUnit("a").history;
  expect(minuteSamples).toHaveLength(140);
  expect(minuteSamples).toEqual(repository.getUnit("a").history.minuteSamples);
});

test("stores 25 pages however long a unit stays connected", async () => {
  const values = new Map();
  const repository = await loadRepository(values);
  for (let hour = 0; hour < 50; hour += 1) {
    recordMinutes(repository, "a", hour * 60, 60);
    await repository.saveChanges();
  }
  expect([...values.keys()].filter((key) => key.includes("/samples-"))).toHaveLength(25);
});

test("rewrites only the summary and the last page for another minute", async () => {
  const values = new Map();
  const repository = await loadRepository(values);
  recordMinutes(repository, "a", 0, 130);
  await repository.saveChanges();
  values.clear();
  recordMinutes(repository, "a", 130, 1);
  await repository.saveChanges();
  expect([...values.keys()]).toEqual(["busbar.history/a/summary", "busbar.history/a/samples-2"]);
});

describe.each([
  ["damaged", "{"],
  ["damaged", '{"version":1,"data":[[1e300]]}'],
  ["newerFormat", NEWER_ENTRY],
])("a %s entry %s", (problem, text) => {
  test.each(["summary", "events", "samples-0"])("is not overwritten as %s", async (name) => {
    const values = new Map([[`busbar.history/a/${name}`, text]]);
    await saveConnection(await loadRepository(values), "a", 0, 70);
    expect(values.get(`busbar.history/a/${name}`)).toBe(text);
  });

  test("loses no new sample", async () => {
    const values = new Map([["busbar.history/a/samples-1", text]]);
    await saveConnection(await loadRepository(values), "a", 0, 130);
    expect((await loadRepository(values)).getUnit("a").history.minuteSamples).toHaveLength(130);
  });

  test("is erased on request only when damaged", async () => {
    const values = new Map([["busbar.history/a/events", text]]);
    const repository = await loadRepository(values);
    repository.eraseDamagedEntries("a");
    await repository.saveChanges();
    expect(values.get("busbar.history/a/events") === text).toBe(problem === "newerFormat");
  });
});

describe("above 3 MB", () => {
  /** Stores units `a` (oldest) to `d` with 0.9 MB each: JSON allows the trailing spaces. */
  async function createOversizedValues() {
    const values = new Map([["busbar.settings", "{}"]]);
    const repository = await loadRepository(values);
    for (const [index, id] of [..."abcd"].entries()) await saveConnection(repository, id, index, 1);
    for (const [key, text] of values) {
      if (key.endsWith("/events")) values.set(key, text.padEnd(900_000));
    }
    return values;
  }

  test.each([
    [[], ["b", "c", "d"]],
    [
      ["a", "b"],
      ["a", "b", "d"],
    ],
    [
      ["a", "b", "c", "d"],
      ["b", "c", "d"],
    ],
  ])("keeps, when %j are remembered, the units %j", async (rememberedIds, expectedIds) => {
    const values = await createOversizedValues();
    await (await loadRepository(values, rememberedIds)).saveChanges();
    expect([...(await loadRepository(values)).getSavedStatuses().keys()]).toEqual(expectedIds);
    expect(getByteCount(values)).toBeLessThanOrEqual(3_000_000);
  });

  test("removes neither settings nor an entry of a newer format", async () => {
    const values = await createOversizedValues();
    values.set("busbar.history/a/samples-7", NEWER_ENTRY);
    await (await loadRepository(values)).saveChanges();
    expect(values.get("busbar.settings")).toBe("{}");
    expect(values.get("busbar.history/a/samples-7")).toBe(NEWER_ENTRY);
  });
});
