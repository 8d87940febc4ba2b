import { getTranslator } from "@/i18n/translator";
import { formatDuration } from "../formatDuration";

test.each([
  [0, "1 s"],
  [59_000, "59 s"],
  [59_600, "1 min"],
  [3_590_000, "1 h"],
  [50_580_000, "14 h 3 min"],
])("formats %i ms as %s", (durationMs, expectedText) => {
  expect(formatDuration(getTranslator("en"), durationMs)).toBe(expectedText);
});
