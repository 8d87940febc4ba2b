import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsSheetOpen } from "@/design-system/SheetHost";
import { TouchGuard } from "@/design-system/TouchGuard";
import { SPACE } from "@/design-system/tokens";

/** Guards one-tap controls when their screen opens, a sheet above them closes or a banner moves them. */
export function ControlArea({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useIsSheetOpen();
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
      style={styles.area}
    >
      {children}
      <TouchGuard key={`${isSheetOpen}:${height}`} />
    </View>
  );
}

const styles = StyleSheet.create({ area: { gap: SPACE.gap } });
