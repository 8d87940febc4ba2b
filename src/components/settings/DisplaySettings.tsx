import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/composition/ServicesContext";
import { useSettings } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { ListCard } from "@/design-system/Card";
import { OptionGroup } from "@/design-system/OptionGroup";
import { LANGUAGE_SETTINGS, TEMPERATURE_UNITS, THEME_SETTINGS } from "@/domain/settings";
import { useLocale } from "@/i18n/LocaleProvider";

function OptionRow<Value extends string>(
  groupProps: Omit<ComponentProps<typeof OptionGroup<Value>>, "appearance">,
): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle">{groupProps.label}</AppText>
      <OptionGroup appearance="inset" {...groupProps} />
    </View>
  );
}

export function DisplaySettings(): ReactElement {
  const { t } = useLocale();
  const { updateSettings } = useServices().settings;
  const { tempUnit, theme, language } = useSettings((state) => state);
  return (
    <ListCard>
      <OptionRow
        label={t("settings.temperature")}
        options={TEMPERATURE_UNITS.map((value) => ({ value, label: `°${value}` }))}
        selectedValue={tempUnit}
        onSelect={(value) => updateSettings({ tempUnit: value })}
      />
      <OptionRow
        label={t("settings.theme")}
        options={THEME_SETTINGS.map((value) => ({
          value,
          label: t(`settings.themeOption.${value}`),
        }))}
        selectedValue={theme}
        onSelect={(value) => updateSettings({ theme: value })}
      />
      <OptionRow
        label={t("settings.language")}
        options={LANGUAGE_SETTINGS.map((value) => ({
          value,
          label: t(`settings.languageOption.${value}`),
          spokenLabel: t(`settings.languageName.${value}`),
        }))}
        selectedValue={language}
        onSelect={(value) => updateSettings({ language: value })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    paddingVertical: 8,
  },
});
