import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { useScrollContentStyle } from "./Screen";
import { SPACE } from "./tokens";

const VIEWPORTS_RENDERED = 5;

/** A virtualized list of cards as the body of a `Screen`. */
export function ScreenList<Item extends { key: string }>(
  listProps: FlatListProps<Item>,
): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <FlatList
      windowSize={VIEWPORTS_RENDERED}
      contentContainerStyle={[contentStyle, { gap: SPACE.gap }]}
      {...listProps}
    />
  );
}
