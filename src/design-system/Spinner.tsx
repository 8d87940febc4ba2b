import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "./palette";
import { useColors } from "./theme";

/** The size of the platforms' small indicator. iOS resizes it only through a transform. */
const NATIVE_SIZE = 20;

interface SpinnerProps {
  label: string;
  size?: number;
  color?: ColorName;
}

export function Spinner({ label, size = NATIVE_SIZE, color = "text" }: SpinnerProps): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      color={colors[color]}
      style={{ width: size, height: size, transform: [{ scale: size / NATIVE_SIZE }] }}
    />
  );
}
