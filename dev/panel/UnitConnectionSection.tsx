import type { ReactElement } from "react";
import { SwitchRow } from "@/design-system/SwitchRow";
import { ActionRow, ChoiceRow, Section } from "./rows";
import type { UnitSectionProps } from "./unitSectionProps";

const TRUNCATED_FRAME = [0x01, 0xf6, 0x08];

export function UnitConnectionSection({ simulator, device }: UnitSectionProps): ReactElement {
  const { id } = device;
  const connectResult = device.isConnectionAllowed ? "succeed" : "fail";

  return (
    <Section title="Connection">
      <ActionRow
        actions={{
          "Drop the link": () => simulator.simulateLinkLoss(id),
          "Send an invalid frame": () => simulator.sendFrame(id, TRUNCATED_FRAME),
        }}
        isDisabled={!device.isConnected}
      />
      <ChoiceRow
        title="Connect attempts"
        options={{ Succeed: "succeed", Fail: "fail", "Held by another phone": "timeout" }}
        value={device.isHeldByAnotherPhone ? "timeout" : connectResult}
        onChange={(result) => {
          simulator.setConnectionAllowed(id, result !== "fail");
          simulator.setHeldByAnotherPhone(id, result === "timeout");
        }}
      />
      <ChoiceRow
        title="Pairing"
        detail="Applies to the next connection. Answer a pending request with Paired or Refused."
        options={{ Paired: "paired", Pending: "pending", Refused: "refused", Lost: "lost" }}
        value={device.pairingState}
        onChange={(state) => simulator.setPairingState(id, state)}
      />
      <ChoiceRow
        title="Firmware"
        detail="Set it before you connect."
        options={{ Supported: 1, "Unsupported version": 2 }}
        value={device.version}
        onChange={(version) => simulator.setFrameVersion(id, version)}
      />
      <ChoiceRow
        title="Signal in dBm"
        options={{ "−55": -55, "−65": -65, "−75": -75, "−88": -88 }}
        value={device.rssi}
        onChange={(rssi) => simulator.setRssi(id, rssi)}
      />
      <SwitchRow
        title="Powered and in range"
        isOn={device.isPowered}
        onChange={(isPowered) => simulator.setPowered(id, isPowered)}
      />
      <SwitchRow
        title="Periodic frames"
        detail="Off: stale after 5 s, link lost after 15 s."
        isOn={device.isStreaming}
        onChange={(isStreaming) => simulator.setFrameStreaming(id, isStreaming)}
      />
      <SwitchRow
        title="Encrypted link"
        detail="Off: readings arrive and controls are locked."
        isOn={device.isSecure}
        onChange={(isSecure) => simulator.setLinkSecurity(id, isSecure)}
      />
      <SwitchRow
        title="Readable status characteristic"
        isOn={device.isStatusReadable}
        onChange={(isReadable) => simulator.setStatusReadable(id, isReadable)}
      />
    </Section>
  );
}
