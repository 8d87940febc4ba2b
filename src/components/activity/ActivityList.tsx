import type { ReactElement } from "react";
import { type ListRenderItemInfo, StyleSheet, View } from "react-native";
import { useLastStatus, useUnitHistory } from "@/composition/historySelectors";
import { EmptyState } from "@/design-system/EmptyState";
import { useScrollContentStyle } from "@/design-system/Screen";
import { ScreenList } from "@/design-system/ScreenList";
import { SectionLabel } from "@/design-system/SectionLabel";
import { SPACE } from "@/design-system/tokens";
import { type ActivityFilter, getDayStart, groupEventsByDay } from "@/domain/history/activity";
import type { EventOfKind } from "@/domain/history/events";
import { type Locale, useLocale } from "@/i18n/LocaleProvider";
import { GapStrip } from "../history/GapStrip";
import { HistoryProblemBanner } from "../history/HistoryProblemBanner";
import { type ActivityItem, createActivityItems } from "./activityItems";
import { describeGap } from "./describeEvent";
import { EventRow } from "./EventRow";

/** Fills a tall phone's first screen. */
const INITIAL_ITEM_COUNT = 13;

function formatDay({ t, format }: Locale, dayStart: number): string {
  const todayStart = getDayStart(Date.now());
  if (dayStart === todayStart) return t("history.activity.today");
  if (dayStart === getDayStart(todayStart - 1)) return t("history.activity.yesterday");
  return format.formatDate(dayStart);
}

function GapItem({ event }: { event: EventOfKind<"gap"> }): ReactElement {
  return (
    <View style={styles.item}>
      <GapStrip text={describeGap(useLocale(), event)} />
    </View>
  );
}

/** The gap that is still open, which has no event until the next connection. */
function CurrentGap({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t, format } = useLocale();
  const lastStatus = useLastStatus(deviceId);
  const isRecording = useUnitHistory((history) => history.isRecording(deviceId));
  if (isRecording || lastStatus === null) return null;
  const time = format.formatTimestamp(lastStatus.receivedAt);
  return <GapStrip text={t("history.activity.notConnectedSince", { time })} />;
}

export function ActivityList({
  deviceId,
  filter,
}: {
  deviceId: string;
  filter: ActivityFilter;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const contentStyle = useScrollContentStyle();
  const events = useUnitHistory((history) => history.getEvents(deviceId));
  const emptyKey = events.length === 0 ? "all" : filter;

  function renderItem({ item }: ListRenderItemInfo<ActivityItem>): ReactElement {
    switch (item.type) {
      case "day":
        return (
          <View style={styles.item}>
            <SectionLabel>{formatDay(locale, item.dayStart)}</SectionLabel>
          </View>
        );
      case "gap":
        return <GapItem event={item.event} />;
      case "event":
        return (
          <EventRow
            event={item.event}
            isFirstInCard={item.isFirstInCard}
            isLastInCard={item.isLastInCard}
          />
        );
    }
  }

  return (
    <ScreenList
      // Another filter starts at the top.
      key={filter}
      tabIndex={0}
      data={createActivityItems(groupEventsByDay(events, filter))}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ITEM_COUNT}
      // Rows of one card touch, so the list has no gap of its own.
      contentContainerStyle={contentStyle}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <HistoryProblemBanner deviceId={deviceId} />
          <CurrentGap deviceId={deviceId} />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="history"
          title={t(`history.activity.empty.${emptyKey}.title`)}
          body={t(`history.activity.empty.${emptyKey}.body`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.gap, marginBottom: 2 },
  item: { marginBottom: SPACE.gap },
});
