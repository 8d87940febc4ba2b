import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  SheetContent,
  SheetFrame,
  type SheetProps,
  useSheetSurfaceStyle,
  useSheetTopInset,
} from "./SheetFrame";
import { DURATION_MS } from "./tokens";

const SHEET_TIMING = { duration: DURATION_MS.sheet };

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const surfaceStyle = useSheetSurfaceStyle();
  return (
    <View style={style}>
      <View style={[surfaceStyle, styles.surface]} />
    </View>
  );
}

/** A sheet that stays above the keyboard of its `SheetTextField`. A tap outside keeps it open. */
export function FormSheet({
  children,
  ...frameProps
}: Omit<SheetProps, "closesOnOutsidePress">): ReactElement {
  const topInset = useSheetTopInset();
  return (
    <SheetFrame {...frameProps} closesOnOutsidePress={false}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SHEET_TIMING}
        backgroundComponent={SheetBackground}
        enableContentPanningGesture={false}
        handleComponent={null}
        keyboardBlurBehavior="restore"
        topInset={topInset}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <SheetContent>{children}</SheetContent>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
