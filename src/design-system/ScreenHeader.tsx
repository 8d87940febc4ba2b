import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { LIMITED_FONT_SCALE, SIZE, SPACE } from "./tokens";

const LONG_TITLE_LENGTH = 13;

interface ScreenHeaderProps {
  title: string;
  /** A `HeaderCaption`. */
  caption?: ReactNode;
  leading?: ReactNode;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  caption,
  leading,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? "sheetTitle" : "screenTitle"}
          numberOfLines={3}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {title}
        </AppText>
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
        style={styles.captionText}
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
  caption: { flexDirection: "row", alignItems: "center", gap: 6 },
  captionText: { flexShrink: 1 },
});
