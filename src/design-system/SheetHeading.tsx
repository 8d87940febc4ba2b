import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

interface SheetHeadingProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
}

export function SheetHeading({ title, caption, leading }: SheetHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.text}>
        <AppText role="heading" variant="sheetTitle">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 3 },
});
