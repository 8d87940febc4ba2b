import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { CONTENT_COLUMN, useBottomPadding } from "./Screen";
import { useModalSheet } from "./SheetHost";
import { createThemedStyles } from "./theme";
import { DURATION_MS, RADIUS, SIZE, SPACE } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

const SCRIM_ENTERING = FadeIn.duration(DURATION_MS.sheet);
const SHEET_EXITING = FadeOut.duration(DURATION_MS.sheet);
const SHEET_TIMING = { duration: DURATION_MS.sheet };

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={style}>
      <View style={styles.background} />
    </View>
  );
}

interface SheetProps {
  label: string;
  /** Called for the Android back button, the iOS escape gesture and a tap outside the sheet. */
  onClose(): void;
  /** False where a stray tap outside would discard typed text or a connection in progress. */
  closesOnOutsidePress?: boolean;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted. It has no drag, which would compete with a hold. */
export function Sheet({
  label,
  onClose,
  closesOnOutsidePress = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + SPACE.gap;
  const paddingBottom = useBottomPadding();
  useModalSheet();
  useAnnouncement(label);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        exiting={SHEET_EXITING}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          aria-hidden
          entering={SCRIM_ENTERING}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        >
          <Pressable
            tabIndex={-1}
            onPress={closesOnOutsidePress ? () => onClose() : Keyboard.dismiss}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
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
            <View style={[CONTENT_COLUMN, styles.content, { paddingBottom }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

interface SheetHeadingProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
}

export function SheetHeading({ title, caption, leading }: SheetHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.headingText}>
        <AppText role="heading" variant="sheetTitle">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  background: {
    flex: 1,
    width: "100%",
    maxWidth: SIZE.maxContentWidth,
    alignSelf: "center",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 14, paddingTop: 24 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  headingText: { flex: 1, gap: 3 },
}));
