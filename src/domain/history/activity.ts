import type { HistoryEvent } from "./events";

export const ACTIVITY_FILTERS = ["all", "source", "commands", "alerts"] as const;
export type ActivityFilter = (typeof ACTIVITY_FILTERS)[number];

export interface ActivityDay {
  /** Local midnight in epoch milliseconds. */
  dayStart: number;
  /** Newest first. */
  events: HistoryEvent[];
}

function isSupplyEvent(event: HistoryEvent): boolean {
  if (event.kind === "switch") return event.name !== "fan" && event.name !== "alarm";
  return event.kind === "source" || (event.kind === "threshold" && event.reading === "vout");
}

function isCommandEvent(event: HistoryEvent): boolean {
  if (event.kind === "source" || event.kind === "switch") return event.isFromPhone;
  return event.kind === "command" || event.kind === "shutDown";
}

function isAlertEvent({ kind }: HistoryEvent): boolean {
  return kind === "faultRaised" || kind === "faultCleared" || kind === "threshold";
}

const FILTER_PREDICATES: Record<ActivityFilter, (event: HistoryEvent) => boolean> = {
  all: () => true,
  source: isSupplyEvent,
  commands: isCommandEvent,
  alerts: isAlertEvent,
};

export function getDayStart(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/**
 * Groups `events` by day in the current time zone. The order is the reverse recording order and not
 * a sort by time, so that a clock change never puts an effect before its cause.
 */
export function groupEventsByDay(
  events: readonly HistoryEvent[],
  filter: ActivityFilter,
): ActivityDay[] {
  const days: ActivityDay[] = [];
  for (const event of events.filter(FILTER_PREDICATES[filter]).reverse()) {
    const dayStart = getDayStart(event.at);
    const day = days.at(-1);
    if (day?.dayStart === dayStart) day.events.push(event);
    else days.push({ dayStart, events: [event] });
  }
  return days;
}
