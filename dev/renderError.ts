import type { Services } from "@/composition/createServices";

/** Longer than React needs to retry the render and commit the error boundary. */
const FAILURE_DURATION_MS = 500;

/** Shows a toast that throws when a component reads it, so the app needs no hook for this. */
export function injectRenderError({ toasts }: Services): void {
  toasts.showToast({
    get kind(): never {
      throw new Error("Simulated render error");
    },
  });
  setTimeout(toasts.hideToast, FAILURE_DURATION_MS);
}
