import type { ReactElement } from "react";
import { Columns } from "@/design-system/Columns";
import type { DeviceIdentity } from "@/domain/device";
import type { ReadingName } from "@/domain/status";
import { LastUpdateTile } from "./LastUpdateTile";
import { ReadingTile } from "./ReadingTile";

export function ReadingTiles({
  device,
  names,
}: {
  device: DeviceIdentity;
  names: readonly ReadingName[];
}): ReactElement {
  return (
    <Columns>
      {names.map((name) => (
        <ReadingTile key={name} device={device} name={name} />
      ))}
      <LastUpdateTile />
    </Columns>
  );
}
