import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { App } from "@/App";
import { createServices } from "@/composition/createServices";
import type { Adapters } from "@/domain/ports/adapters";

export function registerApp(adapters: Adapters): void {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices(adapters);
  void services.launch();
  registerRootComponent(() => <App services={services} />);
}
