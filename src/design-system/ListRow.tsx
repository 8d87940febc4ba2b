import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { SIZE } from "./tokens";

export interface RowContentProps {
  title: string;
  icon?: IconName;
  detail?: string;
  /** A short monospaced value after the title. */
  value?: string;
  isDestructive?: boolean;
  /** Trailing content. */
  children?: ReactNode;
}

export function RowContent({
  title,
  icon,
  detail,
  value,
  isDestructive = false,
  children,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? "critical" : "secondaryText"} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={isDestructive ? "critical" : "text"}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      )}
      {children}
    </View>
  );
}

/** A row that is a button when it has `onPress`, and one screen reader element otherwise. */
export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress?(): void }): ReactElement {
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()}>
        <RowContent {...content} />
      </Touchable>
    );
  }
  return (
    <View accessible>
      <RowContent {...content} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  value: { maxWidth: "60%", textAlign: "right" },
});
