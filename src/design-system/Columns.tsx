import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACE } from "./tokens";

const MIN_COLUMN_WIDTH = 130;

/** Two equal columns, or one where large text needs the width. An odd last cell spans both. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const minWidth = MIN_COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((cell) => (
          <View key={cell.key} style={[styles.cell, { minWidth }]}>
            {cell}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.gap },
  cell: { flexGrow: 1, flexBasis: "40%" },
});
