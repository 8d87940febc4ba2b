import { startForegroundTimeout } from "../foregroundTimeout";

/** `setForeground` reaches the listener after its removal too, as React Native's emitter can. */
function startTimeout(isForeground) {
  const observeForeground = jest.fn(() => () => {});
  const onTimeout = jest.fn();
  const lifecycle = { isForeground: () => isForeground, observeForeground };
  const cancelTimeout = startForegroundTimeout(lifecycle, 1000, onTimeout);
  return { onTimeout, cancelTimeout, setForeground: observeForeground.mock.calls[0][0] };
}

test.each([
  [399, 0],
  [400, 1],
])("after 600 ms, a background period and %i ms has fired %i times", (elapsedMs, expectedCount) => {
  const { onTimeout, setForeground } = startTimeout(true);
  jest.advanceTimersByTime(600);
  setForeground(false);
  jest.advanceTimersByTime(60_000);
  setForeground(true);
  jest.advanceTimersByTime(elapsedMs);
  expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
});

test("does not count before the first foreground period", () => {
  const { onTimeout } = startTimeout(false);
  jest.advanceTimersByTime(60_000);
  expect(onTimeout).not.toHaveBeenCalled();
});

test("stays cancelled when an earlier listener of the same foreground event cancelled it", () => {
  const { onTimeout, cancelTimeout, setForeground } = startTimeout(false);
  cancelTimeout();
  setForeground(true);
  jest.advanceTimersByTime(1000);
  expect(onTimeout).not.toHaveBeenCalled();
});
