import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import type { ColorName } from "./palette";
import { CONTENT_COLUMN, useBottomPadding } from "./Screen";
import { useIsSheetOpen } from "./SheetHost";
import { Touchable } from "./Touchable";
import { createThemedStyles } from "./theme";
import { DURATION_MS, RADIUS, SIZE, SPACE } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

const TOAST_ENTERING = FadeInDown.duration(DURATION_MS.control);

const TONES = {
  success: { icon: "check-circle", color: "onPrimary" },
  info: { icon: "info", color: "onPrimary" },
  error: { icon: "error", color: "onCriticalButton" },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export interface ToastContent {
  tone: keyof typeof TONES;
  title: string;
  detail?: string;
}

/** A toast takes the touches on it, so that a tap cannot reach a control that it hides. */
export function Toast({
  tone,
  title,
  detail,
  onDismiss,
}: ToastContent & { onDismiss(): void }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACE.gap;
  const bottom = useBottomPadding();
  // A sheet keeps its buttons at the bottom.
  const position = useIsSheetOpen() ? { top } : { bottom };
  const { icon, color } = TONES[tone];
  useAnnouncement(detail === undefined ? title : `${title}. ${detail}`);
  return (
    <View style={[CONTENT_COLUMN, styles.container, position]}>
      <Animated.View entering={TOAST_ENTERING}>
        <Touchable
          role="alert"
          onPress={() => onDismiss()}
          style={[styles.toast, tone === "error" && styles.errorToast]}
        >
          <Icon name={icon} color={color} />
          <View style={styles.text}>
            <AppText variant="rowTitle" color={color}>
              {title}
            </AppText>
            {detail !== undefined && (
              <AppText variant="detail" color={color}>
                {detail}
              </AppText>
            )}
          </View>
        </Touchable>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: "absolute", pointerEvents: "box-none" },
  toast: {
    minHeight: SIZE.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primary,
  },
  errorToast: { backgroundColor: colors.criticalButton },
  text: { flex: 1 },
}));
