import { useWindowDimensions } from "react-native";

const COMPACT_WIDTH = 370;

/** Returns whether a narrow phone or large text leaves too little room for side-by-side layouts. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
