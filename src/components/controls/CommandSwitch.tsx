import type { ReactElement } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useAreControlsEnabled, useCommands, useStatus } from "@/composition/selectors";
import { Spinner } from "@/design-system/Spinner";
import { SwitchRow } from "@/design-system/SwitchRow";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";
import { getSwitchState, type SwitchName } from "@/domain/status";
import { useLocale } from "@/i18n/LocaleProvider";
import { OP_ICONS } from "../common/appearance";
import { getSwitchStateText } from "../common/captions";

/** Shows the requested state only while its command is pending, and the unit's own at all other times. */
export function CommandSwitch({ name }: { name: SwitchName }): ReactElement {
  const { t } = useLocale();
  const { controls } = useServices();
  const isCompact = useIsCompactLayout();
  const isEnabled = useAreControlsEnabled();
  const reportedState = useStatus(({ status }) => getSwitchState(status, name) === true);
  const pendingState = useCommands(({ pending }) => (pending?.op === name ? pending.value : null));
  const isPending = pendingState !== null;
  const stateText = getSwitchStateText(t, name, reportedState);

  return (
    <SwitchRow
      icon={OP_ICONS[name]}
      title={t(`common.switch.${name}`)}
      detail={isCompact ? stateText : undefined}
      value={isCompact || isPending ? undefined : stateText}
      isOn={pendingState ?? reportedState}
      isDisabled={!isEnabled}
      isBusy={isPending}
      onChange={(value) => controls.requestCommand({ op: name, value })}
    >
      {isPending && <Spinner label={t("device.waiting")} />}
    </SwitchRow>
  );
}
