import { BleError, type BleErrorKind } from "@/domain/ports/bleTransport";

/** Pending operations that one cancellation rejects together, leaving no timer behind. */
export class WaitScope {
  private error: BleError | null = null;
  private readonly cancelHandlers = new Set<(error: BleError) => void>();

  /** Resolves when `start` calls `resolve`. `start` may return a function that releases its work. */
  waitForCallback(start: (resolve: () => void) => (() => void) | undefined): Promise<void> {
    return new Promise((resolve, reject) => {
      if (this.error) return reject(this.error);
      const handleCancel = (error: BleError): void => {
        release?.();
        reject(error);
      };
      this.cancelHandlers.add(handleCancel);
      const release = start(() => {
        this.cancelHandlers.delete(handleCancel);
        resolve();
      });
    });
  }

  /** A `delayMs` of 0 is asynchronous but needs no timer, so tests need not advance the clock. */
  async waitForDelay(delayMs: number): Promise<void> {
    await this.waitForCallback((resolve) => {
      if (delayMs === 0) return void resolve();
      const timer = setTimeout(resolve, delayMs);
      return () => clearTimeout(timer);
    });
    if (this.error) throw this.error;
  }

  cancelWaits(kind: BleErrorKind): void {
    this.error ??= new BleError(kind);
    for (const handleCancel of this.cancelHandlers) handleCancel(this.error);
    this.cancelHandlers.clear();
  }
}
