import type { ReactElement } from "react";
import { ListRow } from "@/design-system/ListRow";
import { DEVICES_KEY } from "@/services/devices/deviceService";
import { injectRenderError } from "../renderError";
import { clearStoredData, relaunchApp, type Session } from "../session";
import { ChoiceRow, Section } from "./rows";
import { usePolledValue } from "./usePolledValue";

export function AppTab({ session }: { session: Session }): ReactElement {
  const { simulator, services, adapters } = session;
  const storageFailure = usePolledValue(simulator.getStorageFailure);
  const counters = usePolledValue(() => ({
    "Active scans": simulator.getActiveScanCount(),
    "Open links": simulator.getOpenLinkCount(),
    "Storage writes": simulator.getStorageWriteCount(),
    "Last haptic": simulator.getPlayedHaptics().at(-1) ?? "none",
    "Screen kept on": simulator.isScreenAwake() ? "yes" : "no",
  }));

  async function relaunchWithStoredDevices(value: string): Promise<void> {
    simulator.setStorageFailure("none");
    await adapters.storage.writeItems([[DEVICES_KEY, value]]);
    relaunchApp();
  }

  return (
    <>
      <Section title="App">
        <ListRow
          icon="refresh"
          title="Pull to refresh"
          detail="Stands in for the gesture, which a browser lacks."
          onPress={services.scan.refreshScan}
        />
        <ListRow
          icon="restart-alt"
          title="Relaunch"
          detail="Keeps the units and the stored data."
          onPress={relaunchApp}
        />
        <ListRow
          icon="bug-report"
          title="Throw a render error"
          detail="Shows the recovery screen."
          onPress={() => injectRenderError(services)}
        />
      </Section>
      <Section title="Storage">
        <ChoiceRow
          title="Failing operations"
          detail="Settings and devices are read at launch, so relaunch to see a failed read."
          options={{ None: "none", Reads: "read", Writes: "write", All: "all" }}
          value={storageFailure}
          onChange={simulator.setStorageFailure}
        />
        <ListRow
          icon="broken-image"
          title="Damage the remembered devices"
          detail="Overwrites them with invalid JSON and relaunches."
          onPress={() => void relaunchWithStoredDevices("{")}
        />
        <ListRow
          icon="update"
          title="Store a newer format"
          detail="Overwrites them with format 99 and relaunches."
          onPress={() => void relaunchWithStoredDevices('{"version":99,"data":[]}')}
        />
        <ListRow
          isDestructive
          icon="delete-outline"
          title="Clear stored data"
          detail="Restarts this scenario with its initial data."
          onPress={() => void clearStoredData(session)}
        />
      </Section>
      <Section title="Counters">
        {Object.entries(counters).map(([title, value]) => (
          <ListRow key={title} title={title} value={String(value)} />
        ))}
      </Section>
    </>
  );
}
