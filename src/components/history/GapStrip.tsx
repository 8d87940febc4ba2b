import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { Stripes } from "@/design-system/Stripes";
import { RADIUS, SPACE } from "@/design-system/tokens";

/** Names a period without readings. */
export function GapStrip({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.strip}>
      <Stripes borderRadius={RADIUS.chip} />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.compactCard, paddingVertical: 8 },
  text: { textAlign: "center" },
});
