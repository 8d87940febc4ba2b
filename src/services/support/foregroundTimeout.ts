import type { AppLifecycle } from "@/domain/ports/platform";

export type CancelTimeout = () => void;

/**
 * Calls `onTimeout` after `durationMs` of foreground time. Android suspends JavaScript timers in the
 * background, also behind its pairing dialog, and would fire a plain timeout at once on resume.
 */
export function startForegroundTimeout(
  lifecycle: AppLifecycle,
  durationMs: number,
  onTimeout: () => void,
): CancelTimeout {
  let remainingMs = durationMs;
  let resumedAtMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isActive = true;

  function cancelTimeout(): void {
    isActive = false;
    clearTimeout(timer);
    unsubscribe();
  }

  function resumeTimer(): void {
    // React Native still calls a listener that an earlier listener of the same event has removed.
    if (!isActive) return;
    resumedAtMs = performance.now();
    timer = setTimeout(() => {
      cancelTimeout();
      onTimeout();
    }, remainingMs);
  }

  function pauseTimer(): void {
    clearTimeout(timer);
    remainingMs -= performance.now() - resumedAtMs;
  }

  const unsubscribe = lifecycle.observeForeground((isForeground) =>
    isForeground ? resumeTimer() : pauseTimer(),
  );
  if (lifecycle.isForeground()) resumeTimer();

  return cancelTimeout;
}
