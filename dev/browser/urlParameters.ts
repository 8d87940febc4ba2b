import { Platform } from "react-native";

type ParameterName = "scenario" | "panel";

/** Returns null on a phone, which has no page URL. */
export function getUrlParameter(name: ParameterName): string | null {
  return Platform.OS === "web" ? new URLSearchParams(location.search).get(name) : null;
}

/** Changes the URL in place, so that a reload keeps `value`. */
export function setUrlParameter(name: ParameterName, value: string): void {
  if (Platform.OS !== "web") return;
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  history.replaceState(null, "", url);
}
