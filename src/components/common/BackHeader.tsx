import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { IconButton } from "@/design-system/IconButton";
import { HeaderCaption, ScreenHeader } from "@/design-system/ScreenHeader";
import { useLocale } from "@/i18n/LocaleProvider";

interface BackHeaderProps {
  title: string;
  caption?: string;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function BackHeader({ title, caption, children }: BackHeaderProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={title}
      caption={caption !== undefined && <HeaderCaption text={caption} />}
      leading={
        <IconButton icon="arrow-back" label={t("common.back")} onPress={navigation.goBack} />
      }
    >
      {children}
    </ScreenHeader>
  );
}
