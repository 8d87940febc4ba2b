import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { Stripes } from "@/design-system/Stripes";
import { useColors } from "@/design-system/theme";
import { RADIUS } from "@/design-system/tokens";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";
import { TILE_TONES, type TileTone } from "./useReadingAppearance";

interface TileProps {
  label: string;
  tone: TileTone;
  children: ReactNode;
}

export function Tile({ label, tone, children }: TileProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TILE_TONES[tone].background] }]}>
      {tone === "stale" && <Stripes />}
      <AppText
        variant="label"
        color={TILE_TONES[tone].label}
        style={isCompact && styles.compactLabel}
      >
        {label}
      </AppText>
      <View style={styles.valueRow}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: 3,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 10,
    borderRadius: RADIUS.card,
  },
  compactLabel: { fontSize: 11, letterSpacing: 0.3 },
  valueRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 4,
  },
});
