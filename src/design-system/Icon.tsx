import {
  MaterialIcons,
  type MaterialIconsIconName,
} from "@react-native-vector-icons/material-icons/static";
import type { ReactElement } from "react";
import type { ColorName } from "./palette";
import { useColors } from "./theme";

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = "text" }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
