import type { ReactElement } from "react";
import { ListRow } from "@/design-system/ListRow";
import { ChoiceRow, Section } from "./rows";
import type { UnitSectionProps } from "./unitSectionProps";
import { usePolledValue } from "./usePolledValue";

function formatFrame(bytes: number[]): string {
  return bytes.map((byte) => byte.toString(16).toUpperCase().padStart(2, "0")).join(" ");
}

export function UnitCommandSection({ simulator, device }: UnitSectionProps): ReactElement {
  const { id } = device;
  const lastFrame = usePolledValue(() => simulator.getWrittenFrames(id).at(-1) ?? null);

  return (
    <Section title="Commands">
      <ChoiceRow
        title="Answer"
        options={{ Accept: "ok", Reject: "rejected", Busy: "busy", Silent: "silent" }}
        value={device.ackMode}
        onChange={(mode) => simulator.setAckMode(id, mode)}
      />
      <ChoiceRow
        title="Answer delay"
        options={{ None: 0, "0.35 s": 350, "2.5 s": 2500, "5 s (late)": 5000 }}
        value={device.ackDelayMs}
        onChange={(delayMs) => simulator.setAckDelay(id, delayMs)}
      />
      <ChoiceRow
        title="Write"
        detail="A link that drops before the answer leaves the outcome unknown."
        options={{ Normal: "normal", "Never settles": "stalled", "Drops the link": "dropLink" }}
        value={device.writeMode}
        onChange={(mode) => simulator.setWriteMode(id, mode)}
      />
      <ListRow title="Last frame written" value={lastFrame ? formatFrame(lastFrame) : "none"} />
    </Section>
  );
}
