import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GateIllustration } from "@/components/access/GateIllustration";
import type { AccessGuidance } from "@/components/access/useAccessGuidance";
import { useAccess } from "@/composition/selectors";
import { AppText } from "@/design-system/AppText";
import { Button } from "@/design-system/Button";
import { ListCard } from "@/design-system/Card";
import { ListRow } from "@/design-system/ListRow";
import { Screen, ScreenScrollView } from "@/design-system/Screen";
import { LIMITED_FONT_SCALE, SPACE } from "@/design-system/tokens";
import { useIsCompactLayout } from "@/design-system/useIsCompactLayout";
import { useLocale } from "@/i18n/LocaleProvider";

export function PermissionGateScreen({ guidance }: { guidance: AccessGuidance }): ReactElement {
  const { t } = useLocale();
  const isCompact = useIsCompactLayout();
  const isAskingPermission = useAccess(
    ({ status }) => status === "permissionMissing" || status === "permissionDenied",
  );
  const { icon, title, body, action, secondaryAction } = guidance;

  const footer = action && (
    <>
      <Button {...action} />
      {secondaryAction && <Button variant="outline" {...secondaryAction} />}
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenScrollView>
        <GateIllustration icon={icon} isMuted={!isAskingPermission} />
        <View style={styles.message}>
          <AppText
            role="heading"
            variant={isCompact ? "screenTitle" : "headline"}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText variant={isCompact ? "body" : "lead"} color="secondaryText" style={styles.body}>
            {body}
          </AppText>
          {isAskingPermission && (
            <ListCard>
              <ListRow icon="wifi-off" title={t("access.offline")} />
              <ListRow icon="lock" title={t("access.private")} />
            </ListCard>
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, gap: SPACE.gap },
  body: { marginBottom: SPACE.gap },
});
