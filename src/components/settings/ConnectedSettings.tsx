import type { ReactElement } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useSettings } from "@/composition/selectors";
import { ListCard } from "@/design-system/Card";
import { SwitchRow } from "@/design-system/SwitchRow";
import { useLocale } from "@/i18n/LocaleProvider";

export function ConnectedSettings(): ReactElement {
  const { t } = useLocale();
  const { updateSettings } = useServices().settings;
  const { haptics, keepScreenOn } = useSettings((state) => state);
  return (
    <ListCard>
      <SwitchRow
        icon="vibration"
        title={t("settings.haptics")}
        isOn={haptics}
        onChange={(isOn) => updateSettings({ haptics: isOn })}
      />
      <SwitchRow
        icon="light-mode"
        title={t("settings.keepScreenOn")}
        isOn={keepScreenOn}
        onChange={(isOn) => updateSettings({ keepScreenOn: isOn })}
      />
    </ListCard>
  );
}
