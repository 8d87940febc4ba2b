import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import type { Guidance } from "./Banner";
import { Button } from "./Button";
import { RingIllustration } from "./RingIllustration";
import { SPACE } from "./tokens";

export function EmptyState({ icon, title, body, action }: Guidance): ReactElement {
  return (
    <View style={styles.container}>
      <RingIllustration icon={icon} />
      <AppText role="heading" variant="sheetTitle" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText variant="body" color="secondaryText" style={styles.text}>
        {body}
      </AppText>
      {action && <Button isSmall {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: 4,
  },
  text: { maxWidth: 310, textAlign: "center" },
  action: { marginTop: 6, paddingHorizontal: 24 },
  title: { marginTop: SPACE.compactCard },
});
