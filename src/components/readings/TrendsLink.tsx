import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Touchable } from "@/design-system/Touchable";
import type { DeviceIdentity } from "@/domain/device";
import type { ReadingName } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";

interface TrendsLinkProps {
  device: DeviceIdentity;
  reading: ReadingName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Its accessible name comes from `children`, so a changed reading does not re-render it. */
export function TrendsLink({ device, reading, style, children }: TrendsLinkProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t("device.opensTrends")}
      onPress={() => navigation.navigate("Trends", { device, reading })}
      style={style}
    >
      {children}
    </Touchable>
  );
}
