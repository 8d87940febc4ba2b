import type { ReactElement } from "react";
import { useDisplayName } from "@/composition/selectors";
import { type DeviceIdentity, getIdSuffix } from "@/domain/device";
import { BackHeader } from "../common/BackHeader";
import { joinCaption } from "../common/captions";

export interface HistoryHeaderProps {
  title: string;
  device: DeviceIdentity;
}

export function HistoryHeader({ title, device }: HistoryHeaderProps): ReactElement {
  const caption = joinCaption(useDisplayName(device), getIdSuffix(device.id));
  return <BackHeader title={title} caption={caption} />;
}
