import fc from "fast-check";
import { AESB, createTestServices, SAC, SAPS } from "../createTestServices";
import { createActionRunner } from "./actionHandlers";
import { sequenceArbitrary } from "./actions";
import { Oracle } from "./oracle";
import { getRunParameters, PROPERTY_TIMEOUT_MS } from "./runParameters";
import { ScriptedLifecycle } from "./scriptedLifecycle";
import { ScriptedRadio } from "./scriptedRadio";
import { ScriptedUnit } from "./scriptedUnit";

const DEVICES = [SAC, { ...SAC, id: "C4:7F:51:00:77:01" }, AESB, SAPS];

/** The scan list may publish one requested update after its screen closes: two 250 ms intervals. */
const LIST_SETTLE_MS = 500;

/** Runs `actions` on a connected app, then leaves. Throws at the first violated invariant. */
async function runSequence({ lastAckSeq, actions }) {
  jest.clearAllTimers();
  const radio = new ScriptedRadio(DEVICES.map((device) => new ScriptedUnit(device, lastAckSeq)));
  const lifecycle = new ScriptedLifecycle();
  const oracle = new Oracle(radio);
  const { services, simulator } = await createTestServices({
    devices: [],
    overrideAdapters: () => ({ transport: radio, lifecycle }),
  });
  const runAction = createActionRunner({ services, radio, lifecycle, oracle });
  const launchListenerCount = lifecycle.listeners.size;
  radio.observer = oracle;
  services.toasts.store.subscribe(({ message }) => message && oracle.handleToast(message));
  await services.settings.updateSettings({ keepScreenOn: true });
  const stopObserving = services.scan.observeDevices();

  function throwViolation() {
    if (oracle.violations.length > 0)
      throw new Error(`Invariant violated: ${oracle.violations[0]}`);
  }

  for (const action of [{ type: "connect" }, ...actions, { type: "leave" }]) {
    await runAction(action);
    oracle.checkStores(services);
    oracle.checkInvariant(
      "no scan in the background",
      lifecycle.isForeground() || !radio.scanCount,
    );
    throwViolation();
  }

  stopObserving();
  await runAction({ type: "wait", durationMs: LIST_SETTLE_MS });
  oracle.checkInvariant(
    "no link after leaving",
    radio.links.every(({ state }) => state === "closed"),
  );
  oracle.checkInvariant("no scan after leaving", radio.scanCount === 0);
  oracle.checkInvariant(
    "no listener after leaving",
    lifecycle.listeners.size === launchListenerCount,
  );
  oracle.checkInvariant("no timer after leaving", jest.getTimerCount() === 0);
  oracle.checkInvariant("no wake lock after leaving", !simulator.isScreenAwake());
  services.dispose();
  oracle.checkInvariant(
    "no listener after dispose",
    lifecycle.listeners.size + radio.adapterListeners.size === 0,
  );
  throwViolation();
  return { sequence: 1, action: actions.length, ...oracle.counts };
}

test(
  "keeps every invariant in any interleaving of taps, frames, failures and timers",
  async () => {
    const totals = {};
    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (sequence) => {
        for (const [name, count] of Object.entries(await runSequence(sequence))) {
          totals[name] = (totals[name] ?? 0) + count;
        }
      }),
      getRunParameters(500),
    );

    if (process.env.PROPERTY_RUN_COUNT) console.info("Event counts:", totals);
    // An invariant holds trivially for an event that no sequence produces.
    expect(Object.keys(totals).filter((name) => totals[name] === 0)).toEqual([]);
  },
  PROPERTY_TIMEOUT_MS,
);
