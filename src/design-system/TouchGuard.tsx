import { type ReactElement, useEffect, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

/** Longer than a double tap, and shorter than reading a changed screen and aiming again. */
const GUARD_DURATION_MS = 500;

/**
 * Absorbs touches on its parent for a moment after it mounts. Change its `key` when a control moves
 * under the finger: a tap that is already on its way was aimed at something else.
 */
export function TouchGuard({
  style = StyleSheet.absoluteFill,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={style} /> : null;
}
