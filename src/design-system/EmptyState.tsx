import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { Orbit } from "./Orbit";
import { SPACE } from "./tokens";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
}

export function EmptyState({ icon, title, body }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Orbit icon={icon} />
      <AppText role="heading" variant="sheetTitle" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText variant="body" color="secondaryText" style={styles.text}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: SPACE.gutter,
  },
  text: { maxWidth: 310, textAlign: "center" },
  title: { marginTop: SPACE.gutter },
});
