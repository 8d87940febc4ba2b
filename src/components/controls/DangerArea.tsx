import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/composition/ServicesContext";
import { useAreControlsEnabled, useStatus } from "@/composition/selectors";
import { Button } from "@/design-system/Button";
import { Columns } from "@/design-system/Columns";
import { SectionLabel } from "@/design-system/SectionLabel";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";
import type { SystemOp } from "@/domain/command";
import { isOpSupported } from "@/domain/commandRules";
import { useLocale } from "@/i18n/LocaleProvider";
import { OP_ICONS } from "../common/appearance";

const SYSTEM_OPS: readonly SystemOp[] = ["reset", "shutdown"];

export function DangerArea(): ReactElement | null {
  const { t } = useLocale();
  const { controls } = useServices();
  const isCompact = useIsCompactLayout();
  const isEnabled = useAreControlsEnabled();
  const supportedOps = useStatus(
    useShallow(({ status }) => SYSTEM_OPS.filter((op) => isOpSupported(status, op))),
  );
  if (supportedOps.length === 0) return null;

  return (
    <>
      <SectionLabel>{t("device.dangerArea")}</SectionLabel>
      <Columns>
        {supportedOps.map((op) => (
          <Button
            key={op}
            variant="destructiveTint"
            icon={isCompact ? undefined : OP_ICONS[op]}
            label={t(`device.${op}`)}
            isDisabled={!isEnabled}
            onPress={() => controls.requestCommand({ op })}
          />
        ))}
      </Columns>
    </>
  );
}
