import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { SlideInDown } from "react-native-reanimated";
import {
  SheetContent,
  SheetFrame,
  type SheetProps,
  useSheetSurfaceStyle,
  useSheetTopInset,
} from "./SheetFrame";
import { DURATION_MS } from "./tokens";

const SHEET_ENTERING = SlideInDown.duration(DURATION_MS.sheet);

/** A dialog at the bottom of the screen. It has no drag, which would compete with a hold. */
export function Sheet({ children, ...frameProps }: SheetProps): ReactElement {
  const surfaceStyle = useSheetSurfaceStyle();
  const paddingTop = useSheetTopInset();
  return (
    <SheetFrame {...frameProps}>
      <View style={[styles.container, { paddingTop }]}>
        <Animated.View entering={SHEET_ENTERING} style={[surfaceStyle, styles.surface]}>
          <ScrollView bounces={false} style={styles.scrollView}>
            <SheetContent>{children}</SheetContent>
          </ScrollView>
        </Animated.View>
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  surface: { flexShrink: 1 },
  scrollView: { flexGrow: 0 },
});
