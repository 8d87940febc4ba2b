import { groupEventsByDay } from "../activity";

const getLocalTime = (day, hour, minute = 0) => new Date(2026, 2, day, hour, minute).getTime();

const EVENTS = {
  gap: { kind: "gap" },
  unitSource: { kind: "source", isFromPhone: false },
  phoneSource: { kind: "source", isFromPhone: true },
  unitFan: { kind: "switch", name: "fan", isFromPhone: false },
  unitGenerator: { kind: "switch", name: "generator", isFromPhone: false },
  refusal: { kind: "command" },
  fault: { kind: "faultRaised" },
  temperature: { kind: "threshold", reading: "tempC" },
  noOutput: { kind: "threshold", reading: "vout" },
};

test.each([
  ["source", ["noOutput", "unitGenerator", "phoneSource", "unitSource"]],
  ["commands", ["refusal", "phoneSource"]],
  ["alerts", ["noOutput", "temperature", "fault"]],
])("keeps for the filter %s the events %j", (filter, expectedIds) => {
  const events = Object.entries(EVENTS).map(([id, event]) => ({ ...event, id, at: 0 }));
  expect(groupEventsByDay(events, filter)[0].events.map(({ id }) => id)).toEqual(expectedIds);
});

test("starts a new day at local midnight", () => {
  const events = [{ at: getLocalTime(9, 23, 59) }, { at: getLocalTime(10, 0) }];
  expect(groupEventsByDay(events, "all")).toEqual([
    { dayStart: getLocalTime(10, 0), events: [events[1]] },
    { dayStart: getLocalTime(9, 0), events: [events[0]] },
  ]);
});

test("keeps the recording order after the clock is set back", () => {
  const events = [{ at: getLocalTime(10, 15) }, { at: getLocalTime(10, 14) }];
  expect(groupEventsByDay(events, "all")[0].events).toEqual([events[1], events[0]]);
});
