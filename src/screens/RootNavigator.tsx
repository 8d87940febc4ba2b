import { StackActions, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect } from "react";
import type { RouteParams } from "@/components/common/routes";
import { useServices } from "@/composition/ServicesContext";
import { type ConnectionState, isSessionOpen } from "@/domain/connection";
import { ActivityScreen } from "./ActivityScreen";
import { DeviceScreen } from "./DeviceScreen";
import { HomeScreen } from "./HomeScreen";
import { SettingsScreen } from "./SettingsScreen";
import { SiteCheckScreen } from "./SiteCheckScreen";
import { TrendsScreen } from "./TrendsScreen";

const Stack = createNativeStackNavigator<RouteParams>();

/** The Device route is open exactly while the connection has a session that the user controls. */
function useDeviceRoute(): void {
  const { connection } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    let isRouteOpen = false;

    function closeDeviceRoute(isShutDown: boolean): void {
      const routes = navigation.getState()?.routes ?? [];
      const deviceIndex = routes.findIndex(({ name }) => name === "Device");
      if (deviceIndex === -1) return;
      navigation.dispatch(
        isShutDown ? StackActions.popToTop() : StackActions.pop(routes.length - deviceIndex),
      );
    }

    function syncDeviceRoute(state: ConnectionState): void {
      const shouldBeOpen = state.mode === "control" && isSessionOpen(state);
      if (shouldBeOpen === isRouteOpen) return;
      isRouteOpen = shouldBeOpen;
      if (shouldBeOpen && state.device) navigation.navigate("Device", { device: state.device });
      else closeDeviceRoute(state.expectedDisconnect === "shutdown");
    }

    syncDeviceRoute(connection.store.getState());
    return connection.store.subscribe(syncDeviceRoute);
  }, [connection, navigation]);
}

export function RootNavigator(): ReactElement {
  useDeviceRoute();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Device" component={DeviceScreen} />
      {/* From iOS 26 a swipe anywhere goes back, which would take the drag from a chart. */}
      <Stack.Screen
        name="Trends"
        component={TrendsScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="SiteCheck" component={SiteCheckScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
