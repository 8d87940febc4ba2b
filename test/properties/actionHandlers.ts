import { setImmediate as flushPromises } from "node:timers/promises";
import type { Services } from "@/composition/createServices";
import type { Oracle } from "./oracle";
import type { ScriptedLifecycle } from "./scriptedLifecycle";
import { type ScriptedRadio, STAGES } from "./scriptedRadio";

interface ActionContext {
  services: Services;
  radio: ScriptedRadio;
  lifecycle: ScriptedLifecycle;
  oracle: Oracle;
}

/** Jest's asynchronous advance waits for a real timeout at each timer, which is too slow here. */
async function waitForDuration({ durationMs }) {
  let isElapsed = false;
  setTimeout(() => {
    isElapsed = true;
  }, durationMs);
  while (!isElapsed) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

function createUserHandlers({ services: { controls, connection }, radio, oracle }: ActionContext) {
  function performGesture(gesture: Oracle["gesture"], callService: () => void) {
    oracle.gesture = gesture;
    callService();
    oracle.gesture = null;
  }

  function performConnect(callService: () => void) {
    oracle.isUserConnecting = true;
    callService();
    oracle.isUserConnecting = false;
  }

  function connectUnit({ unitIndex = 0, mode = "control" }) {
    const { device } = radio.units[unitIndex];
    oracle.selection = { deviceId: device.id, mode };
    oracle.lastFrame = null;
    performConnect(() => connection.connect(device, mode));
  }

  function disconnectUnit() {
    oracle.selection = null;
    connection.disconnect();
  }

  return {
    connect: connectUnit,
    leave: disconnectUnit,
    connectAndLeave() {
      connectUnit({});
      disconnectUnit();
    },
    reconnect() {
      // Retry restarts the overlay, which shows no readings.
      if (connection.store.getState().state === "failed") oracle.lastFrame = null;
      performConnect(connection.reconnect);
    },
    tap({ tap }) {
      const previous = controls.store.getState().confirmation;
      performGesture({ type: "tap", tap }, () => controls.requestCommand(tap.command));
      const { confirmation } = controls.store.getState();
      if (confirmation && confirmation !== previous) {
        oracle.dialog = { tap, link: radio.links.at(-1), isConfirmed: false };
      }
    },
    confirm() {
      performGesture({ type: "confirm" }, controls.confirmCommand);
      if (oracle.dialog) oracle.dialog.isConfirmed = true;
    },
    hold: () => performGesture({ type: "hold" }, controls.completeShutdownHold),
    cancel() {
      oracle.dialog = null;
      controls.cancelConfirmation();
    },
  };
}

function createUnitHandlers({ services, radio, oracle }: ActionContext) {
  const getLink = (linkAge = 0) => radio.links.at(-1 - linkAge);

  return {
    frame: ({ defect, linkAge }) => radio.sendFrame(getLink(linkAge), defect),
    dropLink() {
      const { pending } = services.commands.store.getState();
      radio.dropLink(getLink());
      oracle.checkInvariant(
        "a command can still be acked just after a link loss",
        services.commands.store.getState().pending === pending,
      );
    },
    failMonitor: ({ kind }) => radio.failMonitor(getLink(), kind),
    /** Executes a received write of any link, so the ack can be late or follow a disconnect. */
    ack({ ackResult, isOldestFirst, defect }) {
      const write = radio.writes
        .filter(({ state }) => state === "received")
        .at(isOldestFirst ? 0 : -1);
      if (!write) return;
      write.state = "executed";
      write.link.unit.recordAck(write.bytes[0], ackResult, write);
      radio.sendFrame(
        radio.links.findLast(({ unit, monitor }) => unit === write.link.unit && monitor),
        defect,
      );
    },
    /** Another phone uses the unit between two links, with a seq near this phone's next one. */
    ackForeignCommand({ seqOffset }) {
      const { unit, state } = getLink();
      if (state === "closed") unit.recordAck((unit.lastWrittenSeq + seqOffset) % 256, 0, null);
    },
    changeUnit({ source, isOn, capabilities }) {
      const { unit } = getLink();
      const changes = unit.device.type === "SAC" ? { generator: isOn } : { power: isOn };
      unit.updateStatus({
        source,
        capabilities,
        switches: { ...unit.status.switches, ...changes },
      });
      radio.sendFrame(getLink());
    },
  };
}

function createPhoneHandlers({ radio, lifecycle, oracle }: ActionContext) {
  return {
    wait: waitForDuration,
    setOutcome: ({ stage, outcome }) => radio.setOutcome(stage, outcome),
    setWriteMode: ({ mode }) => Object.assign(radio, { writeMode: mode }),
    setStatusReadable: ({ isReadable }) => Object.assign(radio, { isStatusReadable: isReadable }),
    restoreRadio() {
      radio.writeMode = "ok";
      for (const stage of STAGES) radio.setOutcome(stage, "ok");
    },
    deliverQueuedWrites() {
      for (const write of radio.writes) {
        if (write.state === "queued" && write.link.state === "open") write.state = "received";
      }
    },
    setForeground({ isForeground }) {
      if (!isForeground && lifecycle.isForeground()) oracle.dialog = null;
      lifecycle.setForeground(isForeground);
    },
    setBluetooth({ isOn, isLossFirst }) {
      if (isOn === radio.isAdapterOn) return;
      radio.isAdapterOn = isOn;
      if (!isOn && isLossFirst) radio.dropLink(radio.links.at(-1));
      for (const listener of radio.adapterListeners) listener(isOn ? "on" : "off");
      if (!isOn) radio.dropLink(radio.links.at(-1));
    },
  };
}

/** Returns a function that performs one action and then runs every promise callback. */
export function createActionRunner(context: ActionContext) {
  const handlers = {
    ...createUserHandlers(context),
    ...createUnitHandlers(context),
    ...createPhoneHandlers(context),
    recover: recoverConnection,
  };

  async function runAction(action) {
    await handlers[action.type](action);
    await flushPromises();
  }

  /** Removes every failure and does what a user would to get the controls back. */
  async function recoverConnection() {
    const { services, radio, oracle } = context;
    const getConnection = services.connection.store.getState;
    const isUsable = () =>
      getConnection().state === "ready" && getConnection().security === "verified";
    await runAction({ type: "restoreRadio" });
    await runAction({ type: "setBluetooth", isOn: true });
    await runAction({ type: "setForeground", isForeground: true });
    if (getConnection().state === "idle" || getConnection().mode === "readOnly") {
      await runAction({ type: "connect", unitIndex: radio.units.indexOf(radio.links.at(-1).unit) });
    } else if (!isUsable()) {
      await runAction({ type: "reconnect" });
    }
    oracle.checkInvariant("one tap recovers from any failure", isUsable());
  }

  return runAction;
}
