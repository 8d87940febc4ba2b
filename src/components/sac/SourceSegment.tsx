import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useServices } from "@/composition/ServicesContext";
import { useAreControlsEnabled, useCommands, useStatus } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Icon } from "@/design-system/Icon";
import type { ColorName } from "@/design-system/palette";
import { Spinner } from "@/design-system/Spinner";
import { Touchable } from "@/design-system/Touchable";
import { useColors } from "@/design-system/theme";
import { DURATION_MS, LIMITED_FONT_SCALE, RADIUS } from "@/design-system/tokens";
import type { Command } from "@/domain/command";
import { isBlockedByStoppedGenerator } from "@/domain/commandRules";
import type { PowerSource } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { SOURCE_APPEARANCE } from "../common/appearance";

function getContentColor(isActive: boolean, isAvailable: boolean): ColorName {
  if (isActive) return "fillText";
  return isAvailable ? "text" : "secondaryText";
}

export function SourceSegment({
  source,
  isActive,
}: {
  source: PowerSource;
  isActive: boolean;
}): ReactElement {
  const colors = useColors();
  const { t } = useLocale();
  const { controls } = useServices();
  const command: Command = { op: "source", value: source };
  const isEnabled = useAreControlsEnabled();
  const isPending = useCommands(
    ({ pending }) => pending?.op === "source" && pending.value === source,
  );
  // A locked segment stays enabled, so that a tap can explain the lock.
  const isLocked = useStatus(
    ({ status }) => !isActive && isBlockedByStoppedGenerator(command, status),
  );
  const { icon, fill, accent } = SOURCE_APPEARANCE[source];
  const color = getContentColor(isActive, isPending || (isEnabled && !isLocked));
  const label = t(`common.source.${source}`);

  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive ? 1 : 0, { duration: DURATION_MS.transition }),
  }));

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isActive}
      aria-busy={isPending}
      accessibilityHint={isLocked ? t("command.generatorStopped") : undefined}
      disabled={!isEnabled}
      onPress={() => {
        if (!isActive) controls.requestCommand(command);
      }}
      style={styles.segment}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.highlight,
          { backgroundColor: colors[fill], borderColor: colors[accent] },
          highlightStyle,
        ]}
      />
      <View style={styles.icon}>
        {isPending ? (
          <Spinner label={t("device.waiting")} color={color} />
        ) : (
          <Icon name={isLocked ? "lock" : icon} color={color} />
        )}
      </View>
      <AppText
        variant="segment"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: 6,
  },
  highlight: { borderRadius: RADIUS.chip, borderWidth: 2 },
  icon: { height: 22, justifyContent: "center" },
});
