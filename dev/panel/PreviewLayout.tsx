import { type ReactElement, type ReactNode, useState } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { createThemedStyles } from "@/design-system/theme";
import { getUrlParameter } from "../browser/urlParameters";
import type { Session } from "../session";
import { PanelDrawer } from "./PanelDrawer";
import { SimulatorPanel, type TabName } from "./SimulatorPanel";

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const BEZEL_WIDTH = 6;
const PANEL_WIDTH = 420;
const MARGIN = 20;
const COLUMN_GAP = 40;
const MIN_WIDE_WIDTH = PHONE_WIDTH + PANEL_WIDTH + COLUMN_GAP + 2 * (BEZEL_WIDTH + MARGIN);

const IS_PANEL_ENABLED = getUrlParameter("panel") !== "off";

interface PreviewLayoutProps {
  session: Session;
  /** The app. It keeps its position in the tree in every layout, so a resize does not remount it. */
  children: ReactNode;
}

export function PreviewLayout({ session, children }: PreviewLayoutProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [tabName, setTabName] = useState<TabName>("Unit");
  const isWide = IS_PANEL_ENABLED && Platform.OS === "web" && width >= MIN_WIDE_WIDTH;

  const renderPanel = (onClose?: () => void): ReactElement => (
    <SimulatorPanel
      session={session}
      tabName={tabName}
      onTabChange={setTabName}
      onClose={onClose}
    />
  );

  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <View id="phone-screen" style={isWide ? [styles.column, styles.phone] : styles.fullScreen}>
        {children}
      </View>
      {isWide && <View style={[styles.column, styles.panel]}>{renderPanel()}</View>}
      {IS_PANEL_ENABLED && !isWide && <PanelDrawer renderPanel={renderPanel} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.background },
  wideWindow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: COLUMN_GAP,
    padding: MARGIN,
  },
  fullScreen: { flex: 1, overflow: "hidden" },
  column: { height: "100%", maxHeight: PHONE_HEIGHT + 2 * BEZEL_WIDTH },
  phone: {
    width: PHONE_WIDTH + 2 * BEZEL_WIDTH,
    // Stands in for the status bar: the app's own safe area provider measures no inset here.
    paddingTop: 24,
    borderWidth: BEZEL_WIDTH,
    borderColor: colors.surfaceVariant,
    borderRadius: 40,
    overflow: "hidden",
  },
  panel: { width: PANEL_WIDTH },
}));
