import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListCard } from "@/design-system/Card";
import { Columns } from "@/design-system/Columns";
import { Icon } from "@/design-system/Icon";
import { ListRow } from "@/design-system/ListRow";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";
import type { DeviceIdentity } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";

export const HISTORY_LINKS = [
  { route: "Trends", icon: "show-chart", titleKey: "common.trends" },
  { route: "Activity", icon: "history", titleKey: "common.activity" },
] as const;

export function HistoryLinks({ device }: { device: DeviceIdentity }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  return (
    <Columns>
      {HISTORY_LINKS.map(({ route, icon, titleKey }) => (
        <ListCard key={route}>
          <ListRow
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(route, { device })}
          >
            {!isCompact && (
              <View style={styles.chevron}>
                <Icon name="chevron-right" color="secondaryText" />
              </View>
            )}
          </ListRow>
        </ListCard>
      ))}
    </Columns>
  );
}

// The glyph is much narrower than its box, and a half-width card needs that room for its title.
const styles = StyleSheet.create({ chevron: { marginLeft: -12, marginRight: -6 } });
