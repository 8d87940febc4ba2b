import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";
import type { HapticKind, Haptics } from "@/domain/ports/platform";
import { ignoreRejection } from "./ignoreRejection";

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHaptics(): Haptics {
  return { playHaptic: (kind) => ignoreRejection(HAPTIC_EFFECTS[kind]()) };
}
