import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { OPACITY } from "./tokens";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's press feedback. It is a button unless `role` says otherwise. */
export function Touchable({
  style,
  role = "button",
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: OPACITY.pressed }]}
    />
  );
}
