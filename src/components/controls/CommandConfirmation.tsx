import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesContext";
import { useDisplayName, useStatus } from "@/composition/selectors";
import { HoldButton } from "@/design-system/HoldButton";
import { SHUTDOWN_HOLD_MS } from "@/domain/command";
import type { DeviceIdentity } from "@/domain/device";
import { getSource } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { OP_ICONS } from "../common/appearance";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { getDeviceCaption, joinCaption } from "../common/captions";

export function CommandConfirmation({ device }: { device: DeviceIdentity }): ReactElement | null {
  const { t } = useLocale();
  const { controls } = useServices();
  const name = useDisplayName(device);
  const confirmation = useStore(controls.store, (state) => state.confirmation);
  const source = useStatus(({ status, isStale }) => (isStale ? null : getSource(status)));
  if (confirmation === null) return null;

  const { command, reason, step } = confirmation;
  return (
    <ConfirmSheet
      icon={OP_ICONS[command.op]}
      title={t(`command.confirm.${reason}.title`, { name })}
      caption={joinCaption(getDeviceCaption(t, device), source && t(`common.onSource.${source}`))}
      body={t(`command.confirm.${reason}.body`)}
      actionLabel={t(`command.confirm.${reason}.action`)}
      onConfirm={controls.confirmCommand}
      onCancel={controls.cancelConfirmation}
    >
      {step === "hold" ? (
        <HoldButton
          label={t("command.hold.label")}
          holdingLabel={t("command.hold.holding")}
          actionLabel={t("command.hold.action")}
          hint={t("command.hold.hint")}
          durationMs={SHUTDOWN_HOLD_MS}
          onComplete={controls.completeShutdownHold}
        />
      ) : undefined}
    </ConfirmSheet>
  );
}
