import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { LIMITED_FONT_SCALE, SIZE, SPACE } from "./tokens";

const LONG_TITLE_LENGTH = 13;

export function isLongTitle(title: string): boolean {
  return title.length > LONG_TITLE_LENGTH;
}

interface ScreenHeaderProps {
  title: string;
  /** A short identifier after the title. */
  titleSuffix?: string;
  /** A `HeaderCaption`. */
  caption?: ReactNode;
  leading?: ReactNode;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  titleSuffix,
  caption,
  leading,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={isLongTitle(title) ? "sheetTitle" : "screenTitle"}
            numberOfLines={3}
            style={styles.shrinkable}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {title}
          </AppText>
          {titleSuffix !== undefined && (
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {titleSuffix}
            </AppText>
          )}
        </View>
        {caption}
      </View>
      {children}
    </View>
  );
}

export function HeaderCaption({
  text,
  indicator,
}: {
  text: string;
  indicator?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.caption}>
      {indicator}
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.shrinkable}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
  },
  titles: { flex: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  caption: { flexDirection: "row", alignItems: "center", gap: 6 },
  shrinkable: { flexShrink: 1 },
});
