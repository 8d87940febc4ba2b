import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import { App } from "@/App";
import { ThemeContext } from "@/design-system/theme";
import { usePageLanguage } from "./browser/usePageLanguage";
import { PreviewLayout } from "./panel/PreviewLayout";
import { type Session, useSession } from "./session";

function SessionPreview({ session }: { session: Session }): ReactElement {
  const { services, launchCount } = session;
  const themeSetting = useStore(services.settings.store, (state) => state.theme);
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  usePageLanguage(useStore(services.settings.store, (state) => state.language));

  return (
    <ThemeContext value={themeSetting === "auto" ? systemTheme : themeSetting}>
      <PreviewLayout session={session}>
        <App key={launchCount} services={services} />
      </PreviewLayout>
    </ThemeContext>
  );
}

export function DevelopmentRoot(): ReactElement | null {
  const session = useSession();
  return session && <SessionPreview session={session} />;
}
