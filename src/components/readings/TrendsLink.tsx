import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "@/design-system/Touchable";
import type { DeviceIdentity } from "@/domain/device";
import type { ReadingName } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";

interface TrendsLinkProps {
  device: DeviceIdentity;
  reading: ReadingName;
  children: ReactNode;
}

/** Its accessible name comes from `children`, so a changed reading does not re-render it. */
export function TrendsLink({ device, reading, children }: TrendsLinkProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t("device.opensTrends")}
      onPress={() => navigation.navigate("Trends", { device, reading })}
      style={styles.link}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1 } });
