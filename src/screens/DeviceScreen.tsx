import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useEffect } from "react";
import { HistoryLinks } from "@/components/common/HistoryLinks";
import type { RouteParams } from "@/components/common/routes";
import { ConnectionBanner } from "@/components/connection/ConnectionBanner";
import { CommandConfirmation } from "@/components/controls/CommandConfirmation";
import { ControlArea } from "@/components/controls/ControlArea";
import { DangerArea } from "@/components/controls/DangerArea";
import { ToastAreaGuard } from "@/components/controls/ToastAreaGuard";
import { DeviceHeader } from "@/components/device/DeviceHeader";
import { FaultBanner, NoticeBanner } from "@/components/device/StatusBanners";
import { GenericPanel } from "@/components/generic/GenericPanel";
import { SacPanel } from "@/components/sac/SacPanel";
import { useServices } from "@/composition/ServicesContext";
import { useStatus } from "@/composition/selectors";
import { EmptyState } from "@/design-system/EmptyState";
import { Screen, ScreenScrollView } from "@/design-system/Screen";
import { useLocale } from "@/i18n/LocaleProvider";

const PANELS = { SAC: SacPanel, AESB: GenericPanel, SAPS: GenericPanel };

/** The frame that all device families share. */
export function DeviceScreen({
  route,
}: NativeStackScreenProps<RouteParams, "Device">): ReactElement {
  const { device } = route.params;
  const { t } = useLocale();
  const { connection } = useServices();
  const hasStatus = useStatus(({ status }) => status !== null);
  const Panel = PANELS[device.type];

  // Leaving by any route releases the link, so that another phone can connect.
  useEffect(() => connection.disconnect, [connection]);

  return (
    <Screen header={<DeviceHeader device={device} />}>
      <ScreenScrollView>
        <ControlArea>
          <ConnectionBanner deviceId={device.id} />
          <FaultBanner />
          <NoticeBanner />
          {hasStatus ? (
            <Panel device={device} />
          ) : (
            <EmptyState
              icon="hourglass-empty"
              title={t("device.noReadingsTitle")}
              body={t("device.noReadingsBody")}
            />
          )}
        </ControlArea>
        <HistoryLinks device={device} />
        <DangerArea />
      </ScreenScrollView>
      <ToastAreaGuard />
      <CommandConfirmation device={device} />
    </Screen>
  );
}
