import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesContext";
import { useBottomPadding } from "@/design-system/Screen";
import { TouchGuard } from "@/design-system/TouchGuard";

/** Covers a toast with a title and two lines of detail. */
const TOAST_AREA_HEIGHT = 80;

/** Keeps a tap that was meant to dismiss a toast from reaching the switch that it covered. */
export function ToastAreaGuard(): ReactElement | null {
  const bottom = useBottomPadding();
  const height = TOAST_AREA_HEIGHT * useWindowDimensions().fontScale;
  const hasToast = useStore(useServices().toasts.store, ({ message }) => message !== null);
  return hasToast ? null : <TouchGuard style={[styles.area, { bottom, height }]} />;
}

const styles = StyleSheet.create({
  area: { position: "absolute", left: 0, right: 0 },
});
