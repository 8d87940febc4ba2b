import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RowContent, type RowContentProps } from "./ListRow";
import { Touchable } from "./Touchable";
import { useColors } from "./theme";
import { DURATION_MS, OPACITY } from "./tokens";

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 26;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => {
    const timing = { duration: DURATION_MS.control };
    return {
      transform: [
        { translateX: withTiming(isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0, timing) },
        { scale: withTiming(isOn ? 1 : 0.78, timing) },
      ],
    };
  });
  const trackColors = isOn
    ? { backgroundColor: colors.success, borderColor: colors.success }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.surface : colors.outline },
          thumbStyle,
        ]}
      />
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  /** A busy row ignores taps but keeps its full contrast. */
  isBusy?: boolean;
  onChange(isOn: boolean): void;
}

/** A controlled switch: it moves only when `isOn` changes, unlike the platforms' own. */
export function SwitchRow({
  isOn,
  isDisabled = false,
  isBusy = false,
  onChange,
  children,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.detail}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onChange(!isOn)}
      style={isDisabled && !isBusy && styles.disabled}
    >
      <RowContent {...content}>
        {children}
        <SwitchTrack isOn={isOn} />
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: OPACITY.disabled },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    borderWidth: 1,
    paddingHorizontal: 2,
    justifyContent: "center",
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
