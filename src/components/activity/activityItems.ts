import type { ActivityDay } from "@/domain/history/activity";
import type { EventOfKind } from "@/domain/history/events";
import type { RowEvent } from "./describeEvent";

export type ActivityItem = { key: string } & (
  | { type: "day"; dayStart: number }
  | { type: "gap"; event: EventOfKind<"gap"> }
  /** Consecutive events share one card, which a gap or a new day ends. */
  | { type: "event"; event: RowEvent; isFirstInCard: boolean; isLastInCard: boolean }
);

/** Flattens `days` for a virtualized list. A key stays the same when newer events are added. */
export function createActivityItems(days: readonly ActivityDay[]): ActivityItem[] {
  const countsByName = new Map<string, number>();
  function createKey(name: string): string {
    const count = countsByName.get(name) ?? 0;
    countsByName.set(name, count + 1);
    return `${name}-${count}`;
  }

  return days.flatMap(({ dayStart, events }): ActivityItem[] => {
    const isRowAt = (index: number): boolean => (events[index]?.kind ?? "gap") !== "gap";
    return [
      { key: createKey(`day-${dayStart}`), type: "day", dayStart },
      ...events.map((event, index): ActivityItem => {
        const key = createKey(`${event.kind}-${event.at}`);
        if (event.kind === "gap") return { key, type: "gap", event };
        return {
          key,
          type: "event",
          event,
          isFirstInCard: !isRowAt(index - 1),
          isLastInCard: !isRowAt(index + 1),
        };
      }),
    ];
  });
}
