import { act, fireEvent, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { createTestApp } from "../createTestApp";
import { SAC } from "../createTestServices";
import { createActionRunner } from "./actionHandlers";
import { sequenceArbitrary } from "./actions";
import { Oracle } from "./oracle";
import { getRunParameters, PROPERTY_TIMEOUT_MS } from "./runParameters";
import { ScriptedLifecycle } from "./scriptedLifecycle";
import { ScriptedRadio } from "./scriptedRadio";
import { ScriptedUnit } from "./scriptedUnit";

const SOURCE_NAMES = { GRID: "Grid", SOLAR: "Solar", GEN: "Generator", HOUSE: "House" };
const SWITCH_NAMES = { inverter: "Inverter", generator: "Generator", fan: "Fan", alarm: "Alarm" };

/** Opens the only unit for control, whatever the generated action asks for. */
const CONNECT_ACTION = { type: "connect" };
/** Every command has its outcome after this. */
const SETTLE_ACTIONS = [{ type: "cancel" }, { type: "wait", durationMs: 3000 }];

function queryControl({ op, value }) {
  if (op === "source") return screen.queryByRole("radio", { name: SOURCE_NAMES[value] });
  return op in SWITCH_NAMES ? screen.queryByRole("switch", { name: SWITCH_NAMES[op] }) : null;
}

function expectScreenToShow({ readings, source, switches }) {
  expect(screen.getByLabelText(`${readings.vin}.0 volts`)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(SOURCE_NAMES[source]);
  for (const [op, name] of Object.entries(SWITCH_NAMES)) {
    expect(
      screen.getByRole("switch", { name, checked: switches[op], busy: false }),
    ).toBeOnTheScreen();
  }
}

/** Returns how often it compared the screen with the last valid frame. */
async function runSequence({ lastAckSeq, actions }) {
  const radio = new ScriptedRadio([new ScriptedUnit(SAC, lastAckSeq)]);
  const lifecycle = new ScriptedLifecycle();
  const oracle = new Oracle(radio);
  const { services } = await createTestApp({
    devices: [],
    adapters: { transport: radio, lifecycle },
  });
  const runAction = createActionRunner({ services, radio, lifecycle, oracle });
  radio.observer = oracle;
  let comparisonCount = 0;

  try {
    for (const action of [CONNECT_ACTION, ...actions, ...SETTLE_ACTIONS]) {
      const control = action.type === "tap" && queryControl(action.tap.command);
      if (control) await fireEvent.press(control);
      else await act(() => runAction(action.type === "connect" ? CONNECT_ACTION : action));

      const { state } = services.connection.store.getState();
      const isDeviceOpen = ["ready", "reconnecting", "disconnected"].includes(state);
      const isSettled =
        !oracle.getWriteInFlight() && !services.controls.store.getState().confirmation;
      if (!isDeviceOpen || !isSettled || oracle.lastFrame === null) continue;
      expectScreenToShow(oracle.lastFrame.status);
      comparisonCount += 1;
    }
  } finally {
    await screen.unmount();
    services.dispose();
  }
  return comparisonCount;
}

test(
  "shows the last valid frame whenever no command is in flight",
  async () => {
    let comparisonCount = 0;
    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (sequence) => {
        comparisonCount += await runSequence(sequence);
      }),
      getRunParameters(5),
    );
    expect(comparisonCount).toBeGreaterThan(0);
  },
  PROPERTY_TIMEOUT_MS,
);
