import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "./palette";
import { useColors } from "./theme";
import { type TextVariant, TYPOGRAPHY } from "./tokens";

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant,
  color = "text",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return <Text {...textProps} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />;
}
