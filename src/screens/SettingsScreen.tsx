import type { ReactElement } from "react";
import { BackHeader } from "@/components/common/BackHeader";
import { ConnectedSettings } from "@/components/settings/ConnectedSettings";
import { DisplaySettings } from "@/components/settings/DisplaySettings";
import { RememberedDevices } from "@/components/settings/RememberedDevices";
import { StorageProblemBanner } from "@/components/settings/StorageProblemBanner";
import { useServices } from "@/composition/ServicesContext";
import { ListCard } from "@/design-system/Card";
import { ListRow } from "@/design-system/ListRow";
import { Screen, ScreenScrollView } from "@/design-system/Screen";
import { SectionLabel } from "@/design-system/SectionLabel";
import { useLocale } from "@/i18n/LocaleProvider";

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const { appVersion } = useServices();
  return (
    <Screen header={<BackHeader title={t("settings.title")} />}>
      <ScreenScrollView>
        <StorageProblemBanner />
        <SectionLabel>{t("settings.display")}</SectionLabel>
        <DisplaySettings />
        <SectionLabel>{t("settings.whileConnected")}</SectionLabel>
        <ConnectedSettings />
        <SectionLabel>{t("settings.rememberedDevices")}</SectionLabel>
        <RememberedDevices />
        <SectionLabel>{t("settings.about")}</SectionLabel>
        <ListCard>
          <ListRow title="Busbar" value={t("settings.version", { version: appVersion })} />
          <ListRow title={t("settings.privacy")} detail={t("settings.privacyDetail")} />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
