import type { ReactElement } from "react";
import { SwitchRow } from "@/design-system/SwitchRow";
import { CAPABILITY_BITS, type Readings, type SwitchName } from "../simulator/frameEncoder";
import { ChoiceRow, Section } from "./rows";
import type { UnitSectionProps } from "./unitSectionProps";

/** The presets lie on both sides of each threshold, by more than the drift. */
const READING_ROWS: { name: keyof Readings; label: string; presets: Record<string, number> }[] = [
  {
    name: "tempC",
    label: "Temperature",
    presets: { "−5.5 °C": -5.5, "41.2 °C": 41.2, "63.5 °C": 63.5, "78 °C": 78 },
  },
  {
    name: "batteryPct",
    label: "Battery",
    presets: { "0 %": 0, "18 %": 18, "45 %": 45, "87 %": 87 },
  },
  { name: "vin", label: "Input voltage", presets: { "0 V": 0, "198 V": 198, "229.4 V": 229.4 } },
  { name: "vout", label: "Output voltage", presets: { "0 V": 0, "198 V": 198, "228.9 V": 228.9 } },
];

const SAC_SWITCHES: Record<string, SwitchName> = {
  "Inverter on": "inverter",
  "Generator running": "generator",
  "Fan on": "fan",
  "Alarm on": "alarm",
};

export function UnitStatusSection({ simulator, device }: UnitSectionProps): ReactElement {
  const { id, capabilities } = device;
  const isSac = device.family === "SAC";
  const switches: Record<string, SwitchName> = isSac ? SAC_SWITCHES : { "Power on": "power" };

  return (
    <Section title="Status">
      <ChoiceRow
        title="Fault code"
        options={{ None: 0, "Code 3": 3, "Code 12": 12, "Code 255": 255 }}
        value={device.faultCode}
        onChange={(faultCode) => simulator.setFaultCode(id, faultCode)}
      />
      {READING_ROWS.map(({ name, label, presets }) => (
        <ChoiceRow<number | null>
          key={name}
          title={label}
          options={isSac ? presets : { ...presets, None: null }}
          value={device.readings[name]}
          onChange={(value) => simulator.setReadings(id, { [name]: value })}
        />
      ))}
      {isSac && (
        <ChoiceRow
          title="Source"
          detail="Changed on the unit, not by a command."
          options={{ Grid: "GRID", Solar: "SOLAR", Generator: "GEN", House: "HOUSE" }}
          value={device.source}
          onChange={(source) => simulator.setSource(id, source)}
        />
      )}
      {Object.entries(switches).map(([label, name]) => (
        <SwitchRow
          key={name}
          title={label}
          isOn={device.switches[name]}
          onChange={(isOn) => simulator.setSwitch(id, name, isOn)}
        />
      ))}
      {!isSac &&
        CAPABILITY_BITS.map((name) => (
          <SwitchRow
            key={name}
            title={`Supports ${name}`}
            isOn={capabilities.includes(name)}
            onChange={(isSupported) => {
              const otherCapabilities = capabilities.filter((other) => other !== name);
              simulator.setCapabilities(
                id,
                isSupported ? [...capabilities, name] : otherCapabilities,
              );
            }}
          />
        ))}
      <SwitchRow
        title="Drifting readings"
        isOn={device.isDrifting}
        onChange={(isDrifting) => simulator.setDrift(id, isDrifting)}
      />
    </Section>
  );
}
