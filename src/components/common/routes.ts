import type { DeviceIdentity } from "@/domain/device";
import type { ReadingName } from "@/domain/status";

export type RouteParams = {
  Home: undefined;
  Device: { device: DeviceIdentity };
  Trends: { device: DeviceIdentity; reading?: ReadingName };
  Activity: { device: DeviceIdentity };
  SiteCheck: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
