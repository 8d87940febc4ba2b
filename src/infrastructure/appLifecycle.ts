import { AppState } from "react-native";
import type { AppLifecycle } from "@/domain/ports/platform";

export function createAppLifecycle(): AppLifecycle {
  const isForeground = (): boolean => AppState.currentState !== "background";

  return {
    isForeground,
    observeForeground(listener) {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener("change", (state) => {
        const isNowForeground = state !== "background";
        if (isNowForeground === wasForeground) return;
        wasForeground = isNowForeground;
        listener(isNowForeground);
      });
      return () => subscription.remove();
    },
  };
}
