import { Portal } from "@gorhom/portal";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, useBottomPadding } from "./Screen";
import { useModalSheet } from "./SheetHost";
import { createThemedStyles } from "./theme";
import { DURATION_MS, RADIUS, SIZE, SPACE } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

const SCRIM_ENTERING = FadeIn.duration(DURATION_MS.sheet);
const SHEET_EXITING = FadeOut.duration(DURATION_MS.sheet);

export interface SheetProps {
  label: string;
  /** Called for the Android back button, the iOS escape gesture and a tap outside the sheet. */
  onClose(): void;
  /** False where a stray tap outside would discard typed text or a connection in progress. */
  closesOnOutsidePress?: boolean;
  children: ReactNode;
}

/** The scrim and the modal behaviour of every sheet. It is open while it is mounted. */
export function SheetFrame({
  label,
  onClose,
  closesOnOutsidePress = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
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
        {children}
      </Animated.View>
    </Portal>
  );
}

export function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <View style={[CONTENT_COLUMN, styles.content, { paddingBottom }]}>{children}</View>;
}

export function useSheetSurfaceStyle(): ViewStyle {
  return useStyles().surface;
}

/** Returns the space that a sheet leaves above itself at its full height. */
export function useSheetTopInset(): number {
  return useSafeAreaInsets().top + SPACE.gap;
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  surface: {
    width: "100%",
    maxWidth: SIZE.maxContentWidth,
    alignSelf: "center",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 14, paddingTop: 24 },
}));
