import type { ReactElement } from "react";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import type { ColorName } from "./palette";
import { Touchable } from "./Touchable";
import { SIZE } from "./tokens";

interface IconButtonProps {
  icon: IconName;
  /** Required, because the button has no visible text. */
  label: string;
  color?: ColorName;
  onPress(): void;
}

export function IconButton({ icon, label, color, onPress }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <IconTile isRound icon={icon} size={SIZE.touchTarget} color={color} background="surface" />
    </Touchable>
  );
}
