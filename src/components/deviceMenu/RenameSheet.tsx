import { type ReactElement, useState } from "react";
import { useServices } from "@/composition/ServicesContext";
import { useDevices } from "@/composition/selectors";
import { Button } from "@/design-system/Button";
import { Columns } from "@/design-system/Columns";
import { FormSheet } from "@/design-system/FormSheet";
import { SheetHeading } from "@/design-system/SheetHeading";
import { SheetTextField } from "@/design-system/SheetTextField";
import { type DeviceIdentity, getDisplayName, getIdSuffix } from "@/domain/device";
import { MAX_NICKNAME_LENGTH, parseNickname } from "@/domain/nickname";
import { useLocale } from "@/i18n/LocaleProvider";
import { joinCaption } from "../common/captions";

interface RenameProps {
  device: DeviceIdentity;
  onClose(): void;
}

/** Holds the typed text inside the sheet's portal, where an update reaches the field in the same render. */
function RenameForm({ device, onClose }: RenameProps): ReactElement {
  const { t } = useLocale();
  const { devices } = useServices();
  const savedNickname = useDevices(({ remembered }) => remembered.get(device.id)?.nickname ?? "");
  const hasStorageProblem = useDevices(({ storageProblem }) => storageProblem !== null);
  const [text, setText] = useState(savedNickname);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { nickname, codePointCount, isValid } = parseNickname(text);

  async function saveNickname(): Promise<void> {
    if (!isValid) return;
    if (await devices.renameDevice(device, nickname)) onClose();
    else setHasSaveFailed(true);
  }

  function getErrorText(): string | undefined {
    if (!isValid) return t("device.rename.tooLong", { max: MAX_NICKNAME_LENGTH });
    if (!hasSaveFailed) return undefined;
    return t(hasStorageProblem ? "common.toast.saveBlockedDetail" : "device.rename.saveFailed");
  }

  return (
    <>
      <SheetTextField
        label={t("device.rename.field")}
        value={text}
        counter={`${codePointCount}/${MAX_NICKNAME_LENGTH}`}
        hint={t("device.rename.hint")}
        error={getErrorText()}
        onChange={setText}
        onSubmit={saveNickname}
      />
      <Columns>
        <Button variant="outline" label={t("common.cancel")} onPress={onClose} />
        <Button label={t("common.save")} isDisabled={!isValid} onPress={saveNickname} />
      </Columns>
    </>
  );
}

export function RenameSheet({ device, onClose }: RenameProps): ReactElement {
  const { t } = useLocale();
  const title = t("device.menu.rename");
  return (
    <FormSheet label={title} onClose={onClose}>
      <SheetHeading
        title={title}
        caption={joinCaption(getDisplayName(device, null), getIdSuffix(device.id))}
      />
      <RenameForm device={device} onClose={onClose} />
    </FormSheet>
  );
}
