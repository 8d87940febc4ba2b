import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/composition/ServicesContext";
import { useConnection, useIsBluetoothReady } from "@/composition/selectors";
import { Banner } from "@/design-system/Banner";
import { useLocale } from "@/i18n/LocaleProvider";
import { AccessBanner } from "../access/AccessBanner";
import { OP_ICONS } from "../common/appearance";

function PairingBanner({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useLocale();
  const { connection, pairing } = useServices();
  const isPairingLost = useStore(
    pairing.store,
    ({ lostPairingDeviceId }) => lostPairingDeviceId === deviceId,
  );
  return (
    <Banner
      tone="warning"
      icon="lock"
      title={t("connection.pairingRequired")}
      body={t(isPairingLost ? "connection.pairingLostBody" : "connection.pairingRequiredBody")}
      action={{ label: t("connection.pair"), onPress: connection.reconnect }}
    />
  );
}

/** Names the one reason why the controls are off, with its remedy. */
export function ConnectionBanner({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t } = useLocale();
  const { connection } = useServices();
  const isBluetoothReady = useIsBluetoothReady();
  const { state, security, error, expectedDisconnect } = useConnection(
    useShallow(({ state, security, error, expectedDisconnect }) => ({
      state,
      security,
      error,
      expectedDisconnect,
    })),
  );

  if (!isBluetoothReady) return <AccessBanner />;
  if (security === "failed") return <PairingBanner deviceId={deviceId} />;
  if (expectedDisconnect !== null) {
    return (
      <Banner
        tone="neutral"
        icon={OP_ICONS[expectedDisconnect]}
        title={t(`connection.${expectedDisconnect}Title`)}
        body={t(`connection.${expectedDisconnect}Body`)}
      />
    );
  }
  if (state === "disconnected" && error !== null) {
    return (
      <Banner
        tone="warning"
        icon="link-off"
        title={t(`connection.error.${error}.title`)}
        body={t(`connection.error.${error}.remedy`)}
        action={{ label: t("connection.reconnect"), onPress: connection.reconnect }}
      />
    );
  }
  if (state !== "reconnecting") return null;
  if (error === null || security === "pairing") {
    return (
      <Banner
        tone="neutral"
        icon="bluetooth-searching"
        title={t("connection.resumingTitle")}
        body={t("connection.pairingHint")}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="bluetooth-searching"
      title={t("connection.lostTitle")}
      body={t("connection.lostBody")}
    />
  );
}
