import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "@/composition/ServicesContext";
import { useDevices, useDisplayName } from "@/composition/selectors";
import { Button } from "@/design-system/Button";
import { IconButton } from "@/design-system/IconButton";
import { isLongTitle, ScreenHeader } from "@/design-system/ScreenHeader";
import { SIZE } from "@/design-system/tokens";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";
import { type DeviceIdentity, getIdSuffix } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { ConnectionCaption } from "../connection/ConnectionCaption";
import { DeviceMenu } from "../deviceMenu/DeviceMenu";

export function DeviceHeader({ device }: { device: DeviceIdentity }): ReactElement {
  const { t } = useLocale();
  const { connection } = useServices();
  const isCompact = useIsCompactLayout();
  const name = useDisplayName(device);
  // Identical units share their advertised name, and a source switch has no confirmation to name one.
  const hasNickname = useDevices(({ remembered }) => Boolean(remembered.get(device.id)?.nickname));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const disconnectAction = { label: t("connection.disconnect"), onPress: connection.disconnect };

  return (
    <>
      <ScreenHeader
        title={name}
        titleSuffix={hasNickname ? undefined : getIdSuffix(device.id)}
        caption={<ConnectionCaption />}
      >
        {isCompact || isLongTitle(name) ? (
          <IconButton icon="link-off" {...disconnectAction} />
        ) : (
          <Button isSmall variant="surface" style={styles.pill} {...disconnectAction} />
        )}
        <IconButton
          icon="more-vert"
          label={t("device.menu.title")}
          onPress={() => setIsMenuOpen(true)}
        />
      </ScreenHeader>
      {isMenuOpen && (
        <DeviceMenu device={device} isCurrentDevice onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pill: { borderRadius: SIZE.touchTarget / 2 } });
