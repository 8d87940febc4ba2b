import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ConnectSheet } from "@/components/connection/ConnectSheet";
import { RecoveryBoundary } from "@/components/recovery/RecoveryBoundary";
import { ToastHost } from "@/components/toast/ToastHost";
import type { Services } from "@/composition/createServices";
import { ServicesContext, useServices } from "@/composition/ServicesContext";
import { useSettings } from "@/composition/selectors";
import { PALETTES, type ThemeName } from "@/design-system/palette";
import { SheetHost } from "@/design-system/SheetHost";
import { ThemeContext } from "@/design-system/theme";
import { LocaleProvider } from "@/i18n/LocaleProvider";
import { RootNavigator } from "@/screens/RootNavigator";

const NAVIGATION_THEMES: Record<ThemeName, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: PALETTES.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.background } },
};

function LaunchedApp(): ReactElement {
  const { connection } = useServices();
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const themeName = useSettings(({ theme }) => (theme === "auto" ? systemTheme : theme));
  const language = useSettings((state) => state.language);
  const tempUnit = useSettings((state) => state.tempUnit);

  useEffect(() => {
    // The window's own background shows during rotations and screen transitions.
    void SystemUI.setBackgroundColorAsync(PALETTES[themeName].background);
  }, [themeName]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeContext value={themeName}>
      <LocaleProvider language={language} tempUnit={tempUnit}>
        <StatusBar style={themeName === "dark" ? "light" : "dark"} />
        <RecoveryBoundary onError={connection.disconnect}>
          <NavigationContainer
            theme={NAVIGATION_THEMES[themeName]}
            documentTitle={{ enabled: false }}
          >
            <SheetHost overlay={<ToastHost />}>
              <RootNavigator />
              <ConnectSheet />
            </SheetHost>
          </NavigationContainer>
        </RecoveryBoundary>
      </LocaleProvider>
    </ThemeContext>
  );
}

/** Renders nothing behind the splash screen until the stored theme and language are known. */
export function App({ services }: { services: Services }): ReactElement {
  const isLaunched = useStore(services.launchStore, (state) => state.isLaunched);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>{isLaunched && <LaunchedApp />}</ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
