import type { AppLifecycle } from "@/domain/ports/platform";

/** Like React Native's emitter, it calls every listener that was registered when the event began. */
export class ScriptedLifecycle implements AppLifecycle {
  readonly listeners = new Set<(isForeground: boolean) => void>();
  private isInForeground = true;

  isForeground() {
    return this.isInForeground;
  }

  observeForeground(listener: (isForeground: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setForeground(isForeground: boolean) {
    if (isForeground === this.isInForeground) return;
    this.isInForeground = isForeground;
    for (const listener of [...this.listeners]) listener(isForeground);
  }
}
