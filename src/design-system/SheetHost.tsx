import { PortalHost, PortalProvider } from "@gorhom/portal";
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);
const IsSheetOpenContext = createContext(false);

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useModalSheet(): void {
  const setSheetCount = use(SheetCountContext);
  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
}

export function useIsSheetOpen(): boolean {
  return use(IsSheetOpenContext);
}

interface SheetHostProps {
  children: ReactNode;
  /** Drawn above the sheets. */
  overlay: ReactNode;
}

/** Draws every sheet above `children`. A sheet's content sees only the providers above this host. */
export function SheetHost({ children, overlay }: SheetHostProps): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <IsSheetOpenContext value={sheetCount > 0}>
        <PortalProvider shouldAddRootHost={false}>
          <View collapsable={false} aria-hidden={sheetCount > 0} style={styles.content}>
            {children}
          </View>
          <PortalHost name="root" />
          {overlay}
        </PortalProvider>
      </IsSheetOpenContext>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
