import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { Divider } from "@/design-system/Card";
import { IconTile } from "@/design-system/IconTile";
import { createThemedStyles } from "@/design-system/theme";
import { RADIUS, SIZE, SPACE } from "@/design-system/tokens";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";
import { useLocale } from "@/i18n/LocaleProvider";
import { joinCaption } from "../common/captions";
import { describeEvent, type RowEvent } from "./describeEvent";

interface EventRowProps {
  event: RowEvent;
  isFirstInCard: boolean;
  isLastInCard: boolean;
}

export function EventRow({ event, isFirstInCard, isLastInCard }: EventRowProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const isCompact = useIsCompactLayout();
  const { title, details, icon, color, background } = describeEvent(locale, event);
  const time = locale.format.formatTime(event.at);
  // A narrow row has no room for a time column.
  const detail = joinCaption(isCompact && time, ...details);

  return (
    <View style={[styles.card, isFirstInCard && styles.cardTop, isLastInCard && styles.cardBottom]}>
      {!isFirstInCard && <Divider />}
      <View accessible style={styles.row}>
        <IconTile icon={icon} size={38} color={color} background={background} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          {detail !== "" && (
            <AppText variant="detail" color="secondaryText">
              {detail}
            </AppText>
          )}
        </View>
        {!isCompact && (
          <AppText variant="caption" color="secondaryText">
            {time}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, paddingHorizontal: SPACE.card },
  cardTop: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  cardBottom: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACE.gap,
  },
  row: {
    minHeight: SIZE.row,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 11,
  },
  text: { flex: 1 },
}));
