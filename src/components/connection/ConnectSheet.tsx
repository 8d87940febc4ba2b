import { type ReactElement, useDeferredValue } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useConnection, useDisplayName } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Banner } from "@/design-system/Banner";
import { Button } from "@/design-system/Button";
import { Sheet } from "@/design-system/Sheet";
import { SheetHeading } from "@/design-system/SheetHeading";
import {
  type ConnectionError,
  type ConnectionState,
  isLinkSecure,
  isOpeningConnection,
} from "@/domain/connection";
import type { DeviceIdentity } from "@/domain/device";
import { useLocale } from "@/i18n/LocaleProvider";
import { getDeviceCaption } from "../common/captions";
import { DeviceBadge } from "../common/DeviceBadge";
import { ConnectStages } from "./ConnectStages";

function getCompletedStageCount(connection: ConnectionState): number {
  if (isLinkSecure(connection)) return 3;
  return connection.state === "discovering" || connection.state === "ready" ? 1 : 0;
}

function ConnectProgress(): ReactElement {
  const { t } = useLocale();
  const completedStageCount = useConnection(getCompletedStageCount);
  const isPairing = useConnection(({ security }) => security === "pairing");
  return (
    <>
      <ConnectStages completedStageCount={completedStageCount} />
      <AppText variant="body" color={isPairing ? "warning" : "secondaryText"}>
        {t(isPairing ? "connection.pairingPending" : "connection.pairingHint")}
      </AppText>
    </>
  );
}

function ConnectFailure({ error }: { error: ConnectionError }): ReactElement {
  const { t } = useLocale();
  const { connection, systemSettings } = useServices();
  const { openBluetoothSettings } = systemSettings;
  return (
    <>
      <Banner
        tone="warning"
        icon="warning"
        title={t(`connection.error.${error}.title`)}
        body={t(`connection.error.${error}.remedy`)}
      />
      <Button icon="refresh" label={t("connection.retry")} onPress={connection.reconnect} />
      {error === "pairingLost" && openBluetoothSettings && (
        <Button
          variant="outline"
          label={t("common.openBluetoothSettings")}
          onPress={openBluetoothSettings}
        />
      )}
    </>
  );
}

function OpenConnectSheet({ device }: { device: DeviceIdentity }): ReactElement {
  const { t } = useLocale();
  const { connection } = useServices();
  const name = useDisplayName(device);
  const error = useConnection((state) => state.error);
  return (
    <Sheet label={name} onClose={connection.disconnect} closesOnOutsidePress={error !== null}>
      <SheetHeading
        title={name}
        caption={getDeviceCaption(t, device)}
        leading={<DeviceBadge type={device.type} />}
      />
      {error === null ? <ConnectProgress /> : <ConnectFailure error={error} />}
      <Button variant="outline" label={t("common.cancel")} onPress={connection.disconnect} />
    </Sheet>
  );
}

/** The connecting overlay, from the tap on a row until the unit is ready or the user cancels. */
export function ConnectSheet(): ReactElement | null {
  const device = useConnection((state) =>
    state.mode === "control" && (isOpeningConnection(state) || state.state === "failed")
      ? state.device
      : null,
  );
  // The sheet stays for one more render, so that it fades out with "Ready" ticked and delays nothing.
  const closingDevice = useDeferredValue(device);
  const shownDevice = device ?? closingDevice;
  return shownDevice && <OpenConnectSheet device={shownDevice} />;
}
