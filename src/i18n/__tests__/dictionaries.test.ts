import { en } from "../en";
import { fr } from "../fr";

function listEntries(dictionary: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(dictionary).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(dictionary: object) {
  return Object.fromEntries(
    listEntries(dictionary).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

test("French has the same keys and placeholders as English", () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

test("no text is empty", () => {
  expect(listEntries({ en, fr }).filter(([, text]) => text.trim() === "")).toEqual([]);
});
