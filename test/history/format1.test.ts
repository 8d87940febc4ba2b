import { createTestServices, SAC, SAPS } from "../createTestServices";
import { FORMAT_1_END_TIME, FORMAT_1_ENTRIES } from "./format1Entries";

async function loadFormat1History() {
  jest.setSystemTime(FORMAT_1_END_TIME);
  const { services } = await createTestServices({ storedValues: new Map(FORMAT_1_ENTRIES) });
  return services.history;
}

test("reads the last status of each device family", async () => {
  const { lastStatuses } = (await loadFormat1History()).store.getState();
  expect(Object.fromEntries(lastStatuses)).toMatchObject({
    [SAC.id]: { source: "GEN", vout: 224.1, receivedAt: 1773144180000 },
    [SAPS.id]: { readings: { vin: 231.6, powerOn: true } },
  });
});

test("reads every kind of event", async () => {
  const events = (await loadFormat1History()).getEvents(SAC.id);
  expect(events.map(({ kind }) => kind).join(" ")).toBe(
    "connected command switch gap source faultRaised faultCleared threshold command shutDown",
  );
});

test("reads the extremes of each reading", async () => {
  expect((await loadFormat1History()).getTrend(SAC.id, "hour").series).toMatchObject([
    { reading: "vin", min: 212.5, max: 231.7 },
    { reading: "vout", min: 211.8, max: 231 },
    { reading: "tempC", min: 40.1, max: 63.5 },
    { reading: "batteryPct", min: 80, max: 81 },
  ]);
});

test("reads the source and the duration of each sample", async () => {
  expect((await loadFormat1History()).getTrend(SAC.id, "hour").sourceSpans).toEqual([
    { source: "GRID", start: 1773144000000, end: 1773144060000 },
    { source: "GEN", start: 1773144120000, end: 1773144180000 },
  ]);
});

test("reads null extremes as an unreported reading", async () => {
  const { series } = (await loadFormat1History()).getTrend(SAPS.id, "hour");
  expect(series).toMatchObject([{ reading: "vin" }]);
});
