import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import type { ColorName } from "./palette";
import { useColors } from "./theme";

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  background?: ColorName;
  isRound?: boolean;
}

export function IconTile({
  icon,
  size = 48,
  color = "text",
  background = "surfaceVariant",
  isRound = false,
}: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / (isRound ? 2 : 3),
        backgroundColor: colors[background],
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
