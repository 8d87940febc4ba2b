/** Marks a call whose failure leaves the caller nothing to do, so that it is never unhandled. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
