import { type ReactElement, useState } from "react";
import { ListRow } from "@/design-system/ListRow";
import { getIdSuffix } from "@/domain/device";
import { addDriftingUnit, createDeviceId } from "../scenarios";
import type { Simulator } from "../simulator/createSimulator";
import type { Family } from "../simulator/firmware";
import { ActionRow, ChoiceRow, Section } from "./rows";
import { UnitCommandSection } from "./UnitCommandSection";
import { UnitConnectionSection } from "./UnitConnectionSection";
import { UnitStatusSection } from "./UnitStatusSection";
import { usePolledValue } from "./usePolledValue";

/** Beyond this count, a unit is selected by connecting to it. */
const MAX_LISTED_UNIT_COUNT = 12;

function getUnitIds(simulator: Simulator): string[] {
  return simulator
    .getDeviceIds()
    .filter((id) => simulator.getDevice(id).advertisesService !== false);
}

export function UnitTab({ simulator }: { simulator: Simulator }): ReactElement {
  const ids = usePolledValue(() => getUnitIds(simulator));
  const connectedId = usePolledValue(() => ids.find(simulator.isConnected) ?? null);
  const [selectedId, setSelectedId] = useState(connectedId);
  const [lastConnectedId, setLastConnectedId] = useState(connectedId);
  if (connectedId !== lastConnectedId) {
    setLastConnectedId(connectedId);
    if (connectedId !== null) setSelectedId(connectedId);
  }
  const device = usePolledValue(() => {
    // The polled `ids` can still hold a unit that was just removed.
    const currentIds = getUnitIds(simulator);
    const id = currentIds.find((each) => each === selectedId) ?? currentIds[0];
    return id ? simulator.getDevice(id) : null;
  });

  function addUnit(family: Family): void {
    const id = createDeviceId(simulator.getDeviceIds().length);
    addDriftingUnit(simulator, { id, family, rssi: -65 });
    setSelectedId(id);
  }

  const listedIds = ids.slice(0, MAX_LISTED_UNIT_COUNT);
  return (
    <>
      <Section title="Unit">
        {device && (
          <ChoiceRow
            title="Selected unit"
            detail="Follows the unit that the app connects to."
            options={listedIds.map((id): [string, string] => [getIdSuffix(id), id])}
            value={device.id}
            onChange={(id) => setSelectedId(id)}
          />
        )}
        {device && (
          <ListRow
            title={`${device.name ?? device.family} · ${getIdSuffix(device.id)}`}
            value={device.isConnected ? "connected" : "not connected"}
          />
        )}
        <ActionRow
          actions={{
            "Add SAC": () => addUnit("SAC"),
            "Add AESB": () => addUnit("AESB"),
            "Add SAPS": () => addUnit("SAPS"),
          }}
        />
      </Section>
      {device && (
        <>
          <UnitCommandSection simulator={simulator} device={device} />
          <UnitConnectionSection simulator={simulator} device={device} />
          <UnitStatusSection simulator={simulator} device={device} />
        </>
      )}
    </>
  );
}
