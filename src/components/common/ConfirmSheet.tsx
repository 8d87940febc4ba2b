import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { Button } from "@/design-system/Button";
import type { IconName } from "@/design-system/Icon";
import { IconTile } from "@/design-system/IconTile";
import { Sheet } from "@/design-system/Sheet";
import { SheetHeading } from "@/design-system/SheetHeading";
import { TouchGuard } from "@/design-system/TouchGuard";
import { useLocale } from "@/i18n/LocaleProvider";

interface ConfirmSheetProps {
  icon: IconName;
  title: string;
  caption?: string;
  body: string;
  actionLabel: string;
  onConfirm(): void;
  onCancel(): void;
  /** Replaces the confirm button. */
  children?: ReactNode;
}

/** Asks before a destructive action, naming its subject and its consequence. */
export function ConfirmSheet({
  icon,
  title,
  caption,
  body,
  actionLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet label={title} onClose={onCancel}>
      <IconTile isRound icon={icon} color="critical" background="criticalTint" />
      <SheetHeading title={title} caption={caption} />
      <AppText variant="body" color="secondaryText">
        {body}
      </AppText>
      {children ?? (
        <View>
          <Button variant="destructive" label={actionLabel} onPress={onConfirm} />
          {/* The second tap of a double tap can land here. */}
          <TouchGuard />
        </View>
      )}
      <Button variant="outline" label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}
