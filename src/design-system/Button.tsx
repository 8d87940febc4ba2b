import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import type { ColorName } from "./palette";
import { Touchable } from "./Touchable";
import { useColors } from "./theme";
import { OPACITY, RADIUS, SIZE, SPACE } from "./tokens";

const VARIANTS = {
  primary: { background: "primary", border: "primary", text: "onPrimary" },
  outline: { background: "surface", border: "outline", text: "text" },
  surface: { background: "surface", border: "surface", text: "text" },
  destructive: { background: "criticalButton", border: "criticalButton", text: "onCriticalButton" },
  destructiveTint: { background: "criticalTint", border: "criticalTint", text: "critical" },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isSmall = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={text} />}
      <AppText variant={isSmall ? "control" : "rowTitle"} color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: SPACE.card,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  small: { minHeight: SIZE.touchTarget, paddingHorizontal: 14, borderRadius: RADIUS.chip },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1, textAlign: "center" },
});
