import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, useLongPressGesture } from "react-native-gesture-handler";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { AppText } from "./AppText";
import { createThemedStyles } from "./theme";
import { DURATION_MS, RADIUS, SPACE } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

/** How far a finger may drift, in points, before the hold is cancelled. */
const MAX_PRESS_DISTANCE = 40;
const COMPLETE_ACTION = "completeHold";

interface HoldButtonProps {
  label: string;
  holdingLabel: string;
  /** The screen reader action that replaces the hold. A plain activation does nothing. */
  actionLabel: string;
  hint: string;
  durationMs: number;
  onComplete(): void;
}

export function HoldButton({
  label,
  holdingLabel,
  actionLabel,
  hint,
  durationMs,
  onComplete,
}: HoldButtonProps): ReactElement {
  const styles = useStyles();
  const [isHolding, setIsHolding] = useState(false);
  const text = isHolding ? holdingLabel : label;
  useAnnouncement(`${label}. ${hint}`);

  // The native recognizer times the hold. Android fires overdue JavaScript timers on resume, which
  // could complete a hold that was interrupted.
  const gesture = useLongPressGesture({
    testID: "hold-gesture",
    minDuration: durationMs,
    maxDistance: MAX_PRESS_DISTANCE,
    runOnJS: true,
    onBegin: () => setIsHolding(true),
    onActivate: () => onComplete(),
    onFinalize: () => setIsHolding(false),
  });

  const progressStyle = useAnimatedStyle(() => ({
    width: withTiming(isHolding ? "100%" : "0%", {
      duration: isHolding ? durationMs : DURATION_MS.control,
      easing: Easing.linear,
      // The bar is a progress indicator: jumping to full would claim that the hold is complete.
      reduceMotion: ReduceMotion.Never,
    }),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={text}
        accessibilityHint={hint}
        accessibilityActions={[{ name: COMPLETE_ACTION, label: actionLabel }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === COMPLETE_ACTION) onComplete();
        }}
        style={styles.button}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.progress, progressStyle]} />
        <AppText
          variant="rowTitle"
          color="onCriticalButton"
          selectable={false}
          style={styles.label}
        >
          {text}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 68,
    justifyContent: "center",
    borderRadius: RADIUS.button,
    backgroundColor: colors.criticalButton,
    overflow: "hidden",
  },
  progress: { backgroundColor: colors.criticalButtonActive },
  label: { padding: SPACE.card, textAlign: "center" },
}));
