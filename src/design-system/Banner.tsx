import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import type { ColorName } from "./palette";
import { useColors } from "./theme";
import { RADIUS, SPACE } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

const TONES = {
  neutral: { background: "surfaceVariant", icon: "text" },
  warning: { background: "warningTint", icon: "warning" },
  critical: { background: "criticalTint", icon: "critical" },
} satisfies Record<string, Record<string, ColorName>>;

export interface Action {
  label: string;
  onPress(): void;
}

/** A cause and its remedy. */
export interface Guidance {
  icon: IconName;
  title: string;
  body: string;
  action?: Action;
}

interface BannerProps extends Guidance {
  tone: keyof typeof TONES;
}

export function Banner({ tone, icon, title, body, action }: BannerProps): ReactElement {
  const colors = useColors();
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: colors[TONES[tone].background] }]}>
      <View accessible role="alert" style={styles.message}>
        <Icon name={icon} size={24} color={TONES[tone].icon} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="detail">{body}</AppText>
        </View>
      </View>
      {action && (
        <Button isSmall label={action.label} onPress={action.onPress} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.gap,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
  // The action moves to its own line when it would leave the message less than this basis.
  message: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 230,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
  action: { flexGrow: 1 },
});
