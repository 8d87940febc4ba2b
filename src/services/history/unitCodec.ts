import { type Sample, trimSamples } from "@/domain/history/samples";
import { createUnitHistory, type UnitHistory } from "@/domain/history/unitHistory";
import type { DeviceStatus } from "@/domain/status";
import { type DataSchema, parseStoredValue, serializeStoredValue } from "../storage/storedValue";
import type { UnitEntries } from "./entryCache";
import { decodeSample, encodeSample, eventsSchema, pageSchema, summarySchema } from "./entryFormat";

const SUMMARY_ENTRY = "summary";
const EVENTS_ENTRY = "events";
const PAGE_ENTRY_PATTERN = /^samples-(\d+)$/;
/** A save rewrites only the last page, about 4 KB, and not the whole day. */
const SAMPLES_PER_PAGE = 60;

export type EntryProblem = "damaged" | "newerFormat";

export interface DecodedUnit {
  history: UnitHistory;
  /** Entries that this version cannot read, by name. Nothing but the user may replace them. */
  unreadableEntries: Map<string, EntryProblem>;
}

function getPageName(pageNumber: number): string {
  return `samples-${pageNumber}`;
}

function getPageNumbers(names: Iterable<string>): number[] {
  return [...names]
    .flatMap((name) => PAGE_ENTRY_PATTERN.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => first - second);
}

function getPageNumber({ index }: Sample): number {
  return Math.floor(index / SAMPLES_PER_PAGE);
}

/** Parses only the summary, which is cheap enough to do for every unit at launch. */
export function decodeLastStatus(entries: UnitEntries): DeviceStatus | null {
  const summary = parseStoredValue(entries.get(SUMMARY_ENTRY), summarySchema);
  return summary.kind === "valid" ? summary.data.lastStatus : null;
}

export function decodeUnit(entries: UnitEntries): DecodedUnit {
  const unreadableEntries = new Map<string, EntryProblem>();

  function parseEntry<Data>(name: string, schema: DataSchema<Data>): Data | undefined {
    const value = parseStoredValue(entries.get(name), schema);
    if (value.kind === "valid") return value.data;
    if (value.kind !== "missing") unreadableEntries.set(name, value.kind);
    return undefined;
  }

  const samples = getPageNumbers(entries.keys()).flatMap((pageNumber) =>
    (parseEntry(getPageName(pageNumber), pageSchema) ?? []).map((row, rowIndex) =>
      decodeSample(row, pageNumber * SAMPLES_PER_PAGE + rowIndex),
    ),
  );
  const history: UnitHistory = {
    ...createUnitHistory(),
    ...parseEntry(SUMMARY_ENTRY, summarySchema),
    events: parseEntry(EVENTS_ENTRY, eventsSchema) ?? [],
    minuteSamples: trimSamples(samples),
  };
  return { history, unreadableEntries };
}

/** Renumbers the samples that belong to an unreadable page, so that they go to the next one. */
function skipUnreadablePages({ history, unreadableEntries }: DecodedUnit): void {
  let minIndex = 0;
  for (const sample of history.minuteSamples) {
    sample.index = Math.max(sample.index, minIndex);
    while (unreadableEntries.has(getPageName(getPageNumber(sample)))) {
      sample.index = (getPageNumber(sample) + 1) * SAMPLES_PER_PAGE;
    }
    minIndex = sample.index + 1;
  }
}

/** Returns the entries that may differ from `storedEntries`. A null text marks an expired page. */
export function encodeUnitChanges(
  unit: DecodedUnit,
  storedEntries: UnitEntries,
): [name: string, text: string | null][] {
  if (unit.unreadableEntries.size > 0) skipUnreadablePages(unit);
  const { lastStatus, alertLevels, events, minuteSamples } = unit.history;
  const isReadable = (name: string): boolean => !unit.unreadableEntries.has(name);
  const changes = new Map<string, string | null>([
    [SUMMARY_ENTRY, serializeStoredValue({ lastStatus, alertLevels })],
    [EVENTS_ENTRY, serializeStoredValue(events)],
  ]);

  const pageNumbers = new Set(minuteSamples.map(getPageNumber));
  const storedPageNumbers = getPageNumbers([...storedEntries.keys()].filter(isReadable));
  for (const pageNumber of storedPageNumbers) {
    if (!pageNumbers.has(pageNumber)) changes.set(getPageName(pageNumber), null);
  }
  for (const pageNumber of pageNumbers) {
    // Samples are only appended, so every stored page but the last is final.
    if (storedPageNumbers.slice(0, -1).includes(pageNumber)) continue;
    const samples = minuteSamples.filter((sample) => getPageNumber(sample) === pageNumber);
    changes.set(getPageName(pageNumber), serializeStoredValue(samples.map(encodeSample)));
  }
  return [...changes].filter(([name]) => isReadable(name));
}
