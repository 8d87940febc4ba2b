import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useConnection } from "@/composition/selectors";
import type { ColorName } from "@/design-system/palette";
import { HeaderCaption } from "@/design-system/ScreenHeader";
import { useColors } from "@/design-system/theme";
import { MAX_RECONNECT_ATTEMPTS } from "@/domain/connection";
import { useLocale } from "@/i18n/LocaleProvider";
import { joinCaption } from "../common/captions";

function ConnectionDot({ color }: { color: ColorName }): ReactElement {
  const colors = useColors();
  return <View testID="connection-dot" style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

export function ConnectionCaption(): ReactElement {
  const { t, format } = useLocale();
  const state = useConnection((connection) => connection.state);
  const rssi = useConnection((connection) => connection.rssi);
  // The single attempt after a reset is not one of the numbered attempts.
  const attempt = useConnection(({ attempts, expectedDisconnect }) =>
    expectedDisconnect ? 0 : attempts,
  );

  if (state === "ready") {
    const text = joinCaption(t("connection.connected"), rssi !== null && format.formatRssi(rssi));
    return <HeaderCaption text={text} indicator={<ConnectionDot color="success" />} />;
  }
  if (state === "reconnecting") {
    const text = joinCaption(
      t("connection.reconnecting"),
      attempt > 0 && t("connection.attempt", { attempt, total: MAX_RECONNECT_ATTEMPTS }),
    );
    return <HeaderCaption text={text} indicator={<ConnectionDot color="warningIndicator" />} />;
  }
  return (
    <HeaderCaption
      text={t("connection.disconnected")}
      indicator={<ConnectionDot color="outline" />}
    />
  );
}

const styles = StyleSheet.create({ dot: { width: 9, height: 9, borderRadius: 4.5 } });
