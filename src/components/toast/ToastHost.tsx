import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesContext";
import { useStorageProblem } from "@/composition/selectors";
import { Toast } from "@/design-system/Toast";
import { useLocale } from "@/i18n/LocaleProvider";
import { getToastContent } from "./toastContent";

const TOAST_DURATION_MS = { success: 3000, info: 4000, error: 6000 };

export function ToastHost(): ReactElement | null {
  const { t } = useLocale();
  const { toasts } = useServices();
  const message = useStore(toasts.store, (state) => state.message);
  const hasStorageProblem = useStorageProblem() !== null;
  const content = message && getToastContent(t, message, hasStorageProblem);
  const durationMs = content && TOAST_DURATION_MS[content.tone];

  useEffect(() => {
    if (message === null || durationMs === null) return;
    const timer = setTimeout(toasts.hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs, toasts]);

  return content && <Toast {...content} onDismiss={toasts.hideToast} />;
}
