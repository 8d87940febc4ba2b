import { type ReactElement, useState } from "react";
import { Modal, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { Icon } from "@/design-system/Icon";
import { CONTENT_COLUMN } from "@/design-system/Screen";
import { Touchable } from "@/design-system/Touchable";
import { createThemedStyles } from "@/design-system/theme";
import { SPACE } from "@/design-system/tokens";

/** Narrower than the app's gutter, so that the tab covers no control. */
const TAB_WIDTH = SPACE.gutter - 2;

interface PanelDrawerProps {
  renderPanel(onClose: () => void): ReactElement;
}

/** An edge tab that opens the panel over the app. */
export function PanelDrawer({ renderPanel }: PanelDrawerProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = (): void => setIsOpen(false);

  return (
    <>
      <Touchable aria-label="Open simulator" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="tune" size={12} color="onPrimary" />
      </Touchable>
      <Modal visible={isOpen} onRequestClose={closeDrawer}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.page}>
            <View style={styles.column}>{renderPanel(closeDrawer)}</View>
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: TAB_WIDTH,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.secondaryText,
  },
  page: { flex: 1, backgroundColor: colors.background },
  column: { ...CONTENT_COLUMN, flex: 1, paddingTop: 8 },
}));
