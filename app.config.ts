import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Busbar",
  slug: "busbar",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: "app.busbar.mobile", supportsTablet: true },
  android: { package: "app.busbar.mobile" },
};

export default config;
