import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { createThemedStyles, useColors, useThemeName } from "./theme";
import { RADIUS, SIZE, SPACE, TYPOGRAPHY } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

interface SheetTextFieldProps {
  label: string;
  value: string;
  counter: string;
  hint: string;
  /** Replaces `hint`. */
  error?: string;
  onChange(value: string): void;
  onSubmit(): void;
}

/** A focused single-line field that lifts its `FormSheet` above the keyboard. */
export function SheetTextField({
  label,
  value,
  counter,
  hint,
  error,
  onChange,
  onSubmit,
}: SheetTextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const messageColor = error === undefined ? "secondaryText" : "critical";
  useAnnouncement(error);
  return (
    <>
      <View style={[styles.field, error !== undefined && styles.invalidField]}>
        <BottomSheetTextInput
          aria-label={label}
          autoFocus
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus
          keyboardAppearance={themeName}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          returnKeyType="done"
          submitBehavior="submit"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        <AppText variant="caption" color={messageColor}>
          {counter}
        </AppText>
      </View>
      <AppText variant="body" color={messageColor}>
        {error ?? hint}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.chip,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  invalidField: { borderColor: colors.critical },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button - 4,
    padding: 0,
    fontFamily: TYPOGRAPHY.rowTitle.fontFamily,
    fontSize: 17,
    color: colors.text,
  },
}));
