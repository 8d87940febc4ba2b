import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import { createThemedStyles } from "./theme";
import { RADIUS, SIZE } from "./tokens";

interface Option<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for a screen reader, where `label` is an abbreviation. */
  spokenLabel?: string;
  count?: number;
}

interface OptionGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** `chips` are separate, `segments` share one card, and `inset` segments sit inside a card. */
  appearance: "chips" | "segments" | "inset";
}

/** A single choice with inverted selection. Options wrap onto more lines under large text. */
export function OptionGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  appearance,
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[appearance]]}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? "onPrimary" : "text";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            accessibilityHint={option.count?.toString()}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[
              styles.option,
              appearance === "chips" && styles.chip,
              isSelected && styles.selected,
            ]}
          >
            <AppText variant={appearance === "chips" ? "control" : "segment"} color={color}>
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <AppText variant="caption" color={color}>
                {option.count}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap" },
  chips: { gap: 8 },
  segments: { padding: 4, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  inset: {
    flexShrink: 1,
    padding: 3,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
  option: {
    flexGrow: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: 8,
    borderRadius: RADIUS.chip,
  },
  chip: { paddingHorizontal: 5, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.primary },
}));
