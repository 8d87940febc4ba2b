import type { ReactElement } from "react";
import { Text } from "react-native";
import { useStatus } from "@/composition/selectors";
import type { ColorName } from "@/design-system/palette";
import { useColors } from "@/design-system/theme";
import { LIMITED_FONT_SCALE, TYPOGRAPHY } from "@/design-system/tokens";
import { getReading, type ReadingName } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";

interface ReadingValueProps {
  name: ReadingName;
  color: ColorName;
  isPrimary?: boolean;
}

/** Re-renders whenever its reading changes, so it holds the numerals and nothing else. */
export function ReadingValue({
  name,
  color,
  isPrimary = false,
}: ReadingValueProps): ReactElement | null {
  const colors = useColors();
  const { format } = useLocale();
  const value = useStatus(({ status }) => getReading(status, name));
  const unit = (
    <Text
      style={isPrimary ? TYPOGRAPHY.primaryUnit : TYPOGRAPHY.unit}
    >{` ${format.getReadingUnit(name)}`}</Text>
  );
  const style = [
    isPrimary ? TYPOGRAPHY.primaryReading : TYPOGRAPHY.reading,
    { color: colors[color] },
  ];
  if (value === null) return null;

  const text = format.formatReadingValue(name, value);
  return (
    <Text
      aria-label={`${text} ${format.getSpokenUnit(name)}`}
      maxFontSizeMultiplier={isPrimary ? LIMITED_FONT_SCALE : undefined}
      style={style}
    >
      {text}
      {unit}
    </Text>
  );
}
