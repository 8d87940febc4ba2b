import type { ReactElement, ReactNode } from "react";
import { ScrollView, type StyleProp, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "./theme";
import { SIZE, SPACE } from "./tokens";

/** The page gutter, and the width limit on tablets. */
export const CONTENT_COLUMN: ViewStyle = {
  width: "100%",
  maxWidth: SIZE.maxContentWidth,
  alignSelf: "center",
  paddingHorizontal: SPACE.gutter,
};

/** Returns the bottom padding that keeps content clear of the home bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SPACE.gutter;
}

/** Returns the `contentContainerStyle` of a list that is the body of a `Screen`. */
export function useScrollContentStyle(): StyleProp<ViewStyle> {
  return [CONTENT_COLUMN, { flexGrow: 1, paddingBottom: useBottomPadding() }];
}

interface ScreenProps {
  /** Stays above the scrolling body. */
  header?: ReactNode;
  /** Stays below the scrolling body. */
  footer?: ReactNode;
  /** A `ScreenScrollView`, or a list that uses `useScrollContentStyle`. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header ? <View style={[CONTENT_COLUMN, styles.header]}>{header}</View> : null}
      {children}
      {footer ? (
        <View style={[CONTENT_COLUMN, styles.footer, { paddingBottom }]}>{footer}</View>
      ) : null}
    </View>
  );
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[contentStyle, { gap: SPACE.gap }]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: SPACE.gap, paddingTop: 8, paddingBottom: SPACE.gap },
  footer: { gap: SPACE.gap, paddingTop: SPACE.gap },
}));
