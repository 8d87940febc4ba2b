import { Component, type ReactElement, type ReactNode } from "react";
import { Button } from "@/design-system/Button";
import { EmptyState } from "@/design-system/EmptyState";
import { Screen, ScreenScrollView } from "@/design-system/Screen";
import { useLocale } from "@/i18n/LocaleProvider";

function RecoveryView({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <Screen
      footer={<Button icon="refresh" label={t("common.recovery.action")} onPress={onRestart} />}
    >
      <ScreenScrollView>
        <EmptyState
          icon="error-outline"
          title={t("common.recovery.title")}
          body={t("common.recovery.body")}
        />
      </ScreenScrollView>
    </Screen>
  );
}

interface RecoveryBoundaryProps {
  onError(): void;
  children: ReactNode;
}

/** Replaces the screens after a render error, and mounts them anew on request. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryView onRestart={() => this.setState({ hasError: false })} />;
  }
}
