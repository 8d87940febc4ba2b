import { createFormatter, roundAge } from "../formatter";
import { getTranslator } from "../translator";

const OPTIONS = {
  t: getTranslator("en"),
  localeTag: "en-US",
  uses24hourClock: true,
  tempUnit: "C",
} as const;

const english = createFormatter(OPTIONS);
const french = createFormatter({ ...OPTIONS, t: getTranslator("fr"), localeTag: "fr-FR" });
const fahrenheit = createFormatter({ ...OPTIONS, tempUnit: "F" });

/** ICU versions differ in the space character before AM and PM. */
const normalizeSpaces = (text: string) => text.replace(/\s/g, " ");

test.each([
  ["vin", 230, "230.0 V", "230,0 V"],
  ["vout", 6553.4, "6553.4 V", "6553,4 V"],
  ["tempC", -5.5, "−5.5 °C", "−5,5 °C"],
  ["tempC", -0.04, "0.0 °C", "0,0 °C"],
  ["batteryPct", 87, "87 %", "87 %"],
] as const)("%s %d is %j in English and %j in French", (name, value, englishText, frenchText) => {
  expect(english.formatReading(name, value)).toBe(englishText);
  expect(french.formatReading(name, value)).toBe(frenchText);
});

test.each([
  [41.2, "106.2 °F"],
  [-40, "−40.0 °F"],
  [-17.8, "0.0 °F"],
])("%d °C is %j", (tempC, expectedText) => {
  expect(fahrenheit.formatReading("tempC", tempC)).toBe(expectedText);
});

test("a spoken reading has its unit in words", () => {
  expect(english.formatSpokenReading("vin", 229.4)).toBe("229.4 volts");
  expect(french.formatSpokenReading("batteryPct", 87)).toBe("87 pour cent");
  expect(fahrenheit.formatSpokenReading("tempC", 0)).toBe("32.0 degrees Fahrenheit");
});

test("an RSSI has the minus sign U+2212", () => {
  expect(english.formatRssi(-65)).toBe("\u221265 dBm");
});

test.each([
  [-5, 0],
  [1.9, 0],
  [2, 2],
  [59.9, 59],
  [60, 60],
  [3599, 3540],
  [3600, 3600],
  [86_399, 82_800],
  [86_400, 86_400],
  [172_800, 172_800],
])("an age of %d s rounds to %d s", (age, expectedAge) => {
  expect(roundAge(age)).toBe(expectedAge);
});

test.each([
  [-5, "just now", "à l’instant"],
  [1.9, "just now", "à l’instant"],
  [2, "2 s ago", "il y a 2 s"],
  [59.9, "59 s ago", "il y a 59 s"],
  [60, "1 min ago", "il y a 1 min"],
  [3599, "59 min ago", "il y a 59 min"],
  [3600, "1 h ago", "il y a 1 h"],
  [86_399, "23 h ago", "il y a 23 h"],
  [86_400, "1 day ago", "il y a 1 jour"],
  [172_800, "2 days ago", "il y a 2 jours"],
])("an age of %d s is %j in English and %j in French", (age, englishText, frenchText) => {
  expect(english.formatAge(age)).toBe(englishText);
  expect(normalizeSpaces(french.formatAge(age))).toBe(frenchText);
});

test.each([
  [0, true, "00:05"],
  [14, true, "14:05"],
  [0, false, "12:05 AM"],
  [12, false, "12:05 PM"],
  [14, false, "2:05 PM"],
])("hour %i with uses24hourClock %s is %j", (hour, uses24hourClock, expectedText) => {
  const { formatTime } = createFormatter({ ...OPTIONS, uses24hourClock });

  expect(normalizeSpaces(formatTime(new Date(2026, 0, 15, hour, 5).getTime()))).toBe(expectedText);
});

test("a timestamp has its date unless that is today", () => {
  jest.setSystemTime(new Date(2026, 0, 15, 0, 30));
  const midnight = new Date(2026, 0, 15).getTime();

  expect(english.formatTimestamp(midnight)).toBe("00:00");
  expect(english.formatTimestamp(midnight - 1)).toBe("Wed, Jan 14 23:59");
  expect(french.formatTimestamp(midnight - 1)).toBe("mer. 14 janv. 23:59");
});
