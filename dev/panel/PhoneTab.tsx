import type { ReactElement } from "react";
import { ListRow } from "@/design-system/ListRow";
import { SwitchRow } from "@/design-system/SwitchRow";
import type { Simulator } from "../simulator/createSimulator";
import type { SystemPage } from "../simulator/phone";
import { ChoiceRow, Section } from "./rows";
import { usePolledValue } from "./usePolledValue";

const SYSTEM_PAGE_LABELS: Record<SystemPage, string> = {
  appSettings: "App settings",
  bluetoothEnable: "Bluetooth prompt",
  bluetoothSettings: "Bluetooth settings",
  locationSettings: "Location settings",
};

export function PhoneTab({ simulator }: { simulator: Simulator }): ReactElement {
  const phone = usePolledValue(simulator.getPhoneState);
  const lastPage = usePolledValue(() => simulator.getOpenedSystemSettings().at(-1) ?? null);

  /** A user leaves the app to change these settings, and the app checks them on its return. */
  function changeInSystemSettings(applyChange: () => void): void {
    simulator.setForeground(false);
    applyChange();
    simulator.setForeground(phone.isForeground);
  }

  return (
    <>
      <Section title="Bluetooth">
        <ChoiceRow
          title="Adapter"
          options={{ On: "on", Off: "off", Starting: "unknown", Unsupported: "unsupported" }}
          value={phone.adapterState}
          onChange={simulator.setAdapterState}
        />
        <SwitchRow
          title="Location on"
          detail="Android 11 and older cannot scan without it."
          isOn={phone.isLocationOn}
          onChange={(isOn) => changeInSystemSettings(() => simulator.setLocationEnabled(isOn))}
        />
        <SwitchRow
          title="Scans fail"
          detail="Ends a running scan and each new one."
          isOn={phone.isScanFailing}
          onChange={simulator.setScanFailure}
        />
      </Section>
      <Section title="Permission">
        <ChoiceRow
          title="Status"
          options={{
            Granted: "granted",
            "Not asked": "undetermined",
            Denied: "denied",
            Blocked: "blocked",
          }}
          value={phone.permissionStatus}
          onChange={(status) => changeInSystemSettings(() => simulator.setPermissionStatus(status))}
        />
        <ChoiceRow
          title="Answer to the next prompt"
          detail="The first-launch scenarios cover each platform."
          options={{ Allow: "granted", Deny: "denied", "Deny permanently": "blocked" }}
          value={phone.permissionAnswer}
          onChange={simulator.setPermissionAnswer}
        />
      </Section>
      <Section title="System">
        <SwitchRow
          title="App in the foreground"
          isOn={phone.isForeground}
          onChange={simulator.setForeground}
        />
        <ListRow
          title="Last page that the app opened"
          value={lastPage ? SYSTEM_PAGE_LABELS[lastPage] : "none"}
        />
      </Section>
    </>
  );
}
